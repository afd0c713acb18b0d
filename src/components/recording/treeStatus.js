import { OUT_OF_RANGE_MESSAGE } from "../../constants/messages";

const STOP_MESSAGES = {
  backgrounded:
    "The tree stopped because Slipline left the screen. It restarts once the car is staged.",
  linkLost: "The tree stopped because the logger went out of range. Stand closer to the car.",
  carMoved: "The car moved before the tree started. Hold it still to stage again.",
  opponentUnstaged: "The tree stopped because your opponent is no longer staged.",
  peerTimeout: "The tree stopped because the other phone was slow to answer. Stand closer.",
};

/** Whether a recording state shows the tree: from staging until the car is under way. */
export const isTreeVisible = ({ stateName, lamps }) =>
  ["staging", "staged", "countdown"].includes(stateName) || (stateName === "armed" && lamps.stage);

export const describeTreeStatus = ({ lamps, isLinkUp }, { isAwaitingOpponent = false } = {}) => {
  if (lamps.red) return "Red light";
  if (lamps.green) return "Go!";
  if (lamps.stage) return isAwaitingOpponent ? "Waiting for opponent" : "Staged";
  return isLinkUp ? "Hold still to stage" : "Out of range";
};

/** Returns the message over the tree, or null. During the countdown it would cover the lamps. */
export const describeTreeProblem = ({ stateName, isLinkUp, treeStopReason }) => {
  if (stateName === "countdown") return null;
  const stopReason = stateName === "staging" ? treeStopReason : null;
  if (!isLinkUp && stopReason !== "linkLost") return OUT_OF_RANGE_MESSAGE;
  return STOP_MESSAGES[stopReason] ?? null;
};
