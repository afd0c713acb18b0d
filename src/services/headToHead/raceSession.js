import { createStateMachine } from "../../utils/stateMachine";
import { createTimer } from "../../utils/timer";
import { reportFailure } from "../crashReports/errorReporting";
import { hasTreeRun } from "../recording/recordingStates";
import { createSession, updateSession } from "../storage/sessionRepository";
import { createLaunchTimeout } from "./launchTimeout";
import { saveAbortedSession, saveCompleteSession } from "./sessionRecords";
import {
  hasSessionEnded,
  hasTimeslip,
  INITIAL_SESSION_STATE,
  isRunActive,
  SESSION_TRANSITIONS,
} from "./sessionStates";
import { createSharedTree } from "./sharedTree";
import { createSummaryExchange } from "./summaryExchange";

/** `racing` and `saving` allow for a car's 60 s of download retries and a slow download. */
const TIMEOUTS_MS = {
  lobby: 600_000,
  staged: 15_000,
  racing: 180_000,
  saving: 180_000,
  awaitingSaveAck: 15_000,
};

/** The peer's abort reasons that are equally true on this phone. */
const SHARED_ABORT_REASONS = ["timeout", "treeFailed"];

const getTimeoutKey = ({ stateName, hasPeerSummary }) =>
  stateName === "saving" && hasPeerSummary ? "awaitingSaveAck" : stateName;

