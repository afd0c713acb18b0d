import { getPassNumbers, listRunsAfterCursor } from "../storage/historyRepository";
import { getRankedRun } from "../timeslip/timeslipQueries";

const MAX_PASS_COUNT = 12;
const NEWEST_CURSOR = [Number.MAX_SAFE_INTEGER, ""];

/**
 * Resolves to { latest, earlierRuns } for the session that began with firstRun: the RankedRun of its
 * newest pass, or null, and the runs before it, newest first. Each has its passNumber of the day.
 */
export const getSessionPasses = async (reader, { vehicleId, startedAt }) => {
  const vehicleRuns = await listRunsAfterCursor(reader, {
    filters: { vehicleId },
    cursor: NEWEST_CURSOR,
    limit: MAX_PASS_COUNT,
  });
  const runs = vehicleRuns.filter((run) => run.startedAt >= startedAt);
  if (runs.length === 0) return { latest: null, earlierRuns: [] };

  const passNumbers = await getPassNumbers(reader, runs);
  const [latestRun, ...earlierRuns] = runs.map((run) => ({
    ...run,
    passNumber: passNumbers.get(run.id),
  }));
  const rankedRun = await getRankedRun(reader, latestRun.id);
  return { latest: { ...rankedRun, passNumber: latestRun.passNumber }, earlierRuns };
};
