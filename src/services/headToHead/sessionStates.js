/** { [state]: { [event]: nextState } }. docs/head-to-head.md has the diagram. */
export const SESSION_TRANSITIONS = {
  lobby: { stage: "staged", abort: "aborted" },
  staged: { startTree: "racing", unstage: "lobby", abort: "aborted" },
  racing: { finishRun: "saving", unstage: "lobby", abort: "aborted" },
  saving: { complete: "complete", abort: "aborted" },
  complete: {},
  aborted: {},
};

export const INITIAL_SESSION_STATE = {
  stateName: "lobby",
  isArming: false,
  /** This phone's run, once it is armed. */
  runId: null,
  /** The recording service's outcome, once that run has ended. */
  runOutcome: null,
  /** { preStage, stage, red }, once the opponent's run is armed. */
  opponentLamps: null,
  hasPeerSummary: false,
  /** Whether this phone, and the opponent's, has committed both summaries. */
  isLocalSaved: false,
  isPeerSaved: false,
  /** "cancelled", "peerLeft", "peerLost", "timeout", "treeFailed", "noTree" or "saveFailed". */
  abortReason: null,
  /** The cause of the abort reason "saveFailed". */
  saveError: null,
  /** Whether the last write has started. */
  isClosing: false,
  /** Whether the session and its run have both ended, and the last write is done. */
  isClosed: false,
  /** The final h2hSessions record, or null when none was kept. */
  record: null,
};

export const hasSessionEnded = ({ stateName }) =>
  stateName === "complete" || stateName === "aborted";

export const isRunActive = ({ runId, runOutcome }) => runId !== null && runOutcome === null;

/** Whether this phone has armed a run for a session that has not closed. `session` can be null. */
export const hasOpenRun = (session) =>
  session !== null && session.runId !== null && !session.isClosed;

export const hasTimeslip = ({ runOutcome }) => runOutcome === "saved" || runOutcome === "failed";
