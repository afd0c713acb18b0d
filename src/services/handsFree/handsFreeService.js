import { END_REASONS, IDLE_TIMEOUT_MINUTES } from "../../constants/handsFree";
import { createStateMachine } from "../../utils/stateMachine";
import { createTimer } from "../../utils/timer";
import { reportDefect } from "../crashReports/errorReporting";
import { deriveLoggerStatus } from "../logger/loggerStatus";
import { hasTreeRun } from "../recording/recordingStates";
import { listSamples } from "../storage/runRepository";
import { isMoving } from "../timing/movements";
import { waitForSpeechEnd } from "./speechWait";
import { createStartLineMonitor } from "./startLineMonitor";
import { findWaitReason } from "./waitReason";

const UPDATE_INTERVAL_MS = 200;
const IDLE_TIMEOUT_MS = IDLE_TIMEOUT_MINUTES * 60_000;
const ARMING_RETRY_DELAY_MS = 10_000;
/** After green, any movement uses up the run, so a car that is not launched must not stay armed. */
const LAUNCH_TIMEOUT_MS = 10_000;
/** Rejections of armRun whose cause findWaitReason reports by itself. */
const TRANSIENT_ERROR_CODES = ["preflightFailed", "loggerDisconnected", "notEntitled"];

const TRANSITIONS = {
  off: { start: "running" },
  running: { start: "running", finish: "finishing" },
  finishing: { end: "off" },
};

const INITIAL_STATE = {
  stateName: "off",
  /** The session's first run, whose mode, entry and tree each later run repeats. It outlasts the session. */
  firstRun: null,
  /** One of WAIT_REASONS, or null while a run is armed or being saved. */
  waitReason: null,
  /** The car's distance from its last start, in whole metres, or null. */
  startOffsetM: null,
  isPaused: false,
  isAnnouncingResult: false,
  /** Whether a pass of this session is still only on the logger. */
  isDownloadPending: false,
  /** The last rejection of armRun, until a run arms. */
  armingError: null,
  /** One of END_REASONS, from the event "finish" on. */
  endReason: null,
};

