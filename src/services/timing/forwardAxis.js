import { interpolateLinear } from "../../utils/interpolation";
import { computeMedian } from "../../utils/median";
import { computeDotProduct } from "../../utils/vectors";

/**
 * @typedef {object} ForwardAxis How the logger sits in the car. Vectors are [x, y, z] in its axes.
 * @property {number[]} zeroG The accelerometer at rest: gravity plus bias.
 * @property {number[]} forward A unit vector.
 */

const AXIS_KEYS = ["accelXG", "accelYG", "accelZG"];
/**
 * Windows in ms from the launch sample. The accelerometer moves up to 200 ms before that sample, and
 * the car may have been in the racer's hand a moment earlier, so the rest window is short.
 */
const REST_WINDOW_MS = [-480, -160];
const LAUNCH_WINDOW_MS = [0, 500];
const MIN_WINDOW_SAMPLE_COUNT = 3;

export const hasAcceleration = (sample) => AXIS_KEYS.some((key) => Number.isFinite(sample[key]));

const readAccelerationG = ({ accelXG, accelYG, accelZG }) => [
  accelXG ?? 0,
  accelYG ?? 0,
  accelZG ?? 0,
];

const measureMedianVector = (samples, launchAt, [startMs, endMs], keys) => {
  const windowSamples = samples.filter(
    (sample) =>
      sample.tMs >= launchAt + startMs && sample.tMs <= launchAt + endMs && hasAcceleration(sample),
  );
  if (windowSamples.length < MIN_WINDOW_SAMPLE_COUNT) return null;
  return keys.map((key) => computeMedian(windowSamples.map((sample) => sample[key] ?? 0)));
};

/** Returns the median of each of a sample's `keys` just before the launch, or null without such samples. */
export const measureRestVector = (samples, launchAt, keys) =>
  measureMedianVector(samples, launchAt, REST_WINDOW_MS, keys);

/**
 * Returns the ForwardAxis, or null when the accelerometer is absent or dead. What the launch adds to
 * the reading at rest points forward, however the logger is mounted.
 */
export const measureForwardAxis = (samples, launchAt) => {
  const zeroG = measureRestVector(samples, launchAt, AXIS_KEYS);
  const launchG = measureMedianVector(samples, launchAt, LAUNCH_WINDOW_MS, AXIS_KEYS);
  if (zeroG === null || launchG === null) return null;

  const changeG = launchG.map((value, axis) => value - zeroG[axis]);
  const magnitudeG = Math.hypot(...changeG);
  return magnitudeG === 0 ? null : { zeroG, forward: changeG.map((value) => value / magnitudeG) };
};

/** forwardG = (reading − zeroG) · forward */
export const computeForwardG = (sample, { zeroG, forward }) =>
  computeDotProduct(readAccelerationG(sample), forward) - computeDotProduct(zeroG, forward);

/**
 * Returns the acceleration along the ground, in G. A rising nose leaks gravity into forwardG, but not
 * into the reading's magnitude, which in turn is noise below 1 G. So the two are blended:
 *
 *   m = √(|reading|² − |zeroG|²)      groundG = f + (m − f) · f² / (f² + 1)      f: forwardG
 */
export const computeGroundG = (sample, axis) => {
  const forwardG = computeForwardG(sample, axis);
  if (forwardG <= 0) return forwardG;
  const readingG = readAccelerationG(sample);
  const excessG2 =
    computeDotProduct(readingG, readingG) - computeDotProduct(axis.zeroG, axis.zeroG);
  const magnitudeG = Math.sqrt(Math.max(excessG2, 0));
  return interpolateLinear(forwardG, magnitudeG, forwardG ** 2 / (forwardG ** 2 + 1));
};
