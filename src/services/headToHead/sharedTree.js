import { createTimer } from "../../utils/timer";
import { getCountdownDurationMs } from "../recording/treeSchedule";

const TREE_ACK_TIMEOUT_MS = 800;
/** Exceeds TREE_ACK_TIMEOUT_MS, so that a guest learns of a timeout before its first amber. */
const MIN_START_DELAY_MS = 1200;
const START_DELAY_RANGE_MS = 800;
/** How far the guest's clocks may disagree with a treeStart message that it accepts. */
const CLOCK_TOLERANCE_MS = 500;
const MAX_FAILURE_COUNT = 3;

/**
 * Exchanges the lanes' lamps, and schedules one green on both phones once both cars are staged.
 * A phone withdraws from a scheduled green by reporting its stage lamp unlit.
 */
export const createSharedTree = ({
  pairing,
  recordingService,
  liveFeed,
  clock,
  getRandom,
  measureClockOffset,
  sendMessage,
  getSessionState,
  onOpponentLamps,
  onBothStaged,
  onUnstaged,
  onGreenScheduled,
  onTreeFailed,
}) => {
  const countdownDurationMs = getCountdownDurationMs(pairing.treeType);
  const ackTimer = createTimer(clock);
  let sentStatus = { revision: 0, lamps: null };
  let receivedRevision = 0;
  /** The host's current attempt to start the tree. It gains `schedule` when treeStart is sent. */
  let attempt = null;
  let failureCount = 0;

  const isInState = (...stateNames) => stateNames.includes(getSessionState().stateName);

  const cancelAttempt = () => {
    attempt = null;
    ackTimer.cancelTimeout();
  };

  const returnToStaging = (treeStopReason) => {
    cancelAttempt();
    if (recordingService.isInState("staging", "staged", "countdown")) {
      recordingService.stopTree(treeStopReason);
      onUnstaged();
    } else {
      // This lane has already shown green or red, which cannot be taken back.
      onTreeFailed();
    }
  };

  const handleFailedAttempt = () => {
    failureCount += 1;
    if (failureCount < MAX_FAILURE_COUNT) returnToStaging("peerTimeout");
    else onTreeFailed();
  };

  const scheduleGreen = (schedule) => {
    cancelAttempt();
    recordingService.scheduleGreen(schedule);
    onGreenScheduled();
  };

  const sendTreeStart = (clockOffsetMs) => {
    const delayMs = MIN_START_DELAY_MS + Math.round(getRandom() * START_DELAY_RANGE_MS);
    const greenMonotonicMs = clock.getMonotonicMs() + delayMs + countdownDurationMs;
    const greenAt = liveFeed.convertToLoggerTime(greenMonotonicMs);
    attempt.schedule = { greenMonotonicMs, greenAt };
    ackTimer.startTimeout(handleFailedAttempt, TREE_ACK_TIMEOUT_MS);
    sendMessage({ type: "treeStart", ...attempt.schedule, clockOffsetMs });
  };

  const startAttempt = () => {
    const startedAttempt = { schedule: null };
    attempt = startedAttempt;
    measureClockOffset().then(
      (clockOffsetMs) => attempt === startedAttempt && sendTreeStart(clockOffsetMs),
      () => attempt === startedAttempt && handleFailedAttempt(),
    );
  };

  const updateStaging = () => {
    const { lamps } = recordingService.getState();
    const { runId, opponentLamps } = getSessionState();
    // Until this session's run is armed, `lamps` belongs to the previous run.
    const areBothStaged = runId !== null && lamps.stage && opponentLamps?.stage;
    if (areBothStaged && isInState("lobby")) {
      onBothStaged();
      if (pairing.isHost) startAttempt();
    }
    if (!areBothStaged && isInState("staged", "racing")) returnToStaging("opponentUnstaged");
  };

  const handleLampsChange = ({ preStage, stage, red }) => {
    const lamps = { preStage, stage, red };
    if (JSON.stringify(lamps) === JSON.stringify(sentStatus.lamps)) return;
    sentStatus = { revision: sentStatus.revision + 1, lamps };
    sendMessage({ type: "laneStatus", ...sentStatus });
    updateStaging();
  };

  const handleLaneStatus = ({ revision, lamps }) => {
    if (revision <= receivedRevision) return;
    receivedRevision = revision;
    onOpponentLamps(lamps);
    updateStaging();
  };

  /** Requires time for the whole countdown, and the same green on this phone's own logger clock. */
  const isScheduleValid = ({ greenMonotonicMs, greenAt }) => {
    const delayMs = greenMonotonicMs - countdownDurationMs - clock.getMonotonicMs();
    const loggerErrorMs = liveFeed.convertToLoggerTime(greenMonotonicMs) - greenAt;
    return (
      delayMs >= 0 &&
      delayMs <= MIN_START_DELAY_MS + START_DELAY_RANGE_MS + CLOCK_TOLERANCE_MS &&
      Math.abs(loggerErrorMs) <= CLOCK_TOLERANCE_MS
    );
  };

  const handleTreeStart = ({ greenMonotonicMs, clockOffsetMs, greenAt }) => {
    const schedule = { greenMonotonicMs: greenMonotonicMs + clockOffsetMs, greenAt };
    if (pairing.isHost || !isInState("staged") || !isScheduleValid(schedule)) return;
    scheduleGreen(schedule);
    sendMessage({ type: "treeAck", greenAt });
  };

  const handleTreeAck = ({ greenAt }) => {
    if (greenAt === attempt?.schedule?.greenAt) scheduleGreen(attempt.schedule);
  };

  return {
    handleLampsChange,
    cancelAttempt,
    messageHandlers: {
      laneStatus: handleLaneStatus,
      treeStart: handleTreeStart,
      treeAck: handleTreeAck,
    },
  };
};
