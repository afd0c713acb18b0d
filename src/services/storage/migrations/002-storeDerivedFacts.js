import { decideVersion1Race } from "./version1RaceResult";

// Version 1 dated an unknown setup before its vehicle, and derived a race's result when read.
const SCHEMA_SQL = `
ALTER TABLE ownRecordings RENAME TO appRecordings;

ALTER TABLE setupSnapshots ADD COLUMN isUnknown INTEGER NOT NULL DEFAULT 0;
UPDATE setupSnapshots SET isUnknown = 1
  WHERE createdAt < (SELECT createdAt FROM vehicles WHERE id = vehicleId);
DROP INDEX setupSnapshotsByVehicle;
CREATE INDEX setupSnapshotsByVehicle ON setupSnapshots (vehicleId, isUnknown, createdAt DESC);

ALTER TABLE h2hSessions ADD COLUMN result TEXT;
`;

export const storeDerivedFacts = async (connection) => {
  await connection.execAsync(SCHEMA_SQL);

  for (const row of await connection.getAllAsync("SELECT * FROM h2hSessions", [])) {
    const result = decideVersion1Race({
      ...row,
      localRunSummary: JSON.parse(row.localRunSummary),
      peerRunSummary: JSON.parse(row.peerRunSummary),
    });
    await connection.runAsync("UPDATE h2hSessions SET result = ? WHERE id = ?", [
      result && JSON.stringify(result),
      row.id,
    ]);
  }
};
