import { usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useToast } from "../../contexts/ToastContext";
import { useKeepAwake, useRecordingActions, useRecordingState } from "../../hooks/useRecording";
import { OUTCOME_TOASTS } from "./outcomeToasts";
import { RaceTree } from "./RaceTree";
import { RecordingView } from "./RecordingView";
import { isTreeVisible } from "./treeStatus";

export const RecordingScreen = ({ navigation }) => {
  const state = useRecordingState();
  const { cancelRun } = useRecordingActions();
  const showToast = useToast();
  const { outcome, run } = state;
  useKeepAwake();

  // Android's back button acts as Cancel.
  usePreventRemove(outcome === null, () => cancelRun());

  useEffect(() => {
    if (OUTCOME_TOASTS[outcome]) {
      showToast(OUTCOME_TOASTS[outcome]);
      navigation.goBack();
    } else if (outcome !== null) {
      navigation.replace("Timeslip", { runId: run.id });
    }
  }, [navigation, outcome, run.id, showToast]);

  if (isTreeVisible(state)) return <RaceTree state={state} onCancel={cancelRun} />;
  return <RecordingView state={state} onCancel={cancelRun} />;
};
