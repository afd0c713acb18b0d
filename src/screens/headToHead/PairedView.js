import { PreflightChecks } from "../../components/connected/recording/PreflightChecks";
import { StartControls } from "../../components/connected/recording/StartControls";
import { TuneCard } from "../../components/connected/setup/TuneCard";
import { Pill } from "../../components/Pill";
import { LaneCards } from "../../components/timeslip/LaneCards";
import { TREE_TYPES } from "../../constants/runs";
import { useArmHeadToHeadRun } from "../../hooks/useHeadToHead";
import { getLocalLane } from "../../services/headToHead/raceResult";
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
  const arming = useArmHeadToHeadRun();

  return (
    <LobbyScreenFrame
      subtitle={`You have the ${getLocalLane(pairing)} lane · ${TREE_TYPES[pairing.treeType].label} tree`}
      footer={<StartControls mode="h2h" arming={arming} isRepeat={pairing.isRematch} />}
    >
      <LaneCards
        lanes={listPairingLanes(pairing)}
        renderBadges={({ isLocal }) =>
          isLocal ? <Pill label="You" /> : <OpponentPill lamps={opponentLamps} />
        }
      />
      <TuneCard vehicleId={pairing.vehicle.id} />
      <PreflightChecks />
    </LobbyScreenFrame>
  );
};
