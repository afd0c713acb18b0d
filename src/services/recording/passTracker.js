import {
  MARKS,
  MAX_LIVE_GAP_MS,
  PASS_SPEED_MPS,
  STANDARD_GRAVITY_MPS2,
  STORED_MARGIN_MS,
} from "../../constants/timing";
import { computeHaversineDistanceM } from "../../utils/haversine";
import { findMovements, measureRestDurationMs } from "../timing/movements";
import { buildPassTrace, hasReachedFinish, interpolatePoint } from "../timing/trace";
import { selectValidSamples } from "../timing/validSamples";
import { isAttempt, MIN_ATTEMPT_DISTANCE_M } from "./attempts";

const SHORT_PASS_REST_MS = 3000;
const MAX_BRAKING_G = 1.5;
/** Exceeds the noise of two positions. */
const MIN_APPROACH_M = 2;
/**
 * Outside a movement only this much history is kept, so the cost of a sample stays constant.
 * It caps restDurationMs, so it must exceed MAX_CLOCK_WAIT_MS in startingTree.js.
 */
const HISTORY_MS = 12_000;

/** d + v² / (2·a), in m, for a car at distance d and speed v (m/s) that brakes at a (m/s²). */
const computeShortestDistanceM = ({ distanceM, speedMps }) =>
  distanceM + speedMps ** 2 / (2 * MAX_BRAKING_G * STANDARD_GRAVITY_MPS2);

const listReachedSplits = (trace) =>
  MARKS.filter(({ distanceM }) => distanceM <= trace.at(-1).distanceM).map((mark) => ({
    distanceFt: mark.distanceFt,
    elapsedMs: Math.round(interpolatePoint(trace, "distanceM", mark.distanceM).elapsedMs),
  }));

const measureMovement = (validSamples, movement) => {
  const trace = buildPassTrace(validSamples, movement);
  const { elapsedMs, distanceM, speedMs, tMs } = trace.at(-1);
  return {
    launchAt: movement.launchAt,
    isLaunchRecorded: movement.isLaunchRecorded,
    launchSample: validSamples[movement.launchIndex],
    isFast: movement.maxSpeedMps > PASS_SPEED_MPS,
    elapsedMs,
    distanceM,
    speedMps: speedMs,
    splits: movement.isLaunchRecorded ? listReachedSplits(trace) : [],
    finishAt: movement.isPass && hasReachedFinish(trace) ? tMs : null,
  };
};

/** Follows a drag run's live samples with the timing functions that analyzeRun uses. */
export const createPassTracker = ({ getTreeStartAt }) => {
  let samples = [];
  /** The results of measureMovement for the movement under way, and for the latest attempt. */
  let current = null;
  let attempt = null;
  /** The first sample after the latest gap, once a gap has interrupted the attempt. */
  let resumeSample = null;
  let hasMoved = false;

  const isReturning = (sample) =>
    computeHaversineDistanceM(attempt.launchSample, sample) <
    computeHaversineDistanceM(attempt.launchSample, resumeSample) - MIN_APPROACH_M;

  /** After a gap, a car that drives away from the line may be on another pass. */
  const isAttemptOver = (sample, restDurationMs) => {
    if (resumeSample) return restDurationMs > 0 || isReturning(sample);
    if (attempt.finishAt !== null) return sample.tMs >= attempt.finishAt + STORED_MARGIN_MS;
    return restDurationMs >= SHORT_PASS_REST_MS;
  };

  const followMovement = (validSamples) => {
    const movement = findMovements(validSamples).at(-1);
    current = movement && !movement.hasEnded ? measureMovement(validSamples, movement) : null;
    hasMoved ||= current !== null;
    const isAttemptFinal = resumeSample !== null || attempt?.finishAt;
    if (current && !isAttemptFinal && isAttempt(movement, getTreeStartAt())) attempt = current;
  };

  const handleGap = (sample) => {
    if (!attempt && current && computeShortestDistanceM(current) >= MIN_ATTEMPT_DISTANCE_M)
      attempt = current;
    if (attempt) resumeSample = sample;
    samples = [];
  };

  /** Returns the run's progress. `launchAt` belongs to the attempt, or else to the current movement. */
  const addSample = (sample) => {
    if (samples.length > 0 && sample.tMs - samples.at(-1).tMs > MAX_LIVE_GAP_MS) handleGap(sample);
    samples.push(sample);
    const validSamples = selectValidSamples(samples);
    followMovement(validSamples);
    if (!current) samples = samples.filter(({ tMs }) => sample.tMs - tMs <= HISTORY_MS);

    const restDurationMs = measureRestDurationMs(validSamples);
    const {
      launchAt = null,
      isLaunchRecorded = false,
      elapsedMs = 0,
      distanceM = 0,
      splits = [],
    } = attempt ?? current ?? {};
    const isUnderWay = Boolean(attempt?.isFast || current?.isFast);
    return {
      launchAt,
      isLaunchRecorded,
      restDurationMs,
      isUnderWay,
      isOver: attempt !== null && isAttemptOver(sample, restDurationMs),
      readings: {
        speedMps: validSamples.at(-1)?.speedMs ?? 0,
        elapsedMs,
        distanceM,
        splits,
        hasMoved,
        hasLaunched: isUnderWay || attempt !== null,
      },
    };
  };

  return { addSample, hasAttempt: () => attempt !== null };
};
