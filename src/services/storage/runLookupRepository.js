/**
 * Lists { runId, mode, importKey } of saved runs, because a failed one holds only part of its
 * pass. The bounds are in logger time.
 */
export const listRunsLaunchedBetween = (reader, startAt, endAt) =>
  reader.getAll(
    `SELECT id AS runId, mode, importKey FROM runs INDEXED BY runsByLaunch
     WHERE launchAt BETWEEN ? AND ? AND status = 'saved'`,
    [startAt, endAt],
  );

/** Lists { runId, mode, importKey, launchAt } of the runs with importKey whose launch sample has that speed. */
export const listRunsWithImportKey = (reader, { importKey, launchSpeedMps, toleranceMps }) =>
  reader.getAll(
    `SELECT runId, mode, importKey, launchAt FROM runs INDEXED BY runsByImportKey
     CROSS JOIN samples ON runId = id AND tMs = launchAt
     WHERE importKey = ? AND ABS(speedMs - ?) <= ?`,
    [importKey, launchSpeedMps, toleranceMps],
  );

/** Lists { tMs, speedMs } of the run's samples between two logger times. */
export const listSpeedsBetween = (reader, { runId, startAt, endAt }) =>
  reader.getAll("SELECT tMs, speedMs FROM samples WHERE runId = ? AND tMs BETWEEN ? AND ?", [
    runId,
    startAt,
    endAt,
  ]);
