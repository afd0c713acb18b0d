import { MAX_LIVE_GAP_MS, PASS_SPEED_MPS, STORED_MARGIN_MS } from "../../constants/timing";
import { findMovements, measureRestDurationMs } from "../timing/movements";
import { buildPassTrace, hasReachedFinish } from "../timing/trace";
import { selectValidSamples } from "../timing/validSamples";

const SHORT_PASS_REST_MS = 3000;
/** A car at PASS_SPEED_MPS covers 132 ft, plus the stored margin, within this time. */
const MAX_PASS_DURATION_MS = 13_000;
/**
 * Outside a movement only this much history is kept, so the cost of a sample stays constant.
 * It caps restDurationMs, so it must exceed MAX_CLOCK_WAIT_MS in startingTree.js.
 */
const HISTORY_MS = 9000;

/** Follows a drag run's live samples with the timing functions that analyzeRun uses. */
export const createPassTracker = () => {
  let samples = [];
  /** The first movement that qualified as a pass: { launchAt, elapsedMs, distanceM, finishAt }. */
  let pass = null;
  let isPassInterrupted = false;
  let hasMoved = false;

  const measureMovement = (validSamples, movement) => {
    const trace = buildPassTrace(validSamples, movement);
    const { elapsedMs, distanceM, tMs } = trace.at(-1);
    return {
      launchAt: movement.launchAt,
      elapsedMs,
      distanceM,
      finishAt: hasReachedFinish(trace) ? tMs : null,
    };
  };

  const isPassOver = (nowMs, restDurationMs) => {
    if (pass.finishAt !== null) return nowMs >= pass.finishAt + STORED_MARGIN_MS;
    if (isPassInterrupted)
      return restDurationMs > 0 || nowMs >= pass.launchAt + MAX_PASS_DURATION_MS;
    return restDurationMs >= SHORT_PASS_REST_MS;
  };

  const measureProgress = () => {
    const nowMs = samples.at(-1).tMs;
    const validSamples = selectValidSamples(samples);
    const movements = findMovements(validSamples);
    const movement =
      movements.find(({ isPass }) => isPass) ?? movements.find(({ hasEnded }) => !hasEnded);
    const measurement = movement && measureMovement(validSamples, movement);
    if (movement?.isPass && (pass === null || pass.launchAt === movement.launchAt))
      pass = measurement;
    hasMoved ||= movements.length > 0;
    if (!movement) samples = samples.filter(({ tMs }) => nowMs - tMs <= HISTORY_MS);

    const restDurationMs = measureRestDurationMs(validSamples);
    const { launchAt = null, elapsedMs = 0, distanceM = 0 } = pass ?? measurement ?? {};
    return {
      launchAt,
      restDurationMs,
      isUnderWay: pass !== null || movement?.maxSpeedMps > PASS_SPEED_MPS,
      isOver: pass !== null && isPassOver(nowMs, restDurationMs),
      readings: { speedMps: validSamples.at(-1)?.speedMs ?? 0, elapsedMs, distanceM, hasMoved },
    };
  };

  /** Returns the run's progress. `launchAt` belongs to the pass, or else to the current movement. */
  const addSample = (sample) => {
    if (samples.length > 0 && sample.tMs - samples.at(-1).tMs > MAX_LIVE_GAP_MS) {
      isPassInterrupted = pass !== null;
      samples = [];
    }
    samples.push(sample);
    return measureProgress();
  };

  return { addSample, hasSeenPass: () => pass !== null };
};
