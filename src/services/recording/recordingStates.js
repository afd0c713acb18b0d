/** { [state]: { [event]: nextState } }. docs/architecture.md has the diagram. */
export const RECORDING_TRANSITIONS = {
  idle: { prepare: "preparing" },
  preparing: { arm: "arming", reject: "idle" },
  arming: { ready: "armed", unstage: "staging", reject: "idle", finish: "downloading" },
  staging: { stage: "staged", launch: "recording", finish: "downloading" },
  staged: { countDown: "countdown", unstage: "staging", finish: "downloading" },
  countdown: { ready: "armed", unstage: "staging", finish: "downloading" },
  armed: { launch: "recording", finish: "downloading" },
  recording: { ready: "armed", unstage: "staging", finish: "downloading" },
  downloading: { complete: "idle" },
};

export const UNLIT_LAMPS = {
  preStage: false,
  stage: false,
  ambers: [false, false, false],
  green: false,
  red: false,
};

export const IDLE_RECORDING_STATE = {
  stateName: "idle",
  /** The runs row, from arming until the next run is prepared. */
  run: null,
  isLinkUp: true,
  /** Null, "noFix", "noData", or why the link is down: "otherLogger" or a key of LOGGER_STATUSES. */
  loggerProblem: null,
  /** Whether the logger's memory is being searched for a pass that the live samples missed. */
  isCheckingLogger: false,
  lamps: UNLIT_LAMPS,
  /** Why the last tree was stopped: "backgrounded", "linkLost", "noFix", "carMoved" or a caller's reason. */
  treeStopReason: null,
  /** Monotonic time at which download retries end. */
  retryDeadlineMs: null,
  /** "loggerStopped" or "memoryFull" when the logger, not the racer or a pass, ended the run. */
  stopCause: null,
  /**
   * How `run` ended: "saved", "failed", "discarded", "saveFailed", or "cancelled" without a link and
   * without a launch seen, in which case the next connection discards or saves it.
   */
  outcome: null,
  /** The cause of the outcome "saveFailed". */
  saveError: null,
};

export const ZERO_READINGS = {
  speedMps: 0,
  maxSpeedMps: 0,
  elapsedMs: 0,
  distanceM: 0,
  splits: [],
  reactionMs: null,
  hasMoved: false,
  hasLaunched: false,
  /** Whether a Speed Run's maximum lacks a period without live samples. */
  hasGap: false,
};

/** A tree that reached green or red never runs again. */
export const hasTreeRun = ({ lamps }) => lamps.green || lamps.red;
