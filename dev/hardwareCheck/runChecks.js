import { waitForDelay } from "../../src/utils/async";
import {
  createResult,
  createSkip,
  evaluateDownloadRate,
  evaluateErase,
  evaluateLatency,
  evaluateStateChanges,
  evaluateStorage,
  evaluateStoredCount,
  formatSeconds,
  RECORDING_COUNT,
} from "./checkResults";

const ROUND_TRIP_COUNT = 9;
const LATENCY_WINDOW_MS = 5000;
const SHORT_RECORDING_MS = 4000;
const LIVE_SAMPLE_WINDOW_MS = 1000;
const FULL_MEMORY_POLL_INTERVAL_MS = 10_000;

/**
 * Runs the checks on a connected diagnostic link, and calls onResult(key, CheckResult) for each.
 * Rejects when it cannot go on. The logger must be empty, because an erase clears the whole memory.
 */
export const runChecks = async ({ link, clock, recordingMs, shouldFillMemory, onResult }) => {
  const measureDuration = async (task) => {
    const startMs = clock.getMonotonicMs();
    await task();
    return clock.getMonotonicMs() - startMs;
  };

  const requireLiveSamples = async (durationMs) => {
    const arrivals = await link.collectLiveSamples(durationMs);
    if (arrivals.length === 0) throw new Error("The logger sent no sample with a satellite fix.");
    return arrivals;
  };

  const readLoggerTime = async () => (await requireLiveSamples(LIVE_SAMPLE_WINDOW_MS)).at(-1).tMs;

  const recordDuring = async (task) => {
    await link.startRecording();
    try {
      return await task();
    } finally {
      await link.stopRecording();
    }
  };

  const checkLatency = async () => {
    const roundTripsMs = [];
    while (roundTripsMs.length < ROUND_TRIP_COUNT)
      roundTripsMs.push(await measureDuration(link.readStatus));
    return evaluateLatency(roundTripsMs, await requireLiveSamples(LATENCY_WINDOW_MS));
  };

  const checkGnssReply = async () => {
    try {
      await link.requestGnssConfig();
      return createResult(true, "Answered with the settings");
    } catch (error) {
      if (error.code === "loggerRefused") return createResult(true, "Answered with a NACK");
      if (error.code === "loggerTimeout") return createResult(false, "No answer");
      throw error;
    }
  };

  const checkDownloadWhileRecording = async () => {
    try {
      const { recordCount } = await link.downloadRecords();
      const { isRecording } = await link.readStatus();
      const state = isRecording ? "still recording" : "the recording stopped";
      return createResult(isRecording, `${recordCount} records, ${state}`);
    } catch (error) {
      if (error.code === "loggerRefused") return createResult(false, "Refused with a NACK");
      throw error;
    }
  };

  const checkFullMemory = async () => {
    const announcementCount = link.getAnnouncementCount();
    while (shouldFillMemory() && (await link.readStatus()).isRecording)
      await waitForDelay(clock, FULL_MEMORY_POLL_INTERVAL_MS);
    if (!shouldFillMemory()) return createSkip("The memory was not filled");

    const { storedCount, capacity } = await link.readStatus();
    const isAnnounced = link.getAnnouncementCount() > announcementCount;
    return createResult(
      isAnnounced,
      `Stopped at ${storedCount} of ${capacity} records, ${isAnnounced ? "with" : "without"} a message`,
    );
  };

  /** Resolves to the logger times around the download, or to null if that check failed. */
  const checkWhileRecording = async () => {
    await waitForDelay(clock, recordingMs);
    const startAt = await readLoggerTime();
    const result = await checkDownloadWhileRecording();
    const endAt = await readLoggerTime();
    onResult("downloadWhileRecording", result);
    onResult("fullMemory", await checkFullMemory());
    return result.verdict === "pass" ? { startAt, endAt } : null;
  };

  /** Live samples pause during a download, so their return shows that it has ended. */
  const checkInterruptedDownload = async (downloadDurationMs) => {
    const reconnectionMs = await measureDuration(async () => {
      await link.interruptDownload();
      await link.connect();
    });
    const detail = `Reconnected after ${formatSeconds(reconnectionMs)}`;
    if ((await link.collectLiveSamples(LIVE_SAMPLE_WINDOW_MS)).length === 0) {
      await link.cancelDownload();
      return createResult(false, `${detail}; the download was still running`);
    }
    return reconnectionMs + LIVE_SAMPLE_WINDOW_MS < downloadDurationMs
      ? createResult(true, `${detail}; live samples resumed`)
      : createSkip(`${detail}, too late to tell`);
  };

  const checkErase = async (download, recordCount) => {
    // The logger's button can have started a recording, before the download or after it.
    const { isRecording, storedCount } = await link.readStatus();
    if (download.recordings.length > RECORDING_COUNT || isRecording || storedCount !== recordCount)
      throw new Error(
        "Nothing was erased: the logger holds a recording that the check did not make.",
      );

    try {
      const durationMs = await measureDuration(link.eraseMemory);
      const remainingCount = (await link.readStatus()).storedCount;
      return evaluateErase({ recordCount, remainingCount, durationMs });
    } catch (error) {
      return createResult(false, `Did not finish: ${error.message}`);
    }
  };

  onResult("latency", await checkLatency());
  onResult("gnssReply", await checkGnssReply());

  const initialStatus = await link.readStatus();
  if (initialStatus.isRecording || initialStatus.storedCount > 0)
    throw new Error("The logger holds recordings. Import or erase them first.");

  await recordDuring(() => waitForDelay(clock, SHORT_RECORDING_MS));
  const downloadInterval = await recordDuring(checkWhileRecording);

  const { storedCount } = await link.readStatus();
  const download = await link.downloadRecords();
  onResult(
    "storageDuringDownload",
    downloadInterval
      ? evaluateStorage(download, downloadInterval)
      : createSkip("Needs a download while recording"),
  );
  onResult("stateChanges", evaluateStateChanges(download));
  onResult("storedCount", evaluateStoredCount(download, storedCount));
  onResult("downloadRate", evaluateDownloadRate(download));
  onResult("interruptedDownload", await checkInterruptedDownload(download.durationMs));
  onResult("erase", await checkErase(download, storedCount));
};
