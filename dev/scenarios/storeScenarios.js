export const STORE_SCENARIOS = {};
