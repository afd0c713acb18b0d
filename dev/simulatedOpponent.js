export const createSimulatedOpponent = () => ({});
