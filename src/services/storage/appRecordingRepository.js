/**
 * @typedef {object} AppRecording An onboard recording that this phone started and has not erased.
 *   Times are UTC ms on the logger's clock.
 * @property {string} loggerId
 * @property {string | null} runId Null once the recording is discarded.
 * @property {"arming" | "armed" | "stopRequested"} state
 * @property {number} armedAt When the start command was sent.
 * @property {number | null} confirmedAt When the logger acknowledged that command.
 * @property {number | null} stoppedAt When a Speed Run ended, or the logger was found stopped.
 * @property {number | null} lastSampleAt Known once the recording is committed.
 * @property {0 | 1} isCancelled The racer cancelled before any launch was seen.
 */

const UPDATABLE_COLUMNS = ["state", "confirmedAt", "stoppedAt", "isCancelled"];

export const insertAppRecording = (transaction, run) =>
  transaction.run(
    "INSERT INTO appRecordings (loggerId, armedAt, runId, state) VALUES (?, ?, ?, 'arming')",
    [run.loggerId, run.armedAt, run.id],
  );

/** Discards the run's recording, and gives the run a new one that begins at run.armedAt. */
export const replaceAppRecording = async (transaction, run) => {
  await transaction.run("UPDATE appRecordings SET runId = NULL WHERE runId = ?", [run.id]);
  await insertAppRecording(transaction, run);
};

export const updateArmedAt = async (transaction, { id, armedAt }) => {
  await transaction.run("UPDATE runs SET armedAt = ? WHERE id = ?", [armedAt, id]);
  await transaction.run("UPDATE appRecordings SET armedAt = ? WHERE runId = ?", [armedAt, id]);
};

export const updateAppRecording = (transaction, runId, fields) => {
  const columns = UPDATABLE_COLUMNS.filter((column) => column in fields);
  return transaction.run(
    `UPDATE appRecordings SET ${columns.map((column) => `${column} = ?`).join(", ")} WHERE runId = ?`,
    [...columns.map((column) => fields[column]), runId],
  );
};

export const updateLastSampleAt = (transaction, { loggerId, armedAt }, lastSampleAt) =>
  transaction.run("UPDATE appRecordings SET lastSampleAt = ? WHERE loggerId = ? AND armedAt = ?", [
    lastSampleAt,
    loggerId,
    armedAt,
  ]);

/** Resolves to the stoppedAt of the run's recording, or null when it has none. */
export const getStoppedAt = async (reader, runId) => {
  const row = await reader.getFirst("SELECT stoppedAt FROM appRecordings WHERE runId = ?", [runId]);
  return row?.stoppedAt ?? null;
};

/** Gives a restored run that awaits its download the end that it had on the other phone. */
export const restoreAppRecording = (transaction, { id, loggerId, armedAt, stoppedAt }) =>
  transaction.run(
    `INSERT OR IGNORE INTO appRecordings (loggerId, armedAt, runId, state, stoppedAt)
     VALUES (?, ?, ?, 'armed', ?)`,
    [loggerId, armedAt, id, stoppedAt],
  );

/** Includes runs that await their download but have no row, as after a restore. */
export const listAppRecordings = (reader, loggerId) =>
  reader.getAll(
    `SELECT loggerId, runId, state, armedAt, confirmedAt, stoppedAt, lastSampleAt, isCancelled
     FROM appRecordings WHERE loggerId = ?
     UNION ALL
     SELECT loggerId, id, 'armed', armedAt, NULL, NULL, NULL, 0 FROM runs
     WHERE loggerId = ? AND status <> 'saved' AND failureReason = 'downloadFailed'
       AND NOT EXISTS (SELECT 1 FROM appRecordings WHERE runId = runs.id)
     ORDER BY armedAt`,
    [loggerId, loggerId],
  );

export const listCancelledRunIds = async (reader) => {
  const rows = await reader.getAll("SELECT runId FROM appRecordings WHERE isCancelled = 1");
  return rows.map(({ runId }) => runId);
};

export const deleteAppRecordings = (transaction, loggerId) =>
  transaction.run("DELETE FROM appRecordings WHERE loggerId = ?", [loggerId]);
