import { usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useToast } from "../../contexts/ToastContext";
import { useKeepAwake, useRecordingActions, useRecordingState } from "../../hooks/useRecording";
import { isTreeVisible, RaceTree } from "./RaceTree";
import { RecordingView } from "./RecordingView";

/** Outcomes without a timeslip. */
export const OUTCOME_TOASTS = {
  discarded: { tone: "info", text: "The run ended without a pass, so nothing was saved." },
  saveFailed: {
    tone: "error",
    text: "Not saved yet. Free some storage: the pass is still on the logger.",
  },
};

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
