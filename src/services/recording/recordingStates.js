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
  /** Whether the logger's memory is being searched for a pass that the live samples missed. */
  isCheckingLogger: false,
  lamps: UNLIT_LAMPS,
  /** Why the last tree was stopped: "backgrounded", "linkLost", "carMoved" or a caller's reason. */
  treeStopReason: null,
  /** Monotonic time at which download retries end. */
  retryDeadlineMs: null,
  /** How `run` ended: "saved", "failed", "discarded" or "saveFailed". */
  outcome: null,
  /** The cause of the outcome "saveFailed". */
  saveError: null,
};

export const ZERO_READINGS = {
  speedMps: 0,
  maxSpeedMps: 0,
  elapsedMs: 0,
  distanceM: 0,
  hasMoved: false,
};

/** A tree that reached green or red never runs again. */
export const hasTreeRun = ({ lamps }) => lamps.green || lamps.red;
