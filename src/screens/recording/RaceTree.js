import { useGreenFrameConfirmation } from "../../hooks/useRecording";
import { TREE_STOP_MESSAGES, TreeView } from "./TreeView";

/** Whether a recording state shows the tree: from staging until the car is under way. */
export const isTreeVisible = ({ name, lamps }) =>
  ["staging", "staged", "countdown"].includes(name) || (name === "armed" && lamps.stage);

const describeStatus = ({ lamps, isLinkUp }) => {
  if (lamps.red) return "Red light";
  if (lamps.green) return "Go!";
  if (lamps.stage) return "Staged";
  return isLinkUp ? "Hold still to stage" : "Out of range";
};

const describeProblem = ({ name, isLinkUp, treeStopReason }) => {
  if (name === "staging" && treeStopReason) return TREE_STOP_MESSAGES[treeStopReason];
  return !isLinkUp && name !== "countdown" && "Out of range. Bring the car back.";
};

export const RaceTree = ({ state, onCancel }) => {
  useGreenFrameConfirmation(state.lamps.green);
  return (
    <TreeView
      leftLamps={state.lamps}
      rightLamps={state.lamps}
      status={describeStatus(state)}
      message={describeProblem(state)}
      onCancel={onCancel}
    />
  );
};
