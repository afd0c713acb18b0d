export const DATA_SCENARIOS = {};
