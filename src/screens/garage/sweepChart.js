import { groups, min, pairs, sort } from "d3-array";
import { formatCompactValue } from "../../services/setups/setupValues";
import { formatCount, formatPassCount } from "../../utils/formatting";

/** Of the smallest gap between two values: the width of a column of dots, and the side margins. */
const COLUMN_WIDTH_RATIO = 0.24;
const MARGIN_RATIO = 0.4;

/** A pass that the sweep leaves out has no color, and is drawn as a small gray dot. */
const getDotColor = ({ points, quickest }, pass) => {
  if (quickest?.passes.includes(pass)) return "green";
  const isLeftOut = points.length > 0 && !points.some((point) => point.passes.includes(pass));
  return isLeftOut ? undefined : "blue";
};

/** Returns the LineChart props for the ET of a SettingSweep's passes, in seconds, against the value. */
export const buildSweepChart = (sweep, field) => {
  const columns = sort(
    groups(sweep.passes, (pass) => pass.value),
    ([value]) => value,
  );
  const values = columns.map(([value]) => value);
  const gap = min(pairs(values, (lower, upper) => upper - lower)) ?? field.step;

  // The dots of a column are spread sideways, so that equal ETs stay visible.
  const dots = columns.flatMap(([value, passes]) =>
    passes.map((pass, index) => ({
      x: value + ((index + 0.5) / passes.length - 0.5) * gap * COLUMN_WIDTH_RATIO,
      y: pass.finishElapsedMs / 1000,
      color: getDotColor(sweep, pass),
    })),
  );
  const means = sweep.points.map((point) => ({ x: point.value, y: point.meanElapsedMs / 1000 }));
  const margins = [values[0] - gap * MARGIN_RATIO, values.at(-1) + gap * MARGIN_RATIO].map((x) => ({
    x,
    y: dots[0].y,
  }));

  return {
    xTicks: values.map((value) => ({ value, label: formatCompactValue(field, value) })),
    series: [
      { key: "margins", color: "blue", points: margins, isLineHidden: true },
      {
        key: "passes",
        color: "inputBorder",
        points: sort(dots, (dot) => dot.color !== undefined),
        isLineHidden: true,
        hasDots: true,
      },
      { key: "means", color: "secondaryText", points: means, dashPattern: [2, 6] },
    ].filter(({ points }) => points.length > 0),
    summary: `Chart of ET by ${field.label}: ${formatPassCount(dots.length)} at ${formatCount(values.length, "value")}.`,
  };
};
