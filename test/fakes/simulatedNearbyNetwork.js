import { CodedError } from "../../src/utils/CodedError";
import { createEmitter } from "../../src/utils/emitter";

const deliverUnchanged = ({ text, deliverText }) => deliverText(text);

/** The transports of two phones, with ordered delivery, random latency and peer loss. */
export const createSimulatedNearbyNetwork = ({
  clock,
  getRandom,
  minLatencyMs = 5,
  maxLatencyMs = 40,
}) => {
  const phones = [0, 1].map((index) => ({
    index,
    peerId: `phone-${index}`,
    events: createEmitter(),
    /** { role, name } while advertising or discovering. */
    search: null,
    pendingDeliveries: [],
    extraLatencyMs: 0,
  }));
  let isConnected = false;
  let accessErrorCode = null;
  let interceptMessage = deliverUnchanged;

  const getOtherPhone = ({ index }) => phones[1 - index];

  /** Each timeout runs the oldest delivery, so the order holds whatever the latencies. */
  const scheduleDelivery = (sender, deliver) => {
    sender.pendingDeliveries.push(deliver);
    const latencyMs =
      sender.extraLatencyMs +
      Math.round(minLatencyMs + getRandom() * (maxLatencyMs - minLatencyMs));
    sender.lastDeliveryMs = Math.max(
      sender.lastDeliveryMs ?? -Infinity,
      clock.getMonotonicMs() + latencyMs,
    );
    clock.scheduleTimeout(
      () => sender.pendingDeliveries.shift()(),
      sender.lastDeliveryMs - clock.getMonotonicMs(),
    );
  };

  const emitEvent = (sender, event) =>
    getOtherPhone(sender).events.emit({ ...event, peerId: sender.peerId });
  const sendEvent = (sender, event) => scheduleDelivery(sender, () => emitEvent(sender, event));

  const findVisibleHost = () =>
    phones.find(
      (phone) => phone.search?.role === "host" && getOtherPhone(phone).search?.role === "guest",
    );

  const startSearch = async (phone, search) => {
    if (accessErrorCode)
      throw new CodedError(accessErrorCode, `Simulated access error code=${accessErrorCode}`);
    phone.search = search;
    const host = findVisibleHost();
    if (host) sendEvent(host, { type: "peerFound", name: host.search.name });
  };

  const createTransport = (phone) => ({
    onEvent: phone.events.subscribe,
    startAdvertising: (name) => startSearch(phone, { role: "host", name }),
    startDiscovery: (name) => startSearch(phone, { role: "guest", name }),
    stopSearch: async () => {
      if (findVisibleHost() === phone) sendEvent(phone, { type: "peerLost" });
      phone.search = null;
    },
    requestConnection: async () => sendEvent(phone, { type: "invitation" }),
    acceptConnection: async () => {
      isConnected = true;
      phones.forEach((sender) => sendEvent(sender, { type: "connected" }));
    },
    // As on Android, the inviting phone is not told.
    rejectConnection: async () => {},
    disconnect: async () => {
      if (isConnected) sendEvent(phone, { type: "disconnected" });
      isConnected = false;
    },
    sendText: async (_, text) =>
      scheduleDelivery(phone, () => {
        if (!isConnected) return;
        interceptMessage({
          senderIndex: phone.index,
          message: JSON.parse(text),
          text,
          deliverText: (deliveredText) => emitEvent(phone, { type: "text", text: deliveredText }),
        });
      }),
  });

  return {
    transports: phones.map(createTransport),
    isConnected: () => isConnected,
    /** Discards the messages in transit. With `isSilent`, neither phone is told. */
    dropConnection: ({ isSilent = false } = {}) => {
      isConnected = false;
      if (!isSilent) phones.forEach((sender) => sendEvent(sender, { type: "disconnected" }));
    },
    /** Delays everything that each phone sends by its entry of extraLatenciesMs. */
    setExtraLatencies: (extraLatenciesMs) => {
      for (const phone of phones) phone.extraLatencyMs = extraLatenciesMs[phone.index];
    },
    /** interceptor({ senderIndex, message, text, deliverText }) decides what arrives; null resets. */
    setInterceptor: (interceptor) => {
      interceptMessage = interceptor ?? deliverUnchanged;
    },
    /** `code` is an error code of nearbyTransport.js, or null to restore access. */
    setAccessError: (code) => {
      accessErrorCode = code;
    },
  };
};
