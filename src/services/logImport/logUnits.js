import { pairs, sum } from "d3-array";
import { CodedError } from "../../utils/CodedError";
import { computeHaversineDistanceM } from "../../utils/haversine";
import { KMH_PER_MPH, KMH_PER_MPS, METRES_PER_FOOT } from "../../utils/units";
import { computeIntervalDistanceM, hasPosition } from "../timing/distance";

const METRES_PER_NAUTICAL_MILE = 1852;

const MPS_PER_SPEED_UNIT = {
  mph: KMH_PER_MPH / KMH_PER_MPS,
  "km/h": 1 / KMH_PER_MPS,
  "m/s": 1,
  knots: METRES_PER_NAUTICAL_MILE / 3600,
};
/** Knots are too close to mph to infer, and every file that uses them says so. */
export const UNLABELLED_SPEED_UNITS = ["mph", "km/h", "m/s"];
export const METRES_PER_ALTITUDE_UNIT = { ft: METRES_PER_FOOT, m: 1 };

/** The closest two units differ by 61%. */
const MAX_RELATIVE_ERROR = 0.15;
/** Over single intervals, rounded coordinates would inflate the distance until km/h fitted mph. */
const WINDOW_SAMPLE_COUNT = 10;
const MIN_WINDOW_COUNT = 3;
const MAX_WINDOW_COUNT = 1000;
/** In the log's own unit. Below it, position noise dominates. */
const MIN_WINDOW_SPEED = 5;
const MIN_AGREEING_FRACTION = 0.7;

const isMovingWithPosition = (sample) => sample.speedMs > MIN_WINDOW_SPEED && hasPosition(sample);

const listMovingWindows = (recordings) => {
  const windows = [];
  for (const samples of recordings) {
    for (let end = WINDOW_SAMPLE_COUNT; end < samples.length; end += WINDOW_SAMPLE_COUNT) {
      const start = end - WINDOW_SAMPLE_COUNT;
      if (isMovingWithPosition(samples[start]) && isMovingWithPosition(samples[end]))
        windows.push(samples.slice(start, end + 1));
      if (windows.length === MAX_WINDOW_COUNT) return windows;
    }
  }
  return windows;
};

const measureWindow = (samples) => {
  const speedIntegral = sum(pairs(samples, computeIntervalDistanceM));
  return {
    speedIntegral,
    mpsPerUnit: computeHaversineDistanceM(samples[0], samples.at(-1)) / speedIntegral,
  };
};

/** Returns the unit in which the speeds match the positions over most of the distance, or null. */
export const inferSpeedUnit = (recordings) => {
  const windows = listMovingWindows(recordings).map(measureWindow);
  if (windows.length < MIN_WINDOW_COUNT) return null;

  const totalIntegral = sum(windows, ({ speedIntegral }) => speedIntegral);
  const isMatchingUnit = (unit) => {
    const agreeingIntegral = sum(windows, ({ speedIntegral, mpsPerUnit }) =>
      Math.abs(mpsPerUnit / MPS_PER_SPEED_UNIT[unit] - 1) <= MAX_RELATIVE_ERROR ? speedIntegral : 0,
    );
    return agreeingIntegral / totalIntegral >= MIN_AGREEING_FRACTION;
  };
  return UNLABELLED_SPEED_UNITS.find(isMatchingUnit) ?? null;
};

/** Returns the samples with speedMs converted from speedUnit to m/s. */
export const convertSpeeds = (samples, speedUnit) => {
  if (speedUnit === null) {
    throw new CodedError(
      "speedUnitUnknown",
      'The speed column has no unit and the positions do not determine one; name it "Speed (mph)", "Speed (km/h)" or "Speed (m/s)"',
    );
  }
  const mpsPerUnit = MPS_PER_SPEED_UNIT[speedUnit];
  return samples.map((sample) => ({ ...sample, speedMs: sample.speedMs * mpsPerUnit }));
};
