import { usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { RecordingView } from "../../components/connected/recording/RecordingView";
import { OUTCOME_TOASTS } from "../../components/recording/outcomeToasts";
import { isTreeVisible } from "../../components/recording/treeStatus";
import { ROUTES } from "../../constants/routes";
import { useToast } from "../../contexts/ToastContext";
import { useKeepAwake, useRecordingActions, useRecordingState } from "../../hooks/useRecording";
import { RaceTree } from "./RaceTree";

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
      navigation.replace(ROUTES.timeslip, { runId: run.id });
    }
  }, [navigation, outcome, run.id, showToast]);

  if (isTreeVisible(state)) return <RaceTree state={state} onCancel={cancelRun} />;
  return <RecordingView state={state} onCancel={cancelRun} />;
};
