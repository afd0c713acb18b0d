const SQL = `
ALTER TABLE runs ADD COLUMN timingVersion INTEGER NOT NULL DEFAULT 1;
CREATE INDEX runsByTimingVersion ON runs (timingVersion);
CREATE INDEX untimedRuns ON runs (id) WHERE failureReason = 'analysisFailed';
`;

/** Records which timing method produced each run. Existing runs are from the first. */
export const addTimingVersion = (connection) => connection.execAsync(SQL);
