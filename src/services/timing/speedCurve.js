import { computeFraction, interpolateLinear } from "../../utils/interpolation";

/**
 * @typedef {object} SpeedCurve Speed at a finer step than the logger's.
 * @property {number} startAt The logger time of speedsMps[0].
 * @property {number[]} speedsMps One value every CURVE_STEP_MS.
 */

export const CURVE_STEP_MS = 5;

/** Returns the speed in m/s at logger time tMs. The curve is constant beyond its ends. */
export const interpolateSpeedMps = ({ startAt, speedsMps }, tMs) => {
  const position = (tMs - startAt) / CURVE_STEP_MS;
  if (position <= 0) return speedsMps[0];
  if (position >= speedsMps.length - 1) return speedsMps.at(-1);
  const index = Math.floor(position);
  return interpolateLinear(speedsMps[index], speedsMps[index + 1], position - index);
};

/** Returns the logger time at which the curve first reaches speedMps, which exceeds its first value. */
export const findCrossingAt = ({ startAt, speedsMps }, speedMps) => {
  const index = speedsMps.findIndex((value) => value >= speedMps);
  if (index === -1) return null;
  const fraction = computeFraction(speedsMps[index - 1], speedsMps[index], speedMps);
  return startAt + (index - 1 + fraction) * CURVE_STEP_MS;
};
