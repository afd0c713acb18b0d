import { RUN_MODES } from "../../constants/runs";
import { MARKS, TIMING_VERSION } from "../../constants/timing";
import { KMH_PER_MPS } from "../../utils/units";
import { detectEvents } from "../events/detectEvents";
import { findMovements, selectTimedMovement } from "./movements";
import { gradeQuality, measureSignal } from "./quality";
import { selectPassSegment, selectSpeedRunSegment } from "./segments";
import { measureStats } from "./stats";
import { interpolatePoint } from "./trace";
import {
  convertIntervalToRateHz,
  measureSampleIntervalMs,
  selectValidSamples,
} from "./validSamples";

/**
 * @typedef {object} Analysis The result of analyzeRun. Timestamps are UTC ms on the logger's clock.
 * @property {number | null} launchAt The launch sample's tMs.
 * @property {number | null} timingStartAt The origin of elapsedMs. It can precede launchAt by 0.1 s.
 * @property {number} timingVersion
 * @property {number | null} reactionMs launchAt − greenAt.
 * @property {boolean} redLight
 * @property {"good" | "degraded" | "incomplete"} quality
 * @property {string[]} qualityReasons Keys of QUALITY_REASONS.
 * @property {number} sampleRateHz
 * @property {import("../runs/splits").Split[]} splits Empty when incomplete, and for a Speed Run.
 * @property {{ maxSpeedKmh: number, peakAccelG: number, elevationChangeM: number | null, distanceM: number }} stats
 * @property {import("../events/detectEvents").PassEvent[]} events Empty for a Speed Run.
 * @property {boolean} hasPass Whether any movement qualified as a pass.
 * @property {import("./validSamples").Sample[]} samples The part of the recording to store.
 */

const MIN_SAMPLE_COUNT = 20;

const measureSplits = (trace) =>
  MARKS.map(({ distanceFt, distanceM }) => {
    const point = interpolatePoint(trace, "distanceM", distanceM);
    return {
      distanceFt,
      elapsedMs: Math.round(point.elapsedMs),
      speedKmh: point.speedMs * KMH_PER_MPS,
    };
  });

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
    motionReasons,
  } = hasSplits
    ? selectPassSegment(validSamples, movement, launchAt)
    : selectSpeedRunSegment(validSamples, movement);
  if (validSamples.length < MIN_SAMPLE_COUNT) incompleteReasons.push("tooFewSamples");

  const isTimed = hasSplits && incompleteReasons.length === 0;
  return {
    launchAt,
    reactionMs: null,
    redLight: false,
    ...gradeQuality({
      signal: measureSignal(timedSamples),
      intervalMs,
      isTimed,
      incompleteReasons,
      motionReasons,
    }),
    sampleRateHz: convertIntervalToRateHz(intervalMs),
    splits: isTimed ? measureSplits(trace) : [],
    stats: measureStats(hasSplits ? trace : timedSamples),
    events: hasSplits
      ? detectEvents({ samples: validSamples, intervalMs, movement, trace, isTimed })
      : [],
    timingStartAt,
    timingVersion: TIMING_VERSION,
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
