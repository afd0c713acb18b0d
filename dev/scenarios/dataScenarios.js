import { insertManyRuns } from "../../test/fixtures/manyRuns";
import { applyLongNames, loadDemoSeason } from "../demoSeason/loadDemoSeason";

export const DATA_SCENARIOS = {
  "Load demo season": ({ services }) => loadDemoSeason(services.database),
  "Load demo season with long names": async ({ services }) => {
    await loadDemoSeason(services.database);
    await applyLongNames(services.database);
  },
  "Add 100 runs": ({ services }) => insertManyRuns(services.database, { runCount: 100 }),
  "Add 10,000 runs": ({ services }) => insertManyRuns(services.database, { runCount: 10_000 }),
};
