import { createTaskQueue } from "../../utils/async";
import { CodedError } from "../../utils/CodedError";
import { createEmitter } from "../../utils/emitter";
import { createObservable } from "../../utils/observable";
import { deleteAppRecordings, listAppRecordings } from "../storage/appRecordingRepository";
import { findRecording } from "./recordingLookup";
import { finalizeRun } from "./runLifecycle";

/** Ten minutes at 25 Hz. With less room, the memory could fill during a run. */
const MIN_FREE_RECORD_COUNT = 15_000;
const IDLE_STATE = { activity: "idle", progress: 0 };

/**
 * Moves recordings from the logger into the database, and is the only code that erases a logger.
 * A foreign recording is one that this phone did not start. State: { activity, progress }, where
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

  const downloadRecordings = () => trackActivity("downloading", loggerLink.downloadRecordings);

  const stopRecording = async () => {
    if ((await loggerLink.readRecordingStatus()).isRecording) await loggerLink.stopRecording();
  };

  const forgetOwnRecordings = (loggerId) =>
    database.write((transaction) => deleteAppRecordings(transaction, loggerId), { isSilent: true });

  const commitRun = async (appRecording, samples) => {
    try {
      const isSaved = await database.write((transaction) =>
        finalizeRun(transaction, appRecording, samples),
      );
      if (isSaved) savedRuns.emit(appRecording.runId);
    } catch (error) {
      crashReporter.recordFailure("save", error);
      throw new CodedError("saveFailed", `Could not commit runId=${appRecording.runId}`);
    }
  };

  /** Commits every own recording, calls onCommitted, then erases unless something else is stored. */
  const commitAppRecordings = async (loggerId, onCommitted) => {
    const ownRecordings = await database.read((reader) => listAppRecordings(reader, loggerId));
    if (ownRecordings.length === 0) return;

    await stopRecording();
    const { storedCount } = await loggerLink.readRecordingStatus();
    const externalRecordings = new Set(await downloadRecordings());
    for (const appRecording of ownRecordings) {
      const samples = findRecording([...externalRecordings], appRecording.armedAt);
      await commitRun(appRecording, samples);
      externalRecordings.delete(samples);
    }
    onCommitted?.();

    assertLoggerUsable(loggerId);
    // The logger's own button can have started another recording since the download.
    const isUnchanged = (await loggerLink.readRecordingStatus()).storedCount === storedCount;
    if (storedCount > 0 && externalRecordings.size === 0 && isUnchanged) {
      await trackActivity("erasing", loggerLink.eraseMemory);
    }
    await forgetOwnRecordings(loggerId);
  };

  /** Resolves at the commit, so that the timeslip does not wait for the erase. */
  const downloadPendingRuns = () =>
    new Promise((resolve, reject) => {
      enqueueLoggerTask((loggerId) => commitAppRecordings(loggerId, resolve)).then(
        resolve,
        (error) => {
          crashReporter.recordFailure("download", error);
          reject(error);
        },
      );
    });

  /** Completes earlier runs. Rejects with "externalRecordings" when the racer must decide first. */
  const prepareForRun = () =>
    enqueueLoggerTask(async (loggerId) => {
      await commitAppRecordings(loggerId);
      const { isRecording, storedCount, capacity } = await loggerLink.readRecordingStatus();
      const canKeep = capacity - storedCount >= MIN_FREE_RECORD_COUNT;
      if ((isRecording || storedCount > 0) && !(canKeep && keptLoggerIds.has(loggerId))) {
        throw new CodedError(
          "externalRecordings",
          `Logger holds storedCount=${storedCount} foreign records`,
          { storedCount, canKeep },
        );
      }
      if (isRecording) await loggerLink.stopRecording();
    });

  /** The racer's explicit choice. Own recordings are committed first. */
  const eraseExternalRecordings = () =>
    enqueueLoggerTask(async (loggerId) => {
      await commitAppRecordings(loggerId);
      await stopRecording();
      await trackActivity("erasing", loggerLink.eraseMemory);
      keptLoggerIds.delete(loggerId);
    });

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    onRunSaved: savedRuns.subscribe,
    downloadPendingRuns,
    prepareForRun,
    eraseExternalRecordings,
    keepExternalRecordings: () => keptLoggerIds.add(loggerService.getUsableLoggerId()),
    /** Resolves to every recording, each an array of samples. Onboard recording is left as it is. */
    readRecordings: () => enqueueLoggerTask(downloadRecordings),
  };
};
