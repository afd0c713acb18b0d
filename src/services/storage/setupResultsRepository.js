import {
  COUNTED_ELAPSED_MS,
  COUNTED_SPEED_KMH,
  IS_COUNTED_PASS,
  IS_FINISHED_RUN,
} from "./runConditions";
import { buildSameSetupFilter, getSetupsById } from "./setupRepository";

const PASS_COLUMNS = "id, startedAt, trackId, finishElapsedMs, setupSnapshotId";

const attachSetups = async (reader, vehicle, passes) => {
  const setups = await getSetupsById(
    reader,
    passes.map((pass) => pass.setupSnapshotId),
    vehicle.setup.settings,
  );
  return passes.map((pass) => ({ ...pass, setup: setups.get(pass.setupSnapshotId) }));
};

/** Returns a getVehicle result's newest counted passes, oldest first, each with its `setup`. */
export const listRecentPasses = async (reader, vehicle, limit) => {
  const passes = await reader.getAll(
    `SELECT ${PASS_COLUMNS} FROM runs INDEXED BY recentPasses
     WHERE ${IS_COUNTED_PASS} AND vehicleId = ? ORDER BY startedAt DESC LIMIT ?`,
    [vehicle.id, limit],
  );
  return attachSetups(reader, vehicle, passes.reverse());
};

/** As listRecentPasses, at one track. A null trackId selects the passes without a track. */
export const listTrackPasses = async (reader, { vehicle, trackId, limit }) => {
  const passes = await reader.getAll(
    `SELECT ${PASS_COLUMNS} FROM runs INDEXED BY runsByVehicleTrack
     WHERE ${IS_COUNTED_PASS} AND vehicleId = ? AND trackId IS ? ORDER BY startedAt DESC LIMIT ?`,
    [vehicle.id, trackId, limit],
  );
  return attachSetups(reader, vehicle, passes.reverse());
};

/**
 * Returns { id, name, createdAt } of each track at which the vehicle has a counted pass, most recent
 * first. Passes without a track give an entry whose id is null.
 */
export const listPassTracks = (reader, vehicleId) =>
  reader.getAll(
    `SELECT id, name, createdAt, (
       SELECT startedAt FROM runs INDEXED BY runsByVehicleTrack
       WHERE ${IS_COUNTED_PASS} AND vehicleId = ? AND trackId IS candidates.id
       ORDER BY startedAt DESC LIMIT 1
     ) AS lastPassAt
     FROM (SELECT id, name, createdAt FROM tracks UNION ALL SELECT NULL, NULL, NULL) AS candidates
     WHERE lastPassAt IS NOT NULL ORDER BY lastPassAt DESC`,
    [vehicleId],
  );

/** Returns the id of the newest earlier snapshot with other values and a counted pass, or null. */
export const getBaselineSetupId = async (reader, setup) => {
  if (setup.isUnknown) return null;
  const { condition, parameters } = buildSameSetupFilter(setup);
  const baseline = await reader.getFirst(
    `SELECT id FROM setupSnapshots INDEXED BY setupSnapshotsByVehicle
     WHERE vehicleId = ? AND isUnknown = 0 AND createdAt < ? AND NOT (${condition})
       AND EXISTS (SELECT 1 FROM runs INDEXED BY runsBySetup
         WHERE setupSnapshotId = setupSnapshots.id AND ${IS_COUNTED_PASS})
     ORDER BY createdAt DESC LIMIT 1`,
    [setup.vehicleId, setup.createdAt, ...parameters],
  );
  return baseline?.id ?? null;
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
  ${COUNTED_ELAPSED_MS} AS finishElapsedMs,
  ${COUNTED_SPEED_KMH} AS maxSpeedKmh`;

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
