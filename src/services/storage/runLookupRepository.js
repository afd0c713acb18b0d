import { IS_FINISHED_RUN } from "./runConditions";

/** Lists { id, mode, launchAt, timingStartAt } of finished runs. The bounds are in logger time. */
export const listRunsLaunchedBetween = (reader, startAt, endAt) =>
  reader.getAll(
    `SELECT id, mode, launchAt, timingStartAt FROM runs INDEXED BY runsByLaunch
     WHERE launchAt BETWEEN ? AND ? AND ${IS_FINISHED_RUN}`,
    [startAt, endAt],
  );

/** Lists { id, mode } of the runs with importKey whose top speed is within toleranceKmh. */
export const listRunsWithImportKey = (reader, { importKey, maxSpeedKmh, toleranceKmh }) =>
  reader.getAll(
    `SELECT id, mode FROM runs JOIN runStats ON runId = id
     WHERE importKey = ? AND ABS(maxSpeedKmh - ?) <= ?`,
    [importKey, maxSpeedKmh, toleranceKmh],
  );
