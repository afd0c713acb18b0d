import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { PreflightChecks } from "../../components/connected/recording/PreflightChecks";
import { StartControls } from "../../components/connected/recording/StartControls";
import { TreeTypeRow } from "../../components/connected/recording/TreeTypeRow";
import { TuneCard } from "../../components/connected/setup/TuneCard";
import { Screen } from "../../components/Screen";
import { ROUTES } from "../../constants/routes";
import { RUN_MODES } from "../../constants/runs";
import { SPACING } from "../../constants/theme";
import { useToast } from "../../contexts/ToastContext";
import { useHandsFreeActions } from "../../hooks/useHandsFree";
import { usePreferences } from "../../hooks/usePreferences";
import { useRequestedEntry } from "../../hooks/useRaceEntry";
import { useArmRun, useKeepAwake } from "../../hooks/useRecording";
import { joinDetails } from "../../utils/formatting";
import { DialRow } from "./DialRow";
import { HandsFreeRow } from "./HandsFreeRow";

export const PreflightScreen = ({ navigation, route }) => {
  const { mode, isRepeat } = route.params.runRequest;
  const { isLoaded, driver, vehicle } = useRequestedEntry();
  const arming = useArmRun({ driver, vehicle });
  const { isHandsFreeEnabled } = usePreferences();
  const { startSession } = useHandsFreeActions();
  const showToast = useToast();
  const canRunHandsFree = RUN_MODES[mode].hasSplits;
  useKeepAwake();

  // Leaving now would arm a run that no screen shows.
  usePreventRemove(arming.isPending, () =>
    showToast({ tone: "info", text: "One moment: the logger is starting." }),
  );

  const openArmedRun = useEffectEvent(() => {
    const isHandsFree = canRunHandsFree && isHandsFreeEnabled;
    if (isHandsFree) startSession();
    navigation.replace(isHandsFree ? ROUTES.handsFree : ROUTES.recording);
  });

  useEffect(() => {
    if (arming.isSuccess) openArmedRun();
  }, [arming.isSuccess]);

  return (
    <Screen
      title="Preflight"
      subtitle={joinDetails(RUN_MODES[mode].label, driver?.name, vehicle?.name)}
      footer={isLoaded && <StartControls mode={mode} arming={arming} isRepeat={isRepeat} />}
      onBack={navigation.goBack}
    >
      {/* A sheet opened now would vanish with this screen, and miss the run. */}
      <View style={[styles.content, { pointerEvents: arming.isPending ? "none" : "auto" }]}>
        {RUN_MODES[mode].hasTree && <TreeTypeRow />}
        {RUN_MODES[mode].hasDial && vehicle && <DialRow vehicleId={vehicle.id} />}
        {vehicle && <TuneCard vehicleId={vehicle.id} />}
        {canRunHandsFree && <HandsFreeRow />}
        <PreflightChecks />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
