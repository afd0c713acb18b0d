import { greatest } from "d3-array";
import { computeForwardG, hasAcceleration, measureForwardAxis } from "./forwardAxis";
import { ONSET_G } from "./inertialSpeed";

const TRACE_DURATION_MS = 1000;
/** Thrust begins less than this long before the ET's origin. */
const MAX_LEAD_MS = 400;

/**
 * Returns the accelerometer's forward G over the first second, as { points, peak } with points of
 * { elapsedMs, forwardG }, or null without usable data. Time counts from its own last sample at rest.
 */
export const measureLaunchMotion = (storedSamples, timingStartAt) => {
  const axis = measureForwardAxis(storedSamples, timingStartAt);
  if (axis === null) return null;

  const launchSamples = storedSamples
    .filter(hasAcceleration)
    .filter(
      ({ tMs }) => tMs >= timingStartAt - MAX_LEAD_MS && tMs <= timingStartAt + TRACE_DURATION_MS,
    );
  const onsetSample =
    launchSamples.findLast(
      (sample) => sample.tMs <= timingStartAt && computeForwardG(sample, axis) < ONSET_G,
    ) ?? launchSamples[0];
  const points = launchSamples
    .map((sample) => ({
      elapsedMs: sample.tMs - onsetSample.tMs,
      forwardG: computeForwardG(sample, axis),
    }))
    .filter(({ elapsedMs }) => elapsedMs >= 0 && elapsedMs <= TRACE_DURATION_MS);
  return { points, peak: greatest(points, (point) => point.forwardG) };
};
