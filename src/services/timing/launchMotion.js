import { greatest, mean, median, sum } from "d3-array";
import { isMoving } from "./movements";

const AXES = ["accelXG", "accelYG", "accelZG"];
const TRACE_DURATION_MS = 1000;
/** The accelerometer moves before GNSS speed does: by 80 ms in a real pass, and never by this much. */
const MAX_LEAD_MS = 400;
const MIN_REST_SAMPLE_COUNT = 3;
const ONSET_G = 0.1;

const hasAcceleration = (sample) => AXES.some((axis) => Number.isFinite(sample[axis]));

/**
 * Returns the accelerometer's forward G over the first second, as { points, peak } with points of
 * { elapsedMs, forwardG }, or null without usable data. Time counts from its own last sample at rest.
 */
export const measureLaunchMotion = (storedSamples, timingStartAt) => {
  const samples = storedSamples.filter(hasAcceleration);
  const restSamples = samples.filter(
    (sample) => sample.tMs < timingStartAt - MAX_LEAD_MS && !isMoving(sample),
  );
  const launchSamples = samples.filter(
    ({ tMs }) => tMs >= timingStartAt - MAX_LEAD_MS && tMs <= timingStartAt + TRACE_DURATION_MS,
  );
  if (restSamples.length < MIN_REST_SAMPLE_COUNT || launchSamples.length < 2) return null;

  // The zero removes gravity and sensor bias. What remains points forward, however the logger is mounted.
  const zero = AXES.map((axis) => median(restSamples, (sample) => sample[axis] ?? 0));
  const readAxisG = (sample, axisIndex) => (sample[AXES[axisIndex]] ?? 0) - zero[axisIndex];
  const meanVector = AXES.map((_, axisIndex) =>
    mean(launchSamples, (sample) => readAxisG(sample, axisIndex)),
  );
  const meanMagnitude = Math.hypot(...meanVector);
  if (meanMagnitude === 0) return null;
  const computeForwardG = (sample) =>
    sum(meanVector, (component, axisIndex) => component * readAxisG(sample, axisIndex)) /
    meanMagnitude;

  const onsetSample =
    launchSamples.findLast(
      (sample) => sample.tMs <= timingStartAt && computeForwardG(sample) < ONSET_G,
    ) ?? launchSamples[0];
  const points = launchSamples
    .map((sample) => ({
      elapsedMs: sample.tMs - onsetSample.tMs,
      forwardG: computeForwardG(sample),
    }))
    .filter(({ elapsedMs }) => elapsedMs >= 0 && elapsedMs <= TRACE_DURATION_MS);
  return { points, peak: greatest(points, (point) => point.forwardG) };
};
