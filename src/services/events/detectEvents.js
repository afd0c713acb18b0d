import { sort } from "d3-array";
import { interpolatePoint } from "../timing/trace";
import { buildDriveCurve } from "./driveCurve";
import { findDriveLosses } from "./driveLoss";
import { findLift } from "./lift";
import { findOffLine, measurePassLine } from "./passLine";
import { isLaunch, selectPassMotion } from "./passMotion";
import { findNoseUp, measurePitch } from "./pitch";

/**
 * @typedef {object} PassEvent Something that the car did during a pass. Times are from the ET's origin.
 * @property {"driveLoss" | "lift" | "noseUp" | "offLine"} type
 * @property {number} startMs
 * @property {number} endMs
 * @property {number} startM The distance from the start line at startMs.
 * @property {number | null} costMs What it added to the ET, from the pass's own G. Null for noseUp and
 *   offLine, which slow a car only through its drive, and for a pass without an ET.
 * @property {number} [peakDeg] noseUp: the highest pitch.
 * @property {number} [peakMs] noseUp: its time.
 * @property {number} [offsetM] offLine: how far right of its line the car ended; negative is left.
 */

const createEvent = (
  type,
  { startMs, endMs, costMs = null, ...measurements },
  { trace, isTimed },
) => ({
  type,
  startMs: Math.round(startMs),
  endMs: Math.round(endMs),
  startM: interpolatePoint(trace, "elapsedMs", startMs).distanceM,
  costMs: costMs === null || !isTimed ? null : Math.round(costMs),
  ...measurements,
});

/** Returns the PassEvents of one movement of the valid samples, in time order. isTimed: it has an ET. */
export const detectEvents = ({ samples, intervalMs, movement, trace, isTimed }) => {
  if (!isLaunch(movement, trace)) return [];

  const motion = selectPassMotion(samples, movement, trace);
  const curve = buildDriveCurve(motion.samples, { ...motion, intervalMs });
  const lift = findLift(curve, trace);
  // What follows a lift is coasting, braking or a crash, and explains nothing more.
  const driveEndMs = lift?.startMs ?? trace.at(-1).elapsedMs;

  const measurementsByType = {
    driveLoss: findDriveLosses(curve, trace).filter(({ endMs }) => endMs <= driveEndMs),
    lift: [lift],
    noseUp: [findNoseUp(measurePitch(motion, driveEndMs))],
    offLine: [findOffLine(measurePassLine(trace))],
  };
  const events = Object.entries(measurementsByType).flatMap(([type, measurements]) =>
    measurements
      .filter(Boolean)
      .map((measurement) => createEvent(type, measurement, { trace, isTimed })),
  );
  return sort(events, (event) => event.startMs);
};
