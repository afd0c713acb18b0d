import { RUN_MODES } from "../../constants/runs";
import { createLoggerProblemMonitor } from "./loggerProblem";
import { createMissedPassCheck } from "./missedPassCheck";
import { createOnboardRecording } from "./onboardRecording";
import { createPassTracker } from "./passTracker";
import { createRunWriter } from "./runWriter";
import { createSpeedRunTracker } from "./speedRunTracker";
import { createStartingTree } from "./startingTree";

/**
 * Connects the collaborators of one run, from arming until its download. `treeListeners` are the
 * starting tree's callbacks. onRunOver receives { stopCause } when the logger stopped recording.
 */
export const createActiveRun = ({
  run,
  loggerLink,
  loggerService,
  loggerMemoryService,
  database,
  appLifecycle,
  crashReporter,
  clock,
  getRandom,
  getRecordingState,
  treeListeners,
  onCheckingChange,
  onRunOver,
}) => {
  const { hasTree, hasSplits } = RUN_MODES[run.mode];
  const { liveFeed } = loggerService;
  const isLinkUp = () => getRecordingState().isLinkUp;

  const writer = createRunWriter({ runId: run.id, database, crashReporter });
  const tree = hasTree
    ? createStartingTree({
        run,
        liveFeed,
        clock,
        getRandom,
        getRecordingState,
        saveRunFields: writer.saveRunFields,
        listeners: treeListeners,
      })
    : null;
  const getTreeStartAt = () => tree?.getTreeStartAt() ?? null;
  const tracker = hasSplits ? createPassTracker({ getTreeStartAt }) : createSpeedRunTracker();
  const onboardRecording = createOnboardRecording({
    run,
    writer,
    loggerLink,
    liveFeed,
    database,
    crashReporter,
    clock,
    isLinkUp,
    onStopped: (stopCause) => onRunOver({ stopCause }),
  });
  const missedPassCheck = createMissedPassCheck({
    onboardRecording,
    liveFeed,
    loggerMemoryService,
    crashReporter,
    clock,
    isLinkUp,
    getTreeStartAt,
    onCheckingChange,
    onRunOver,
  });

  /** Takes a live sample that has a fix, and returns { readings, isUnderWay, isOver }. */
  const trackSample = (sample) => {
    writer.addSample(sample);
    const progress = tracker.addSample(sample);
    if (hasSplits && !tracker.hasAttempt()) missedPassCheck.addSample(sample);
    if (!tree) return progress;

    const canStage = appLifecycle.isActive() && !getRecordingState().isCheckingLogger;
    tree.handleProgress(sample, progress, canStage);
    return { ...progress, readings: { ...progress.readings, reactionMs: tree.getReactionMs() } };
  };

  /** Stores how the run ended, so that a download after a restart treats it the same way. */
  const endRun = ({ wasArmed, isStopRequested, isCancelled }) => {
    tree?.cancelNextStep();
    missedPassCheck.cancelCheck();
    onboardRecording.releaseRecording();
    writer.flushSamples();
    writer.saveRunFields({ status: "processing" });
    if (isCancelled) writer.saveRecordingFields({ isCancelled: 1 });
    if (wasArmed && isStopRequested) writer.saveRecordingFields({ state: "stopRequested" });
    if (wasArmed && !hasSplits) writer.saveRecordingFields({ stoppedAt: liveFeed.getLoggerTime() });
  };

  return {
    writer,
    tree,
    onboardRecording,
    problemMonitor: createLoggerProblemMonitor({ loggerId: run.loggerId, loggerService }),
    trackSample,
    endRun,
  };
};
