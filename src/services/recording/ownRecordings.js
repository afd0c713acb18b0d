// The ownRecordings table: onboard recordings that this phone started and has not erased.
// state: "arming" until the logger confirms, then "armed", and "stopRequested" after Stop.

/** Covers the command's round trip and the data gap that follows it. */
const MAX_START_DELAY_MS = 10_000;
const CLOCK_TOLERANCE_MS = 500;

export const insertOwnRecording = (transaction, run) =>
  transaction.run(
    "INSERT INTO ownRecordings (loggerId, armedAt, runId, state) VALUES (?, ?, ?, 'arming')",
    [run.loggerId, run.armedAt, run.id],
  );

export const updateArmedAt = async (transaction, { id, armedAt }) => {
  await transaction.run("UPDATE runs SET armedAt = ? WHERE id = ?", [armedAt, id]);
  await transaction.run("UPDATE ownRecordings SET armedAt = ? WHERE runId = ?", [armedAt, id]);
};

export const updateOwnRecordingState = (transaction, runId, state) =>
  transaction.run("UPDATE ownRecordings SET state = ? WHERE runId = ?", [state, runId]);

/** Includes runs that await their download but have no row, as after a restore. */
export const listOwnRecordings = (reader, loggerId) =>
  reader.getAll(
    `SELECT armedAt, runId, state FROM ownRecordings WHERE loggerId = ?
     UNION ALL
     SELECT armedAt, id, 'armed' FROM runs
     WHERE loggerId = ? AND status <> 'saved' AND failureReason = 'downloadFailed'
       AND NOT EXISTS (SELECT 1 FROM ownRecordings WHERE runId = runs.id)
     ORDER BY armedAt`,
    [loggerId, loggerId],
  );

export const deleteOwnRecordings = (transaction, loggerId) =>
  transaction.run("DELETE FROM ownRecordings WHERE loggerId = ?", [loggerId]);

/** Returns the downloaded recording (an array of samples) that began at armedAt, or undefined. */
export const findRecording = (recordings, armedAt) =>
  recordings.find((samples) => {
    const startDelayMs = samples.find((sample) => sample.tMs !== null)?.tMs - armedAt;
    return startDelayMs >= -CLOCK_TOLERANCE_MS && startDelayMs <= MAX_START_DELAY_MS;
  });
