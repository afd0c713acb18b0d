import { KMH_PER_MPS } from "../../utils/units";
import { computeSmoothedAccelerationG } from "./acceleration";
import { computeIntervalDistanceM } from "./distance";

/**
 * Measures trace points, or samples, whose accelG and distanceM are derived here. It is one loop,
 * because a long log exceeds the processor's cache and every further loop would read it again.
 */
export const measureStats = (points) => {
  let maxSpeedMps = 0;
  let peakAccelG = 0;
  let distanceM = 0;
  let minAltitudeM = Infinity;
  let maxAltitudeM = -Infinity;

  points.forEach((point, index) => {
    maxSpeedMps = Math.max(maxSpeedMps, point.speedMs);
    peakAccelG = Math.max(peakAccelG, point.accelG ?? computeSmoothedAccelerationG(points, index));
    if (index > 0)
      distanceM = point.distanceM ?? distanceM + computeIntervalDistanceM(points[index - 1], point);
    if (Number.isFinite(point.altM)) {
      minAltitudeM = Math.min(minAltitudeM, point.altM);
      maxAltitudeM = Math.max(maxAltitudeM, point.altM);
    }
  });

  return {
    maxSpeedKmh: maxSpeedMps * KMH_PER_MPS,
    peakAccelG,
    elevationChangeM: minAltitudeM === Infinity ? null : maxAltitudeM - minAltitudeM,
    distanceM,
  };
};
