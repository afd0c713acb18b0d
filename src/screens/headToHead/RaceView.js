import { useRecordingState } from "../../hooks/useRecording";
import { UNLIT_LAMPS } from "../../services/recording/recordingStates";
import { isTreeVisible } from "../recording/RaceTree";
import { RecordingView } from "../recording/RecordingView";
import { TREE_STOP_MESSAGES, TreeView } from "../recording/TreeView";
import { listPairingLanes } from "./pairingLanes";

/** The opponent reports its stage and red lamps; its ambers and green follow the shared schedule. */
const buildOpponentLamps = ({ name, opponentLamps }, localLamps) => {
  if (name === "aborted") return UNLIT_LAMPS;
  const followsSchedule = opponentLamps?.stage && !opponentLamps.red;
  return { ...(followsSchedule ? localLamps : UNLIT_LAMPS), ...opponentLamps };
};

const describeStatus = (session, { lamps, isLinkUp }) => {
  if (lamps.red || lamps.green) return lamps.red ? "Red light" : "Go!";
  if (lamps.stage) return session.name === "lobby" ? "Waiting for opponent" : "Staged";
  return isLinkUp ? "Hold still to stage" : "Out of range";
};

const describeProblem = (session, { name, isLinkUp, treeStopReason }) => {
  // The message would cover the lower lamps.
  if (name === "countdown") return null;
  if (!isLinkUp) return "Out of range. Bring the car back.";
  if (name !== "staging") return null;
  return {
    ...TREE_STOP_MESSAGES,
    opponentUnstaged: `The tree stopped because ${session.pairing.opponent.name} is no longer staged.`,
    peerTimeout: "The tree stopped because the other phone was slow to answer. Stand closer.",
  }[treeStopReason];
};

/** This phone's run, from arming until it is downloaded. */
export const RaceView = ({ session, onCancel }) => {
  const recording = useRecordingState();

  if (!isTreeVisible(recording)) return <RecordingView state={recording} onCancel={onCancel} />;

  const [left, right] = listPairingLanes(session.pairing).map(({ isLocal, racer }) =>
    isLocal
      ? { label: "You", lamps: recording.lamps }
      : {
          label: session.name === "aborted" ? "No opponent" : racer.name,
          lamps: buildOpponentLamps(session, recording.lamps),
        },
  );

  return (
    <TreeView
      leftLamps={left.lamps}
      rightLamps={right.lamps}
      leftLabel={left.label}
      rightLabel={right.label}
      status={describeStatus(session, recording)}
      message={describeProblem(session, recording)}
      onCancel={onCancel}
    />
  );
};
