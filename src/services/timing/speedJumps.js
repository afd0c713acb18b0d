import { STANDARD_GRAVITY_MPS2 } from "../../constants/timing";
import { computeAccelerationG } from "./acceleration";
import { findIndexAt } from "./sampleSearch";

const TREND_MS = 200;
/** A ringing receiver reports up to twice the car's acceleration. */
const OVERSHOOT_RATIO = 2;
const NOISE_MPS = 1.2;

const computeTrendG = (startSample, endSample) =>
  startSample === endSample ? 0 : computeAccelerationG(startSample, endSample);

/** sensedG = √(|reading|² − 1): what the accelerometer reads beyond gravity, or 0 without one. */
const computeSensedG = ({ accelXG, accelYG, accelZG }) =>
  Math.sqrt(Math.max(Math.hypot(accelXG ?? 0, accelYG ?? 0, accelZG ?? 0) ** 2 - 1, 0));

/**
 * Whether the change of speed into samples[index] exceeds what the car was doing around it:
 *
 *   |Δv| > OVERSHOOT_RATIO · a · Δt + NOISE_MPS
 *
 * a (m/s²) is the largest of the accelerometer's reading and the mean accelerations of the TREND_MS
 * before and after. Braking explains only a fall; driving explains both, because the receiver
 * undershoots when drive ends.
 */
const isSpeedJump = (samples, index) => {
  const previousSample = samples[index - 1];
  const sample = samples[index];
  const changeMps = sample.speedMs - previousSample.speedMs;
  if (Math.abs(changeMps) <= NOISE_MPS) return false;

  const earlierSample = samples[findIndexAt(samples, previousSample.tMs - TREND_MS)];
  const laterSample = samples[findIndexAt(samples, sample.tMs + TREND_MS)] ?? samples.at(-1);
  const trendsG = [
    computeTrendG(earlierSample, previousSample),
    computeTrendG(sample, laterSample),
  ];
  const trendG = Math.max(
    computeSensedG(previousSample),
    ...(changeMps > 0 ? trendsG : trendsG.map(Math.abs)),
  );
  const trendMps = (trendG * STANDARD_GRAVITY_MPS2 * (sample.tMs - previousSample.tMs)) / 1000;
  return Math.abs(changeMps) > OVERSHOOT_RATIO * trendMps + NOISE_MPS;
};

/** Returns the change, in m/s, of each speed jump in the intervals that end from startAt to endAt. */
export const listSpeedJumpsMps = (samples, startAt, endAt) => {
  const jumpsMps = [];
  const lastIndex = Math.min(findIndexAt(samples, endAt), samples.length - 1);
  for (let index = Math.max(findIndexAt(samples, startAt), 1); index <= lastIndex; index += 1) {
    if (isSpeedJump(samples, index))
      jumpsMps.push(samples[index].speedMs - samples[index - 1].speedMs);
  }
  return jumpsMps;
};
