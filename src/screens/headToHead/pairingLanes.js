import { getLocalLane, LANES } from "../../services/headToHead/raceResult";
import { buildRacer } from "../../services/headToHead/runSummary";

/** Returns { lane, isLocal, racer } for the left and the right lane of a race under way. */
export const listPairingLanes = (pairing) =>
  LANES.map((lane) => {
    const isLocal = lane === getLocalLane(pairing);
    return { lane, isLocal, racer: isLocal ? buildRacer(pairing) : pairing.opponent };
  });
