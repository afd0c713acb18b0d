import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { Button } from "../../components/Button";
import { TextButton } from "../../components/TextButton";
import { useIsReadyToArm } from "../../hooks/useLogger";
import { useRunGates } from "../../hooks/useRunGates";
import { ArmingProblem } from "./ArmingProblem";

/** Start, for the mutation `arming`. With isRepeat it arms by itself as soon as every check passes. */
export const StartControls = ({ mode, arming, isRepeat = false }) => {
  const { replaceWithRun } = useRunGates();
  const isReady = useIsReadyToArm();
  const isFocused = useIsFocused();
  const [isAutoStartEnabled, setIsAutoStartEnabled] = useState(isRepeat);
  const isAutoStartPending = isAutoStartEnabled && arming.isIdle;

  const handleStart = () =>
    arming.mutate(
      { mode },
      { onError: ({ code }) => code === "notEntitled" && replaceWithRun({ mode }) },
    );

  const resetArming = (shouldStart) => {
    setIsAutoStartEnabled(shouldStart);
    arming.reset();
  };

  const startAutomatically = useEffectEvent(handleStart);
  useEffect(() => {
    if (isAutoStartPending && isReady && isFocused) startAutomatically();
  }, [isAutoStartPending, isFocused, isReady]);

  return (
    <>
      {arming.isError && (
        <ArmingProblem
          error={arming.error}
          onResolved={() => resetArming(true)}
          onDismiss={() => resetArming(false)}
        />
      )}
      <Button
        label={isAutoStartPending ? "Starts when ready" : "Start"}
        isDisabled={!isReady}
        isBusy={isAutoStartPending || arming.isPending}
        onPress={handleStart}
      />
      {isAutoStartPending && <TextButton label="Wait for me" onPress={() => resetArming(false)} />}
    </>
  );
};
