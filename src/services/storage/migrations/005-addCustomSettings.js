// setupSnapshots.notes stays as it is. Version 1 copied the vehicle's notes into each snapshot, so
// the vehicle already holds the newest text, and each earlier text stays with the runs it describes.
const SCHEMA_SQL = `
CREATE TABLE customSettings (
  id TEXT PRIMARY KEY NOT NULL,
  vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
  key TEXT NOT NULL,
  type TEXT NOT NULL,
  label TEXT NOT NULL,
  groupKey TEXT NOT NULL,
  unit TEXT,
  step REAL,
  isHidden INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
);
CREATE INDEX customSettingsByVehicle ON customSettings (vehicleId, createdAt);

ALTER TABLE setupSnapshots ADD COLUMN customValues TEXT NOT NULL DEFAULT '{}';
CREATE INDEX equalSetups ON setupSnapshots
  (vehicleId, isUnknown, pinion, spur, tire, battery, motor, weightGrams, customValues, createdAt);

CREATE INDEX runsBySetupDate ON runs (setupSnapshotId, startedAt);
`;

export const addCustomSettings = (connection) => connection.execAsync(SCHEMA_SQL);
