import { mean } from "d3-array";
import { STANDARD_GRAVITY_MPS2 } from "../../constants/timing";

/** Two samples on each side make the centred 5-sample average. */
const SMOOTHING_RADIUS = 2;

export const computeAccelerationG = (previousSample, sample) =>
  (sample.speedMs - previousSample.speedMs) /
  ((sample.tMs - previousSample.tMs) / 1000) /
  STANDARD_GRAVITY_MPS2;

/** Returns the centred moving average of Δspeed/Δt at samples[index], in G. */
export const computeSmoothedAccelerationG = (samples, index) => {
  const firstIndex = Math.max(index - SMOOTHING_RADIUS, 1);
  const windowSamples = samples.slice(firstIndex, index + SMOOTHING_RADIUS + 1);
  return (
    mean(windowSamples, (sample, offset) =>
      computeAccelerationG(samples[firstIndex + offset - 1], sample),
    ) ?? 0
  );
};
