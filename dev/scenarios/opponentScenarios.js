const OPPONENT_INDEX = 1;

/** Each scenario replaces the previous one, and lasts until another is chosen. */
const createOpponentScenario =
  ({ accessErrorCode = null, interceptMessage, ...behavior }) =>
  ({ opponent: { network, setBehavior } }) => {
    setBehavior(behavior);
    network.setAccessError(accessErrorCode);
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
  "Opponent goes red": createOpponentScenario({ pass: { isRedLight: true } }),
  "Opponent ends short": createOpponentScenario({ pass: { behavior: "short" } }),
  "Opponent is stranded": createOpponentScenario({ pass: { behavior: "stranded" } }),
  "Slow and never acknowledges": createOpponentScenario({
    pass: { behavior: "stranded" },
    interceptMessage: (delivery) =>
      delivery.message.type !== "saveAck" && delivery.deliverText(delivery.text),
  }),
  "Disconnects while staging": createDisconnectScenario("laneStatus"),
  "Disconnects before acknowledging": createDisconnectScenario("saveAck"),
};
