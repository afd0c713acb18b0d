import { greatest } from "d3-array";
import { MAX_LIVE_GAP_MS, STORED_MARGIN_MS } from "../../constants/timing";
import { hasPrecedingSample } from "./movements";
import { isRollingStart } from "./rollingStart";
import { findIndexAt, sliceByTime } from "./sampleSearch";
import { listSpeedJumpsMps } from "./speedJumps";
import { hasSlowedDown, measureStraightness } from "./straightness";
import { buildPassTrace, hasReachedFinish } from "./trace";

/**
 * @typedef {object} Segment The part of a recording that a run consists of.
 * @property {number} [timingStartAt]
 * @property {object[]} [trace] Of a pass.
 * @property {import("./validSamples").Sample[]} timedSamples The samples whose signal is graded.
 * @property {import("./validSamples").Sample[]} storedSamples
 * @property {string[]} incompleteReasons Keys of QUALITY_REASONS.
 * @property {string[]} motionReasons Keys of QUALITY_REASONS, for motion that degrades the run.
 */

const MIN_GOOD_STRAIGHTNESS = 0.97;
const MIN_COMPLETE_STRAIGHTNESS = 0.8;
/** A top speed is suspect for this long after speed jumped up. */
const TOP_SPEED_APPROACH_MS = 5000;

const isTopSpeedAfterJump = (samples) => {
  const { tMs } = greatest(samples, (sample) => sample.speedMs);
  return listSpeedJumpsMps(samples, tMs - TOP_SPEED_APPROACH_MS, tMs).some(
    (jumpMps) => jumpMps > 0,
  );
};

export const selectSpeedRunSegment = (samples, movement) => ({
  timingStartAt: samples[0]?.tMs,
  timedSamples: samples,
  storedSamples: samples,
  incompleteReasons: movement?.isPass ? [] : [movement ? "noPass" : "noLaunch"],
  motionReasons: movement?.isPass && isTopSpeedAfterJump(samples) ? ["implausibleSpeed"] : [],
});

const judgePass = (samples, { launchAt, isLaunchRecorded, isPass }, trace) => {
  const straightness = measureStraightness(trace);
  const isBelow = (limit) => straightness !== null && straightness < limit;
  const hasFinished = hasReachedFinish(trace);
  const incompleteReasons = [
    !isLaunchRecorded && "launchNotRecorded",
    !hasFinished && "finishNotReached",
    hasFinished && !isPass && "noPass",
    hasFinished && isBelow(MIN_COMPLETE_STRAIGHTNESS) && "notStraight",
  ].filter(Boolean);
  if (incompleteReasons.length > 0) return { incompleteReasons, motionReasons: [] };

  const finishAt = trace.at(-1).tMs;
  const passSamples = sliceByTime(samples, launchAt - MAX_LIVE_GAP_MS, finishAt);
  const motionReasons = [
    isBelow(MIN_GOOD_STRAIGHTNESS) && "notStraight",
    straightness === null && hasSlowedDown(trace) && "slowedDown",
    isRollingStart(passSamples, launchAt) && "rollingStart",
    listSpeedJumpsMps(samples, launchAt, finishAt).length > 0 && "implausibleSpeed",
  ].filter(Boolean);
  return { incompleteReasons, motionReasons };
};

/** `launchAt` precedes the movement's own when the car crept after staging. */
export const selectPassSegment = (samples, movement, launchAt) => {
  if (!movement) {
    return {
      trace: [],
      timedSamples: [],
      storedSamples: [],
      incompleteReasons: ["noLaunch"],
      motionReasons: [],
    };
  }

  const trace = buildPassTrace(samples, movement);
  const { launchIndex } = movement;
  const restIndex = hasPrecedingSample(samples, launchIndex) ? launchIndex - 1 : launchIndex;
  const endAt = trace.at(-1).tMs;
  return {
    trace,
    timingStartAt: trace[0].tMs,
    timedSamples: samples.slice(restIndex, findIndexAt(samples, endAt) + 1),
    storedSamples: sliceByTime(samples, launchAt - STORED_MARGIN_MS, endAt + STORED_MARGIN_MS),
    ...judgePass(samples, movement, trace),
  };
};
