// The appRecordings table: onboard recordings that this phone started and has not erased.
// state: "arming" until the logger confirms, then "armed", and "stopRequested" after Stop.

export const insertAppRecording = (transaction, run) =>
  transaction.run(
    "INSERT INTO appRecordings (loggerId, armedAt, runId, state) VALUES (?, ?, ?, 'arming')",
    [run.loggerId, run.armedAt, run.id],
  );

export const updateArmedAt = async (transaction, { id, armedAt }) => {
  await transaction.run("UPDATE runs SET armedAt = ? WHERE id = ?", [armedAt, id]);
  await transaction.run("UPDATE appRecordings SET armedAt = ? WHERE runId = ?", [armedAt, id]);
};

export const updateAppRecordingState = (transaction, runId, state) =>
  transaction.run("UPDATE appRecordings SET state = ? WHERE runId = ?", [state, runId]);

/** Includes runs that await their download but have no row, as after a restore. */
export const listAppRecordings = (reader, loggerId) =>
  reader.getAll(
    `SELECT armedAt, runId, state FROM appRecordings WHERE loggerId = ?
     UNION ALL
     SELECT armedAt, id, 'armed' FROM runs
     WHERE loggerId = ? AND status <> 'saved' AND failureReason = 'downloadFailed'
       AND NOT EXISTS (SELECT 1 FROM appRecordings WHERE runId = runs.id)
     ORDER BY armedAt`,
    [loggerId, loggerId],
  );

export const deleteAppRecordings = (transaction, loggerId) =>
  transaction.run("DELETE FROM appRecordings WHERE loggerId = ?", [loggerId]);
