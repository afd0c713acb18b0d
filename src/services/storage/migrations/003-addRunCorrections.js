const SCHEMA_SQL = `
ALTER TABLE runs ADD COLUMN isExcluded INTEGER NOT NULL DEFAULT 0;
ALTER TABLE runs ADD COLUMN tags TEXT NOT NULL DEFAULT '[]';

DROP INDEX runsBySetup;
CREATE INDEX runsBySetup
  ON runs (setupSnapshotId, status, quality, isExcluded, mode, finishElapsedMs, resultSpeedKmh);
CREATE INDEX runsByDriverStatus ON runs (driverId, status);
DROP INDEX driverReactions;
CREATE INDEX driverReactions ON runs (driverId, quality, redLight, reactionMs)
  WHERE status = 'saved' AND isExcluded = 0;
DROP INDEX bestPasses;
CREATE INDEX bestPasses ON runs (vehicleId, finishElapsedMs, startedAt)
  WHERE status = 'saved' AND quality = 'good' AND isExcluded = 0 AND mode <> 'speedRun';
DROP INDEX bestTrapSpeeds;
CREATE INDEX bestTrapSpeeds ON runs (vehicleId, resultSpeedKmh)
  WHERE status = 'saved' AND quality = 'good' AND isExcluded = 0 AND mode <> 'speedRun';
DROP INDEX recentPasses;
CREATE INDEX recentPasses ON runs (vehicleId, startedAt)
  WHERE status = 'saved' AND quality = 'good' AND isExcluded = 0 AND mode <> 'speedRun';
DROP INDEX bestSpeedRuns;
CREATE INDEX bestSpeedRuns ON runs (vehicleId, resultSpeedKmh DESC, startedAt)
  WHERE status = 'saved' AND quality = 'good' AND isExcluded = 0 AND mode = 'speedRun';
`;

export const addRunCorrections = (connection) => connection.execAsync(SCHEMA_SQL);
