import { applyLongNames, loadDemoSeason } from "../demoSeason/loadDemoSeason";

export const DATA_SCENARIOS = {
  "Load demo season": ({ services }) => loadDemoSeason(services.database),
  "Load demo season with long names": async ({ services }) => {
    await loadDemoSeason(services.database);
    await applyLongNames(services.database);
  },
};