/** The state machine of one race, from preflight to the stored slip. Only this file sends its events. */
export const createRaceSession = ({
  pairing,
  peerLink,
  recordingService,
  liveFeed,
  database,
  crashReporter,
  clock,
  getRandom,
}) => {
  const { sessionId } = pairing;
  const machine = createStateMachine({
    transitions: SESSION_TRANSITIONS,
    initialState: { ...INITIAL_SESSION_STATE, pairing },
  });
  const timer = createTimer(clock);
  const creation = database.write((transaction) => createSession(transaction, pairing));
  let timeoutKey = null;

  const hasEnded = () => hasSessionEnded(machine.getState());

  const sendMessage = (message) => {
    if (!hasEnded()) peerLink.send({ ...message, sessionId });
  };

  /** Resolves to null on failure; abortOpenSessions then ends the record at the next launch. */
  const writeRecord = (task, options) =>
    creation
      .then(() => database.write(task, options))
      .catch((error) => {
        reportFailure(crashReporter, "save", error);
        return null;
      });

  const saveFinalRecord = (transaction) =>
    machine.isInState("complete")
      ? saveCompleteSession(transaction, sessionId)
      : saveAbortedSession(transaction, sessionId);

  /** A run outlives its session once the ambers have started, so that no pass is lost. */
  const closeAfterRun = async () => {
    const { isClosing, isArming } = machine.getState();
    if (!hasEnded() || isClosing || isArming) return;
    if (isRunActive(machine.getState())) {
      if (recordingService.isInState("arming", "staging", "staged")) recordingService.cancelRun();
      return;
    }
    machine.updateState({ isClosing: true });
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    machine.updateState({ record: await writeRecord(saveFinalRecord), isClosed: true });
  };

  const endSession = (eventName, abortReason = null) => {
    if (!machine.sendEvent(eventName, { abortReason })) return;
    timer.cancelTimeout();
    tree.cancelTimers();
    launchTimeout.cancelTimeout();
    exchange.stopResending();
    peerLink.close();
    closeAfterRun();
  };

  const abortSession = (abortReason) => {
    sendMessage({ type: "leave", reason: abortReason });
    endSession("abort", abortReason);
  };

  const handleSaveError = (error) => {
    reportFailure(crashReporter, "save", error);
    machine.updateState({ saveError: error });
    abortSession("saveFailed");
  };

  const handleSaveProgress = (changedFields) => {
    machine.updateState(changedFields);
    const { isLocalSaved, isPeerSaved } = machine.getState();
    if (isLocalSaved && isPeerSaved) endSession("complete");
  };

  const tree = createSharedTree({
    pairing,
    recordingService,
    liveFeed,
    clock,
    getRandom,
    measureClockOffset: peerLink.ping,
    sendMessage,
    getSessionState: machine.getState,
    onOpponentLamps: (opponentLamps) => machine.updateState({ opponentLamps }),
    onBothStaged: () => machine.sendEvent("stage"),
    onUnstaged: () => machine.sendEvent("unstage"),
    onGreenScheduled: () => machine.sendEvent("startTree"),
    onTreeFailed: () => abortSession("treeFailed"),
  });

  const launchTimeout = createLaunchTimeout({ recordingService, liveFeed, clock });

  const exchange = createSummaryExchange({
    sessionId,
    database,
    clock,
    sendMessage,
    getSessionState: machine.getState,
    onPeerSummary: () => machine.updateState({ hasPeerSummary: true }),
    onLocalSaved: () => handleSaveProgress({ isLocalSaved: true }),
    onPeerSaved: () => handleSaveProgress({ isPeerSaved: true }),
    onSaveError: handleSaveError,
  });

  const messageHandlers = {
    ...tree.messageHandlers,
    ...exchange.messageHandlers,
    leave: ({ reason }) =>
      endSession("abort", SHARED_ABORT_REASONS.includes(reason) ? reason : "peerLeft"),
  };

  const handleMessage = (message) => {
    if (message.sessionId === sessionId && !hasEnded()) messageHandlers[message.type]?.(message);
  };

  const handleRunProgress = (recordingState) => {
    tree.handleLampsChange(recordingState.lamps);
    if (machine.isInState("racing") && hasTreeRun(recordingState)) launchTimeout.startTimeout();
  };

  const handleRunEnd = (runOutcome, saveError) => {
    launchTimeout.cancelTimeout();
    machine.updateState(saveError ? { runOutcome, saveError } : { runOutcome });
    if (!hasTimeslip({ runOutcome }))
      abortSession(runOutcome === "saveFailed" ? "saveFailed" : "cancelled");
    else if (machine.sendEvent("finishRun")) exchange.startExchange(machine.getState().runId);
    else abortSession("noTree");
  };

  const handleRecordingChange = () => {
    if (isRunActive(machine.getState())) {
      const recordingState = recordingService.getState();
      if (recordingState.outcome === null) handleRunProgress(recordingState);
      else handleRunEnd(recordingState.outcome, recordingState.saveError);
    }
    closeAfterRun();
  };

  const handleStateChange = () => {
    const state = machine.getState();
    if (hasEnded() || timeoutKey === getTimeoutKey(state)) return;
    timeoutKey = getTimeoutKey(state);
    timer.startTimeout(() => abortSession("timeout"), TIMEOUTS_MS[timeoutKey]);
    const saveState = (transaction) =>
      updateSession(transaction, sessionId, { state: state.stateName });
    writeRecord(saveState, { isSilent: true });
  };

  /** Checks this phone's entitlement and preflight, and rejects as recordingService.armRun does. */
  const armRun = async () => {
    const { isArming, runId } = machine.getState();
    if (hasEnded() || isArming || runId !== null) return;
    machine.updateState({ isArming: true });
    try {
      await creation;
      await recordingService.armRun({
        mode: "h2h",
        h2hSessionId: sessionId,
        driverId: pairing.driver.id,
        vehicleId: pairing.vehicle.id,
        treeType: pairing.treeType,
      });
      machine.updateState({ runId: recordingService.getState().run.id });
    } finally {
      machine.updateState({ isArming: false });
      handleRecordingChange();
    }
  };

  /** After green or red the run counts in the race, with or without a pass: leaving avoids no loss. */
  const cancelRace = () => {
    const wasRunActive = isRunActive(machine.getState());
    if (wasRunActive && machine.isInState("racing") && hasTreeRun(recordingService.getState())) {
      recordingService.stopRun();
      return;
    }
    abortSession("cancelled");
    if (wasRunActive) recordingService.cancelRun();
  };

  const unsubscribeFunctions = [
    machine.subscribe(handleStateChange),
    recordingService.subscribe(handleRecordingChange),
    peerLink.onMessage(handleMessage),
    peerLink.onDisconnect(() => endSession("abort", "peerLost")),
  ];
  creation.catch(handleSaveError);
  handleStateChange();

  return {
    getState: machine.getState,
    subscribe: machine.subscribe,
    armRun,
    cancelRace,
    abortSession,
  };
};
