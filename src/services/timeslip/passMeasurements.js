import { max } from "d3-array";
import { MARKS } from "../../constants/timing";
import { fitLine } from "../../utils/lineFit";
import { measurePassLine } from "../events/passLine";
import { isLaunch, selectPassMotion } from "../events/passMotion";
import { measurePitch } from "../events/pitch";
import { findMovements, selectTimedMovement } from "../timing/movements";
import { selectValidSamples } from "../timing/validSamples";

/**
 * @typedef {object} PassMeasurements Each is null when the log lacks its sensor.
 * @property {number | null} noseUpDeg The highest pitch under drive.
 * @property {number | null} slopePercent Positive is uphill.
 * @property {import("../events/passLine").PassLine | null} passLine
 */

/** Over less than this, the error of a fix's altitude hides a track's slope. */
const MIN_SLOPE_DISTANCE_M = MARKS[1].distanceM;

/** slope = 100 · Δaltitude / Δdistance of the line that best fits the points; null without altitudes. */
export const measureSlopePercent = (tracePoints) => {
  const points = tracePoints.filter((point) => point.altM !== null);
  if (!(points.at(-1)?.distanceM - points[0]?.distanceM >= MIN_SLOPE_DISTANCE_M)) return null;
  const line = fitLine(
    points,
    (point) => point.distanceM,
    (point) => point.altM,
  );
  return line && 100 * line.slope;
};

const measureNoseUpDeg = (storedSamples, trace, events) => {
  const samples = selectValidSamples(storedSamples);
  const movement = selectTimedMovement(findMovements(samples));
  if (!isLaunch(movement, trace)) return null;

  const driveEndMs = events.find(({ type }) => type === "lift")?.startMs ?? trace.at(-1).elapsedMs;
  const pitchPoints = measurePitch(selectPassMotion(samples, movement, trace), driveEndMs);
  return max(pitchPoints, ({ pitchDeg }) => Math.max(pitchDeg, 0)) ?? null;
};

/** Returns the PassMeasurements of a run's stored samples, whose trace and PassEvents are given. */
export const measurePass = (storedSamples, trace, events) => ({
  noseUpDeg: measureNoseUpDeg(storedSamples, trace, events),
  slopePercent: measureSlopePercent(trace),
  passLine: measurePassLine(trace),
});
