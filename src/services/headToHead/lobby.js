import { selectPreferences, updatePreferences } from "../../store/preferencesSlice";
import { formatDriverName } from "../../utils/formatting";
import { createStateMachine } from "../../utils/stateMachine";
import { createTimer } from "../../utils/timer";
import { buildRacer } from "./runSummary";

const EMPTY_SEARCH_DELAY_MS = 15_000;
const SEARCH_TIMEOUT_MS = 300_000;
const DECISION_TIMEOUT_MS = 30_000;
/** Covers connecting and the host's DECISION_TIMEOUT_MS. */
const INVITATION_TIMEOUT_MS = 45_000;
/** An advertised name starts with this much of the deviceId, by which a rematch finds its host. */
const DEVICE_PREFIX_LENGTH = 8;

const EXIT_TRANSITIONS = { fail: "failed", close: "idle" };
const LOBBY_TRANSITIONS = {
  idle: { host: "hosting", join: "discovering" },
  hosting: { host: "hosting", receiveRequest: "deciding", ...EXIT_TRANSITIONS },
  deciding: { host: "hosting", pair: "paired", ...EXIT_TRANSITIONS },
  discovering: { invite: "inviting", ...EXIT_TRANSITIONS },
  inviting: { pair: "paired", ...EXIT_TRANSITIONS },
  paired: { close: "idle" },
  failed: { close: "idle" },
};

const INITIAL_LOBBY_STATE = {
  stateName: "idle",
  /** The argument of openLobby. */
  options: null,
  /** { peerId, devicePrefix, name } for each host in range. */
  hosts: [],
  isSearchEmpty: false,
  invitedHost: null,
  /** The joinRequest message that the host is deciding on. */
  joinRequest: null,
  errorCode: null,
};

const parseHost = ({ peerId, name }) => ({
  peerId,
  devicePrefix: name.slice(0, DEVICE_PREFIX_LENGTH),
  name: name.slice(DEVICE_PREFIX_LENGTH),
});

/** Returns the openLobby options that repeat a pairing or an h2hSessions record. */
export const buildRematchOptions = ({
  isHost,
  laneHost,
  hostDeviceId,
  peerDeviceId,
  opponent,
}) => ({
  isHost,
  laneHost,
  rematch: { deviceId: isHost ? peerDeviceId : hostDeviceId, name: opponent.name },
});

