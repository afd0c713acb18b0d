import { max } from "d3-array";
import { STANDARD_GRAVITY_MPS2 } from "../../constants/timing";
import { computeFraction, interpolateLinear } from "../../utils/interpolation";
import { computeGroundG, hasAcceleration, measureForwardAxis } from "./forwardAxis";
import { CURVE_STEP_MS } from "./speedCurve";

const ONSET_G = 0.1;
/** Vibration makes G fall by less than this between two samples of a rising launch. */
const MAX_FALL_G = 0.4;
const MAX_STEADY_CHANGE_G = 0.04;

/**
 * Returns the index of the first reading under thrust. Thrust only rises until the launch, so a
 * higher reading before a lower one is a knock.
 */
const findOnsetIndex = (readings, launchAt) => {
  let index = readings.findLastIndex(({ tMs }) => tMs < launchAt);
  while (
    index > 0 &&
    readings[index].forwardG > ONSET_G &&
    readings[index].forwardG < readings[index + 1].forwardG + MAX_FALL_G
  ) {
    index -= 1;
  }
  return index + 1;
};

/** A steady, low reading before the launch is gravity: the car was set down after its zero was taken. */
const isTiltChange = (thrustReadings) => {
  const [first, second] = thrustReadings;
  return (
    Math.abs(second.forwardG - first.forwardG) < MAX_STEADY_CHANGE_G &&
    second.forwardG < max(thrustReadings, (reading) => reading.forwardG) / 2
  );
};

/** Thrust begins where the line through its first two readings meets 0 G, and not before restAt. */
const estimateOnsetAt = (restAt, first, second) => {
  if (second.forwardG <= first.forwardG) return restAt;
  const fraction = Math.min(computeFraction(first.forwardG, second.forwardG, 0), 0);
  return Math.max(interpolateLinear(first.tMs, second.tMs, fraction), restAt);
};

/** V(t) = ∫ forwardG · g dt, in m/s, with forwardG linear between readings. */
const integrateReadings = (readings) => {
  const startAt = readings[0].tMs;
  const speedsMps = [0];
  let index = 1;
  for (let tMs = startAt + CURVE_STEP_MS / 2; tMs < readings.at(-1).tMs; tMs += CURVE_STEP_MS) {
    while (readings[index].tMs < tMs) index += 1;
    const previous = readings[index - 1];
    const next = readings[index];
    const fraction = computeFraction(previous.tMs, next.tMs, tMs);
    const forwardG = interpolateLinear(previous.forwardG, next.forwardG, fraction);
    speedsMps.push(speedsMps.at(-1) + (forwardG * STANDARD_GRAVITY_MPS2 * CURVE_STEP_MS) / 1000);
  }
  return { startAt, speedsMps };
};

/**
 * Returns the SpeedCurve of the accelerometer alone, from rest to the last of the samples, or null
 * without usable readings. It has the launch's shape, but the sensor's scale error and lag.
 */
export const measureInertialSpeed = (samples, launchAt) => {
  const axis = measureForwardAxis(samples, launchAt);
  if (axis === null) return null;

  const readings = samples
    .filter(hasAcceleration)
    .map((sample) => ({ tMs: sample.tMs, forwardG: computeGroundG(sample, axis) }));
  const onsetIndex = findOnsetIndex(readings, launchAt);
  const thrustReadings = readings.slice(onsetIndex);
  if (isTiltChange(thrustReadings)) return null;

  const onsetAt = estimateOnsetAt(readings[onsetIndex - 1].tMs, ...thrustReadings);
  return integrateReadings([{ tMs: onsetAt, forwardG: 0 }, ...thrustReadings]);
};
