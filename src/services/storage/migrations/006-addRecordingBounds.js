const SQL = `
ALTER TABLE appRecordings ADD COLUMN confirmedAt INTEGER;
ALTER TABLE appRecordings ADD COLUMN stoppedAt INTEGER;
ALTER TABLE appRecordings ADD COLUMN lastSampleAt INTEGER;
ALTER TABLE appRecordings ADD COLUMN isCancelled INTEGER NOT NULL DEFAULT 0;
`;

/** Stores when each onboard recording began and ended, and whether its run was cancelled. */
export const addRecordingBounds = (connection) => connection.execAsync(SQL);
