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
  const lastIndex = Math.min(index + SMOOTHING_RADIUS, samples.length - 1);
  let sumG = 0;
  for (let windowIndex = firstIndex; windowIndex <= lastIndex; windowIndex += 1) {
    sumG += computeAccelerationG(samples[windowIndex - 1], samples[windowIndex]);
  }
  return sumG / Math.max(lastIndex - firstIndex + 1, 1);
};
