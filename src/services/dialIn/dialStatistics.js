import { deviation, mean } from "d3-array";
import { studentt } from "jstat";

export const MIN_DIAL_PASS_COUNT = 3;
export const DIAL_STEP_MS = 10;

const MAX_BREAKOUT_PROBABILITY = 0.1;
/** The timing's own error: a few equal ETs do not show that a car has no scatter. */
const MIN_DEVIATION_MS = 3;

export const floorToDialStep = (durationMs) => Math.floor(durationMs / DIAL_STEP_MS) * DIAL_STEP_MS;

/**
 * The next ET follows Student's t with n − 1 degrees of freedom:
 *
 *   (ET − mean) / scale ~ t      scale = s · √(1 + 1/n)
 *
 * n: the number of passes; mean and s: their ETs' mean and standard deviation, in ms.
 */
const predictNextPass = (timesMs) => ({
  meanMs: mean(timesMs),
  scaleMs: Math.max(deviation(timesMs), MIN_DEVIATION_MS) * Math.sqrt(1 + 1 / timesMs.length),
  degreesOfFreedom: timesMs.length - 1,
});

/** Returns the chance that the next ET is below dialMs, or null with too few passes. */
export const computeBreakoutProbability = (timesMs, dialMs) => {
  if (timesMs.length < MIN_DIAL_PASS_COUNT) return null;
  const { meanMs, scaleMs, degreesOfFreedom } = predictNextPass(timesMs);
  return studentt.cdf((dialMs - meanMs) / scaleMs, degreesOfFreedom);
};

/** Returns the highest dial that breaks out at most MAX_BREAKOUT_PROBABILITY of the time, or null. */
export const suggestDialMs = (timesMs) => {
  if (timesMs.length < MIN_DIAL_PASS_COUNT) return null;
  const { meanMs, scaleMs, degreesOfFreedom } = predictNextPass(timesMs);
  return floorToDialStep(
    meanMs + scaleMs * studentt.inv(MAX_BREAKOUT_PROBABILITY, degreesOfFreedom),
  );
};
