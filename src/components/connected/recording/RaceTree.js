import { useGreenFrameConfirmation } from "../../../hooks/useRecording";
import { describeTreeProblem, describeTreeStatus } from "../../recording/treeStatus";
import { TreeView } from "../../recording/TreeView";

export const RaceTree = ({ state, onCancel }) => {
  useGreenFrameConfirmation(state.lamps.green);
  return (
    <TreeView
      leftLamps={state.lamps}
      rightLamps={state.lamps}
      status={describeTreeStatus(state)}
      message={describeTreeProblem(state)}
      onCancel={onCancel}
    />
  );
};
