import { createFakePeerLinkPair } from "../test/fakes/fakePeerLink";
import { startOpponentPhone } from "./opponentPhone";

/** How long the simulated racer takes to open the lobby, or to answer in it. */
const RESPONSE_DELAY_MS = 1500;
const ARMING_RETRY_INTERVAL_MS = 500;

/**
 * The other racer of a Head-to-Head race: it joins when this phone hosts, and hosts when it joins.
 * Its phone starts when the lobby is first opened.
 */
export const createSimulatedOpponent = ({ clock }) => {
  const { links, network } = createFakePeerLinkPair({ clock, getRandom: Math.random });
  const [localLink, opponentLink] = links;
  /** { isAbsent, answer: "accept", "decline" or "none", isNeverReady, pass }; see setNextPass. */
  let behavior = {};
  let phonePromise = null;

  const followLobby = ({ lobby }) => {
    const answerLobby = () => {
      const { stateName, hosts } = lobby.getState();
      const { answer = "accept" } = behavior;
      if (stateName === "discovering" && hosts.length > 0) lobby.inviteHost(hosts[0]);
      if (answer === "accept") lobby.acceptGuest();
      if (answer === "decline") lobby.declineGuest();
    };
    lobby.subscribe(() => clock.scheduleTimeout(answerLobby, RESPONSE_DELAY_MS));
  };

  const armWhenPaired = ({ headToHeadService, simulatedDriver }) => {
    const tryArming = () => {
      if (behavior.isNeverReady) return;
      simulatedDriver.setNextPass(behavior.pass ?? {});
      headToHeadService
        .armRun()
        .catch(() => clock.scheduleTimeout(tryArming, ARMING_RETRY_INTERVAL_MS));
    };
    headToHeadService.lobby.subscribe(({ stateName }) => {
      if (stateName === "paired") clock.scheduleTimeout(tryArming, RESPONSE_DELAY_MS);
    });
  };

  const startPhone = async () => {
    const phone = await startOpponentPhone({ clock, peerLink: opponentLink });
    followLobby(phone.headToHeadService);
    armWhenPaired(phone);
    return phone;
  };

  const openLobby = async (isHost) => {
    phonePromise ??= startPhone();
    const { headToHeadService, entry } = await phonePromise;
    headToHeadService.leaveRace();
    if (behavior.isAbsent) return;
    clock.scheduleTimeout(
      () => headToHeadService.findOpponent({ ...entry, isHost, laneHost: "right" }),
      RESPONSE_DELAY_MS,
    );
  };

  const peerLink = {
    ...localLink,
    advertise: (name) => {
      openLobby(false);
      return localLink.advertise(name);
    },
    discover: (name) => {
      openLobby(true);
      return localLink.discover(name);
    },
  };

  return {
    peerLink,
    network,
    setBehavior: (newBehavior) => {
      behavior = newBehavior;
    },
  };
};
