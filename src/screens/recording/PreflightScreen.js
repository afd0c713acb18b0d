import { useIsFocused, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { TextButton } from "../../components/TextButton";
import { RUN_MODES } from "../../constants/runs";
import { useToast } from "../../contexts/ToastContext";
import { useIsReadyToArm } from "../../hooks/useLogger";
import { useRaceEntry } from "../../hooks/useRaceEntry";
import { useArmRun, useKeepAwake } from "../../hooks/useRecording";
import { useRunGates } from "../../hooks/useRunGates";
import { joinDetails } from "../../utils/formatting";
import { QuickSetupCard } from "../garage/QuickSetupCard";
import { PreflightChecks } from "../logger/PreflightChecks";
import { ArmingProblem } from "./ArmingProblem";
import { TreeTypeRow } from "./TreeTypeRow";

/** A repeated run (`runRequest.isRepeat`) arms by itself as soon as every check passes. */
export const PreflightScreen = ({ navigation, route }) => {
  const { mode, isRepeat = false } = route.params.runRequest;
  const { isLoaded, vehicle } = useRaceEntry();
  const { replaceWithRun } = useRunGates();
  const isReady = useIsReadyToArm() && isLoaded;
  const isFocused = useIsFocused();
  const arming = useArmRun();
  const showToast = useToast();
  useKeepAwake();

  const setIsRepeat = (value) => navigation.setParams({ runRequest: { mode, isRepeat: value } });

  const handleStart = () => {
    setIsRepeat(false);
    arming.mutate(
      { mode },
      { onError: ({ code }) => code === "notEntitled" && replaceWithRun({ mode }) },
    );
  };

  const handleProblemResolved = () => {
    arming.reset();
    setIsRepeat(true);
  };

  const startRepeatedRun = useEffectEvent(handleStart);
  useEffect(() => {
    if (isRepeat && isReady && isFocused) startRepeatedRun();
  }, [isFocused, isReady, isRepeat]);

  // Leaving now would arm a run that no screen shows.
  usePreventRemove(arming.isPending, () =>
    showToast({ tone: "info", text: "One moment: the logger is starting." }),
  );

  useEffect(() => {
    if (arming.isSuccess) navigation.replace("Recording");
  }, [arming.isSuccess, navigation]);

  const footer = (
    <>
      {arming.isError && (
        <ArmingProblem
          error={arming.error}
          onResolved={handleProblemResolved}
          onDismiss={arming.reset}
        />
      )}
      <Button
        label={isRepeat ? "Starts when ready" : "Start"}
        isDisabled={!isReady}
        isBusy={isRepeat || arming.isPending}
        onPress={handleStart}
      />
      {isRepeat && <TextButton label="Wait for me" onPress={() => setIsRepeat(false)} />}
    </>
  );

  return (
    <Screen
      title="Preflight"
      subtitle={joinDetails(RUN_MODES[mode].label, vehicle?.name)}
      footer={footer}
      onBack={navigation.goBack}
    >
      {mode === "race" && <TreeTypeRow />}
      {mode === "testTune" && vehicle && <QuickSetupCard vehicle={vehicle} />}
      <PreflightChecks />
    </Screen>
  );
};
