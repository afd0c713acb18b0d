import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { Button } from "../../components/Button";
import { Pill } from "../../components/Pill";
import { TextButton } from "../../components/TextButton";
import { TREE_TYPES } from "../../constants/runs";
import { useArmHeadToHeadRun } from "../../hooks/useHeadToHead";
import { useIsReadyToArm } from "../../hooks/useLogger";
import { useRunGates } from "../../hooks/useRunGates";
import { getLocalLane } from "../../services/headToHead/raceResult";
import { PreflightChecks } from "../logger/PreflightChecks";
import { ArmingProblem } from "../recording/ArmingProblem";
import { LaneCards } from "./LaneCards";
import { LobbyScreenFrame } from "./LobbyScreenFrame";
import { listPairingLanes } from "./pairingLanes";

const OpponentPill = ({ lamps }) =>
  lamps ? (
    <Pill label={lamps.stage ? "Staged" : "Staging"} color="green" />
  ) : (
    <Pill label="Not ready" color="orange" />
  );

/** The two lanes and this phone's preflight. A rematch arms as soon as every check passes. */
export const PairedView = ({ session: { pairing, opponentLamps } }) => {
  const { replaceWithRun } = useRunGates();
  const isReady = useIsReadyToArm();
  const isFocused = useIsFocused();
  const arming = useArmHeadToHeadRun();
  const [isAutoStartEnabled, setIsAutoStartEnabled] = useState(pairing.isRematch);
  const isAutoStartPending = isAutoStartEnabled && arming.isIdle;

  const handleStart = () =>
    arming.mutate(undefined, {
      onError: ({ code }) => code === "notEntitled" && replaceWithRun({ mode: "h2h" }),
    });

  const resetArming = (shouldStart) => {
    setIsAutoStartEnabled(shouldStart);
    arming.reset();
  };

  const startAutomatically = useEffectEvent(handleStart);
  useEffect(() => {
    if (isAutoStartPending && isReady && isFocused) startAutomatically();
  }, [isAutoStartPending, isFocused, isReady]);

  const footer = (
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

  return (
    <LobbyScreenFrame
      subtitle={`You have the ${getLocalLane(pairing)} lane · ${TREE_TYPES[pairing.treeType].label} tree`}
      footer={footer}
    >
      <LaneCards
        lanes={listPairingLanes(pairing)}
        renderBadges={({ isLocal }) =>
          isLocal ? <Pill label="You" /> : <OpponentPill lamps={opponentLamps} />
        }
      />
      <PreflightChecks />
    </LobbyScreenFrame>
  );
};
