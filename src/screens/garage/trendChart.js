import { pairs } from "d3-array";
import { listSetupChanges } from "../../services/setups/setupValues";
import { formatCount, formatSeconds } from "../../utils/formatting";

/** One tick midway between each two passes whose setups differ, named after the first changed field. */
const listSetupTicks = (passes) =>
  pairs(passes).flatMap(([previousPass, pass], index) => {
    const [change] = listSetupChanges(previousPass.setup, pass.setup);
    if (!change) return [];
    const hasNewPinion = change.key === "pinion" && pass.setup.pinion !== null;
    return { value: index + 0.5, label: hasNewPinion ? `${pass.setup.pinion}T` : change.label };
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
    summary: `Chart of the last ${passes.length} good passes, from ${firstTime} s to ${lastTime} s, with ${formatCount(xTicks.length, "setup change")}.`,
  };
};
