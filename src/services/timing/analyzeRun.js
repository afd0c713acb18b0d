import { bisector } from "d3-array";
import { RUN_MODES } from "../../constants/runs";
import { MARKS, STORED_MARGIN_MS } from "../../constants/timing";
import { KMH_PER_MPS } from "../../utils/units";
import { findMovements, hasPrecedingSample, selectTimedMovement } from "./movements";
import { gradeQuality } from "./quality";
import { measureStats } from "./stats";
import { buildPassTrace, hasReachedFinish, interpolatePoint } from "./trace";
import {
  convertIntervalToRateHz,
  measureSampleIntervalMs,
  selectValidSamples,
} from "./validSamples";

/**
 * @typedef {object} Analysis The result of analyzeRun. Timestamps are UTC ms on the logger's clock.
 * @property {number | null} launchAt The launch sample's tMs.
 * @property {number | null} timingStartAt The origin of elapsedMs, between two samples.
 * @property {number | null} reactionMs launchAt − greenAt.
 * @property {boolean} redLight
 * @property {"good" | "degraded" | "incomplete"} quality
 * @property {string[]} qualityReasons Keys of QUALITY_REASONS.
 * @property {number} sampleRateHz
 * @property {import("../runs/splits").Split[]} splits Empty when incomplete, and for a Speed Run.
 * @property {{ maxSpeedKmh: number, peakAccelG: number, elevationChangeM: number | null, distanceM: number }} stats
 * @property {boolean} hasPass Whether any movement qualified as a pass.
 * @property {import("./validSamples").Sample[]} samples The part of the recording to store.
 */

const MIN_SAMPLE_COUNT = 20;

const timeBisector = bisector((sample) => sample.tMs);

const measureSplits = (trace) =>
  MARKS.map(({ distanceFt, distanceM }) => {
    const point = interpolatePoint(trace, "distanceM", distanceM);
    return {
      distanceFt,
      elapsedMs: Math.round(point.elapsedMs),
      speedKmh: point.speedMs * KMH_PER_MPS,
    };
  });

// A segment is the part of a recording that a run consists of: its time origin, the trace of a pass,
// the samples that are graded (timedSamples) and stored, and what makes it incomplete.

const selectSpeedRunSegment = (samples, movement) => ({
  timingStartAt: samples[0]?.tMs,
  timedSamples: samples,
  storedSamples: samples,
  incompleteReasons: movement ? [] : ["noLaunch"],
});

const selectPassSegment = (samples, movement, launchAt) => {
  if (!movement)
    return { trace: [], timedSamples: [], storedSamples: [], incompleteReasons: ["noLaunch"] };

  const trace = buildPassTrace(samples, movement);
  const endAt = trace.at(-1).tMs;
  return {
    trace,
    timingStartAt: trace[0].tMs,
    timedSamples: samples.slice(
      movement.launchIndex - (hasPrecedingSample(samples, movement.launchIndex) ? 1 : 0),
      timeBisector.left(samples, endAt) + 1,
    ),
    storedSamples: samples.slice(
      timeBisector.left(samples, launchAt - STORED_MARGIN_MS),
      timeBisector.left(samples, endAt + STORED_MARGIN_MS) + 1,
    ),
    incompleteReasons: [
      !movement.isLaunchRecorded && "launchNotRecorded",
      !hasReachedFinish(trace) && "finishNotReached",
    ].filter(Boolean),
  };
};

/** Returns the Analysis of one movement of validSamples, without a reaction. */
export const analyzeMovement = ({
  mode,
  validSamples,
  intervalMs,
  movement,
  launchAt = movement?.launchAt ?? null,
}) => {
  const { hasSplits } = RUN_MODES[mode];
  const {
    trace,
    timingStartAt = null,
    timedSamples,
    storedSamples,
    incompleteReasons,
  } = hasSplits
    ? selectPassSegment(validSamples, movement, launchAt)
    : selectSpeedRunSegment(validSamples, movement);
  if (validSamples.length < MIN_SAMPLE_COUNT) incompleteReasons.push("tooFewSamples");

  return {
    launchAt,
    reactionMs: null,
    redLight: false,
    ...gradeQuality({ timedSamples, intervalMs, incompleteReasons }),
    sampleRateHz: convertIntervalToRateHz(intervalMs),
    splits: hasSplits && incompleteReasons.length === 0 ? measureSplits(trace) : [],
    stats: measureStats(hasSplits ? trace : timedSamples),
    timingStartAt,
    hasPass: movement?.isPass ?? false,
    samples: storedSamples,
  };
};

/** Times one run from its whole recording, and returns its Analysis. */
export const analyzeRun = ({ mode, samples, greenAt = null, treeStartAt = null }) => {
  const { hasTree } = RUN_MODES[mode];
  const validSamples = selectValidSamples(samples);

  const isStaged = hasTree && treeStartAt !== null;
  const movements = findMovements(validSamples).filter(
    ({ launchAt }) => !isStaged || launchAt >= treeStartAt,
  );
  const movement = selectTimedMovement(movements);
  // Once the car is staged, even a creep that stops again counts as leaving the line.
  const launchMovement = isStaged ? movements[0] : movement;
  const launchAt = launchMovement?.launchAt ?? null;
  const hasReaction = hasTree && greenAt !== null && launchMovement?.isLaunchRecorded;
  const reactionMs = hasReaction ? launchAt - Math.round(greenAt) : null;

  const intervalMs = measureSampleIntervalMs(validSamples);
  return {
    ...analyzeMovement({ mode, validSamples, intervalMs, movement, launchAt }),
    reactionMs,
    redLight: reactionMs !== null && reactionMs < 0,
    hasPass: movements.some(({ isPass }) => isPass),
  };
};
