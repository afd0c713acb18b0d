import { greatest } from "d3-array";

const formatMoment = (timeMs, decimalCount) => `${(timeMs / 1000).toFixed(decimalCount)}\u00A0s`;

/** Formats 2.7 as "9 ft right" or "2.7 m right". */
export const formatOffset = (offsetM, units) =>
  `${units.formatShortLengthWithUnit(Math.abs(offsetM))} ${offsetM < 0 ? "left" : "right"}`;

/** `rankMs` stands in for the cost of an event that has none, to choose the main event. */
export const EVENT_TYPES = {
  driveLoss: {
    label: "Lost drive",
    icon: "chart-bell-curve",
    rankMs: 0,
    describe: ({ startMs }) => `Lost drive at ${formatMoment(startMs, 2)}`,
  },
  lift: {
    label: "Lifted",
    icon: "speedometer-slow",
    rankMs: Infinity,
    describe: ({ startM }, units) => `Lifted at ${units.formatLengthWithUnit(startM)}`,
  },
  noseUp: {
    label: "Nose up",
    icon: "angle-acute",
    rankMs: 20,
    describe: ({ peakDeg, peakMs }) =>
      `Nose up ${Math.round(peakDeg)}° at ${formatMoment(peakMs, 1)}`,
  },
  offLine: {
    label: "Drifted",
    icon: "arrow-decision",
    rankMs: 10,
    describe: ({ offsetM }, units) => `Drifted ${formatOffset(offsetM, units)}`,
  },
};

/** Returns the run's PassEvent that cost most, or undefined. */
export const findMainEvent = ({ events }) =>
  greatest(events, ({ type, costMs }) => costMs ?? EVENT_TYPES[type].rankMs);

/** Returns "Lost drive", "Lifted", "Nose up" or "Drifted", or null for a run without an event. */
export const getMainEventLabel = (run) => EVENT_TYPES[findMainEvent(run)?.type]?.label ?? null;

/** Returns each label of the events once. */
export const listEventLabels = (events) => [
  ...new Set(events.map(({ type }) => EVENT_TYPES[type].label)),
];

/** Returns, for example, "Lost drive at 0.52 s". */
export const describeEvent = (event, units) => EVENT_TYPES[event.type].describe(event, units);
