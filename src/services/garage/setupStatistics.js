import { group, mean } from "d3-array";
import { pooledstdev, welchttest } from "jstat";

export const MIN_GOOD_PASS_COUNT = 3;
const SIGNIFICANCE_LEVEL = 0.05;
const TAIL_COUNT = 2;

/**
 * Applies Welch's t-test to the ETs of two setups' good passes. Returns { verdict, differenceMs }:
 * "quicker", "slower" or "withinVariation" with the change in mean ET, or "needsMorePasses" with null.
 */
export const compareSetupTimes = (previousTimesMs, currentTimesMs) => {
  if (Math.min(previousTimesMs.length, currentTimesMs.length) < MIN_GOOD_PASS_COUNT)
    return { verdict: "needsMorePasses", differenceMs: null };

  const differenceMs = mean(currentTimesMs) - mean(previousTimesMs);
  const pValue = welchttest(previousTimesMs, currentTimesMs, TAIL_COUNT);
  if (pValue >= SIGNIFICANCE_LEVEL) return { verdict: "withinVariation", differenceMs };
  return { verdict: differenceMs < 0 ? "quicker" : "slower", differenceMs };
};

/**
 * Returns the standard deviation of ET, pooled within setups so that a setup's gain does not count as
 * scatter. Returns null when no setup has MIN_GOOD_PASS_COUNT of the passes.
 */
export const computeConsistencyMs = (passes) => {
  const setupTimesMs = [...group(passes, (pass) => pass.setupSnapshotId).values()]
    .filter((setupPasses) => setupPasses.length >= MIN_GOOD_PASS_COUNT)
    .map((setupPasses) => setupPasses.map((pass) => pass.finishElapsedMs));
  return setupTimesMs.length === 0 ? null : pooledstdev(setupTimesMs);
};
