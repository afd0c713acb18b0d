import { LAUNCH_SPEED_MPS, MAX_LIVE_GAP_MS } from "../../constants/timing";
import { formatDecimal } from "../../utils/formatting";
import { computeFraction, interpolateLinear } from "../../utils/interpolation";
import { KMH_PER_MPS } from "../../utils/units";
import { interpolatePoint } from "../timing/trace";

/**
 * @typedef {object} AccelerationTime
 * @property {string} label Such as "0–60 mph".
 * @property {boolean} isReached Whether the trace reaches the target speed at all.
 * @property {number | null} elapsedMs From the trace's origin. Null unless the car accelerated to the
 *   target from a recorded standstill.
 */

/** Keyed by a unit system's speedLabel. */
const TARGET_SPEEDS = { mph: [30, 60, 100], "km/h": [50, 100, 150] };

/** A car that gains less than MIN_GAIN_MPS within GAIN_WINDOW_MS is rolling or cruising. */
const GAIN_WINDOW_MS = 1000;
const MIN_GAIN_MPS = 0.25;
/** Above this fraction of the target, a car near its top speed gains less than the receiver's noise. */
const CHECKED_SPEED_RATIO = 0.9;

const hasKeptAccelerating = (points, targetMps) =>
  points.every(({ elapsedMs, speedMs }) => {
    const laterPoint = interpolatePoint(points, "elapsedMs", elapsedMs + GAIN_WINDOW_MS);
    if (laterPoint === null || laterPoint.speedMs > CHECKED_SPEED_RATIO * targetMps) return true;
    return laterPoint.speedMs - speedMs >= MIN_GAIN_MPS;
  });

/** `points` run from the trace's origin to the first point at or above targetMps. */
const measureElapsedMs = (points, targetMps) => {
  const isLaunchRecorded = points[0].speedMs <= LAUNCH_SPEED_MPS;
  if (!isLaunchRecorded || !hasKeptAccelerating(points, targetMps)) return null;

  const [before, after] = points.slice(-2);
  if (after.elapsedMs - before.elapsedMs > MAX_LIVE_GAP_MS) return null;
  const fraction = computeFraction(before.speedMs, after.speedMs, targetMps);
  return interpolateLinear(before.elapsedMs, after.elapsedMs, fraction);
};

/** Returns the three AccelerationTimes of a buildRunTrace result, slowest target first. */
export const listAccelerationTimes = (trace, units) =>
  TARGET_SPEEDS[units.speedLabel].map((targetSpeed) => {
    const targetMps = targetSpeed / units.convertSpeed(KMH_PER_MPS);
    const index = trace.findIndex((point) => point.speedMs >= targetMps);
    const isReached = index !== -1;
    return {
      label: `0–${targetSpeed} ${units.speedLabel}`,
      isReached,
      elapsedMs: isReached ? measureElapsedMs(trace.slice(0, index + 1), targetMps) : null,
    };
  });

/** Formats 2347 as "2.35". The receiver's speed noise does not support a third decimal. */
export const formatAccelerationTime = (elapsedMs) => formatDecimal(elapsedMs / 1000, 2);
