import { PASS_SPEED_MPS } from "../../constants/timing";
import { sliceByTime } from "../timing/sampleSearch";
import { measureCarAxes } from "./carAxes";

/**
 * @typedef {object} PassMotion The readings from which a pass's events are found.
 * @property {import("../timing/validSamples").Sample[]} samples From rest to just past the pass.
 * @property {import("../timing/validSamples").Sample[]} restSamples Those before the launch.
 * @property {object | null} axes The result of measureCarAxes.
 * @property {number} launchAt
 * @property {number} originAt The logger time of the ET's origin.
 */

const REST_MS = 600;
/** Thrust begins up to this long before the ET's origin. */
const LEAD_MS = 160;
/** Shows whether drive that fell just before the finish came back. */
const LOOKAHEAD_MS = 300;
const MIN_TRACE_POINT_COUNT = 5;

/** Whether a movement with this trace is a recorded launch and not a carry or a creep. */
export const isLaunch = (movement, trace) =>
  trace.length >= MIN_TRACE_POINT_COUNT &&
  movement.isLaunchRecorded &&
  movement.maxSpeedMps > PASS_SPEED_MPS;

/** Returns the PassMotion of a movement of the valid samples for which isLaunch holds. */
export const selectPassMotion = (samples, { launchAt, endAt }, trace) => {
  const originAt = trace[0].tMs;
  const lastAt = Math.min(trace.at(-1).tMs + LOOKAHEAD_MS, endAt);
  return {
    samples: sliceByTime(samples, originAt - LEAD_MS, lastAt),
    restSamples: sliceByTime(samples, launchAt - REST_MS, launchAt),
    axes: measureCarAxes(sliceByTime(samples, launchAt - REST_MS, lastAt), launchAt),
    launchAt,
    originAt,
  };
};
