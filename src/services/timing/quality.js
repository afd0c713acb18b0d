import { mean } from "d3-array";
import { MAX_HORIZONTAL_ACCURACY_M } from "../../constants/timing";
import { computeHaversineDistanceM, computeIntervalDistanceM, hasPosition } from "./distance";
import { isMoving } from "./movements";

const MAX_GAP_INTERVAL_COUNT = 2;
/** Timestamps are whole milliseconds, so two intervals can measure slightly more than double. */
const TIMESTAMP_TOLERANCE_MS = 2;
const MAX_DISTANCE_MISMATCH_RATIO = 0.1;

const hasSampleGap = (samples, intervalMs) => {
  const maxGapMs = MAX_GAP_INTERVAL_COUNT * intervalMs + TIMESTAMP_TOLERANCE_MS;
  return samples.some(
    (sample, index) => index > 0 && sample.tMs - samples[index - 1].tMs > maxGapMs,
  );
};

/** False for a log without accuracy values, whose mean is undefined. */
const hasPoorAccuracy = (samples) =>
  mean(samples, (sample) => sample.hAccM) > MAX_HORIZONTAL_ACCURACY_M;

/** Compares moving intervals only: at rest, both sums are noise. */
const hasDistanceMismatch = (samples) => {
  let speedDistanceM = 0;
  let positionDistanceM = 0;
  for (let index = 1; index < samples.length; index += 1) {
    const interval = [samples[index - 1], samples[index]];
    if (!interval.every(hasPosition) || !interval.some(isMoving)) continue;
    speedDistanceM += computeIntervalDistanceM(...interval);
    positionDistanceM += computeHaversineDistanceM(...interval);
  }
  return (
    Math.abs(positionDistanceM - speedDistanceM) > MAX_DISTANCE_MISMATCH_RATIO * speedDistanceM
  );
};

/** Returns the grade and its reasons, which are keys of QUALITY_REASONS. */
export const gradeQuality = ({ timedSamples, intervalMs, incompleteReasons }) => {
  const degradedReasons = [
    hasSampleGap(timedSamples, intervalMs) && "sampleGap",
    hasPoorAccuracy(timedSamples) && "poorAccuracy",
    hasDistanceMismatch(timedSamples) && "distanceMismatch",
  ].filter(Boolean);
  const qualityReasons = [...incompleteReasons, ...degradedReasons];

  if (incompleteReasons.length > 0) return { quality: "incomplete", qualityReasons };
  return { quality: degradedReasons.length > 0 ? "degraded" : "good", qualityReasons };
};
