import { formatSignedSeconds } from "../../utils/formatting";
import { UNIT_SYSTEMS } from "../../utils/units";
import { CHART_CHANNELS, formatChannelValue, MARK_TICKS } from "../runs/chartChannels";
import { interpolatePoint } from "../timing/trace";

const METRIC_TICKS = [10, 20, 30, 40].map((value) => ({ value, label: `${value} m` }));

/** Returns the ticks of an axis in metres, labelled in the unit of the racer's readouts. */
export const listDistanceTicks = (units) =>
  units === UNIT_SYSTEMS.metric ? METRIC_TICKS : MARK_TICKS;

/** The x axes of a pass's chart. A chart's x is a trace point's `key` divided by `divisor`. */
export const PASS_AXES = {
  time: { label: "Time", key: "elapsedMs", divisor: 1000, xUnit: "s", listTicks: () => undefined },
  distance: { label: "Distance", key: "distanceM", divisor: 1, listTicks: listDistanceTicks },
};

export const AXIS_OPTIONS = Object.entries(PASS_AXES).map(([value, { label }]) => ({
  value,
  label,
}));

export const getAxisX = (point, { key, divisor }) => point[key] / divisor;

/** Returns the trace's point at x, or null past its end. */
export const getPointAtX = (trace, axis, x) =>
  x === getAxisX(trace.at(-1), axis)
    ? trace.at(-1)
    : interpolatePoint(trace, axis.key, x * axis.divisor);

/** Returns a LineChart band for each PassEvent of the traced pass. */
export const listEventBands = (events, trace, axis, color = "orange") => {
  const getEventX = (timeMs) =>
    getAxisX(interpolatePoint(trace, "elapsedMs", timeMs) ?? trace.at(-1), axis);
  return events.map(({ startMs, endMs }) => ({
    startX: getEventX(startMs),
    endX: getEventX(endMs),
    color,
  }));
};

/** getValue(point) may be null, where the line has ended. */
const buildLine = (trace, axis, getValue) => ({
  points: trace
    .map((point) => ({ x: getAxisX(point, axis), y: getValue(point) }))
    .filter(({ y }) => y !== null),
  getValueAt: (x) => {
    const point = getPointAtX(trace, axis, x);
    return point && getValue(point);
  },
});

/** gap = the pass's time at a distance − the reference's time at that distance, in s. */
const computeGapS = (point, referenceTrace) => {
  const referencePoint = interpolatePoint(referenceTrace, "distanceM", point.distanceM);
  // Rounds like the splits, so that the cursor agrees with the table at each mark.
  return (
    referencePoint && (Math.round(point.elapsedMs) - Math.round(referencePoint.elapsedMs)) / 1000
  );
};

/**
 * Returns { name, unit, formatValue, line, ghostLine } for the channelKey "acceleration", "speed" or
 * "gap". A line is { points, getValueAt(x) }. Without referenceTrace there is no gap and no ghostLine.
 */
export const buildPassChart = ({ channelKey, axis, trace, referenceTrace, units }) => {
  if (channelKey === "gap") {
    return {
      name: "Time gap",
      unit: "s behind",
      formatValue: (gapS) => `${formatSignedSeconds(gapS * 1000)}\u00A0s`,
      line: buildLine(trace, axis, (point) => computeGapS(point, referenceTrace)),
      ghostLine: buildLine(trace, axis, () => 0),
    };
  }

  const channel = CHART_CHANNELS[channelKey];
  const getValue = (point) => channel.getValue(point, units);
  return {
    name: channel.label,
    unit: channel.getUnit(units),
    formatValue: (value) => formatChannelValue(channel, value, units),
    line: buildLine(trace, axis, getValue),
    ghostLine: referenceTrace && buildLine(referenceTrace, axis, getValue),
  };
};
