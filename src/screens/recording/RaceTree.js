import { describeTreeProblem, describeTreeStatus } from "../../components/recording/treeStatus";
import { TreeView } from "../../components/recording/TreeView";
import { useGreenFrameConfirmation } from "../../hooks/useRecording";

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
