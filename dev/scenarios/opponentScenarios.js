import { buildPassSamples } from "../../test/fixtures/samples";

const OPPONENT_INDEX = 1;

/** Each scenario replaces the previous one, and lasts until another is chosen. */
const createOpponentScenario =
  ({ accessErrorCode = null, extraLatenciesMs = [0, 0], interceptMessage, ...behavior }) =>
  ({ opponent: { network, setBehavior } }) => {
    setBehavior(behavior);
    network.setAccessError(accessErrorCode);
    network.setExtraLatencies(extraLatenciesMs);
    network.setInterceptor(interceptMessage && ((delivery) => interceptMessage(delivery, network)));
  };

const isOpponentMessage = ({ senderIndex, message }, type) =>
  senderIndex === OPPONENT_INDEX && message.type === type;

const createDisconnectScenario = (type) =>
  createOpponentScenario({
    interceptMessage: (delivery, network) =>
      isOpponentMessage(delivery, type)
        ? network.dropConnection()
        : delivery.deliverText(delivery.text),
  });

/** Loses the first copy of each laneStatus, in both directions. */
const createLaneStatusInterceptor = () => {
  const seenKeys = new Set();
  return ({ senderIndex, message, text, deliverText }) => {
    const key = `${senderIndex}:${message.sessionId}:${message.revision}`;
    if (message.type !== "laneStatus" || seenKeys.has(key)) deliverText(text);
    else seenKeys.add(key);
  };
};

export const OPPONENT_SCENARIOS = {
  "Normal opponent": createOpponentScenario({}),
  "Nobody nearby": createOpponentScenario({ isAbsent: true }),
  "Nearby devices denied": createOpponentScenario({ accessErrorCode: "nearbyDenied" }),
  "Host declines": createOpponentScenario({ answer: "decline" }),
  "Host never answers": createOpponentScenario({ answer: "none" }),
  "Different app version": createOpponentScenario({
    interceptMessage: ({ message, deliverText }) =>
      deliverText(JSON.stringify({ ...message, version: message.version + 1 })),
  }),
  "Opponent never stages": createOpponentScenario({ isNeverReady: true }),
  "Opponent never launches": createOpponentScenario({ pass: { behavior: "stationary" } }),
  "Opponent goes red": createOpponentScenario({ pass: { startStateName: "countdown" } }),
  "Opponent ends short": createOpponentScenario({ pass: { behavior: "short" } }),
  "Opponent veers off": createOpponentScenario({
    pass: { logSamples: buildPassSamples({ restMs: 120, turnRadiansPerM: 0.03 }) },
  }),
  "Opponent is stranded": createOpponentScenario({ pass: { behavior: "stranded" } }),
  "Slow and never acknowledges": createOpponentScenario({
    pass: { behavior: "stranded" },
    interceptMessage: (delivery) =>
      delivery.message.type !== "saveAck" && delivery.deliverText(delivery.text),
  }),
  "600 ms delay one way": createOpponentScenario({ extraLatenciesMs: [600, 0] }),
  "Lamp messages get lost": createOpponentScenario({
    interceptMessage: createLaneStatusInterceptor(),
  }),
  "Disconnects while staging": createDisconnectScenario("laneStatus"),
  "Disconnects before acknowledging": createDisconnectScenario("saveAck"),
};
