import { RecordingView } from "../../components/connected/recording/RecordingView";
import {
  describeTreeProblem,
  describeTreeStatus,
  isTreeVisible,
} from "../../components/recording/treeStatus";
import { TreeView } from "../../components/recording/TreeView";
import { useRecordingState } from "../../hooks/useRecording";
import { UNLIT_LAMPS } from "../../services/recording/recordingStates";
import { listPairingLanes } from "./pairingLanes";

/** The opponent reports its stage and red lamps; its ambers and green follow the shared schedule. */
const buildOpponentLamps = ({ stateName, opponentLamps }, localLamps) => {
  if (stateName === "aborted") return UNLIT_LAMPS;
  const followsSchedule = opponentLamps?.stage && !opponentLamps.red;
  return { ...(followsSchedule ? localLamps : UNLIT_LAMPS), ...opponentLamps };
};

/** This phone's run, from arming until it is downloaded. */
export const RaceView = ({ session, onCancel }) => {
  const recording = useRecordingState();

  if (!isTreeVisible(recording)) return <RecordingView state={recording} onCancel={onCancel} />;

  const [left, right] = listPairingLanes(session.pairing).map(({ isLocal, racer }) =>
    isLocal
      ? { label: "You", lamps: recording.lamps }
      : {
          label: session.stateName === "aborted" ? "No opponent" : racer.name,
          lamps: buildOpponentLamps(session, recording.lamps),
        },
  );

  return (
    <TreeView
      leftLamps={left.lamps}
      rightLamps={right.lamps}
      leftLabel={left.label}
      rightLabel={right.label}
      status={describeTreeStatus(recording, { isAwaitingOpponent: session.stateName === "lobby" })}
      message={describeTreeProblem(recording)}
      onCancel={onCancel}
    />
  );
};
