import { RUN_MODES } from "../../constants/runs";
import { CodedError } from "../../utils/CodedError";
import { createObservable } from "../../utils/observable";
import { createStateMachine } from "../../utils/stateMachine";
import { createTimer } from "../../utils/timer";
import { reportDefect, reportFailure } from "../crashReports/errorReporting";
import { createMissedPassCheck } from "./missedPassCheck";
import { createPassTracker } from "./passTracker";
import {
  hasTreeRun,
  IDLE_RECORDING_STATE,
  RECORDING_TRANSITIONS,
  UNLIT_LAMPS,
  ZERO_READINGS,
} from "./recordingStates";
import { createRunDownloader, DOWNLOAD_RETRY_DURATION_MS } from "./runDownload";
import { createRunPreparation } from "./runPreparation";
import { createRunWriter } from "./runWriter";
import { createSpeedRunTracker } from "./speedRunTracker";
import { createStartingTree } from "./startingTree";

/** Enabling onboard recording can leave a 1.5 s gap; the rest puts samples at rest before the launch. */
const RECORDING_START_DELAY_MS = 1700;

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
    clock,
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
  /** The collaborators of the current run: { writer, tracker, tree, missedPassCheck }. */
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
  const finishRun = async ({ isStopRequested = false } = {}) => {
    const wasArmed = !isInState("arming");
    if (!machine.sendEvent("finish", { isCheckingLogger: false })) return;

    const { writer, tree, missedPassCheck } = activeRun;
    startRetryPeriod();
    armingTimer.cancelTimeout();
    retryTimer.cancelTimeout();
    tree?.cancelNextStep();
    missedPassCheck.cancelCheck();
    writer.flushSamples();
    writer.saveRunFields({ status: "processing" });
    if (isStopRequested && wasArmed) writer.saveRecordingState("stopRequested");

    const result = await downloader.downloadRun(getState().run, () => getState().retryDeadlineMs);
    activeRun = null;
    machine.sendEvent("complete", result);
    if (result.outcome === "failed") recoverRuns();
  };

  const awaitLaunch = () => {
    retryTimer.cancelTimeout();
    const needsTree = getMode().hasTree && !hasTreeRun(getState());
    machine.sendEvent(needsTree ? "unstage" : "ready", { retryDeadlineMs: null });
  };

  const handleRecordingStarted = () => {
    activeRun.writer.saveRecordingState("armed");
    awaitLaunch();
    if (!getMode().hasSplits) machine.sendEvent("launch");
  };

  const createTree = (run, writer) =>
    createStartingTree({
      run,
      liveFeed: loggerService.liveFeed,
      clock,
      getRandom,
      getRecordingState: getState,
      saveRunFields: writer.saveRunFields,
      onLampsChange: (lamps) => machine.updateState({ lamps }),
      onStaged: (lamps) => machine.sendEvent("stage", { lamps }),
      onCountdownStart: () => machine.sendEvent("countDown"),
      onCountdownEnd: (lamps) => machine.sendEvent("ready", { lamps }),
      onTreeStop: (treeStopReason) =>
        machine.sendEvent("unstage", { lamps: UNLIT_LAMPS, treeStopReason }),
    });

  const createActiveRun = (run) => {
    const { hasTree, hasSplits } = RUN_MODES[run.mode];
    const writer = createRunWriter({ runId: run.id, database, crashReporter });
    return {
      writer,
      tracker: hasSplits ? createPassTracker() : createSpeedRunTracker(),
      tree: hasTree ? createTree(run, writer) : null,
      missedPassCheck: createMissedPassCheck({
        run,
        liveFeed: loggerService.liveFeed,
        loggerMemoryService,
        crashReporter,
        clock,
        isLinkUp: () => getState().isLinkUp,
        onRunOver: () => finishRun(),
        onCheckEnd: () => machine.updateState({ isCheckingLogger: false }),
      }),
    };
  };

  const startRun = async (options) => {
    const run = await preparation.prepareRun(options);
    activeRun = createActiveRun(run);
    activeRun.writer.saveArmedAt(run.armedAt);
    machine.sendEvent("arm", { run, isLinkUp: usableLoggerId === run.loggerId });
    await loggerLink.startRecording();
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

  const handleSample = (sample) => {
    const { isLinkUp, isCheckingLogger } = getState();
    if (!isTracking() || !isLinkUp || !sample.hasFix || sample.tMs === null) return;

    activeRun.writer.addSample(sample);
    const progress = activeRun.tracker.addSample(sample);
    readings.updateState(progress.readings);
    activeRun.tree?.handleProgress(sample, progress, appLifecycle.isActive() && !isCheckingLogger);

    if (progress.isOver) finishRun();
    else if (progress.isUnderWay) machine.sendEvent("launch");
    else if (isInState("recording") && !isCheckingLogger) awaitLaunch();
  };

  /** A loss of power, a full memory or the logger's button stops recording; a later pass would be lost. */
  const finishIfRecordingStopped = async () => {
    if (!isTracking()) return;
    try {
      if (!(await loggerLink.readRecordingStatus()).isRecording) finishRun();
    } catch (error) {
      reportFailure(crashReporter, "connection", error);
    }
  };

  /** Live packets were missed, so only the logger's memory shows what happened meanwhile. */
  const checkMissedEvents = () => {
    if (!isTracking()) return;
    finishIfRecordingStopped();
    if (!getMode().hasSplits || activeRun.tracker.hasSeenPass() || getState().isCheckingLogger)
      return;
    machine.updateState({ isCheckingLogger: true });
    activeRun.missedPassCheck.startCheck();
  };

  const handleLinkChange = (isLinkUp) => {
    machine.updateState({ isLinkUp });
    if (isLinkUp) {
      checkMissedEvents();
    } else if (!isInState("downloading")) {
      activeRun.writer.flushSamples();
      if (isInState("staged")) activeRun.tree.stopTree("linkLost");
      if (getMode().hasSplits && isInState("recording")) startRetryPeriod();
    }
  };

  const handleLoggerChange = () => {
    if (usableLoggerId === loggerService.getUsableLoggerId()) return;
    usableLoggerId = loggerService.getUsableLoggerId();
    if (activeRun) handleLinkChange(usableLoggerId === machine.getState().run.loggerId);
    else recoverRuns();
  };

  const handleActiveChange = (isActive) => {
    if (isActive) checkMissedEvents();
    else activeRun?.tree?.stopTree("backgrounded");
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
  loggerLink.onRecordingChange(finishIfRecordingStopped);
  appLifecycle.onActiveChange(handleActiveChange);

  return {
    getState,
    subscribe: machine.subscribe,
    isInState,
    readings,
    armRun,
    stopRun: () => finishRun({ isStopRequested: true }),
    /** Discards the run only if its recording holds no pass; otherwise it acts as stopRun. */
    cancelRun: () => finishRun(),
    deferDownload,
    scheduleGreen: (schedule) => activeRun?.tree?.scheduleGreen(schedule) ?? false,
    stopTree: (reason) => activeRun?.tree?.stopTree(reason),
    confirmGreenFrame: () => activeRun?.tree?.confirmGreenFrame(),
  };
};
