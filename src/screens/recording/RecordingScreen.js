import { usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { RaceTree } from "../../components/connected/recording/RaceTree";
import { RecordingView } from "../../components/connected/recording/RecordingView";
import { getOutcomeToast } from "../../components/recording/outcomeToasts";
import { isTreeVisible } from "../../components/recording/treeStatus";
import { ROUTES } from "../../constants/routes";
import { useToast } from "../../contexts/ToastContext";
import { useKeepAwake, useRecordingActions, useRecordingState } from "../../hooks/useRecording";

export const RecordingScreen = ({ navigation }) => {
  const state = useRecordingState();
  const { cancelRun } = useRecordingActions();
  const showToast = useToast();
  const { outcome, stopCause, saveError, run } = state;
  useKeepAwake();

  // Android's back button acts as Cancel.
  usePreventRemove(outcome === null, () => cancelRun());

  useEffect(() => {
    const toast = getOutcomeToast({ outcome, stopCause, saveError });
    if (toast) {
      showToast(toast);
      navigation.goBack();
    } else if (outcome !== null) {
      navigation.replace(ROUTES.timeslip, { runId: run.id });
    }
  }, [navigation, outcome, run.id, saveError, showToast, stopCause]);

  if (isTreeVisible(state)) return <RaceTree state={state} onCancel={cancelRun} />;
  return <RecordingView state={state} onCancel={cancelRun} />;
};
