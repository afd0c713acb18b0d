import { waitForDelay } from "../../utils/async";
import { getRecord } from "../storage/records";
import { RUNS } from "../storage/tables";
import { failRun } from "./runLifecycle";

export const DOWNLOAD_RETRY_DURATION_MS = 60_000;
const RETRY_INTERVAL_MS = 250;

/** The deadline is checked between attempts, so a download that is making progress is never cut off. */
const retryDownload = async ({
  run,
  machine,
  loggerService,
  loggerMemoryService,
  database,
  clock,
}) => {
  for (;;) {
    if (loggerService.getUsableLoggerId() === run.loggerId) {
      try {
        return await loggerMemoryService.downloadPendingRuns();
      } catch (error) {
        if (error.code === "saveFailed") throw error;
      }
    }
    if (clock.getMonotonicMs() >= machine.getState().retryDeadlineMs) {
      return database.write((transaction) => failRun(transaction, run.id, "downloadFailed"));
    }
    await waitForDelay(clock, RETRY_INTERVAL_MS);
  }
};

/** Downloads and saves the run, and resolves to its outcome. It never rejects. */
export const downloadRun = async (dependencies) => {
  const { run, database, crashReporter } = dependencies;
  try {
    await retryDownload(dependencies);
    const storedRun = await database.read((reader) => getRecord(reader, RUNS, run.id));
    return storedRun?.status ?? "discarded";
  } catch (error) {
    // Nothing was erased, so the run completes once the database accepts writes again.
    crashReporter.recordFailure("save", error);
    return "saveFailed";
  }
};
