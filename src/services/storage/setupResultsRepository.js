import { IS_COUNTED_PASS, IS_COUNTED_SPEED_RUN, IS_FINISHED_RUN } from "./runConditions";
import { getSetupsById } from "./setupRepository";

/** Returns the newest good passes, oldest first, each with its `setup`. */
export const listRecentPasses = async (reader, vehicleId, limit) => {
  const passes = await reader.getAll(
    `SELECT id, startedAt, finishElapsedMs, setupSnapshotId FROM runs INDEXED BY recentPasses
     WHERE ${IS_COUNTED_PASS} AND vehicleId = ? ORDER BY startedAt DESC LIMIT ?`,
    [vehicleId, limit],
  );
  const setups = await getSetupsById(
    reader,
    passes.map((pass) => pass.setupSnapshotId),
  );
  return passes.map((pass) => ({ ...pass, setup: setups.get(pass.setupSnapshotId) })).reverse();
};

export const getSetupResults = async (reader, setup) => {
  const { goodTimesJson, ...totals } = await reader.getFirst(
    `SELECT COUNT(*) AS passCount,
       json_group_array(finishElapsedMs) FILTER (WHERE ${IS_COUNTED_PASS}) AS goodTimesJson,
       MAX(resultSpeedKmh) FILTER (WHERE ${IS_COUNTED_SPEED_RUN}) AS bestSpeedRunKmh
     FROM runs INDEXED BY runsBySetup WHERE setupSnapshotId = ? AND ${IS_FINISHED_RUN}`,
    [setup.id],
  );
  return { ...totals, goodTimesMs: JSON.parse(goodTimesJson) };
};