/** Finds an opponent and obtains both racers' acceptance, then calls onPaired(pairing). */
export const createLobby = ({ peerLink, store, clock, createId, onPaired }) => {
  const machine = createStateMachine({
    transitions: LOBBY_TRANSITIONS,
    initialState: INITIAL_LOBBY_STATE,
  });
  const timer = createTimer(clock);

  const { isInState } = machine;
  const getOptions = () => machine.getState().options;
  const getDeviceId = () => selectPreferences(store.getState()).deviceId;
  const buildIdentity = () => ({ deviceId: getDeviceId(), racer: buildRacer(getOptions()) });

  const exitLobby = (eventName, errorCode = null) => {
    if (!machine.sendEvent(eventName, { errorCode })) return;
    timer.cancelTimeout();
    peerLink.close();
  };
  const failLobby = (errorCode) => exitLobby("fail", errorCode);

  const handleEmptySearch = () => {
    machine.updateState({ isSearchEmpty: true });
    timer.startTimeout(() => failLobby("searchTimeout"), SEARCH_TIMEOUT_MS - EMPTY_SEARCH_DELAY_MS);
  };

  /**
   * `options` is { isHost, driver, vehicle, laneHost, rematch }. With `rematch`, which is
   * { deviceId, name }, that phone is invited or accepted without asking.
   */
  const openLobby = (options) => {
    if (!machine.sendEvent(options.isHost ? "host" : "join", { ...INITIAL_LOBBY_STATE, options }))
      return;
    if (getDeviceId() === null) store.dispatch(updatePreferences({ deviceId: createId() }));
    timer.startTimeout(handleEmptySearch, EMPTY_SEARCH_DELAY_MS);

    const name = getDeviceId().slice(0, DEVICE_PREFIX_LENGTH) + formatDriverName(options.driver);
    const search = options.isHost ? peerLink.advertise(name) : peerLink.discover(name);
    search.catch((error) => failLobby(error.code));
  };

  const completePairing = (settings, opponentIdentity) => {
    const { isHost, driver, vehicle, rematch } = getOptions();
    timer.cancelTimeout();
    machine.sendEvent("pair");
    onPaired({
      ...settings,
      isHost,
      isRematch: opponentIdentity.deviceId === rematch?.deviceId,
      driver,
      vehicle,
      opponent: opponentIdentity.racer,
      hostDeviceId: isHost ? getDeviceId() : opponentIdentity.deviceId,
      peerDeviceId: isHost ? opponentIdentity.deviceId : getDeviceId(),
    });
  };

  const inviteHost = (invitedHost) => {
    if (!machine.sendEvent("invite", { invitedHost })) return;
    timer.startTimeout(() => failLobby("invitationTimeout"), INVITATION_TIMEOUT_MS);
    peerLink.invite(invitedHost.peerId);
  };

  const acceptGuest = () => {
    if (!isInState("deciding")) return;
    const { treeType } = selectPreferences(store.getState());
    const settings = { sessionId: createId(), laneHost: getOptions().laneHost, treeType };
    peerLink.send({ type: "joinAccept", ...settings, ...buildIdentity() });
    completePairing(settings, machine.getState().joinRequest);
  };

  const declineGuest = (reason) => {
    if (!isInState("deciding")) return;
    peerLink.send({ type: "joinDecline", reason });
    openLobby(getOptions());
  };

  const handleJoinRequest = (joinRequest) => {
    timer.startTimeout(() => declineGuest("invitationTimeout"), DECISION_TIMEOUT_MS);
    machine.sendEvent("receiveRequest", { joinRequest });
    if (joinRequest.deviceId === getOptions().rematch?.deviceId) acceptGuest();
  };

  const handleMessage = (message) => {
    const { type, sessionId, laneHost, treeType } = message;
    if (type === "versionMismatch") failLobby("versionMismatch");
    if (type === "joinRequest" && isInState("hosting")) handleJoinRequest(message);
    if (type === "joinDecline" && isInState("inviting")) failLobby(message.reason);
    if (type === "joinAccept" && isInState("inviting"))
      completePairing({ sessionId, laneHost, treeType }, message);
  };

  const handlePeersChange = (peers) => {
    if (!isInState("discovering")) return;
    const hosts = peers.map(parseHost);
    machine.updateState({ hosts });
    const rematchPrefix = getOptions().rematch?.deviceId.slice(0, DEVICE_PREFIX_LENGTH);
    const rematchHost = hosts.find(({ devicePrefix }) => devicePrefix === rematchPrefix);
    if (rematchHost) inviteHost(rematchHost);
  };

  peerLink.onMessage(handleMessage);
  peerLink.onPeersChange(handlePeersChange);
  // Android reports no rejected invitation, so the phones connect first and the host answers by message.
  peerLink.onInvitation((peerId) => {
    if (isInState("hosting", "deciding")) peerLink.accept(peerId);
  });
  peerLink.onConnect(() => {
    if (isInState("inviting")) peerLink.send({ type: "joinRequest", ...buildIdentity() });
  });
  peerLink.onDisconnect(() => {
    if (isInState("inviting")) failLobby("connectionFailed");
    else if (isInState("hosting", "deciding")) openLobby(getOptions());
  });

  return {
    getState: machine.getState,
    subscribe: machine.subscribe,
    openLobby,
    closeLobby: () => exitLobby("close"),
    setHostLane: (laneHost) => machine.updateState({ options: { ...getOptions(), laneHost } }),
    inviteHost,
    acceptGuest,
    declineGuest: () => declineGuest("declined"),
  };
};
