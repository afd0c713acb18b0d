import { greatest, pairs } from "d3-array";
import { clampValue } from "../../utils/interpolation";
import { RADIANS_PER_DEGREE } from "../../utils/units";
import {
  addScaledVector,
  computeCrossProduct,
  computeDotProduct,
  scaleVector,
} from "../../utils/vectors";
import { measureRestVector } from "../timing/forwardAxis";

const ROTATION_KEYS = ["rotationXDps", "rotationYDps", "rotationZDps"];
const MIN_NOSE_UP_DEG = 12;
/** A real gyro's bias is under 4°/s. More means that the car was still being handled. */
const MAX_BIAS_DPS = 10;
/** Vibration moves the integrated pitch by about 2.5° over a pass. */
const MAX_DRIFT_DEG = 8;
/** The rotation during a longer gap between samples is unknown. */
const MAX_GAP_MS = 130;

const readRotationDps = ({ rotationXDps, rotationYDps, rotationZDps }) => [
  rotationXDps ?? 0,
  rotationYDps ?? 0,
  rotationZDps ?? 0,
];

const hasLiveGyro = (samples) =>
  samples.some((sample) =>
    ROTATION_KEYS.some((key) => Number.isFinite(sample[key]) && sample[key] !== 0),
  );

/** Rodrigues: u′ = u·cos α + (n × u)·sin α + n·(n · u)(1 − cos α), for α = |rotation| about n. */
const rotateVector = (vector, rotationRadians) => {
  const angle = Math.sqrt(computeDotProduct(rotationRadians, rotationRadians));
  if (angle === 0) return vector;
  const axis = scaleVector(rotationRadians, 1 / angle);
  const turned = addScaledVector(
    scaleVector(vector, Math.cos(angle)),
    computeCrossProduct(axis, vector),
    Math.sin(angle),
  );
  return addScaledVector(turned, axis, computeDotProduct(axis, vector) * (1 - Math.cos(angle)));
};

/**
 * Follows the vertical u through the logger's axes, so that neither a turn nor a roll reads as pitch:
 *
 *   du/dt = −(ω − bias) × u      pitch = asin(u · forward)      ω: the gyro's reading
 */
const integratePitch = (samples, { axes, biasDps, originAt }) => {
  const points = [];
  let vertical = axes.up;
  for (const [previous, sample] of pairs(samples)) {
    const intervalMs = sample.tMs - previous.tMs;
    if (intervalMs > MAX_GAP_MS) break;
    const sumDps = addScaledVector(readRotationDps(previous), readRotationDps(sample), 1);
    const verticalRateDps = addScaledVector(biasDps, sumDps, -1 / 2);
    vertical = rotateVector(
      vertical,
      scaleVector(verticalRateDps, RADIANS_PER_DEGREE * (intervalMs / 1000)),
    );
    const sine = clampValue(computeDotProduct(vertical, axes.forward), -1, 1);
    points.push({
      elapsedMs: sample.tMs - originAt,
      pitchDeg: Math.asin(sine) / RADIANS_PER_DEGREE,
    });
  }
  return points;
};

/** A small pitch at the end is the gyro's drift, which grew with time: the car is on its wheels. */
const removeDrift = (points) => {
  const last = points.at(-1);
  if (!(last?.elapsedMs > 0) || Math.abs(last.pitchDeg) > MAX_DRIFT_DEG) return points;
  return points.map(({ elapsedMs, pitchDeg }) => ({
    elapsedMs,
    pitchDeg: pitchDeg - (last.pitchDeg * elapsedMs) / last.elapsedMs,
  }));
};

/**
 * Returns [{ elapsedMs, pitchDeg }] from the ET's origin to endMs, with nose up positive. It is empty
 * without a gyro, or without rest before the launch. `pass` is a PassMotion.
 */
export const measurePitch = ({ samples, restSamples, axes, launchAt, originAt }, endMs) => {
  if (!axes?.up || !hasLiveGyro(samples)) return [];
  const biasDps = measureRestVector(restSamples, launchAt, ROTATION_KEYS);
  if (biasDps === null || Math.hypot(...biasDps) > MAX_BIAS_DPS) return [];

  const points = removeDrift(integratePitch(samples, { axes, biasDps, originAt })).filter(
    ({ elapsedMs }) => elapsedMs >= 0 && elapsedMs <= endMs,
  );
  // A car under drive cannot tip this far forward, so such a gyro's axes are mirrored.
  const peak = greatest(points, (point) => Math.abs(point.pitchDeg));
  return peak?.pitchDeg < -MIN_NOSE_UP_DEG
    ? points.map((point) => ({ ...point, pitchDeg: -point.pitchDeg }))
    : points;
};

/** Returns { startMs, endMs, peakMs, peakDeg } of the highest pitch, while above half its peak, or null. */
export const findNoseUp = (pitchPoints) => {
  const peak = greatest(pitchPoints, (point) => point.pitchDeg);
  if (!peak || peak.pitchDeg <= MIN_NOSE_UP_DEG) return null;

  const lowDeg = Math.min(peak.pitchDeg / 2, MIN_NOSE_UP_DEG);
  const lowPoints = pitchPoints.filter(({ pitchDeg }) => pitchDeg < lowDeg);
  const start = lowPoints.findLast(({ elapsedMs }) => elapsedMs < peak.elapsedMs);
  const end = lowPoints.find(({ elapsedMs }) => elapsedMs > peak.elapsedMs);
  return {
    startMs: start?.elapsedMs ?? 0,
    endMs: (end ?? pitchPoints.at(-1)).elapsedMs,
    peakMs: peak.elapsedMs,
    peakDeg: peak.pitchDeg,
  };
};
