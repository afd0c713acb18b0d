import { RUN_MODES } from "../../constants/runs";
import { createTimer } from "../../utils/timer";
import { updateAppRecordingState, updateArmedAt } from "../storage/appRecordingRepository";
import { updateRecord } from "../storage/records";
import { RUNS } from "../storage/tables";
import { createLiveSampleWriter } from "./liveSampleWriter";
import { createMissedPassCheck } from "./missedPassCheck";
import { createPassTracker } from "./passTracker";
import { DOWNLOAD_RETRY_DURATION_MS, downloadRun } from "./runDownload";
import { createSpeedRunTracker } from "./speedRunTracker";
import { createStartingTree } from "./startingTree";

/** Enabling onboard recording can leave a 1.5 s gap; the rest puts samples at rest before the launch. */
const RECORDING_START_DELAY_MS = 1700;

/** Takes one run from the start of onboard recording to its outcome. */
export const createActiveRun = (dependencies) => {
  const {
    run,
    machine,
    readings,
    loggerLink,
    loggerService,
    database,
    appLifecycle,
    crashReporter,
    clock,
  } = dependencies;
  const { hasTree, hasSplits } = RUN_MODES[run.mode];
  const armingTimer = createTimer(clock);
  const retryTimer = createTimer(clock);

  const { isInState } = machine;

  /** The onboard recording holds the pass, so a failed write here must not interrupt the run. */
  const writeInBackground = (task) =>
    database
      .write(task, { isSilent: true })
      .catch((error) => crashReporter.recordFailure("save", error));
  const saveRunFields = (fields) =>
    writeInBackground((transaction) => updateRecord(transaction, RUNS, run.id, fields));
  const saveRecordingState = (state) =>
    writeInBackground((transaction) => updateAppRecordingState(transaction, run.id, state));

  const tracker = hasSplits ? createPassTracker() : createSpeedRunTracker();
  const sampleWriter = createLiveSampleWriter({ runId: run.id, writeInBackground });
  const tree = hasTree
    ? createStartingTree({ ...dependencies, liveFeed: loggerService.liveFeed, saveRunFields })
    : null;
  const missedPassCheck = createMissedPassCheck({
    ...dependencies,
    onRunOver: () => finishRun(),
  });

  const startRetryPeriod = () => {
    if (machine.getState().retryDeadlineMs !== null) return;
    machine.updateState({ retryDeadlineMs: clock.getMonotonicMs() + DOWNLOAD_RETRY_DURATION_MS });
    retryTimer.startTimeout(() => finishRun(), DOWNLOAD_RETRY_DURATION_MS);
  };

  /** Without `isStopRequested`, the run is discarded if its recording holds no pass. */
  const finishRun = async ({ isStopRequested = false } = {}) => {
    const wasArmed = !isInState("arming");
    if (!machine.sendEvent("finish")) return;
    startRetryPeriod();
    armingTimer.cancelTimeout();
    retryTimer.cancelTimeout();
    tree?.cancelNextStep();
    missedPassCheck.cancelCheck();
    sampleWriter.flushSamples();
    saveRunFields({ status: "processing" });
    if (isStopRequested && wasArmed) saveRecordingState("stopRequested");
    machine.sendEvent("complete", { outcome: await downloadRun(dependencies) });
  };

  const awaitLaunch = () => {
    retryTimer.cancelTimeout();
    machine.sendEvent(tree && !tree.hasRun() ? "unstage" : "ready", { retryDeadlineMs: null });
  };

  const handleRecordingStarted = () => {
    if (!isInState("arming")) return;
    armingTimer.startTimeout(() => {
      saveRecordingState("armed");
      awaitLaunch();
      if (!hasSplits) machine.sendEvent("launch");
    }, RECORDING_START_DELAY_MS);
  };

  const handleSample = (sample) => {
    if (
      isInState("arming", "downloading") ||
      !machine.getState().isLinkUp ||
      !sample.hasFix ||
      sample.tMs === null
    )
      return;
    sampleWriter.addSample(sample);
    const progress = tracker.addSample(sample);
    readings.updateState(progress.readings);
    tree?.handleProgress(sample, progress, appLifecycle.isActive() && !missedPassCheck.isPending());

    if (progress.isOver) finishRun();
    else if (progress.isUnderWay) machine.sendEvent("launch");
    else if (isInState("recording") && !missedPassCheck.isPending()) awaitLaunch();
  };

  /** A loss of power, a full memory or the logger's button stops recording; a later pass would be lost. */
  const finishIfRecordingStopped = async () => {
    if (isInState("arming", "downloading")) return;
    try {
      if (!(await loggerLink.readRecordingStatus()).isRecording) finishRun();
    } catch (error) {
      crashReporter.recordFailure("connection", error);
    }
  };

  /** Live packets were missed, so only the logger can tell what happened meanwhile. */
  const checkMissedEvents = () => {
    finishIfRecordingStopped();
    if (hasSplits && !tracker.hasSeenPass() && !isInState("arming", "downloading"))
      missedPassCheck.startCheck();
  };

  const handleLinkChange = (isLinkUp) => {
    machine.updateState({ isLinkUp });
    if (isLinkUp) {
      checkMissedEvents();
    } else if (!isInState("downloading")) {
      sampleWriter.flushSamples();
      if (isInState("staged")) tree.stopTree("linkLost");
      if (hasSplits && isInState("recording")) startRetryPeriod();
    }
  };

  const handleActiveChange = (isActive) => {
    if (isActive) checkMissedEvents();
    else tree?.stopTree("backgrounded");
  };

  writeInBackground((transaction) => updateArmedAt(transaction, run));

  return {
    tree,
    finishRun,
    finishIfRecordingStopped,
    handleRecordingStarted,
    handleSample,
    handleLinkChange,
    handleActiveChange,
  };
};
