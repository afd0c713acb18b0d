import { updatePreferences } from "../../src/store/preferencesSlice";
import { createObservable } from "../../src/utils/observable";
import { CHECK_TITLES } from "./checkResults";
import { createDiagnosticLink } from "./diagnosticLink";
import { runChecks } from "./runChecks";

/** Its download takes about four seconds, which outlasts a reconnection. */
const DEFAULT_RECORDING_MS = 120_000;
const INITIAL_STATE = {
  isRunning: false,
  isFillingMemory: false,
  logger: null,
  results: {},
  errorMessage: null,
};

/** Returns the CheckResults so far, each with its title, in the order of the report. */
export const listResults = ({ results }) =>
  Object.entries(CHECK_TITLES)
    .filter(([key]) => key in results)
    .map(([key, title]) => ({ title, ...results[key] }));

const formatReport = (state, environmentText) =>
  [
    "Slipline hardware check",
    environmentText,
    `${state.logger.model}, firmware ${state.logger.firmware}`,
    "",
    ...listResults(state).map(
      ({ verdict, title, detail }) => `${verdict.toUpperCase()}  ${title}: ${detail}`,
    ),
    ...(state.errorMessage ? [`STOPPED  ${state.errorMessage}`] : []),
    "",
  ].join("\n");

/**
 * Tests what the logger's vendor does not promise. `transport` is a second byte transport: the app
 * lets go of the logger during the check, so that it cannot arm, download or erase meanwhile.
 */
export const createHardwareCheckService = ({ services, transport, phoneDescription }) => {
  const { loggerService, loggerMemoryService, recordingService } = services;
  const { clock, config, feedback, files, secureStorage, store } = services;
  const state = createObservable(INITIAL_STATE);

  const handleResult = (key, result) =>
    state.updateState({ results: { ...state.getState().results, [key]: result } });

  const shouldFillMemory = () => state.getState().isFillingMemory;

  const checkLogger = async (recordingMs) => {
    if (loggerService.getUsableLoggerId() === null)
      throw new Error("Connect and unlock a logger first.");
    if (!recordingService.isInState("idle") || loggerMemoryService.getState().activity !== "idle")
      throw new Error("The logger is busy. Let the run finish first.");

    const { logger } = loggerService.getState();
    const link = createDiagnosticLink({ logger, transport, secureStorage, clock });
    state.updateState({ logger });
    await loggerService.forgetLogger();
    try {
      await link.connect();
      await runChecks({ link, clock, recordingMs, shouldFillMemory, onResult: handleResult });
    } finally {
      await link.disconnect();
      store.dispatch(updatePreferences({ rememberedLoggerId: logger.id }));
      await loggerService.reconnectLogger();
    }
  };

  /** Records for recordingMs, and on to a full memory with isFillingMemory. Never rejects. */
  const startCheck = async ({
    recordingMs = DEFAULT_RECORDING_MS,
    isFillingMemory = false,
  } = {}) => {
    if (state.getState().isRunning) return;
    state.updateState({ ...INITIAL_STATE, isRunning: true, isFillingMemory });
    const allowScreenSleep = feedback.keepScreenAwake("hardwareCheck");
    await checkLogger(recordingMs).catch((error) =>
      state.updateState({ errorMessage: error.message }),
    );
    allowScreenSleep();
    state.updateState({ isRunning: false, isFillingMemory: false });
  };

  const shareReport = async () => {
    const date = new Date(clock.getEpochMs()).toISOString();
    const environmentText = `${date}, Slipline ${config.appVersion}, ${phoneDescription}`;
    const file = await files.createOutputFile("slipline-hardware-check.txt");
    await file.appendText(formatReport(state.getState(), environmentText));
    await file.share();
  };

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    startCheck,
    stopFillingMemory: () => state.updateState({ isFillingMemory: false }),
    shareReport,
  };
};
