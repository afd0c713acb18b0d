import { createObservable } from "../../utils/observable";
import { reportFailure } from "../crashReports/errorReporting";
import { getRecord } from "../storage/records";
import { RUNS } from "../storage/tables";
import { createLobby } from "./lobby";
import { createRaceSession } from "./raceSession";
import { abortOpenSessions, saveAbortedSession } from "./sessionRecords";

/** Owns the lobby and the race that it leads to. State: { session }, which is null until paired. */
export const createHeadToHeadService = ({
  peerLink,
  recordingService,
  loggerService,
  loggerMemoryService,
  database,
  store,
  crashReporter,
  clock,
  createId,
  getRandom,
}) => {
  const state = createObservable({ session: null });
  let raceSession = null;

  const publishSession = () => state.updateState({ session: raceSession?.getState() ?? null });
  const recordSaveFailure = (error) => reportFailure(crashReporter, "save", error);

  const startSession = (pairing) => {
    raceSession = createRaceSession({
      pairing,
      peerLink,
      recordingService,
      liveFeed: loggerService.liveFeed,
      database,
      crashReporter,
      clock,
      getRandom,
    });
    raceSession.subscribe(publishSession);
    publishSession();
  };

  const { openLobby, closeLobby, ...lobby } = createLobby({
    peerLink,
    store,
    clock,
    createId,
    onPaired: startSession,
  });

  const leaveRace = () => {
    raceSession?.abortSession("cancelled");
    raceSession = null;
    closeLobby();
    publishSession();
  };

  /** Gives an aborted slip the figures of a run that was downloaded after its session ended. */
  const handleRunSaved = async (runId) => {
    const run = await database.read((reader) => getRecord(reader, RUNS, runId));
    const { session } = state.getState();
    const openSessionId = session && !session.isClosed ? session.pairing.sessionId : null;
    if (run?.h2hSessionId && run.h2hSessionId !== openSessionId)
      await database.write((transaction) => saveAbortedSession(transaction, run.h2hSessionId));
  };

  loggerMemoryService.onRunSaved((runId) => handleRunSaved(runId).catch(recordSaveFailure));
  database.write(abortOpenSessions, { isSilent: true }).catch(recordSaveFailure);

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    lobby,
    /** Leaves any earlier race, then hosts or joins. lobby.js describes `options`. */
    findOpponent: (options) => {
      leaveRace();
      openLobby(options);
    },
    armRun: async () => raceSession?.armRun(),
    cancelRace: () => raceSession?.cancelRace(),
    leaveRace,
  };
};
