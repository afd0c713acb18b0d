import { describeRunWarning } from "../../services/recording/runWarning";

const OUT_OF_RANGE_STOP_MESSAGE =
  "The tree stopped because the logger went out of range. Stand closer to the car.";

const STOP_MESSAGES = {
  backgrounded:
    "The tree stopped because Slipline left the screen. It restarts once the car is staged.",
  linkLost: "The tree stopped because the link dropped. Hold the car still to stage again.",
  noFix:
    "The tree stopped because the logger lost the satellites. Hold the car still to stage again.",
  carMoved: "The car moved before the tree started. Hold it still to stage again.",
  opponentUnstaged: "The tree stopped because your opponent is no longer staged.",
  peerTimeout: "The tree stopped because the other phone was slow to answer. Stand closer.",
};

/**
 * Whether a recording state shows the tree: from staging until the car is under way. A locked logger
 * needs the screen for its code.
 */
export const isTreeVisible = ({ stateName, lamps, loggerProblem }) => {
  if (stateName === "countdown") return true;
  const isStaging =
    ["staging", "staged"].includes(stateName) || (stateName === "armed" && lamps.stage);
  return isStaging && loggerProblem !== "locked";
};

export const describeTreeStatus = (state, { isAwaitingOpponent = false } = {}) => {
  const { lamps, isCheckingLogger, loggerProblem } = state;
  const warning = describeRunWarning(state);
  if (lamps.red) return "Red light";
  if (isCheckingLogger || loggerProblem === "noFix") return warning.label;
  if (lamps.green) return "Go!";
  if (lamps.stage) return isAwaitingOpponent ? "Waiting for opponent" : "Staged";
  return warning?.label ?? "Hold still to stage";
};

/** Returns the message over the tree, or null. During the countdown it would cover the lamps. */
export const describeTreeProblem = (state) => {
  const { stateName, loggerProblem, treeStopReason } = state;
  if (stateName === "countdown") return null;
  const stopReason = stateName === "staging" ? treeStopReason : null;
  if (loggerProblem === "disconnected" && stopReason === "linkLost")
    return OUT_OF_RANGE_STOP_MESSAGE;
  return describeRunWarning(state)?.speech ?? STOP_MESSAGES[stopReason] ?? null;
};
