import { max, maxIndex } from "d3-array";
import { PASS_SPEED_MPS, SUSTAINED_SAMPLE_COUNT } from "../../constants/timing";
import { computeAccelerationG } from "./acceleration";
import { sliceByTime } from "./sampleSearch";

/** At rest, single samples reach 0.46 m/s, but the mean stays under 0.1 m/s. */
const MIN_ROLL_SPEED_MPS = 0.25;
const MIN_ROLL_DURATION_MS = 120;
const MAX_ROLL_G = 0.2;
/** For a slow car, the limit is this fraction of its peak G. */
const MAX_ROLL_G_RATIO = 0.15;
const LOW_SPEED_RATIO = 0.25;

const isRolling = (sample) => sample.speedMs >= MIN_ROLL_SPEED_MPS;

/** Returns the samples since the car last stood still before launchAt. */
const selectSinceRest = (samples, launchAt) => {
  const restIndex = samples.findLastIndex(
    (sample, index) =>
      sample.tMs < launchAt &&
      index >= SUSTAINED_SAMPLE_COUNT - 1 &&
      !samples.slice(index - SUSTAINED_SAMPLE_COUNT + 1, index + 1).some(isRolling),
  );
  return samples.slice(restIndex + 1);
};

/** Describes the MIN_ROLL_DURATION_MS that follow each sample. */
const measureWindows = (samples) =>
  samples.slice(0, -1).map((sample) => {
    const windowSamples = sliceByTime(samples, sample.tMs, sample.tMs + MIN_ROLL_DURATION_MS);
    return {
      speedMps: sample.speedMs,
      accelG: computeAccelerationG(sample, windowSamples.at(-1)),
      isRolling: windowSamples.every(isRolling),
    };
  });

/**
 * Whether the car moved without gaining speed before its real launch. That is the later of its first
 * hard acceleration, and the last moment at low speed before its top speed.
 * `samples` run from before launchAt to the end of the pass.
 */
export const isRollingStart = (samples, launchAt) => {
  const windows = measureWindows(selectSinceRest(samples, launchAt));
  if (windows.length === 0) return false;

  const peakG = max(windows, (window) => window.accelG);
  const topIndex = maxIndex(windows, (window) => window.speedMps);
  const lowSpeedMps = Math.min(PASS_SPEED_MPS, LOW_SPEED_RATIO * windows[topIndex].speedMps);
  const realLaunchIndex = Math.max(
    windows.findIndex((window) => window.accelG >= peakG / 2),
    windows.slice(0, topIndex).findLastIndex((window) => window.speedMps < lowSpeedMps),
    0,
  );

  const rollLimitG = Math.min(MAX_ROLL_G, MAX_ROLL_G_RATIO * peakG);
  return windows
    .slice(0, realLaunchIndex)
    .some((window) => window.isRolling && window.accelG < rollLimitG);
};
