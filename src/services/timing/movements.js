import { greatest } from "d3-array";
import {
  FINISH_MARK,
  LAUNCH_SPEED_MPS,
  MAX_LIVE_GAP_MS,
  PASS_DISTANCE_M,
  PASS_SPEED_MPS,
  SUSTAINED_SAMPLE_COUNT,
} from "../../constants/timing";
import { computeIntervalDistanceM } from "./distance";

/**
 * @typedef {object} Movement Consecutive valid samples between a launch and the next rest.
 * @property {number} launchIndex The first sample at or above LAUNCH_SPEED_MPS.
 * @property {number} endIndex The first sample at rest, or the last sample.
 * @property {number} launchAt The tMs at launchIndex.
 * @property {number} endAt The tMs at endIndex.
 * @property {boolean} isLaunchRecorded Whether a sample at rest directly precedes the launch, or the
 *   samples begin within one interval of it.
 * @property {boolean} hasEnded Whether the car came to rest within the samples.
 * @property {number} maxSpeedMps
 * @property {number} distanceM The path length from the launch sample.
 * @property {boolean} isPass Whether it exceeds PASS_SPEED_MPS and PASS_DISTANCE_M.
 * @property {boolean} isFullPass Whether it is a pass that reaches FINISH_MARK.
 */

export const isMoving = (sample) => sample.speedMs >= LAUNCH_SPEED_MPS;

const isAtRest = (sample) => !isMoving(sample);

/** Returns the first index from which predicate holds for SUSTAINED_SAMPLE_COUNT samples, or -1. */
const findSustainedIndex = (samples, startIndex, predicate) => {
  let matchCount = 0;
  for (let index = startIndex; index < samples.length; index += 1) {
    matchCount = predicate(samples[index]) ? matchCount + 1 : 0;
    if (matchCount === SUSTAINED_SAMPLE_COUNT) return index - matchCount + 1;
  }
  return -1;
};

export const hasPrecedingSample = (samples, index) =>
  index > 0 && samples[index].tMs - samples[index - 1].tMs <= MAX_LIVE_GAP_MS;

/** v₋₁ = v₀ − (v₁ − v₀) is the speed, in m/s, one interval before the launch sample. */
const isLaunchWithinOneInterval = (launchSample, nextSample) =>
  2 * launchSample.speedMs - nextSample.speedMs < LAUNCH_SPEED_MPS;

const measureMovement = (samples, launchIndex) => {
  const restIndex = findSustainedIndex(samples, launchIndex, isAtRest);
  const hasEnded = restIndex !== -1;
  const endIndex = hasEnded ? restIndex : samples.length - 1;

  let distanceM = 0;
  let maxSpeedMps = samples[launchIndex].speedMs;
  for (let index = launchIndex + 1; index <= endIndex; index += 1) {
    distanceM += computeIntervalDistanceM(samples[index - 1], samples[index]);
    maxSpeedMps = Math.max(maxSpeedMps, samples[index].speedMs);
  }

  const isPass = maxSpeedMps > PASS_SPEED_MPS && distanceM > PASS_DISTANCE_M;
  return {
    launchIndex,
    endIndex,
    launchAt: samples[launchIndex].tMs,
    endAt: samples[endIndex].tMs,
    isLaunchRecorded:
      hasPrecedingSample(samples, launchIndex) ||
      isLaunchWithinOneInterval(samples[launchIndex], samples[launchIndex + 1]),
    hasEnded,
    maxSpeedMps,
    distanceM,
    isPass,
    isFullPass: isPass && distanceM >= FINISH_MARK.distanceM,
  };
};

/** Splits valid samples into movements: carries, burnouts, passes and drives back. */
export const findMovements = (samples) => {
  const movements = [];
  let launchIndex = findSustainedIndex(samples, 0, isMoving);
  while (launchIndex !== -1) {
    const movement = measureMovement(samples, launchIndex);
    movements.push(movement);
    launchIndex = findSustainedIndex(samples, movement.endIndex + 1, isMoving);
  }
  return movements;
};

/** Returns the first pass that reaches 132 ft, else the fastest movement, else undefined. */
export const selectTimedMovement = (movements) =>
  movements.find((movement) => movement.isFullPass) ??
  greatest(movements, (movement) => movement.maxSpeedMps);

/** Returns for how long the car has been seen at rest, without interruption, at the last sample. */
export const measureRestDurationMs = (samples) => {
  let index = samples.length - 1;
  if (index < 0 || isMoving(samples[index])) return 0;
  while (
    index > 0 &&
    isAtRest(samples[index - 1]) &&
    samples[index].tMs - samples[index - 1].tMs <= MAX_LIVE_GAP_MS
  ) {
    index -= 1;
  }
  return samples.at(-1).tMs - samples[index].tMs;
};
