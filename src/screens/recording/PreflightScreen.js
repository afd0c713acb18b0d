import { usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { Screen } from "../../components/Screen";
import { RUN_MODES } from "../../constants/runs";
import { useToast } from "../../contexts/ToastContext";
import { useRaceEntry } from "../../hooks/useRaceEntry";
import { useArmRun, useKeepAwake } from "../../hooks/useRecording";
import { joinDetails } from "../../utils/formatting";
import { QuickSetupCard } from "../garage/QuickSetupCard";
import { PreflightChecks } from "../logger/PreflightChecks";
import { StartControls } from "./StartControls";
import { TreeTypeRow } from "./TreeTypeRow";

export const PreflightScreen = ({ navigation, route }) => {
  const { mode, isRepeat } = route.params.runRequest;
  const { vehicle } = useRaceEntry();
  const arming = useArmRun();
  const showToast = useToast();
  useKeepAwake();

  // Leaving now would arm a run that no screen shows.
  usePreventRemove(arming.isPending, () =>
    showToast({ tone: "info", text: "One moment: the logger is starting." }),
  );

  useEffect(() => {
    if (arming.isSuccess) navigation.replace("Recording");
  }, [arming.isSuccess, navigation]);

  return (
    <Screen
      title="Preflight"
      subtitle={joinDetails(RUN_MODES[mode].label, vehicle?.name)}
      footer={<StartControls mode={mode} arming={arming} isRepeat={isRepeat} />}
      onBack={navigation.goBack}
    >
      {mode === "race" && <TreeTypeRow />}
      {mode === "testTune" && vehicle && <QuickSetupCard vehicle={vehicle} />}
      <PreflightChecks />
    </Screen>
  );
};
