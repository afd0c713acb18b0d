import { greatest, range } from "d3-array";
import { FINISH_MARK, STANDARD_GRAVITY_MPS2 } from "../../constants/timing";
import { hasReachedFinish, interpolatePoint } from "../timing/trace";

const STEP_MS = 10;
/** The end of drive is looked for this long before and after the top speed. */
const SEARCH_RANGE_MS = [-400, 100];
/** A lift this close to the finish costs no measurable time. */
const MIN_DURATION_MS = 120;
/** A car that has reached its top speed holds it; a coasting car slows by more than this. */
const MAX_COASTING_G = -0.05;
const MIN_STEP_G = 0.25;
/** A throttle that was rolled off shows no step, but loses this much speed. */
const MIN_SPEED_LOSS_MPS = 1.5;
const TREND_MS = 240;
const TRANSITION_MS = 40;

const computeStepG = ({ getMeanG, windowMs }, timeMs) =>
  getMeanG(timeMs - windowMs, timeMs) - getMeanG(timeMs, timeMs + windowMs);

const convertToMps = (accelG, durationMs) => (accelG * STANDARD_GRAVITY_MPS2 * durationMs) / 1000;

/**
 * Continues the pass from the lift with a G that decays as it did before, as a motor's does:
 *
 *   G(t) = G₀ · e^(−k·t)      k = ln(earlierG / laterG) / TREND_MS, and at least 0
 *
 * Returns how much sooner that car reaches the finish.
 */
const estimateCostMs = ({ getMeanG }, trace, startMs) => {
  const lastMs = startMs - TRANSITION_MS;
  const laterG = Math.max(getMeanG(lastMs - TREND_MS, lastMs), 0);
  const earlierG = getMeanG(lastMs - 2 * TREND_MS, lastMs - TREND_MS);
  const decayPerMs = laterG > 0 && earlierG > laterG ? Math.log(earlierG / laterG) / TREND_MS : 0;

  let { elapsedMs, distanceM, speedMs } = interpolatePoint(trace, "elapsedMs", Math.max(lastMs, 0));
  const trendCentreMs = lastMs - TREND_MS / 2;
  for (; distanceM < FINISH_MARK.distanceM && elapsedMs < trace.at(-1).elapsedMs; elapsedMs += 1) {
    speedMs += convertToMps(laterG * Math.exp(-decayPerMs * (elapsedMs - trendCentreMs)), 1);
    distanceM += speedMs / 1000;
  }
  return Math.max(trace.at(-1).elapsedMs - elapsedMs, 0);
};

/**
 * Returns { startMs, endMs, costMs } when drive ended before the finish and the car slowed from
 * there on, or null. costMs is null for a car that did not reach the finish.
 */
export const findLift = (curve, trace) => {
  const endMs = trace.at(-1).elapsedMs;
  const topSpeedMs = greatest(range(STEP_MS, endMs, STEP_MS), curve.getSpeedMps);
  const candidatesMs = range(...SEARCH_RANGE_MS, STEP_MS)
    .map((offsetMs) => topSpeedMs + offsetMs)
    .filter((timeMs) => timeMs > 0);
  const startMs = greatest(candidatesMs, (timeMs) => computeStepG(curve, timeMs));
  if (!(endMs - startMs >= MIN_DURATION_MS)) return null;

  const isAbrupt =
    computeStepG(curve, startMs) >= MIN_STEP_G &&
    curve.getMeanG(startMs + TRANSITION_MS, endMs) < MAX_COASTING_G;
  const speedLossMps = -convertToMps(curve.getMeanG(topSpeedMs, endMs), endMs - topSpeedMs);
  if (!isAbrupt && speedLossMps < MIN_SPEED_LOSS_MPS) return null;

  const costMs = hasReachedFinish(trace) ? estimateCostMs(curve, trace, startMs) : null;
  return { startMs, endMs, costMs };
};
