import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useIsReadyToArm } from "../../../hooks/useLogger";
import { useRunPrerequisites } from "../../../hooks/useRunPrerequisites";
import { Button } from "../../Button";
import { TextButton } from "../../TextButton";
import { ArmingProblem } from "./ArmingProblem";

/** Start, for the mutation `arming`. With isRepeat it arms by itself as soon as every check passes. */
export const StartControls = ({ mode, arming, isRepeat = false }) => {
  const { replaceWithRun } = useRunPrerequisites();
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
