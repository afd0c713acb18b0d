import { least, max } from "d3-array";
import { COMPARISON_MARKERS } from "../../constants/comparison";
import { describeEvent } from "../events/eventTexts";
import { isSpeedRun } from "../runs/runResults";
import { buildPassChart, listEventBands, PASS_AXES } from "../timeslip/passCharts";
import { hasReachedFinish } from "../timing/trace";
import { isCompletePass } from "./segments";

/**
 * @typedef {object} OverlayView One quantity of the compared runs, against one axis.
 * @property {string} name
 * @property {(value: number) => string} formatValue
 * @property {string | null} referenceLetter The run that the time gap is measured from.
 * @property {object[]} series LineChart series, each with its `runIndex`, getValueAt(x), which is null
 *   past the run's end, and `summaryValue`: its gap at the finish, or else its peak.
 * @property {object[]} bands LineChart bands of the drawn runs' events.
 * @property {object[]} eventItems ChartLegend items that name the bands.
 */

const listTracedRuns = (runs) =>
  runs.map((run, runIndex) => ({ ...run, runIndex })).filter((run) => run.trace.length > 1);

const listTracedPasses = (runs) =>
  listTracedRuns(runs).filter((run) => isCompletePass(run) && hasReachedFinish(run.trace));

/** Returns the channelKeys that the runs can be charted by. The first is the one to open on. */
export const listOverlayChannelKeys = (runs) => {
  if (listTracedRuns(runs).length === 0) return [];
  return [...(listTracedPasses(runs).length > 1 ? ["gap"] : []), "speed", "acceleration"];
};

/** Returns the entry of PASS_AXES. Speed Runs outrun the marks, so their x is in the racer's unit. */
export const getOverlayAxis = (runs, axisKey, units) =>
  axisKey === "distance" && runs.every(isSpeedRun)
    ? {
        ...PASS_AXES.distance,
        divisor: 1 / units.convertLength(1),
        xUnit: units.lengthLabel,
        listTicks: () => undefined,
      }
    : PASS_AXES[axisKey];

/** Returns the OverlayView of listComparedRuns results. The gap is to the pass with the lowest ET. */
export const buildOverlayView = ({ runs, channelKey, axis, units }) => {
  const isGap = channelKey === "gap";
  const drawnRuns = isGap ? listTracedPasses(runs) : listTracedRuns(runs);
  const reference = isGap ? least(drawnRuns, (run) => run.finishElapsedMs) : null;
  const getMarker = (run) => COMPARISON_MARKERS[run.runIndex];
  const charts = drawnRuns.map(({ trace }) =>
    buildPassChart({ channelKey, axis, trace, referenceTrace: reference?.trace, units }),
  );

  return {
    name: charts[0].name,
    formatValue: charts[0].formatValue,
    referenceLetter: reference && getMarker(reference).letter,
    series: drawnRuns.map((run, index) => {
      const { letter, color, dashPattern } = getMarker(run);
      const { line } = charts[index];
      const summaryValue = isGap ? line.points.at(-1).y : max(line.points, (point) => point.y);
      return { ...line, key: letter, color, dashPattern, runIndex: run.runIndex, summaryValue };
    }),
    bands: drawnRuns.flatMap((run) =>
      listEventBands(run.events, run.trace, axis, getMarker(run).color),
    ),
    eventItems: drawnRuns.flatMap((run) =>
      run.events.map((event) => ({
        label: `${getMarker(run).letter}: ${describeEvent(event, units)}`,
        color: getMarker(run).color,
        isBand: true,
      })),
    ),
  };
};
