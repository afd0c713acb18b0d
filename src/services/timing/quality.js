import { max, sum } from "d3-array";
import { MIN_SAMPLE_RATE_HZ } from "../../constants/preflight";
import { MAX_HORIZONTAL_ACCURACY_M } from "../../constants/timing";
import { computeHaversineDistanceM } from "../../utils/haversine";
import { computeIntervalDistanceM, hasPosition } from "./distance";
import { isMoving } from "./movements";
import { convertIntervalToRateHz } from "./validSamples";

const MAX_GAP_INTERVAL_COUNT = 2;
/** Timestamps are whole milliseconds, so two intervals can measure slightly more than double. */
const TIMESTAMP_TOLERANCE_MS = 2;
const MAX_DISTANCE_MISMATCH_RATIO = 0.1;

/** Returns the totals by which a signal is graded. */
export const measureSignal = (samples) => {
  const totals = {
    maxGapMs: 0,
    accuracySumM: 0,
    accuracyCount: 0,
    speedDistanceM: 0,
    positionDistanceM: 0,
  };
  samples.forEach((sample, index) => {
    if (Number.isFinite(sample.hAccM)) {
      totals.accuracySumM += sample.hAccM;
      totals.accuracyCount += 1;
    }
    if (index === 0) return;

    const interval = [samples[index - 1], sample];
    totals.maxGapMs = Math.max(totals.maxGapMs, sample.tMs - interval[0].tMs);
    // At rest, both distances are noise.
    if (interval.every(hasPosition) && interval.some(isMoving)) {
      totals.speedDistanceM += computeIntervalDistanceM(...interval);
      totals.positionDistanceM += computeHaversineDistanceM(...interval);
    }
  });
  return totals;
};

/** Returns the measureSignal result of a whole recording from those of its parts. */
export const combineSignals = (signals) => ({
  maxGapMs: max(signals, (signal) => signal.maxGapMs),
  accuracySumM: sum(signals, (signal) => signal.accuracySumM),
  accuracyCount: sum(signals, (signal) => signal.accuracyCount),
  speedDistanceM: sum(signals, (signal) => signal.speedDistanceM),
  positionDistanceM: sum(signals, (signal) => signal.positionDistanceM),
});

/** A log without accuracy values or positions has totals of zero, which pass their checks. */
const listSignalReasons = (signal, intervalMs) => {
  const { maxGapMs, accuracySumM, accuracyCount, speedDistanceM, positionDistanceM } = signal;
  const mismatchM = Math.abs(positionDistanceM - speedDistanceM);
  return [
    maxGapMs > MAX_GAP_INTERVAL_COUNT * intervalMs + TIMESTAMP_TOLERANCE_MS && "sampleGap",
    accuracySumM > MAX_HORIZONTAL_ACCURACY_M * accuracyCount && "poorAccuracy",
    mismatchM > MAX_DISTANCE_MISMATCH_RATIO * speedDistanceM && "distanceMismatch",
  ].filter(Boolean);
};

/** Returns the grade and its reasons, which are keys of QUALITY_REASONS. isTimed: it has splits. */
export const gradeQuality = ({ signal, intervalMs, isTimed, incompleteReasons, motionReasons }) => {
  const degradedReasons = [...motionReasons, ...listSignalReasons(signal, intervalMs)];
  if (isTimed && convertIntervalToRateHz(intervalMs) < MIN_SAMPLE_RATE_HZ)
    degradedReasons.push("lowSampleRate");
  const qualityReasons = [...incompleteReasons, ...degradedReasons];

  if (incompleteReasons.length > 0) return { quality: "incomplete", qualityReasons };
  return { quality: degradedReasons.length > 0 ? "degraded" : "good", qualityReasons };
};
