import { RUN_MODES } from "../../constants/runs";
import { CodedError } from "../../utils/CodedError";
import { createObservable } from "../../utils/observable";
import { createStateMachine } from "../../utils/stateMachine";
import { createTimer } from "../../utils/timer";
import { reportDefect } from "../crashReports/errorReporting";
import { createActiveRun } from "./activeRun";
import { RECORDING_START_DELAY_MS } from "./onboardRecording";
import {
  hasTreeRun,
  IDLE_RECORDING_STATE,
  RECORDING_TRANSITIONS,
  UNLIT_LAMPS,
  ZERO_READINGS,
} from "./recordingStates";
import { createRunDownloader, DOWNLOAD_RETRY_DURATION_MS } from "./runDownload";
import { createRunPreparation } from "./runPreparation";

/** The recording state machine, whose events only this file sends. It outlives every screen. */
export const createRecordingService = ({
  loggerLink,
  loggerService,
  loggerMemoryService,
  preflightService,
  entitlementService,
  database,
  store,
  appLifecycle,
  crashReporter,
  clock,
  getRandom,
}) => {
  const machine = createStateMachine({
    transitions: RECORDING_TRANSITIONS,
    initialState: IDLE_RECORDING_STATE,
  });
  const { getState, isInState } = machine;
  /** Separate from the machine, so that a live sample notifies only the live readouts. */
  const readings = createObservable(ZERO_READINGS);
  const preparation = createRunPreparation({
    loggerService,
    loggerMemoryService,
    preflightService,
    entitlementService,
    database,
    store,
    crashReporter,
  });
  const downloader = createRunDownloader({
    loggerService,
    loggerMemoryService,
    database,
    crashReporter,
    clock,
  });
  const armingTimer = createTimer(clock);
  const retryTimer = createTimer(clock);
  let activeRun = null;
  let usableLoggerId = null;

  const getMode = () => RUN_MODES[getState().run.mode];
  const isTracking = () => !isInState("idle", "preparing", "arming", "downloading");
  const recoverRuns = () => downloader.recoverRuns(() => isInState("idle"));

  const startRetryPeriod = () => {
    if (getState().retryDeadlineMs !== null) return;
    machine.updateState({ retryDeadlineMs: clock.getMonotonicMs() + DOWNLOAD_RETRY_DURATION_MS });
    retryTimer.startTimeout(() => finishRun(), DOWNLOAD_RETRY_DURATION_MS);
  };

  /** Without `isStopRequested`, the run is discarded if its recording holds no pass. */
  const finishRun = async ({
    isStopRequested = false,
    isCancelled = false,
    stopCause = null,
  } = {}) => {
    const wasArmed = !isInState("arming");
    if (!machine.sendEvent("finish", { isCheckingLogger: false, stopCause })) return;

    startRetryPeriod();
    armingTimer.cancelTimeout();
    retryTimer.cancelTimeout();
    activeRun.endRun({ wasArmed, isStopRequested, isCancelled });

    const result = await downloader.downloadRun(getState().run, {
      isCancelled,
      getDeadlineMs: () => getState().retryDeadlineMs,
    });
    activeRun = null;
    machine.sendEvent("complete", result);
    if (["failed", "cancelled"].includes(result.outcome)) recoverRuns();
  };

  const awaitLaunch = () => {
    retryTimer.cancelTimeout();
    const needsTree = getMode().hasTree && !hasTreeRun(getState());
    machine.sendEvent(needsTree ? "unstage" : "ready", { retryDeadlineMs: null });
  };

  const handleRecordingStarted = () => {
    activeRun.writer.saveRecordingFields({ state: "armed" });
    awaitLaunch();
    if (!getMode().hasSplits) machine.sendEvent("launch");
  };

  const treeListeners = {
    onLampsChange: (lamps) => machine.updateState({ lamps }),
    onStaged: (lamps) => machine.sendEvent("stage", { lamps }),
    onCountdownStart: () => machine.sendEvent("countDown"),
    onCountdownEnd: (lamps) => machine.sendEvent("ready", { lamps }),
    onTreeStop: (treeStopReason) =>
      machine.sendEvent("unstage", { lamps: UNLIT_LAMPS, treeStopReason }),
  };

  const handleCheckingChange = (isCheckingLogger) => {
    machine.updateState({ isCheckingLogger });
    if (isCheckingLogger) activeRun.tree?.stopTree("linkLost");
  };

  const startRun = async (options) => {
    const run = await preparation.prepareRun(options);
    activeRun = createActiveRun({
      run,
      loggerLink,
      loggerService,
      loggerMemoryService,
      database,
      appLifecycle,
      crashReporter,
      clock,
      getRandom,
      getRecordingState: getState,
      treeListeners,
      onCheckingChange: handleCheckingChange,
      onRunOver: finishRun,
    });
    const { onboardRecording, problemMonitor } = activeRun;
    machine.sendEvent("arm", { run, ...problemMonitor.getCondition() });
    await onboardRecording.startRecording();
    preparation.selectEntry(run);
    if (isInState("arming"))
      armingTimer.startTimeout(handleRecordingStarted, RECORDING_START_DELAY_MS);
  };

  /** Resolves once the logger is recording. Rejects with a CodedError, leaving the machine idle. */
  const armRun = async (options) => {
    preparation.assertPrerequisites();
    if (!machine.sendEvent("prepare", IDLE_RECORDING_STATE))
      throw new CodedError("runInProgress", `Cannot arm in stateName=${getState().stateName}`);
    readings.updateState(ZERO_READINGS);

    try {
      await startRun(options);
    } catch (error) {
      if (machine.sendEvent("reject")) activeRun = null;
      // The logger may be recording although its ACK was lost, so the run row awaits recovery.
      if (getState().run) recoverRuns();
      throw error;
    }
  };

  /** Stops waiting for the logger. The run is failed until the next connection completes it. */
  const deferDownload = () => {
    if (!activeRun) return;
    machine.updateState({ retryDeadlineMs: clock.getMonotonicMs() });
    finishRun();
  };

  const handleLinkLoss = () => {
    activeRun.problemMonitor.handleLinkLoss();
    activeRun.writer.flushSamples();
    if (isInState("staged")) activeRun.tree.stopTree("linkLost");
    if (getMode().hasSplits && isInState("recording")) startRetryPeriod();
  };

  const updateLoggerCondition = () => {
    const { problemMonitor, onboardRecording, tree } = activeRun;
    const { isLinkUp: wasLinkUp, loggerProblem: previousProblem } = getState();
    const { isLinkUp, loggerProblem } = problemMonitor.getCondition();
    if (loggerProblem === previousProblem) return;
    const isCheckingLogger =
      getState().isCheckingLogger && (isLinkUp || onboardRecording.isPaused());
    machine.updateState({ isLinkUp, loggerProblem, isCheckingLogger });

    if (isInState("downloading")) return;
    if (wasLinkUp && !isLinkUp) handleLinkLoss();
    if (!wasLinkUp && isLinkUp) onboardRecording.checkStatus();
    if (loggerProblem === "noFix") tree?.stopTree("noFix");
  };

  const trackSample = (sample) => {
    const progress = activeRun.trackSample(sample);
    readings.updateState(progress.readings);
    if (progress.isOver) finishRun();
    else if (progress.isUnderWay) machine.sendEvent("launch");
    else if (isInState("recording") && !getState().isCheckingLogger) awaitLaunch();
  };

  /** The condition is updated last, so that "Armed" never shows before a check that the sample starts. */
  const handleSample = (sample) => {
    if (!activeRun || !getState().isLinkUp) return;
    activeRun.problemMonitor.addSample(sample);
    if (isTracking() && sample.hasFix && sample.tMs !== null) trackSample(sample);
    updateLoggerCondition();
  };

  const handleLoggerChange = () => {
    const isNewConnection = usableLoggerId !== loggerService.getUsableLoggerId();
    usableLoggerId = loggerService.getUsableLoggerId();
    if (activeRun) updateLoggerCondition();
    else if (isNewConnection) recoverRuns();
  };

  loggerService.subscribe(handleLoggerChange);
  loggerLink.onSample((sample) => {
    // A defect in live timing must not break the link: the onboard recording still holds the pass.
    try {
      handleSample(sample);
    } catch (error) {
      reportDefect(crashReporter, error);
    }
  });
  loggerLink.onRecordingChange((change) => activeRun?.onboardRecording.handleStateChange(change));
  appLifecycle.onActiveChange((isActive) => {
    if (!isActive) activeRun?.tree?.stopTree("backgrounded");
  });

  return {
    getState,
    subscribe: machine.subscribe,
    isInState,
    readings,
    armRun,
    stopRun: () => finishRun({ isStopRequested: true }),
    /** Discards the run only if its recording holds no pass; otherwise it acts as stopRun. */
    cancelRun: () => finishRun({ isCancelled: !readings.getState().hasLaunched }),
    deferDownload,
    scheduleGreen: (schedule) => activeRun?.tree?.scheduleGreen(schedule) ?? false,
    stopTree: (reason) => activeRun?.tree?.stopTree(reason),
    confirmGreenFrame: () => activeRun?.tree?.confirmGreenFrame(),
  };
};
