import { selectPreferences, updatePreferences } from "../../store/preferencesSlice";
import { createTaskQueue } from "../../utils/async";
import { CodedError } from "../../utils/CodedError";
import { createObservable } from "../../utils/observable";
import { createTimer } from "../../utils/timer";
import { reportFailure } from "../crashReports/errorReporting";
import { saveLogger } from "../storage/loggerRepository";
import { createLiveFeed } from "./liveFeed";
import { hasGnssConfig } from "./loggerModels";
import { ACCESS_ERROR_CODES } from "./loggerStatus";
import { createSecurityCodes } from "./securityCodes";
import { CHECKLIST_ITEMS } from "./setupChecklist";

const RECONNECT_DELAY_MS = 1000;
const RECONNECT_AFTER_ERROR_DELAY_MS = 30_000;

/** `logger` is null while disconnected. `gnssConfig` is also null when the firmware cannot report it. */
const DISCONNECTED_STATE = { logger: null, isLocked: false, gnssConfig: null, memoryStatus: null };

/**
 * Keeps the remembered logger connected and exposes its settings. The state's `connectionError` is
 * the phone's own failure, such as a database error, that ended the last reconnection, and
 * `accessErrorCode` is why Bluetooth cannot be used. deriveLoggerStatus reduces the state to one value.
 */
export const createLoggerService = ({
  loggerLink,
  database,
  store,
  secureStorage,
  crashReporter,
  clock,
}) => {
  const state = createObservable({
    ...DISCONNECTED_STATE,
    isRemembered: selectPreferences(store.getState()).rememberedLoggerId !== null,
    connectionError: null,
    accessErrorCode: null,
  });
  const liveFeed = createLiveFeed(clock);
  const securityCodes = createSecurityCodes({ loggerLink, secureStorage });
  const enqueueConnection = createTaskQueue();
  const reconnectTimer = createTimer(clock);
  let unsubscribeFromAccess = null;

  const saveLoggerFields = (fields) =>
    database.write((transaction) => saveLogger(transaction, fields));

  const readSettings = async (logger) => ({
    gnssConfig: hasGnssConfig(logger) ? await loggerLink.readGnssConfig() : null,
    memoryStatus: await loggerLink.readRecordingStatus(),
  });

  const openLogger = async (loggerId) => {
    const details = await loggerLink.connect(loggerId);
    try {
      const logger = { ...details, ...(await saveLoggerFields(details)) };
      if ((await loggerLink.readRecordingStatus()).isLocked)
        await securityCodes.unlockWithStoredCode(logger);
      const settings = await readSettings(logger);
      store.dispatch(updatePreferences({ rememberedLoggerId: loggerId }));
      state.updateState({
        logger,
        isLocked: settings.memoryStatus.isLocked,
        isRemembered: true,
        connectionError: null,
        accessErrorCode: null,
        ...settings,
      });
    } catch (error) {
      await loggerLink.disconnect();
      throw error;
    }
  };

  /** The next attempt to connect can take 10 s to fail, so a change of access clears the code at once. */
  const recordAccessError = (error) => {
    const accessErrorCode = ACCESS_ERROR_CODES.includes(error.code) ? error.code : null;
    if (accessErrorCode === state.getState().accessErrorCode) return;
    state.updateState({ accessErrorCode });
    // Subscribed only now, because the first use of Bluetooth prompts for it on iOS.
    unsubscribeFromAccess ??= loggerLink.onAccessChange(() =>
      state.updateState({ accessErrorCode: null }),
    );
  };

  /** A CodedError is the normal result while the car is out of range or switched off. */
  const handleReconnectError = (error) => {
    recordAccessError(error);
    if (error instanceof CodedError) return;
    reportFailure(crashReporter, "connection", error);
    state.updateState({ connectionError: error });
    reconnectTimer.startTimeout(reconnectLogger, RECONNECT_AFTER_ERROR_DELAY_MS);
  };

  /** A failed attempt ends in onDisconnect, which schedules the next one. */
  const reconnectLogger = () =>
    enqueueConnection(async () => {
      const { rememberedLoggerId } = selectPreferences(store.getState());
      if (rememberedLoggerId === null || state.getState().logger !== null) return;
      await openLogger(rememberedLoggerId).catch(handleReconnectError);
    });

  const connectLogger = async (loggerId) => {
    // Aborts a reconnection attempt, which would otherwise hold the queue until its timeout.
    await loggerLink.disconnect();
    try {
      await enqueueConnection(() => openLogger(loggerId));
    } catch (error) {
      crashReporter.recordFailure("connection", error);
      throw error;
    }
  };

  const forgetLogger = () => {
    store.dispatch(updatePreferences({ rememberedLoggerId: null }));
    state.updateState({ isRemembered: false });
    return loggerLink.disconnect();
  };

  const unlockMemory = async (securityCode) => {
    await securityCodes.unlockWithCode(state.getState().logger, securityCode);
    state.updateState({ isLocked: false });
  };

  /** Ticks checklist items, after writing their settings where the firmware accepts them. */
  const confirmChecklistItems = async (itemKeys) => {
    const { logger, gnssConfig } = state.getState();
    if (gnssConfig) {
      const changes = itemKeys.map((itemKey) => CHECKLIST_ITEMS[itemKey].gnssChanges);
      await loggerLink.writeGnssConfig(Object.assign({}, gnssConfig, ...changes));
    }
    // The recording configuration also holds the sample rate; writing it disabled starts nothing.
    const { isRecording, storedCount, capacity } = await loggerLink.readRecordingStatus();
    if (!isRecording && storedCount < capacity) await loggerLink.stopRecording();

    const ticks = Object.fromEntries(itemKeys.map((itemKey) => [itemKey, true]));
    const record = await saveLoggerFields({ id: logger.id, ...ticks });
    state.updateState({ ...(await readSettings(logger)), logger: { ...logger, ...record } });
  };

  loggerLink.onSample(liveFeed.addSample);
  loggerLink.onDisconnect(() => {
    if (state.getState().logger !== null) {
      state.updateState(DISCONNECTED_STATE);
      loggerLink.requestAccess().catch(recordAccessError);
    }
    reconnectTimer.startTimeout(reconnectLogger, RECONNECT_DELAY_MS);
  });

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    liveFeed,
    /** Returns the id of the connected logger if its memory is accessible, else null. */
    getUsableLoggerId: () =>
      state.getState().isLocked ? null : (state.getState().logger?.id ?? null),
    reconnectLogger,
    connectLogger,
    forgetLogger,
    unlockMemory,
    confirmChecklistItems,
  };
};
