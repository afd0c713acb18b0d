import { isSpeedRun } from "../runs/runResults";
import { getPreviousGoodRun } from "../storage/historyRepository";
import { getBestRun } from "../storage/personalBests";
import { getRunDetails, listSamples } from "../storage/runRepository";
import { buildComparisonTrace } from "./comparisonTraces";

/** Returns the details of the runs that still exist, in the order of runIds, each with a `trace`. */
export const listComparedRuns = async (reader, runIds) => {
  const details = await Promise.all(runIds.map((runId) => getRunDetails(reader, runId)));
  const runs = details.filter(Boolean);
  const shouldEndAtFinish = !runs.every(isSpeedRun);
  return Promise.all(
    runs.map(async (run) => ({
      ...run,
      trace: buildComparisonTrace(run, await listSamples(reader, run.id), { shouldEndAtFinish }),
    })),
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
    { kind: "previousRun", run: await getPreviousGoodRun(reader, run) },
  ].filter((suggestion) => suggestion.run !== null && suggestion.run.id !== run.id);
  const runIds = suggestions.map((suggestion) => suggestion.run.id);
  return suggestions.filter((suggestion, index) => runIds.indexOf(suggestion.run.id) === index);
};
