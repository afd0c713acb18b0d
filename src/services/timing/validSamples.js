import { computeMedian } from "../../utils/median";
import { computeAccelerationG } from "./acceleration";

/**
 * @typedef {object} Sample One reading of the logger. A log can lack any nullable field.
 * @property {number | null} tMs UTC ms on the logger's clock; null until the receiver knows the time.
 * @property {number} speedMs Ground speed in m/s.
 * @property {number | null} lat Degrees north.
 * @property {number | null} lon Degrees east.
 * @property {number | null} altM Above sea level.
 * @property {number | null} hAccM The receiver's estimate of its horizontal error.
 * @property {number | null} sats
 * @property {number | null} accelXG In the logger's axes, gravity included. Also accelYG and accelZG.
 * @property {number | null} rotationXDps Degrees a second. Also rotationYDps and rotationZDps.
 * @property {boolean} [hasFix] Whether the 3D fix is valid. Absent on stored samples, which all had one.
 */

/** A real RC launch reaches 9 G between two samples. */
const SPIKE_THRESHOLD_G = 15;
const MAX_EXCURSION_MS = 1000;

const isUsable = (sample) =>
  sample.hasFix !== false &&
  Number.isFinite(sample.tMs) &&
  Number.isFinite(sample.speedMs) &&
  sample.speedMs >= 0;

/** Returns 1 for an impossible rise of speed, −1 for an impossible fall, and otherwise 0. */
const getJumpSign = (previousSample, sample) => {
  const accelerationG = computeAccelerationG(previousSample, sample);
  return Math.abs(accelerationG) > SPIKE_THRESHOLD_G ? Math.sign(accelerationG) : 0;
};

/** Returns the index after the excursion that begins at startIndex, or -1 when speed does not return. */
const findExcursionEndIndex = (samples, startIndex, jumpSign) => {
  const latestAt = samples[startIndex].tMs + MAX_EXCURSION_MS;
  for (let index = startIndex + 1; index < samples.length; index += 1) {
    if (samples[index].tMs > latestAt) return -1;
    if (getJumpSign(samples[index - 1], samples[index]) === -jumpSign) return index;
  }
  return jumpSign > 0 ? samples.length : -1;
};

/** An excursion lies between two opposite jumps. At either end of a log, only one of them shows. */
const dropExcursions = (samples) => {
  let keptSamples = [];
  let index = 0;
  while (index < samples.length) {
    const sample = samples[index];
    const jumpSign = keptSamples.length > 0 ? getJumpSign(keptSamples.at(-1), sample) : 0;
    const endIndex = jumpSign === 0 ? -1 : findExcursionEndIndex(samples, index, jumpSign);
    if (endIndex !== -1) {
      index = endIndex;
      continue;
    }
    if (jumpSign < 0 && sample.tMs - samples[0].tMs <= MAX_EXCURSION_MS) keptSamples = [];
    keptSamples.push(sample);
    index += 1;
  }
  return keptSamples;
};

/** Returns the samples in time order, less those without a fix, duplicates and speed excursions. */
export const selectValidSamples = (samples) =>
  dropExcursions(
    samples
      .filter(isUsable)
      .sort((first, second) => first.tMs - second.tMs)
      .filter(
        (sample, index, sortedSamples) =>
          index === 0 || sample.tMs !== sortedSamples[index - 1].tMs,
      ),
  );

/** Returns the median interval, or null for fewer than two samples. */
export const measureSampleIntervalMs = (samples) => {
  if (samples.length < 2) return null;
  const intervalsMs = new Float64Array(samples.length - 1).map(
    (_, index) => samples[index + 1].tMs - samples[index].tMs,
  );
  return computeMedian(intervalsMs);
};

export const convertIntervalToRateHz = (intervalMs) =>
  intervalMs ? Math.round(1000 / intervalMs) : 0;
