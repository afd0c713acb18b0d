export const OPPONENT_SCENARIOS = {};
