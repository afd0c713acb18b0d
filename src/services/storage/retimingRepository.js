import { TIMING_VERSION } from "../../constants/timing";
import { getRecord, upsertRecord } from "./records";
import { IS_FINISHED_RUN } from "./runConditions";
import { deriveResultColumns, getRunStats, listSplits, replaceRunData } from "./runRepository";
import { RUNS } from "./tables";

/**
 * Resolves to the ids of the runs that an older method timed, or could not time. The quickest come
 * first, because they hold the personal bests.
 */
export const listOutdatedRunIds = async (reader) => {
  const rows = await reader.getAll(
    `SELECT id, finishElapsedMs FROM runs INDEXED BY runsByTimingVersion
     WHERE timingVersion < ? AND ${IS_FINISHED_RUN}
     UNION SELECT id, finishElapsedMs FROM runs WHERE failureReason = 'analysisFailed'
     ORDER BY finishElapsedMs`,
    [TIMING_VERSION],
  );
  return rows.map(({ id }) => id);
};

/** Resolves to the run with its splits and stats, or null when it no longer exists. */
export const getRunResults = async (reader, runId) => {
  const run = await getRecord(reader, RUNS, runId);
  return (
    run && {
      ...run,
      splits: await listSplits(reader, runId),
      stats: await getRunStats(reader, runId),
    }
  );
};

/** Keeps updatedAt: re-timing is no edit, and must not win a restore against one. */
export const saveRetimedRun = async (transaction, run) => {
  await upsertRecord(transaction, RUNS, { ...run, ...deriveResultColumns(run.mode, run) });
  await replaceRunData(transaction, run.id, run);
};
