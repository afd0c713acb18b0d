import { pairs } from "d3-array";
import {
  formatFieldValue,
  getSetupValue,
  isNumericField,
  listChangedFields,
} from "../../services/setups/setupValues";
import { formatCount, formatSeconds } from "../../utils/formatting";

/** One tick midway between each two passes whose setups differ, named after the first changed field. */
const listSetupTicks = (passes) =>
  pairs(passes).flatMap(([previousPass, pass], index) => {
    const [field] = listChangedFields(previousPass.setup, pass.setup);
    if (!field) return [];
    const value = getSetupValue(pass.setup, field);
    const hasNumber = isNumericField(field) && field.unit && value !== null;
    return { value: index + 0.5, label: hasNumber ? formatFieldValue(field, value) : field.label };
  });

/** Returns the LineChart props for ET in seconds against the index in `passes`. */
export const buildTrendChart = (passes, bestRunId) => {
  const xTicks = listSetupTicks(passes);
  const points = passes.map((pass, index) => ({
    x: index,
    y: pass.finishElapsedMs / 1000,
    color: pass.id === bestRunId ? "green" : undefined,
  }));
  const firstTime = formatSeconds(passes[0].finishElapsedMs);
  const lastTime = formatSeconds(passes.at(-1).finishElapsedMs);

  return {
    xTicks,
    series: [{ key: "elapsedTime", color: "blue", points, hasFill: true, hasDots: true }],
    summary: `Chart of the last ${passes.length} counted passes, from ${firstTime} s to ${lastTime} s, with ${formatCount(xTicks.length, "setup change")}.`,
  };
};
