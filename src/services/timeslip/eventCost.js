import { interpolatePoint } from "../timing/trace";

/** Two passes on one setup differ by less than this, plus the error of the event's own estimate. */
const AGREEMENT_MS = 20;
const AGREEMENT_RATIO = 0.1;

/**
 * loss = (ET − best ET) − (t − best t), with t the time at which each pass reached the event.
 * Returns null when either pass has no ET, or the best has no samples.
 */
const measureLossMs = ({ startMs, startM }, run, bestRun) => {
  const bestPoint = bestRun && interpolatePoint(bestRun.trace, "distanceM", startM);
  if (!bestPoint || run.finishElapsedMs === null) return null;
  return run.finishElapsedMs - bestRun.finishElapsedMs - (startMs - bestPoint.elapsedMs);
};

/**
 * Returns { costMs, lossMs, isAgainstBest }, or null in place of what is unknown. lossMs is what the
 * pass lost to bestRun from the event to the finish. That is the event's cost when the pass's own G
 * confirms it; otherwise the passes differ in more than the event, and costMs is the event's own.
 */
export const measureEventCost = (event, run, bestRun) => {
  const lossMs = measureLossMs(event, run, bestRun);
  const isAgainstBest =
    lossMs !== null &&
    event.costMs !== null &&
    Math.abs(lossMs - event.costMs) <= AGREEMENT_MS + AGREEMENT_RATIO * event.costMs;
  return { costMs: isAgainstBest ? lossMs : event.costMs, lossMs, isAgainstBest };
};
