import { RUN_MODES } from "../../constants/runs";
import { CodedError } from "../../utils/CodedError";
import { createObservable } from "../../utils/observable";
import { createStateMachine } from "../../utils/stateMachine";
import { isLoggerSetUp } from "../logger/setupChecklist";
import { createActiveRun } from "./activeRun";
import { IDLE_RECORDING_STATE, RECORDING_TRANSITIONS, ZERO_READINGS } from "./recordingStates";
import { createArmedRun } from "./runLifecycle";

/** The recording state machine. It outlives every screen. */
export const createRecordingService = (dependencies) => {
  const {
    loggerLink,
    loggerService,
    loggerMemoryService,
    preflightService,
    entitlementService,
    database,
    appLifecycle,
    clock,
  } = dependencies;
  const machine = createStateMachine({
    transitions: RECORDING_TRANSITIONS,
    initialState: IDLE_RECORDING_STATE,
  });
  /** Separate from the machine, so that a live sample notifies only the live readouts. */
  const readings = createObservable(ZERO_READINGS);
  let activeRun = null;
  let usableLoggerId = null;

  const assertPrerequisites = () => {
    if (!entitlementService.isEntitled())
      throw new CodedError("notEntitled", "Recording requires an active entitlement");
    if (!isLoggerSetUp(loggerService.getState()))
      throw new CodedError("loggerDisconnected", "Recording requires a configured logger");
    if (!preflightService.getState().isPassing)
      throw new CodedError("preflightFailed", "Recording requires all preflight checks to pass");
  };

  const getLoggerTime = () => loggerService.liveFeed.convertToLoggerTime(clock.getMonotonicMs());

  const startRun = async ({ mode, driverId, vehicleId, treeType, h2hSessionId }) => {
    const loggerId = loggerService.getUsableLoggerId();
    await loggerMemoryService.prepareForRun();
    const storedRun = await database.write((transaction) =>
      createArmedRun(transaction, {
        mode,
        driverId,
        vehicleId,
        h2hSessionId,
        loggerId,
        treeType: RUN_MODES[mode].hasTree ? treeType : null,
        armedAt: getLoggerTime(),
      }),
    );
    // A slow commit or a suspended app can delay the start beyond what findRecording accepts.
    const run = { ...storedRun, armedAt: getLoggerTime() };
    activeRun = createActiveRun({ ...dependencies, run, machine, readings });
    machine.sendEvent("arm", { run, isLinkUp: usableLoggerId === loggerId });
    await loggerLink.startRecording();
    activeRun?.handleRecordingStarted();
  };

  /**
   * Completes failed and interrupted runs. A timeout is retried at once; any other failure on the
   * next connection or arming.
   */
  const recoverRuns = () => {
    if (usableLoggerId === null || !machine.isInState("idle")) return;
    loggerMemoryService.downloadPendingRuns().catch((error) => {
      if (error.code === "loggerTimeout") recoverRuns();
    });
  };

  /** Resolves once the logger is recording. Rejects with a CodedError, leaving the machine idle. */
  const armRun = async (options) => {
    assertPrerequisites();
    if (!machine.sendEvent("prepare", IDLE_RECORDING_STATE)) {
      throw new CodedError("runInProgress", `Cannot arm in state=${machine.getState().name}`);
    }
    readings.updateState(ZERO_READINGS);
    try {
      await startRun(options);
    } catch (error) {
      // The logger may be recording although its ACK was lost, so the run row awaits recovery.
      if (machine.sendEvent("reject") && machine.getState().run) recoverRuns();
      throw error;
    }
  };

  /** Stops waiting for the logger. The run is failed until the next connection completes it. */
  const deferDownload = () => {
    if (!activeRun) return;
    machine.updateState({ retryDeadlineMs: clock.getMonotonicMs() });
    activeRun.finishRun();
  };

  const handleLoggerChange = () => {
    if (usableLoggerId === loggerService.getUsableLoggerId()) return;
    usableLoggerId = loggerService.getUsableLoggerId();
    if (activeRun) activeRun.handleLinkChange(usableLoggerId === machine.getState().run.loggerId);
    else recoverRuns();
  };

  machine.subscribe(({ name, outcome }) => {
    if (name === "idle") activeRun = null;
    if (outcome === "failed") recoverRuns();
  });
  loggerService.subscribe(handleLoggerChange);
  loggerLink.onSample((sample) => activeRun?.handleSample(sample));
  loggerLink.onRecordingChange(() => activeRun?.finishIfRecordingStopped());
  appLifecycle.onActiveChange((isActive) => activeRun?.handleActiveChange(isActive));

  return {
    getState: machine.getState,
    subscribe: machine.subscribe,
    isInState: machine.isInState,
    readings,
    armRun,
    stopRun: () => activeRun?.finishRun({ isStopRequested: true }),
    /** Discards the run only if its recording holds no pass; otherwise it acts as stopRun. */
    cancelRun: () => activeRun?.finishRun(),
    deferDownload,
    scheduleGreen: (schedule) => activeRun?.tree?.scheduleGreen(schedule) ?? false,
    stopTree: (reason) => activeRun?.tree?.stopTree(reason),
    confirmGreenFrame: () => activeRun?.tree?.confirmGreenFrame(),
  };
};
