import { createTaskQueue, ignoreError, waitForDelay } from "../../utils/async";
import { createEmitter } from "../../utils/emitter";
import { createTimer } from "../../utils/timer";
import { createClockSync } from "./clockSync";
import { decodeMessage, encodeMessage } from "./peerMessages";

/**
 * @typedef {object} PeerLink Each `on` function returns the function that unsubscribes.
 * @property {(name: string) => Promise<void>} advertise Ends any earlier link. Rejects with a CodedError.
 * @property {(name: string) => Promise<void>} discover Ends any earlier link. Rejects with a CodedError.
 * @property {(peerId: string) => void} invite
 * @property {(peerId: string) => void} accept
 * @property {(message: object) => void} send Delivery is not confirmed.
 * @property {() => Promise<{ clockOffsetMs: number, roundTripMs: number }>} ping See clockSync.js.
 * @property {() => void} close
 * @property {(listener: Function) => Function} onPeersChange Every { peerId, name } in range.
 * @property {(listener: Function) => Function} onInvitation
 * @property {(listener: Function) => Function} onConnect
 * @property {(listener: Function) => Function} onDisconnect A lost peer or a failed invitation, but not `close`.
 * @property {(listener: Function) => Function} onMessage Only messages that decodeMessage accepts.
 */

const HEARTBEAT_INTERVAL_MS = 2000;
const SILENCE_TIMEOUT_MS = 15_000;
/** Disconnecting discards unsent messages, so the transport stays open this long after `close`. */
const CLOSE_DELAY_MS = 1500;

/** A link to one nearby phone, over a transport that carries text (see nearbyTransport.js). */
export const createPeerLink = ({ transport, clock }) => {
  const peerLists = createEmitter();
  const invitations = createEmitter();
  const connections = createEmitter();
  const disconnections = createEmitter();
  const messages = createEmitter();
  const heartbeatTimer = createTimer(clock);
  const silenceTimer = createTimer(clock);
  /** Serializes starting and stopping, because a permission prompt or CLOSE_DELAY_MS can be pending. */
  const enqueueTask = createTaskQueue();
  const nearbyPeers = new Map();
  let isOpen = false;
  /** { peerId, isConnected } from the invitation until the link is lost or closed. */
  let peer = null;

  /** A failed stop leaves nothing to undo, and the next start reports a broken transport. */
  const enqueueStop = (task) => enqueueTask(task).catch(ignoreError);

  /** A resolved sendText does not prove delivery either, so timeouts detect every failure. */
  const send = (message) => {
    if (peer?.isConnected)
      transport.sendText(peer.peerId, encodeMessage(message)).catch(ignoreError);
  };

  const releasePeer = () => {
    peer = null;
    heartbeatTimer.cancelTimeout();
    silenceTimer.cancelTimeout();
  };

  const handleDisconnected = () => {
    releasePeer();
    disconnections.emit();
  };

  const restartSilenceTimeout = () =>
    silenceTimer.startTimeout(handleDisconnected, SILENCE_TIMEOUT_MS);

  const sendHeartbeat = () => {
    send({ type: "heartbeat" });
    heartbeatTimer.startTimeout(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  };

  /** The first heartbeat also tells the peer this phone's protocol version. */
  const handleConnected = () => {
    if (peer.isConnected) return;
    peer.isConnected = true;
    enqueueStop(transport.stopSearch);
    restartSilenceTimeout();
    sendHeartbeat();
    connections.emit();
  };

  const handleText = (text) => {
    // The peer's first message can overtake this phone's own "connected" event.
    handleConnected();
    const message = decodeMessage(text);
    if (message === null) return;
    restartSilenceTimeout();
    messages.emit(message);
  };

  const handleTransportEvent = ({ type, peerId, name, text }) => {
    if (type === "peerFound" || type === "peerLost") {
      if (type === "peerFound") nearbyPeers.set(peerId, { peerId, name });
      else nearbyPeers.delete(peerId);
      peerLists.emit([...nearbyPeers.values()]);
    }
    if (type === "invitation") invitations.emit(peerId);
    if (peerId !== peer?.peerId) return;
    if (type === "connected") handleConnected();
    if (type === "text") handleText(text);
    if (type === "disconnected") handleDisconnected();
  };

  const close = () => {
    if (!isOpen) return;
    const wasConnected = peer?.isConnected;
    isOpen = false;
    releasePeer();
    enqueueStop(async () => {
      if (wasConnected) await waitForDelay(clock, CLOSE_DELAY_MS);
      await transport.stopSearch();
      await transport.disconnect();
    });
  };

  const startSearch = (startTransport) => {
    close();
    isOpen = true;
    return enqueueTask(() => {
      nearbyPeers.clear();
      return startTransport();
    });
  };

  const connectPeer = (peerId, connectTransport) => {
    const invitedPeer = { peerId, isConnected: false };
    peer = invitedPeer;
    restartSilenceTimeout();
    connectTransport(peerId).catch(() => {
      if (peer === invitedPeer) handleDisconnected();
    });
  };

  /** Rejects the invitation instead when the link already has a peer. */
  const accept = (peerId) => {
    if (peer) transport.rejectConnection(peerId).catch(ignoreError);
    else connectPeer(peerId, transport.acceptConnection);
  };

  const clockSync = createClockSync({ send, onMessage: messages.subscribe, clock });
  transport.onEvent(handleTransportEvent);

  return {
    advertise: (name) => startSearch(() => transport.startAdvertising(name)),
    discover: (name) => startSearch(() => transport.startDiscovery(name)),
    invite: (peerId) => connectPeer(peerId, transport.requestConnection),
    accept,
    send,
    ping: clockSync.measureClockOffset,
    close,
    onPeersChange: peerLists.subscribe,
    onInvitation: invitations.subscribe,
    onConnect: connections.subscribe,
    onDisconnect: disconnections.subscribe,
    onMessage: messages.subscribe,
  };
};
