import { waitForDelay } from "../../utils/async";
import { reportFailure } from "../crashReports/errorReporting";
import { getRecord } from "../storage/records";
import { RUNS } from "../storage/tables";
import { failRun } from "./runLifecycle";

export const DOWNLOAD_RETRY_DURATION_MS = 60_000;
const RETRY_INTERVAL_MS = 250;

/** Downloads finished runs, and the runs that an earlier failure left on the logger. */
export const createRunDownloader = ({
  loggerService,
  loggerMemoryService,
  database,
  crashReporter,
  clock,
}) => {
  /** The deadline is checked between attempts, so a download that is making progress is never cut off. */
  const retryDownload = async (run, getDeadlineMs) => {
    for (;;) {
      if (loggerService.getUsableLoggerId() === run.loggerId) {
        try {
          return await loggerMemoryService.downloadPendingRuns();
        } catch (error) {
          if (error.code === "saveFailed") throw error;
        }
      }
      if (clock.getMonotonicMs() >= getDeadlineMs()) {
        return database.write((transaction) =>
          failRun(transaction, { runId: run.id, failureReason: "downloadFailed", crashReporter }),
        );
      }
      await waitForDelay(clock, RETRY_INTERVAL_MS);
    }
  };

  /** Resolves to the recording state's { outcome, saveError }. It never rejects. */
  const downloadRun = async (run, getDeadlineMs) => {
    try {
      await retryDownload(run, getDeadlineMs);
      const storedRun = await database.read((reader) => getRecord(reader, RUNS, run.id));
      return { outcome: storedRun?.status ?? "discarded", saveError: null };
    } catch (error) {
      // Nothing was erased, so the run completes once the database accepts writes again.
      reportFailure(crashReporter, "save", error);
      return { outcome: "saveFailed", saveError: error };
    }
  };

  /**
   * Completes failed and interrupted runs while isIdle(). A timeout is retried at once; any other
   * failure on the next connection or arming.
   */
  const recoverRuns = (isIdle) => {
    if (loggerService.getUsableLoggerId() === null || !isIdle()) return;
    loggerMemoryService.downloadPendingRuns().catch((error) => {
      if (error.code === "loggerTimeout") recoverRuns(isIdle);
    });
  };

  return { downloadRun, recoverRuns };
};
