import { useIsFocused, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useIsReadyToArm } from "../../../hooks/useLogger";
import { useIsSheetOpen } from "../../../hooks/useOpenSheets";
import { useRunPrerequisites } from "../../../hooks/useRunPrerequisites";
import { Button } from "../../Button";
import { TextButton } from "../../TextButton";
import { ArmingProblem } from "./ArmingProblem";

/**
 * Start, for the mutation `arming`. With isRepeat it arms by itself as soon as every check
 * passes and no sheet is open.
 */
export const StartControls = ({ mode, arming, isRepeat = false }) => {
  const { replaceWithRun } = useRunPrerequisites();
  const isReady = useIsReadyToArm();
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const { runRequest } = useRoute().params;
  const [isAutoStartEnabled, setIsAutoStartEnabled] = useState(isRepeat);
  const isAutoStartPending = isAutoStartEnabled && arming.isIdle;
  const isAutoStartDue = isAutoStartPending && isReady && isFocused && !isSheetOpen;
  const isPaywallDue = arming.error?.code === "notEntitled";

  const handleStart = () => arming.mutate({ mode });

  const resetArming = (shouldStart) => {
    setIsAutoStartEnabled(shouldStart);
    arming.reset();
  };

  const startAutomatically = useEffectEvent(handleStart);
  useEffect(() => {
    if (isAutoStartDue) startAutomatically();
  }, [isAutoStartDue]);

  // An effect, because the screen refuses to be replaced until it has rendered the rejection.
  const openPaywall = useEffectEvent(() => replaceWithRun({ ...runRequest, isRepeat: false }));
  useEffect(() => {
    if (isPaywallDue) openPaywall();
  }, [isPaywallDue]);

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
