import { createTimer } from "../../utils/timer";
import { getCountdownDurationMs } from "../recording/treeSchedule";
import { buildHostSchedule, computeAckTimeoutMs, deriveGuestSchedule } from "./greenSchedule";
import { createLaneStatusExchange } from "./laneStatusExchange";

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

  const sendTreeStart = ({ clockOffsetMs, roundTripMs }) => {
    attempt.schedule = buildHostSchedule({
      roundTripMs,
      countdownDurationMs,
      liveFeed,
      clock,
      getRandom,
    });
    ackTimer.startTimeout(handleFailedAttempt, computeAckTimeoutMs(roundTripMs));
    sendMessage({ type: "treeStart", ...attempt.schedule, clockOffsetMs, roundTripMs });
  };

  const startAttempt = () => {
    const startedAttempt = { schedule: null };
    attempt = startedAttempt;
    measureClockOffset().then(
      (measurement) => attempt === startedAttempt && sendTreeStart(measurement),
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

  const laneStatus = createLaneStatusExchange({
    clock,
    sendMessage,
    onLocalChange: updateStaging,
    onOpponentChange: (lamps) => {
      onOpponentLamps(lamps);
      updateStaging();
    },
  });

  const handleTreeStart = (treeStart) => {
    if (pairing.isHost || !isInState("staged")) return;
    const schedule = deriveGuestSchedule({ treeStart, countdownDurationMs, liveFeed, clock });
    if (schedule === null) return;
    scheduleGreen(schedule);
    sendMessage({ type: "treeAck", greenAt: schedule.greenAt });
  };

  const handleTreeAck = ({ greenAt }) => {
    if (greenAt === attempt?.schedule?.greenAt) scheduleGreen(attempt.schedule);
  };

  return {
    handleLampsChange: laneStatus.reportLamps,
    cancelTimers: () => {
      cancelAttempt();
      laneStatus.stopResending();
    },
    messageHandlers: {
      laneStatus: laneStatus.handleMessage,
      treeStart: handleTreeStart,
      treeAck: handleTreeAck,
    },
  };
};
