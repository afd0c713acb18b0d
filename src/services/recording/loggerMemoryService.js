import { createTaskQueue } from "../../utils/async";
import { CodedError } from "../../utils/CodedError";
import { createEmitter } from "../../utils/emitter";
import { createObservable } from "../../utils/observable";
import { reportFailure } from "../crashReports/errorReporting";
import {
  deleteAppRecordings,
  listAppRecordings,
  updateLastSampleAt,
} from "../storage/appRecordingRepository";
import { findLastSampleAt, selectRecordings } from "./recordingLookup";
import { finalizeRun } from "./runLifecycle";

/** Ten minutes at 25 Hz. With less room, the memory could fill during a run. */
const MIN_FREE_RECORD_COUNT = 15_000;
const IDLE_STATE = { activity: "idle", progress: 0 };

/**
 * Moves recordings from the logger into the database, and is the only code that erases a logger.
 * An external recording is one that this phone did not start. State: { activity, progress }, where
 * activity is "idle", "downloading" or "erasing".
 */
export const createLoggerMemoryService = ({
  loggerLink,
  loggerService,
  database,
  crashReporter,
}) => {
  const state = createObservable(IDLE_STATE);
  const savedRuns = createEmitter();
  const furtherRuns = createEmitter();
  const removedRuns = createEmitter();
  const damagedDownloads = createEmitter();
  const enqueueTask = createTaskQueue();
  const keptLoggerIds = new Set();

  const assertLoggerUsable = (loggerId) => {
    if (loggerId === null || loggerService.getUsableLoggerId() !== loggerId) {
      throw new CodedError(
        "loggerDisconnected",
        "The expected logger is not connected and unlocked",
      );
    }
  };

  /** Binds a task to the logger that is connected now, so that it never runs against another. */
  const enqueueLoggerTask = (task) => {
    const loggerId = loggerService.getUsableLoggerId();
    return enqueueTask(() => {
      assertLoggerUsable(loggerId);
      return task(loggerId);
    });
  };

  const trackActivity = async (activity, command) => {
    state.updateState({ activity, progress: 0 });
    try {
      return await command((progress) => state.updateState({ progress }));
    } finally {
      state.updateState(IDLE_STATE);
    }
  };

  const downloadRecordings = async () => {
    const download = await trackActivity("downloading", loggerLink.downloadRecordings);
    if (download.isDamaged) {
      const error = new CodedError("downloadDamaged", "Every download attempt had corrupt bytes");
      crashReporter.captureError(error);
      damagedDownloads.emit();
    }
    return download;
  };

  const stopRecording = async () => {
    if ((await loggerLink.readRecordingStatus()).isRecording) await loggerLink.stopRecording();
  };

  const commitRun = async (appRecording, { samples, isDamaged }) => {
    try {
      const result = await database.write(async (transaction) => {
        if (samples && appRecording.lastSampleAt === null)
          await updateLastSampleAt(transaction, appRecording, findLastSampleAt(samples));
        return finalizeRun(transaction, { appRecording, samples, isDamaged, crashReporter });
      });
      if (result.isSaved) savedRuns.emit(appRecording.runId);
      if (result.furtherRunCount > 0) furtherRuns.emit(result.furtherRunCount);
      if (result.isFailedRunRemoved) removedRuns.emit();
    } catch (error) {
      reportFailure(crashReporter, "save", error);
      throw new CodedError("saveFailed", `Could not commit runId=${appRecording.runId}`, {
        cause: error,
      });
    }
  };

  /**
   * Downloads and commits each recording that this app started. Resolves to the argument of
   * releaseAppRecordings, or to null when there is no such recording.
   */
  const commitAppRecordings = async (loggerId) => {
    const appRecordings = await database.read((reader) => listAppRecordings(reader, loggerId));
    if (appRecordings.length === 0) return null;

    await stopRecording();
    const { storedCount } = await loggerLink.readRecordingStatus();
    const { recordings, isDamaged } = await downloadRecordings();
    const externalRecordings = new Set(recordings);
    for (const appRecording of appRecordings) {
      const ownRecordings = selectRecordings([...externalRecordings], appRecording);
      await commitRun(appRecording, { samples: ownRecordings[0], isDamaged });
      ownRecordings.forEach((samples) => externalRecordings.delete(samples));
    }
    const canErase = storedCount > 0 && externalRecordings.size === 0 && !isDamaged;
    return { loggerId, storedCount, canErase };
  };

  /** Erases the logger if everything on it is committed. What remains is external from then on. */
  const releaseAppRecordings = async (commit) => {
    if (commit === null) return;
    const { loggerId, storedCount, canErase } = commit;

    assertLoggerUsable(loggerId);
    // The logger's button can have started another recording since the download.
    const isUnchanged = (await loggerLink.readRecordingStatus()).storedCount === storedCount;
    if (canErase && isUnchanged) await trackActivity("erasing", loggerLink.eraseMemory);
    await database.write((transaction) => deleteAppRecordings(transaction, loggerId), {
      isSilent: true,
    });
  };

  /** Resolves at the commit, so that the timeslip does not wait for the erase that is queued next. */
  const downloadPendingRuns = async () => {
    const commitTask = enqueueLoggerTask(commitAppRecordings);
    enqueueTask(async () => releaseAppRecordings(await commitTask)).catch((error) =>
      reportFailure(crashReporter, "download", error),
    );
    await commitTask;
  };

  /** Completes earlier runs. Rejects with "externalRecordings" when the racer must decide first. */
  const prepareForRun = () =>
    enqueueLoggerTask(async (loggerId) => {
      await releaseAppRecordings(await commitAppRecordings(loggerId));
      const { isRecording, storedCount, capacity } = await loggerLink.readRecordingStatus();
      const canKeep = capacity - storedCount >= MIN_FREE_RECORD_COUNT;
      if ((isRecording || storedCount > 0) && !(canKeep && keptLoggerIds.has(loggerId))) {
        throw new CodedError(
          "externalRecordings",
          `Logger holds storedCount=${storedCount} external records`,
          { storedCount, canKeep },
        );
      }
      if (isRecording) await loggerLink.stopRecording();
    });

  /** The racer's explicit choice. The app's recordings are committed first. */
  const eraseExternalRecordings = () =>
    enqueueLoggerTask(async (loggerId) => {
      await releaseAppRecordings(await commitAppRecordings(loggerId));
      await stopRecording();
      await trackActivity("erasing", loggerLink.eraseMemory);
      keptLoggerIds.delete(loggerId);
    });

  /** Resolves to every recording, each an array of samples. A logger that is recording may refuse. */
  const readRunningRecordings = async () =>
    (await enqueueLoggerTask(downloadRecordings)).recordings;

  /** As readRunningRecordings, but stops a logger that refuses to download while it records. */
  const readRecordings = () =>
    readRunningRecordings().catch(async (error) => {
      if (error.code !== "loggerRefused") throw error;
      await enqueueLoggerTask(stopRecording);
      return readRunningRecordings();
    });

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    onRunSaved: savedRuns.subscribe,
    /** The listener receives how many further passes one recording held. */
    onFurtherRunsSaved: furtherRuns.subscribe,
    /** A failed run was removed, because its recording held no pass. */
    onFailedRunRemoved: removedRuns.subscribe,
    onDownloadDamaged: damagedDownloads.subscribe,
    downloadPendingRuns,
    prepareForRun,
    eraseExternalRecordings,
    keepExternalRecordings: () => keptLoggerIds.add(loggerService.getUsableLoggerId()),
    readRunningRecordings,
    readRecordings,
  };
};
