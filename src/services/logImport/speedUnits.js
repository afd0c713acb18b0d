import { pairs, sum } from "d3-array";
import { KMH_PER_MPH, KMH_PER_MPS } from "../../utils/units";
import {
  computeHaversineDistanceM,
  computeIntervalDistanceM,
  hasPosition,
} from "../timing/distance";

export const MPS_PER_SPEED_UNIT = {
  "m/s": 1,
  "km/h": 1 / KMH_PER_MPS,
  mph: KMH_PER_MPH / KMH_PER_MPS,
};

/** The closest two units differ by 61%. */
const MAX_RELATIVE_ERROR = 0.15;

/** Finds the unit of unconverted speeds by comparing them with the positions. Null if none fits. */
export const inferSpeedUnit = (samples) => {
  const intervals = pairs(samples).filter((interval) =>
    interval.every((sample) => hasPosition(sample) && sample.speedMs > 3),
  );
  const mpsPerUnit =
    sum(intervals, (interval) => computeHaversineDistanceM(...interval)) /
    sum(intervals, (interval) => computeIntervalDistanceM(...interval));
  return (
    Object.keys(MPS_PER_SPEED_UNIT).find(
      (unit) => Math.abs(mpsPerUnit / MPS_PER_SPEED_UNIT[unit] - 1) <= MAX_RELATIVE_ERROR,
    ) ?? null
  );
};
