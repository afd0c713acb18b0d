import { bisectRight, greatest, mean, sum } from "d3-array";
import { STANDARD_GRAVITY_MPS2 } from "../../constants/timing";
import { clampValue, computeFraction, interpolateLinear } from "../../utils/interpolation";
import { computeMedian } from "../../utils/median";
import { computeForwardG, hasAcceleration } from "../timing/forwardAxis";

/**
 * @typedef {object} DriveCurve Forward G over a pass, from its best sensor. Times are ms from the
 *   ET's origin.
 * @property {(timeMs: number) => number} getSpeedMps
 * @property {(startMs: number, endMs: number) => number} getMeanG
 * @property {number} windowMs The shortest interval over which getMeanG shows the car, not the sensor.
 * @property {number} noiseG The standard deviation of getMeanG over windowMs.
 * @property {number} endMs
 */

const ACCELEROMETER_WINDOW_MS = 120;
/** One period of the receiver's ringing, which therefore averages out. */
const RECEIVER_WINDOW_MS = 240;
/** At a lower rate, or with more vibration, the receiver shows a short loss of drive better. */
const MAX_INTERVAL_MS = 60;
const MAX_VIBRATION_G = 0.1;
const SCALE_RANGE = [0.7, 1.4];
/** A real pass has 30 ms. Filtered G columns, which flatten a dip, have over 90 ms. */
const MAX_MISFIT_MS = 70;
/** For white noise, the median of |x₋₁ − 2x + x₊₁| is 0.6745 · √6 standard deviations. */
const MEDIAN_CURVATURE_RATIO = 1.652;

const estimateNoise = (values) => {
  const curvatures = values
    .slice(2)
    .map((value, index) => Math.abs(values[index] - 2 * values[index + 1] + value));
  return (computeMedian(curvatures) ?? 0) / MEDIAN_CURVATURE_RATIO;
};

const convertToG = (changeMps, durationMs) =>
  changeMps / (durationMs / 1000) / STANDARD_GRAVITY_MPS2;

/** meanG = (v(end) − v(start)) / (end − start) / g, over the part of the interval that has data. */
const createDriveCurve = ({ timesMs, speedsMps, windowMs, noiseG }) => {
  const interpolateSpeedMps = (timeMs) => {
    const index = bisectRight(timesMs, timeMs, 1, timesMs.length - 1);
    const fraction = computeFraction(timesMs[index - 1], timesMs[index], timeMs);
    return interpolateLinear(speedsMps[index - 1], speedsMps[index], fraction);
  };
  // The detectors slide their windows in equal steps, and so ask for each time several times.
  const speedsByTime = new Map();
  const getSpeedMps = (timeMs) => {
    if (!speedsByTime.has(timeMs)) speedsByTime.set(timeMs, interpolateSpeedMps(timeMs));
    return speedsByTime.get(timeMs);
  };
  const endMs = timesMs.at(-1);
  const getMeanG = (firstMs, lastMs) => {
    const clampedLastMs = Math.min(lastMs, endMs);
    const clampedFirstMs = Math.min(Math.max(firstMs, timesMs[0]), clampedLastMs - 1);
    const changeMps = getSpeedMps(clampedLastMs) - getSpeedMps(clampedFirstMs);
    return convertToG(changeMps, clampedLastMs - clampedFirstMs);
  };
  return { getSpeedMps, getMeanG, windowMs, noiseG, endMs };
};

const computeMedianOfThree = (first, second, third) =>
  clampValue(second, Math.min(first, third), Math.max(first, third));

/** V(t) = ∫ G · g dt. The median of three readings removes a knock, and keeps a step. */
const integrateReadings = (samples, readingsG) => {
  const filteredG = readingsG.map((readingG, index) =>
    computeMedianOfThree(
      readingsG[index - 1] ?? readingG,
      readingG,
      readingsG[index + 1] ?? readingG,
    ),
  );
  const speedsMps = [0];
  for (let index = 1; index < samples.length; index += 1) {
    const intervalS = (samples[index].tMs - samples[index - 1].tMs) / 1000;
    const meanG = (filteredG[index - 1] + filteredG[index]) / 2;
    speedsMps.push(speedsMps.at(-1) + meanG * STANDARD_GRAVITY_MPS2 * intervalS);
  }
  return speedsMps;
};

/**
 * Returns the factor that turns the accelerometer's speeds V into GNSS speeds v, up to the top speed,
 * or null when the two disagree.
 *
 *   scale = Σ V·v / Σ V²      misfitMs = RMS(v − scale · V) / mean acceleration
 */
const fitScale = (samples, speedsMps) => {
  const topSample = greatest(samples, (sample) => sample.speedMs);
  const points = samples
    .filter(({ tMs }) => tMs <= topSample.tMs)
    .map((sample, index) => ({ gnssMps: sample.speedMs, inertialMps: speedsMps[index] }));
  const scale =
    sum(points, (point) => point.inertialMps * point.gnssMps) /
    sum(points, (point) => point.inertialMps ** 2);
  const errorMps = Math.sqrt(
    mean(points, (point) => (point.gnssMps - scale * point.inertialMps) ** 2),
  );
  const misfitMs = errorMps / (topSample.speedMs / (topSample.tMs - samples[0].tMs));
  const isPlausible =
    scale >= SCALE_RANGE[0] && scale <= SCALE_RANGE[1] && misfitMs <= MAX_MISFIT_MS;
  return isPlausible ? scale : null;
};

const buildInertialCurve = (samples, { originAt, axes, intervalMs }) => {
  const readingsG = samples.map((sample) => computeForwardG(sample, axes));
  const speedsMps = integrateReadings(samples, readingsG);
  const scale = fitScale(samples, speedsMps);
  if (scale === null) return null;
  return createDriveCurve({
    timesMs: samples.map(({ tMs }) => tMs - originAt),
    speedsMps: speedsMps.map((speedMps) => scale * speedMps),
    windowMs: ACCELEROMETER_WINDOW_MS,
    noiseG: estimateNoise(readingsG) / Math.sqrt(ACCELEROMETER_WINDOW_MS / intervalMs),
  });
};

const buildReceiverCurve = (samples, originAt) => {
  const speedsMps = samples.map((sample) => sample.speedMs);
  return createDriveCurve({
    timesMs: samples.map(({ tMs }) => tMs - originAt),
    speedsMps,
    windowMs: RECEIVER_WINDOW_MS,
    noiseG: convertToG(Math.SQRT2 * estimateNoise(speedsMps), RECEIVER_WINDOW_MS),
  });
};

/**
 * Returns the DriveCurve of samples that begin at rest. It uses the accelerometer, which does not
 * ring, when its integral follows GNSS speed, and otherwise GNSS speed. `axes` may be null.
 */
export const buildDriveCurve = (samples, { originAt, axes, intervalMs }) => {
  const receiverCurve = buildReceiverCurve(samples, originAt);
  if (axes === null || intervalMs > MAX_INTERVAL_MS || !samples.every(hasAcceleration))
    return receiverCurve;

  const inertialCurve = buildInertialCurve(samples, { originAt, axes, intervalMs });
  const isQuiet = inertialCurve?.noiseG <= Math.max(MAX_VIBRATION_G, receiverCurve.noiseG);
  return isQuiet ? inertialCurve : receiverCurve;
};
