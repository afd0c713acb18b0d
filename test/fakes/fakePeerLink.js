import { createPeerLink } from "../../src/services/headToHead/peerLink";
import { createPhoneClock } from "./phoneClock";
import { createSimulatedNearbyNetwork } from "./simulatedNearbyNetwork";

/**
 * Two real PeerLinks over a simulated network. `skewsMs` holds each phone's clock error; the other
 * options are those of createSimulatedNearbyNetwork.
 */
export const createFakePeerLinkPair = ({ skewsMs = [0, 0], ...options }) => {
  const network = createSimulatedNearbyNetwork(options);
  const links = network.transports.map((transport, index) =>
    createPeerLink({ transport, clock: createPhoneClock(options.clock, skewsMs[index]) }),
  );
  return { links, network };
};
