import { max, maxIndex, min } from "d3-array";
import { measureSlopePercent } from "../timeslip/passMeasurements";
import { sliceByTime } from "../timing/sampleSearch";

/**
 * @typedef {object} FastestStretch The evidence for a top speed. Each is null when the log lacks it.
 * @property {number | null} slopePercent Positive is uphill.
 * @property {number | null} satelliteCount The fewest in use.
 * @property {number | null} accuracyM The receiver's largest estimate of its horizontal error.
 */

/** The stretch is the unbroken part of the trace at or above this fraction of its top speed. */
const STRETCH_SPEED_RATIO = 0.9;

const selectStretchPoints = (trace) => {
  const topIndex = maxIndex(trace, (point) => point.speedMs);
  const isSlower = (point) => point.speedMs < STRETCH_SPEED_RATIO * trace[topIndex].speedMs;
  const startIndex = trace.findLastIndex((point, index) => index < topIndex && isSlower(point)) + 1;
  const endIndex = trace.findIndex((point, index) => index > topIndex && isSlower(point));
  return trace.slice(startIndex, endIndex === -1 ? trace.length : endIndex);
};

/** Returns the FastestStretch of a Speed Run's trace and its samples, or null for an empty trace. */
export const measureFastestStretch = (trace, samples) => {
  if (trace.length === 0) return null;
  const points = selectStretchPoints(trace);
  const stretchSamples = sliceByTime(samples, points[0].tMs, points.at(-1).tMs);
  return {
    slopePercent: measureSlopePercent(points),
    satelliteCount: min(stretchSamples, (sample) => sample.sats) ?? null,
    accuracyM: max(stretchSamples, (sample) => sample.hAccM) ?? null,
  };
};
