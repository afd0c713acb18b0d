import { least, range } from "d3-array";
import { FINISH_MARK } from "../../constants/timing";
import { formatSignedSeconds } from "../../utils/formatting";
import { CHART_CHANNELS, formatChannelValue } from "../runs/chartChannels";
import { hasReachedFinish, interpolatePoint } from "../timing/trace";
import { isCompletePass } from "./segments";

/** The time gap is drawn at every foot. */
const GAP_DISTANCES_M = range(FINISH_MARK.distanceFt + 1).map(
  (distanceFt) => (distanceFt / FINISH_MARK.distanceFt) * FINISH_MARK.distanceM,
);

const getPointAt = (run, distanceM) => interpolatePoint(run.trace, "distanceM", distanceM);

const buildChannelView = (runs, channelKey, units) => {
  const channel = CHART_CHANNELS[channelKey];
  const getValue = (point) => point && channel.getValue(point, units);
  return {
    key: channelKey,
    label: channel.label,
    formatValue: (value) => formatChannelValue(channel, value, units),
    lines: runs.map((run) => ({
      runIndex: run.runIndex,
      points: run.trace.map((point) => ({ x: point.distanceM, y: getValue(point) })),
      getValueAt: (distanceM) => getValue(getPointAt(run, distanceM)),
    })),
  };
};

/** Each value is the seconds by which a pass trails the one with the lowest ET. */
const buildTimeGapView = (passes) => {
  const reference = least(passes, (run) => run.finishElapsedMs);
  return {
    key: "timeGap",
    label: "Time gap",
    referenceRunIndex: reference.runIndex,
    formatValue: (gapS) => `${formatSignedSeconds(gapS * 1000)}\u00A0s`,
    lines: passes.map((run) => {
      const listTimesMs = (distanceM) =>
        [run, reference].map((pass) => getPointAt(pass, distanceM).elapsedMs);
      const computeGapS = ([elapsedMs, referenceMs]) => (elapsedMs - referenceMs) / 1000;
      return {
        runIndex: run.runIndex,
        points: GAP_DISTANCES_M.map((x) => ({ x, y: computeGapS(listTimesMs(x)) })),
        // Rounds like the splits, so that the cursor agrees with the table at each mark.
        getValueAt: (distanceM) => computeGapS(listTimesMs(distanceM).map(Math.round)),
      };
    }),
  };
};

/**
 * Returns the chart views of runs that have a `trace`: { key, label, formatValue, lines }. A line is
 * { runIndex, points, getValueAt }, and getValueAt(distanceM) is null past the end of its run.
 */
export const buildOverlayViews = (runs, units) => {
  const tracedRuns = runs
    .map((run, runIndex) => ({ ...run, runIndex }))
    .filter((run) => run.trace.length > 1);
  if (tracedRuns.length === 0) return [];

  const passes = tracedRuns.filter((run) => isCompletePass(run) && hasReachedFinish(run.trace));
  return [
    buildChannelView(tracedRuns, "speed", units),
    passes.length > 1 && buildTimeGapView(passes),
    buildChannelView(tracedRuns, "acceleration", units),
  ].filter(Boolean);
};
