import { isSpeedRun } from "../runs/runResults";
import { selectFirstRecord } from "./records";
import { IS_COUNTED_PASS, IS_COUNTED_SPEED_RUN } from "./runConditions";
import { RUNS } from "./tables";

const PASS_RANKING = { index: "bestPasses", condition: IS_COUNTED_PASS, order: "finishElapsedMs" };
const SPEED_RUN_RANKING = {
  index: "bestSpeedRuns",
  condition: IS_COUNTED_SPEED_RUN,
  order: "resultSpeedKmh DESC",
};

/**
 * Returns the vehicle's best counted run, or null: the lowest ET over all drag modes, or the highest
 * speed for mode "speedRun". The earlier run wins a tie.
 */
export const getBestRun = (
  reader,
  { vehicleId, mode, startedBefore = Number.MAX_SAFE_INTEGER },
) => {
  const { index, condition, order } = isSpeedRun({ mode }) ? SPEED_RUN_RANKING : PASS_RANKING;
  return selectFirstRecord(
    reader,
    RUNS,
    `INDEXED BY ${index} WHERE ${condition} AND vehicleId = ? AND startedAt < ? ORDER BY ${order}, startedAt`,
    [vehicleId, startedBefore],
  );
};

export const isPersonalBest = async (reader, { id, vehicleId, mode }) =>
  (await getBestRun(reader, { vehicleId, mode }))?.id === id;

/** Returns the id of each personal best for which one of `runs` competes. */
export const listBestRunIds = async (reader, runs) => {
  const runsByRanking = new Map(runs.map((run) => [`${run.vehicleId}:${isSpeedRun(run)}`, run]));
  const bestRuns = await Promise.all(
    [...runsByRanking.values()].map((run) => getBestRun(reader, run)),
  );
  return bestRuns.filter(Boolean).map((run) => run.id);
};

export const getBestTrapSpeedKmh = async (reader, vehicleId) => {
  const { speedKmh } = await reader.getFirst(
    `SELECT MAX(resultSpeedKmh) AS speedKmh FROM runs INDEXED BY bestTrapSpeeds
     WHERE ${IS_COUNTED_PASS} AND vehicleId = ?`,
    [vehicleId],
  );
  return speedKmh;
};
