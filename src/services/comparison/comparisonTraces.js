import { greatest } from "d3-array";
import { isSpeedRun } from "../runs/runResults";
import { findMovements } from "../timing/movements";
import { buildLogTrace, buildPassTrace, buildRunTrace } from "../timing/trace";
import { selectValidSamples } from "../timing/validSamples";

/**
 * Traces a run from its launch, so that overlaid runs line up; the trace is empty without a recorded
 * launch. A Speed Run contributes its fastest movement, cut at 132 ft when shouldEndAtFinish.
 */
export const buildComparisonTrace = (run, storedSamples, { shouldEndAtFinish }) => {
  if (!isSpeedRun(run))
    return run.qualityReasons?.includes("launchNotRecorded")
      ? []
      : buildRunTrace(run.mode, storedSamples);

  const samples = selectValidSamples(storedSamples);
  const movement = greatest(findMovements(samples), ({ maxSpeedMps }) => maxSpeedMps);
  if (!movement) return [];
  return shouldEndAtFinish
    ? buildPassTrace(samples, movement)
    : buildLogTrace(samples.slice(movement.launchIndex, movement.endIndex + 1));
};
