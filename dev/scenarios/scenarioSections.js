import { DATA_SCENARIOS } from "./dataScenarios";
import { INSTALLATION_SCENARIOS } from "./installationScenarios";
import { LOGGER_SCENARIOS } from "./loggerScenarios";
import { OPPONENT_SCENARIOS } from "./opponentScenarios";
import { PASS_SCENARIOS } from "./passScenarios";
import { STORE_SCENARIOS } from "./storeScenarios";

/** Each section maps a label to a function of the dev environment and its `services`. */
export const SCENARIO_SECTIONS = {
  Data: DATA_SCENARIOS,
  Installation: INSTALLATION_SCENARIOS,
  "Next pass": PASS_SCENARIOS,
  Logger: LOGGER_SCENARIOS,
  Opponent: OPPONENT_SCENARIOS,
  "App store": STORE_SCENARIOS,
};