/** Arms one run after another through the recording machine. It outlives every screen. */
export const createHandsFreeService = ({
  recordingService,
  loggerService,
  loggerMemoryService,
  preflightService,
  entitlementService,
  database,
  feedback,
  crashReporter,
  clock,
}) => {
  const machine = createStateMachine({ transitions: TRANSITIONS, initialState: INITIAL_STATE });
  const { getState, isInState } = machine;
  const updateTimer = createTimer(clock);
  let startLine = null;
  /** { id, greenMs, shouldDisarm } of the run that this session armed, until its outcome. */
  let currentRun = null;
  let isArming = false;
  let announcementCount = 0;
  /** Epoch time, because the monotonic clock pauses while the phone sleeps. */
  let lastActivityAt = 0;
  let retryDeadlineMs = 0;

  const updateChangedFields = (fields) => {
    if (Object.entries(fields).some(([key, value]) => getState()[key] !== value))
      machine.updateState(fields);
  };

  const recordActivity = () => {
    lastActivityAt = clock.getEpochMs();
  };

  const adoptArmedRun = () => {
    const { id } = recordingService.getState().run;
    currentRun = { id, greenMs: null, shouldDisarm: getState().isPaused };
    startLine.handleRunArmed();
  };

  /** Stored samples begin before the launch; if they do not, the previous start stays. */
  const loadStartPosition = async (runId) => {
    const [firstSample] = await database.read((reader) => listSamples(reader, runId));
    if (firstSample && !isMoving(firstSample)) startLine.setStartPosition(firstSample);
  };

  /** Delays the next run, because "Armed" or the tree would interrupt the spoken result. */
  const handleResult = async (runId, { isDownloadPending }) => {
    recordActivity();
    announcementCount += 1;
    machine.updateState({ isAnnouncingResult: true, isDownloadPending });
    await loadStartPosition(runId).catch((error) => reportDefect(crashReporter, error));
    await waitForSpeechEnd({ feedback, clock });
    announcementCount -= 1;
    machine.updateState({ isAnnouncingResult: announcementCount > 0 });
  };

  const armNextRun = async () => {
    const { mode, driverId, vehicleId, treeType } = getState().firstRun;
    isArming = true;
    try {
      await recordingService.armRun({ mode, driverId, vehicleId, treeType });
      adoptArmedRun();
      machine.updateState({ waitReason: null, armingError: null, isDownloadPending: false });
    } catch (armingError) {
      if (TRANSIENT_ERROR_CODES.includes(armingError.code)) return;
      reportDefect(crashReporter, armingError);
      retryDeadlineMs = clock.getMonotonicMs() + ARMING_RETRY_DELAY_MS;
      machine.updateState({ armingError });
    } finally {
      isArming = false;
    }
  };

  const hasLaunchTimedOut = (recordingState) => {
    if (!hasTreeRun(recordingState)) return false;
    currentRun.greenMs ??= clock.getMonotonicMs();
    const isCarVisible = recordingState.loggerProblem === null && !recordingState.isCheckingLogger;
    return isCarVisible && clock.getMonotonicMs() - currentRun.greenMs >= LAUNCH_TIMEOUT_MS;
  };

  /** Without the required movement, the tree would repeat in front of a parked car. */
  const cancelTree = () => {
    startLine.setMovementRequired(true);
    recordingService.cancelRun();
  };

  /** Never interrupts a pass. cancelRun still saves one that only the logger saw. */
  const superviseRun = () => {
    const recordingState = recordingService.getState();
    if (recordingState.stateName === "idle") {
      if (["failed", "saveFailed"].includes(recordingState.outcome))
        handleResult(currentRun.id, { isDownloadPending: true });
      currentRun = null;
    } else if (recordingService.readings.getState().hasLaunched) {
      recordActivity();
    } else if (currentRun.shouldDisarm || isInState("finishing")) {
      recordingService.cancelRun();
    } else if (recordingState.stateName === "armed" && hasLaunchTimedOut(recordingState)) {
      cancelTree();
    }
  };

  const armWhenReady = () => {
    const { isPaused, isDownloadPending, isAnnouncingResult, armingError } = getState();
    const loggerStatus = deriveLoggerStatus(loggerService.getState());
    // Without a link the car can move unseen, as during a battery swap.
    if (loggerStatus !== "connected") startLine.setMovementRequired(false);
    const car = startLine.updateCondition();
    const waitReason = findWaitReason({
      isPaused,
      isDownloadPending,
      isAnnouncingResult,
      isRetryPending: armingError !== null && clock.getMonotonicMs() < retryDeadlineMs,
      loggerStatus,
      memoryActivity: loggerMemoryService.getState().activity,
      preflight: preflightService.getState(),
      car,
    });
    // A retry keeps its reason, so that a lasting error is announced once.
    if (waitReason !== null || armingError === null)
      updateChangedFields({
        waitReason,
        startOffsetM: car.startOffsetM && Math.ceil(car.startOffsetM),
      });
    if (waitReason === null) armNextRun();
  };

  const findEndReason = () => {
    if (!entitlementService.isEntitled()) return END_REASONS.notEntitled;
    return clock.getEpochMs() - lastActivityAt >= IDLE_TIMEOUT_MS ? END_REASONS.idleTimeout : null;
  };

  /** Any end but the racer's own is announced, which would interrupt a spoken result. */
  const canEndSession = () =>
    getState().endReason === END_REASONS.finished || !getState().isAnnouncingResult;

  const updateSession = () => {
    if (isInState("off")) return;
    updateTimer.startTimeout(updateSession, UPDATE_INTERVAL_MS);
    if (currentRun) superviseRun();

    const endReason = findEndReason();
    if (endReason) machine.sendEvent("finish", { endReason });
    if (currentRun || isArming) return;
    if (isInState("running")) armWhenReady();
    else if (canEndSession()) machine.sendEvent("end");
  };

  /** Takes over the run that is armed now, and repeats it until the session ends. */
  const startSession = () => {
    const firstRun = recordingService.getState().run;
    if (!machine.sendEvent("start", { ...INITIAL_STATE, firstRun })) return;
    startLine = createStartLineMonitor(loggerService.liveFeed);
    adoptArmedRun();
    recordActivity();
    updateSession();
  };

  /** A pass under way is saved first. */
  const finishSession = () => {
    machine.sendEvent("finish", { endReason: END_REASONS.finished });
    updateSession();
  };

  /** The racer's input counts as activity, and ends the waits that only the racer can end. */
  const resumeArming = () => {
    recordActivity();
    retryDeadlineMs = 0;
    startLine.setMovementRequired(false);
  };

  /** A pause disarms, because an armed run keeps the setup that it was armed with. */
  const setPaused = (isPaused) => {
    if (isInState("off") || isPaused === getState().isPaused) return;
    if (isPaused && currentRun) currentRun.shouldDisarm = true;
    resumeArming();
    machine.updateState({ isPaused });
    updateSession();
  };

  /** Arms where the car stands, once preflight passes. */
  const armAtCurrentPosition = () => {
    resumeArming();
    startLine.setStartPosition(null);
  };

  recordingService.subscribe(({ stateName }) => {
    if (stateName === "idle" && currentRun) updateSession();
  });
  loggerMemoryService.onRunSaved((runId) => {
    if (!isInState("off")) handleResult(runId, { isDownloadPending: false });
  });
  loggerMemoryService.onFailedRunRemoved(() => updateChangedFields({ isDownloadPending: false }));

  return {
    getState,
    subscribe: machine.subscribe,
    isInState,
    startSession,
    finishSession,
    setPaused,
    cancelTree,
    armAtCurrentPosition,
  };
};
