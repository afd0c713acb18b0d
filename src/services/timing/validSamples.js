import { quantileSorted } from "d3-array";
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

const isUsable = (sample) =>
  sample.hasFix !== false &&
  Number.isFinite(sample.tMs) &&
  Number.isFinite(sample.speedMs) &&
  sample.speedMs >= 0;

/** At either end of a log only one neighbour exists, so one impossible rise is enough. */
const isSpeedSpike = (previousSample, sample, nextSample) => {
  const inboundG = previousSample ? computeAccelerationG(previousSample, sample) : 0;
  const outboundG = nextSample ? computeAccelerationG(sample, nextSample) : 0;
  if (!previousSample) return outboundG < -SPIKE_THRESHOLD_G;
  if (!nextSample) return inboundG > SPIKE_THRESHOLD_G;
  return (
    Math.abs(inboundG) > SPIKE_THRESHOLD_G &&
    Math.abs(outboundG) > SPIKE_THRESHOLD_G &&
    Math.sign(inboundG) !== Math.sign(outboundG)
  );
};

/** Returns the samples in time order, less those without a fix, duplicates and speed spikes. */
export const selectValidSamples = (samples) => {
  const uniqueSamples = samples
    .filter(isUsable)
    .sort((first, second) => first.tMs - second.tMs)
    .filter(
      (sample, index, sortedSamples) => index === 0 || sample.tMs !== sortedSamples[index - 1].tMs,
    );

  const validSamples = [];
  uniqueSamples.forEach((sample, index) => {
    if (!isSpeedSpike(validSamples.at(-1), sample, uniqueSamples[index + 1]))
      validSamples.push(sample);
  });
  return validSamples;
};

/** Returns the median interval, or null for fewer than two samples. */
export const measureSampleIntervalMs = (samples) => {
  if (samples.length < 2) return null;
  const intervalsMs = new Float64Array(samples.length - 1).map(
    (_, index) => samples[index + 1].tMs - samples[index].tMs,
  );
  return quantileSorted(intervalsMs.sort(), 0.5);
};

export const convertIntervalToRateHz = (intervalMs) =>
  intervalMs ? Math.round(1000 / intervalMs) : 0;
