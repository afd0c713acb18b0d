import { fromByteArray, toByteArray } from "base64-js";

const STORAGE_KEY = "simulatedLogger";
const SAVE_INTERVAL_MS = 500;

/**
 * Keeps the simulated logger's memory and settings across a reload, which it survives as it would a
 * battery swap: recording has stopped, and the records remain.
 */
export const createLoggerPersistence = ({ raceBox, storage }) => {
  const { memory, state } = raceBox;
  let intervalId = null;
  let savedVersion = null;

  const saveLogger = async () => {
    const version = `${memory.getRecordCount()} ${state.gnssConfig}`;
    if (version === savedVersion) return;
    savedVersion = version;
    const records = memory.listRecords().map((record) => fromByteArray(record));
    // A browser's storage holds about 25 minutes of records. Beyond that, none are kept.
    await storage
      .setItem(STORAGE_KEY, JSON.stringify({ gnssConfig: state.gnssConfig, records }))
      .catch(() => storage.removeItem(STORAGE_KEY));
  };

  const restoreLogger = async () => {
    if (intervalId !== null) return;
    const savedLogger = JSON.parse(await storage.getItem(STORAGE_KEY));
    if (savedLogger) {
      state.gnssConfig = savedLogger.gnssConfig;
      memory.replaceRecords(savedLogger.records.map((record) => toByteArray(record)));
    }
    intervalId = setInterval(saveLogger, SAVE_INTERVAL_MS);
  };

  return { restoreLogger, stopSaving: () => clearInterval(intervalId) };
};
