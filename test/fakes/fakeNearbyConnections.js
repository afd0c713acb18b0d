/** expo-nearby-connections 1.1.0 over one transport of createSimulatedNearbyNetwork. */
export const createFakeNearbyConnections = (transport) => {
  const createSubscriber = (expectedType) => (listener) =>
    transport.onEvent(({ type, ...event }) => type === expectedType && listener(event));

  return {
    Strategy: { P2P_CLUSTER: 1, P2P_STAR: 2, P2P_POINT_TO_POINT: 3 },
    isPlayServicesAvailable: async () => true,
    startAdvertise: transport.startAdvertising,
    stopAdvertise: transport.stopSearch,
    startDiscovery: transport.startDiscovery,
    stopDiscovery: transport.stopSearch,
    requestConnection: transport.requestConnection,
    acceptConnection: transport.acceptConnection,
    rejectConnection: transport.rejectConnection,
    disconnect: transport.disconnect,
    sendText: transport.sendText,
    onPeerFound: createSubscriber("peerFound"),
    onPeerLost: createSubscriber("peerLost"),
    onInvitationReceived: createSubscriber("invitation"),
    onConnected: createSubscriber("connected"),
    onDisconnected: createSubscriber("disconnected"),
    onTextReceived: createSubscriber("text"),
  };
};
