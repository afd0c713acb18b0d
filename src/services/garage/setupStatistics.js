import { group, mean, sum, variance } from "d3-array";
import { startOfDay } from "date-fns/startOfDay";
import { pooledstdev, studentt } from "jstat";
import { getSetupKey } from "../setups/setupValues";

export const MIN_VERDICT_PASS_COUNT = 3;
const SIGNIFICANCE_LEVEL = 0.05;

/**
 * @typedef {object} SetupComparison
 * @property {"quicker" | "slower" | "withinVariation" | "needsMorePasses"} verdict
 * @property {number | null} differenceMs The change in mean ET. Null when a setup has no pass.
 * @property {"days" | "tracks" | null} confounder What else differs between the compared passes.
 * @property {number} previousPassCount The passes that the comparison used.
 * @property {number} currentPassCount
 */

// A stratum, { previousMs, currentMs }, holds the ETs of both setups under the same conditions.

const getDayStartAt = (pass) => startOfDay(pass.startedAt).getTime();

const getRaceDayKey = (pass) => `${getDayStartAt(pass)}:${pass.trackId}`;

const listTimesMs = (passes = []) => passes.map((pass) => pass.finishElapsedMs);

const hasPassCount = ({ previousMs, currentMs }, minPassCount) =>
  Math.min(previousMs.length, currentMs.length) >= minPassCount;

/** Returns one stratum for each date and track on which both setups have minPassCount passes. */
const listSharedDays = (previousPasses, currentPasses, minPassCount) => {
  const previousPassesByDay = group(previousPasses, getRaceDayKey);
  return [...group(currentPasses, getRaceDayKey)]
    .map(([dayKey, passes]) => ({
      previousMs: listTimesMs(previousPassesByDay.get(dayKey)),
      currentMs: listTimesMs(passes),
    }))
    .filter((stratum) => hasPassCount(stratum, minPassCount));
};

/** wᵢ ∝ 1 ÷ (1/mᵢ + 1/nᵢ) with Σ wᵢ = 1, where mᵢ and nᵢ are the pass counts of stratum i. */
const listWeights = (strata) => {
  const precisions = strata.map(
    ({ previousMs, currentMs }) => 1 / (1 / previousMs.length + 1 / currentMs.length),
  );
  return precisions.map((precision) => precision / sum(precisions));
};

/** d = Σ wᵢ · (current meanᵢ − previous meanᵢ), in ms. A shift between strata cancels. */
const computeDifferenceMs = (strata) => {
  const weights = listWeights(strata);
  return sum(
    strata,
    ({ previousMs, currentMs }, index) => weights[index] * (mean(currentMs) - mean(previousMs)),
  );
};

/**
 * One setup's share of the variance of d: v = s² · Σ wᵢ² ÷ nᵢ, in ms². s² is its variance pooled
 * within strata, with f = Σ (nᵢ − 1) degrees of freedom.
 */
const estimateVariance = (timesByStratum, weights) => {
  const degreesOfFreedom = sum(timesByStratum, (timesMs) => timesMs.length - 1);
  const pooledVariance =
    sum(timesByStratum, (timesMs) => variance(timesMs) * (timesMs.length - 1)) / degreesOfFreedom;
  const value =
    pooledVariance * sum(timesByStratum, (timesMs, index) => weights[index] ** 2 / timesMs.length);
  return { value, degreesOfFreedom };
};

/**
 * The two-sided p-value of t = d ÷ √(v₁ + v₂), with (v₁ + v₂)² ÷ (v₁²/f₁ + v₂²/f₂) degrees of
 * freedom. With one stratum this is Welch's t-test.
 */
const computePValue = (strata, differenceMs) => {
  const weights = listWeights(strata);
  const estimates = [
    estimateVariance(
      strata.map(({ previousMs }) => previousMs),
      weights,
    ),
    estimateVariance(
      strata.map(({ currentMs }) => currentMs),
      weights,
    ),
  ];
  const totalVariance = sum(estimates, ({ value }) => value);
  if (totalVariance === 0) return differenceMs === 0 ? 1 : 0;

  const degreesOfFreedom =
    totalVariance ** 2 /
    sum(estimates, (estimate) => estimate.value ** 2 / estimate.degreesOfFreedom);
  return 2 * studentt.cdf(-Math.abs(differenceMs) / Math.sqrt(totalVariance), degreesOfFreedom);
};

const decideVerdict = (strata, differenceMs) => {
  if (computePValue(strata, differenceMs) >= SIGNIFICANCE_LEVEL) return "withinVariation";
  return differenceMs < 0 ? "quicker" : "slower";
};

const findConfounder = (passes) =>
  new Set(passes.map(getDayStartAt)).size > 1 ? "days" : "tracks";

/**
 * Compares the counted passes, { startedAt, trackId, finishElapsedMs }, of two setups. It uses only
 * the race days that they share, and otherwise all passes with a confounder.
 *
 * @returns {SetupComparison}
 */
export const compareSetupPasses = (previousPasses, currentPasses) => {
  const allPasses = {
    previousMs: listTimesMs(previousPasses),
    currentMs: listTimesMs(currentPasses),
  };
  const hasVerdict = hasPassCount(allPasses, MIN_VERDICT_PASS_COUNT);
  const sharedDays = listSharedDays(
    previousPasses,
    currentPasses,
    hasVerdict ? MIN_VERDICT_PASS_COUNT : 1,
  );
  const strata = sharedDays.length > 0 ? sharedDays : [allPasses];
  const differenceMs = hasPassCount(allPasses, 1) ? computeDifferenceMs(strata) : null;
  const isConfounded = differenceMs !== null && sharedDays.length === 0;

  return {
    verdict: hasVerdict ? decideVerdict(strata, differenceMs) : "needsMorePasses",
    differenceMs,
    confounder: isConfounded ? findConfounder([...previousPasses, ...currentPasses]) : null,
    previousPassCount: sum(strata, ({ previousMs }) => previousMs.length),
    currentPassCount: sum(strata, ({ currentMs }) => currentMs.length),
  };
};

/**
 * Returns the standard deviation of ET, pooled within each setup and track, so that neither one's
 * gain counts as scatter. Returns null when no known setup has MIN_VERDICT_PASS_COUNT of the passes.
 */
export const computeConsistencyMs = (passes) => {
  const knownPasses = passes.filter(({ setup }) => !setup.isUnknown);
  const setups = [...new Set(knownPasses.map(({ setup }) => setup))];
  const keysBySetup = new Map(setups.map((setup) => [setup, getSetupKey(setup)]));
  const groupTimesMs = [
    ...group(knownPasses, (pass) => `${pass.trackId}:${keysBySetup.get(pass.setup)}`).values(),
  ]
    .filter((groupPasses) => groupPasses.length >= MIN_VERDICT_PASS_COUNT)
    .map((groupPasses) => listTimesMs(groupPasses));
  return groupTimesMs.length === 0 ? null : pooledstdev(groupTimesMs);
};
