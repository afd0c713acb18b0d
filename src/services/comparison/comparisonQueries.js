import { FINISH_MARK } from "../../constants/timing";
import { isSpeedRun } from "../runs/runResults";
import { getPreviousCountedRun } from "../storage/historyRepository";
import { getBestRun } from "../storage/personalBests";
import { getRunDetails } from "../storage/runRepository";
import { listTraceSamples } from "../storage/traceSamples";
import { buildRunTrace, interpolatePoint } from "../timing/trace";

const cropAtFinish = (trace) => {
  const finishPoint = interpolatePoint(trace, "distanceM", FINISH_MARK.distanceM);
  if (finishPoint === null) return trace;
  return [...trace.filter((point) => point.distanceM < FINISH_MARK.distanceM), finishPoint];
};

/** A pass without a recorded launch has no origin to align with the others, so its trace is empty. */
const loadTrace = async (reader, run) =>
  run.qualityReasons?.includes("launchNotRecorded")
    ? []
    : buildRunTrace(run.mode, await listTraceSamples(reader, run));

/**
 * Returns the details of the runs that still exist, in the order of runIds, each with a `trace`.
 * Beside a pass, a Speed Run's trace ends at 132 ft.
 */
export const listComparedRuns = async (reader, runIds) => {
  const details = await Promise.all(runIds.map((runId) => getRunDetails(reader, runId)));
  const runs = details.filter(Boolean);
  const shouldEndAtFinish = !runs.every(isSpeedRun);
  return Promise.all(
    runs.map(async (run) => {
      const trace = await loadTrace(reader, run);
      return { ...run, trace: shouldEndAtFinish && isSpeedRun(run) ? cropAtFinish(trace) : trace };
    }),
  );
};

/** Returns [{ kind, run }]: the vehicle's other runs that are most worth comparing with `run`. */
export const listComparisonSuggestions = async (reader, run) => {
  const suggestions = [
    { kind: "personalBest", run: await getBestRun(reader, run) },
    {
      kind: "previousBest",
      run: await getBestRun(reader, { ...run, startedBefore: run.startedAt }),
    },
    { kind: "previousRun", run: await getPreviousCountedRun(reader, run) },
  ].filter((suggestion) => suggestion.run !== null && suggestion.run.id !== run.id);
  const runIds = suggestions.map((suggestion) => suggestion.run.id);
  return suggestions.filter((suggestion, index) => runIds.indexOf(suggestion.run.id) === index);
};
