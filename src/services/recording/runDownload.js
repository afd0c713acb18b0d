import { waitForDelay } from "../../utils/async";
import { createTimer } from "../../utils/timer";
import { reportFailure } from "../crashReports/errorReporting";
import { getRecord } from "../storage/records";
import { RUNS } from "../storage/tables";
import { failRun } from "./runLifecycle";

export const DOWNLOAD_RETRY_DURATION_MS = 60_000;
const RETRY_INTERVAL_MS = 250;
const RECOVERY_INTERVAL_MS = 1000;

/** Downloads finished runs, and the runs that an earlier failure left on the logger. */
export const createRunDownloader = ({
  loggerService,
  loggerMemoryService,
  database,
  crashReporter,
  clock,
}) => {
  const recoveryTimer = createTimer(clock);

  /**
   * Resolves to whether the run was downloaded. The deadline is checked between attempts, so a
   * download that is making progress is never cut off. A cancelled run does not wait for a link.
   */
  const retryDownload = async (run, { isCancelled, getDeadlineMs }) => {
    for (;;) {
      const isLinkUp = loggerService.getUsableLoggerId() === run.loggerId;
      if (isLinkUp) {
        try {
          await loggerMemoryService.downloadPendingRuns();
          return true;
        } catch (error) {
          if (error.code === "saveFailed") throw error;
        }
      }
      const isExpired = clock.getMonotonicMs() >= getDeadlineMs();
      if (isExpired || (isCancelled && !isLinkUp)) return false;
      await waitForDelay(clock, RETRY_INTERVAL_MS);
    }
  };

  /** Resolves to the recording state's { outcome, saveError }. It never rejects. */
  const downloadRun = async (run, { isCancelled, getDeadlineMs }) => {
    try {
      const isDownloaded = await retryDownload(run, { isCancelled, getDeadlineMs });
      // A cancelled run stays out of History unless its recording turns out to hold a pass.
      if (!isDownloaded && isCancelled) return { outcome: "cancelled", saveError: null };
      if (!isDownloaded) {
        await database.write((transaction) =>
          failRun(transaction, { runId: run.id, failureReason: "downloadFailed", crashReporter }),
        );
      }
      const storedRun = await database.read((reader) => getRecord(reader, RUNS, run.id));
      return { outcome: storedRun?.status ?? "discarded", saveError: null };
    } catch (error) {
      // Nothing was erased, so the run completes once the database accepts writes again.
      reportFailure(crashReporter, "save", error);
      return { outcome: "saveFailed", saveError: error };
    }
  };

  /**
   * Completes failed and interrupted runs while isIdle(). A logger that times out, or is still busy
   * with a download or an erase from the last connection, is asked again; any other failure waits
   * for the next connection or arming.
   */
  const recoverRuns = (isIdle) => {
    if (loggerService.getUsableLoggerId() === null || !isIdle()) return;
    loggerMemoryService.downloadPendingRuns().catch((error) => {
      if (["loggerTimeout", "loggerRefused"].includes(error.code))
        recoveryTimer.startTimeout(() => recoverRuns(isIdle), RECOVERY_INTERVAL_MS);
    });
  };

  return { downloadRun, recoverRuns };
};
