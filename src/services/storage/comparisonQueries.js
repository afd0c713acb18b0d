import { isSpeedRun } from "../../utils/runs";
import { buildComparisonTrace } from "../comparison/comparisonTraces";
import { getRunDetails, listSamples } from "./runRepository";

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
