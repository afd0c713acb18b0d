import { IS_COUNTED_PASS, IS_COUNTED_SPEED_RUN, IS_FINISHED_RUN } from "./runConditions";
import { buildSameSetupFilter, getSetupsById } from "./setupRepository";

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

/**
 * @typedef {object} SetupRun The results of one finished run.
 * @property {string} id
 * @property {string} setupSnapshotId
 * @property {number} startedAt
 * @property {string | null} trackId
 * @property {number | null} finishElapsedMs Null unless it is a counted pass.
 * @property {number | null} maxSpeedKmh Null unless it is a counted Speed Run.
 */

const SETUP_RUN_COLUMNS = `runs.id, setupSnapshotId, startedAt, trackId,
  IIF(${IS_COUNTED_PASS}, finishElapsedMs, NULL) AS finishElapsedMs,
  IIF(${IS_COUNTED_SPEED_RUN}, resultSpeedKmh, NULL) AS maxSpeedKmh`;

/**
 * Returns up to `limit` runs on `setup` and on the snapshots with equal values. Its own runs come
 * first, then those of earlier snapshots, both newest first, and then those of later snapshots.
 *
 * @returns {Promise<SetupRun[]>}
 */
export const listSetupRuns = async (
  reader,
  setup,
  { limit, startedUpTo = Number.MAX_SAFE_INTEGER },
) => {
  const { condition, parameters } = setup.isUnknown
    ? { condition: "setupSnapshots.id = ?", parameters: [setup.id] }
    : buildSameSetupFilter(setup);
  const selectRuns = ({ operator, order, rowLimit }) =>
    reader.getAll(
      `SELECT ${SETUP_RUN_COLUMNS} FROM setupSnapshots
       CROSS JOIN runs INDEXED BY runsBySetupDate ON setupSnapshotId = setupSnapshots.id
       WHERE ${condition} AND createdAt ${operator} ? AND startedAt <= ? AND ${IS_FINISHED_RUN}
       ORDER BY createdAt ${order}, setupSnapshots.rowid ${order}, startedAt ${order} LIMIT ?`,
      [...parameters, setup.createdAt, startedUpTo, rowLimit],
    );

  const runs = await selectRuns({ operator: "<=", order: "DESC", rowLimit: limit });
  if (runs.length === limit) return runs;
  return [
    ...runs,
    ...(await selectRuns({ operator: ">", order: "ASC", rowLimit: limit - runs.length })),
  ];
};
