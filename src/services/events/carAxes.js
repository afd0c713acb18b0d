import { addScaledVector, computeDotProduct, normalizeVector } from "../../utils/vectors";
import { measureForwardAxis } from "../timing/forwardAxis";

/** At rest the accelerometer reads gravity. Far less means that a log has it removed, or lacks an axis. */
const MIN_GRAVITY_G = 0.7;

/**
 * Returns the ForwardAxis with `up`, a unit vector, or null without a usable accelerometer. A nose
 * that rises during the launch tilts the measured forward axis, so it is made level again. `up` is
 * null when the readings hold no gravity.
 */
export const measureCarAxes = (samples, launchAt) => {
  const axis = measureForwardAxis(samples, launchAt);
  if (axis === null) return null;
  if (Math.hypot(...axis.zeroG) < MIN_GRAVITY_G) return { ...axis, up: null };

  const up = normalizeVector(axis.zeroG);
  const level = addScaledVector(axis.forward, up, -computeDotProduct(axis.forward, up));
  return Math.hypot(...level) === 0 ? null : { ...axis, forward: normalizeVector(level), up };
};
