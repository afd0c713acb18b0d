import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { RaceTree } from "../../components/connected/recording/RaceTree";
import { TuneSheetModal } from "../../components/connected/setup/TuneSheetModal";
import { isTreeVisible } from "../../components/recording/treeStatus";
import { END_REASONS } from "../../constants/handsFree";
import { ROUTES } from "../../constants/routes";
import { useToast } from "../../contexts/ToastContext";
import { useAnnouncer } from "../../hooks/useAnnouncements";
import {
  useHandsFreeActions,
  useHandsFreeState,
  usePauseWhileCovered,
} from "../../hooks/useHandsFree";
import { useKeepAwake, useRecordingState } from "../../hooks/useRecording";
import { END_TEXTS } from "./sessionTexts";
import { SessionView } from "./SessionView";

export const HandsFreeScreen = ({ navigation }) => {
  const firstRun = useHandsFreeState((session) => session.firstRun);
  const endReason = useHandsFreeState((session) => session.endReason);
  const hasEnded = useHandsFreeState((session) => session.stateName === "off");
  const { finishSession, cancelTree } = useHandsFreeActions();
  const recording = useRecordingState();
  const isCovered = usePauseWhileCovered();
  const announce = useAnnouncer();
  const showToast = useToast();
  const [isTuning, setIsTuning] = useState(false);
  useKeepAwake();

  // Android's back button acts as Finish. A screen above this one may navigate on at once.
  usePreventRemove(!hasEnded, ({ data }) => {
    finishSession();
    if (!navigation.isFocused()) navigation.dispatch(data.action);
  });

  const leaveScreen = useEffectEvent(() => {
    const text = END_TEXTS[endReason];
    if (text) {
      announce({ text, haptic: "warning" });
      showToast({ tone: "info", text });
    }
    if (endReason === END_REASONS.notEntitled)
      navigation.replace(ROUTES.paywall, { runRequest: { mode: firstRun.mode } });
    else navigation.goBack();
  });

  // Leaving would close an open sheet and lose its unsaved input.
  useEffect(() => {
    if (hasEnded && !isCovered) leaveScreen();
  }, [hasEnded, isCovered]);

  return (
    <>
      {isTreeVisible(recording) ? (
        <RaceTree state={recording} onCancel={cancelTree} />
      ) : (
        <SessionView
          firstRun={firstRun}
          recording={recording}
          onChangeSetup={() => setIsTuning(true)}
        />
      )}
      {isTuning && (
        <TuneSheetModal vehicleId={firstRun.vehicleId} onClose={() => setIsTuning(false)} />
      )}
    </>
  );
};
