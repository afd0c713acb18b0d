import { usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { PreflightChecks } from "../../components/connected/recording/PreflightChecks";
import { StartControls } from "../../components/connected/recording/StartControls";
import { TreeTypeRow } from "../../components/connected/recording/TreeTypeRow";
import { QuickSetupCard } from "../../components/connected/setup/QuickSetupCard";
import { Screen } from "../../components/Screen";
import { ROUTES } from "../../constants/routes";
import { RUN_MODES } from "../../constants/runs";
import { useToast } from "../../contexts/ToastContext";
import { useRaceEntry } from "../../hooks/useRaceEntry";
import { useArmRun, useKeepAwake } from "../../hooks/useRecording";
import { joinDetails } from "../../utils/formatting";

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
    if (arming.isSuccess) navigation.replace(ROUTES.recording);
  }, [arming.isSuccess, navigation]);

  return (
    <Screen
      title="Preflight"
      subtitle={joinDetails(RUN_MODES[mode].label, vehicle?.name)}
      footer={<StartControls mode={mode} arming={arming} isRepeat={isRepeat} />}
      onBack={navigation.goBack}
    >
      {RUN_MODES[mode].hasTree && <TreeTypeRow />}
      {RUN_MODES[mode].isTuning && vehicle && <QuickSetupCard vehicle={vehicle} />}
      <PreflightChecks />
    </Screen>
  );
};
