import { bisector, greatest } from "d3-array";
import { RUN_MODES } from "../../constants/runs";
import { FINISH_MARK, LAUNCH_SPEED_MPS } from "../../constants/timing";
import { computeFraction, interpolateLinear } from "../../utils/interpolation";
import { computeSmoothedAccelerationG } from "./acceleration";
import { computeIntervalDistanceM } from "./distance";
import { fuseLaunch } from "./launchFusion";
import { findMovements, hasPrecedingSample, selectTimedMovement } from "./movements";
import { selectValidSamples } from "./validSamples";

// A trace is an array of points: { tMs, elapsedMs, distanceM, speedMs, accelG, altM, lat, lon }.

const INTERPOLATED_KEYS = [
  "tMs",
  "elapsedMs",
  "distanceM",
  "speedMs",
  "accelG",
  "altM",
  "lat",
  "lon",
];

const createPoint = (samples, index) => {
  const { tMs, speedMs, altM = null, lat = null, lon = null } = samples[index];
  const accelG = computeSmoothedAccelerationG(samples, index);
  return { tMs, elapsedMs: 0, distanceM: 0, speedMs, accelG, altM, lat, lon };
};

const interpolateBetween = (start, end, key, value) => {
  const fraction = computeFraction(start[key], end[key], value);
  const entries = INTERPOLATED_KEYS.map((name) => [
    name,
    start[name] === null || end[name] === null
      ? null
      : interpolateLinear(start[name], end[name], fraction),
  ]);
  return { ...Object.fromEntries(entries), [key]: value };
};

const appendPoint = (trace, point) => {
  const previousPoint = trace.at(-1) ?? point;
  point.elapsedMs = point.tMs - (trace[0] ?? point).tMs;
  point.distanceM = previousPoint.distanceM + computeIntervalDistanceM(previousPoint, point);
  trace.push(point);
};

/** Returns the point where key ("distanceM" or "elapsedMs") equals value, or null past the end. */
export const interpolatePoint = (trace, key, value) => {
  const index = bisector((point) => point[key]).left(trace, value);
  if (index === trace.length) return null;
  return index === 0 ? trace[0] : interpolateBetween(trace[index - 1], trace[index], key, value);
};

/** Without a sample at rest, the first interval is extrapolated backwards. */
const createGnssOrigin = (samples, launchIndex) => {
  const firstIndex = hasPrecedingSample(samples, launchIndex) ? launchIndex - 1 : launchIndex;
  const interval = [createPoint(samples, firstIndex), createPoint(samples, firstIndex + 1)];
  return interpolateBetween(...interval, "speedMs", LAUNCH_SPEED_MPS);
};

/** Continues the trace with samples[startIndex], up to the distance endM or the time endAt. */
const extendTrace = (trace, { samples, startIndex, endAt, endM }) => {
  for (let index = startIndex; index < samples.length && samples[index].tMs <= endAt; index += 1) {
    appendPoint(trace, createPoint(samples, index));
    if (trace.at(-1).distanceM >= endM) {
      return [...trace.slice(0, -1), interpolatePoint(trace, "distanceM", endM)];
    }
  }
  return trace;
};

const buildFusedTrace = ({ samples, originAt }, { endAt, endM }) => {
  const startIndex = samples.findIndex(({ tMs }) => tMs > originAt);
  const interval = [createPoint(samples, startIndex - 1), createPoint(samples, startIndex)];
  const origin = { ...interpolateBetween(...interval, "tMs", originAt), speedMs: LAUNCH_SPEED_MPS };
  return extendTrace([origin], { samples, startIndex, endAt, endM });
};

/**
 * Traces a movement from where speed crosses LAUNCH_SPEED_MPS to the distance endM or its own end. This
 * is the one speed curve of a pass: its splits, peak G and charts are all read from it.
 */
export const buildPassTrace = (samples, movement, endM = FINISH_MARK.distanceM) => {
  const { launchIndex: startIndex, endAt, isLaunchRecorded } = movement;
  if (!isLaunchRecorded) return extendTrace([], { samples, startIndex, endAt, endM });

  const gnssOrigin = createGnssOrigin(samples, startIndex);
  const fusedLaunch = fuseLaunch(samples, movement, gnssOrigin.tMs);
  return fusedLaunch
    ? buildFusedTrace(fusedLaunch, { endAt, endM })
    : extendTrace([gnssOrigin], { samples, startIndex, endAt, endM });
};

/**
 * Traces a run from its stored samples: a drag run's timed movement, or the whole of a Speed Run's
 * fastest movement. The trace is empty without a movement.
 */
export const buildRunTrace = (mode, storedSamples) => {
  // A re-timed run keeps samples that the current method drops.
  const samples = selectValidSamples(storedSamples);
  const movements = findMovements(samples);
  if (movements.length === 0) return [];
  if (RUN_MODES[mode].hasSplits) return buildPassTrace(samples, selectTimedMovement(movements));
  const fastestMovement = greatest(movements, ({ maxSpeedMps }) => maxSpeedMps);
  return buildPassTrace(samples, fastestMovement, Infinity);
};

export const hasReachedFinish = (trace) =>
  trace.length > 0 && trace.at(-1).distanceM >= FINISH_MARK.distanceM;
