import { computeHaversineDistanceM } from "../../../utils/haversine";

const GROUPING_RADIUS_M = 200;

const SCHEMA_SQL = `
CREATE TABLE tracks (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  isDuplicate INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
);

ALTER TABLE runs ADD COLUMN trackId TEXT REFERENCES tracks (id);
ALTER TABLE runs ADD COLUMN surface TEXT;
ALTER TABLE runs ADD COLUMN trackTemperatureC REAL;
ALTER TABLE runs ADD COLUMN beamElapsedMs INTEGER;

-- The trailing columns answer History's other filters without a read of the table.
CREATE INDEX runsByTrack ON runs (trackId, startedAt, id, vehicleId, driverId, mode, status);
CREATE INDEX runsByVehicleTrack ON runs (vehicleId, trackId, startedAt, id, driverId, mode, status);
CREATE INDEX beamPasses ON runs (trackId, startedAt) WHERE beamElapsedMs IS NOT NULL;
`;

const RUN_STARTS_SQL = `
SELECT runs.id AS runId, startedAt, lat, lon FROM runs JOIN samples ON runId = runs.id AND tMs = (
  SELECT MIN(tMs) FROM samples WHERE runId = runs.id
    AND lat IS NOT NULL AND lon IS NOT NULL AND (lat <> 0 OR lon <> 0)
) WHERE status IN ('saved', 'failed') ORDER BY startedAt, runs.id`;

/** Groups the existing runs: each joins the track of an earlier start within GROUPING_RADIUS_M. */
export const addTracks = async (connection) => {
  await connection.execAsync(SCHEMA_SQL);

  const groupedStarts = [];
  for (const start of await connection.getAllAsync(RUN_STARTS_SQL, [])) {
    const neighbor = groupedStarts.findLast(
      (other) => computeHaversineDistanceM(start, other) <= GROUPING_RADIUS_M,
    );
    const trackId = neighbor?.trackId ?? `track-${start.runId}`;
    if (!neighbor) {
      await connection.runAsync(
        "INSERT INTO tracks (id, lat, lon, createdAt, updatedAt) VALUES (?, ?, ?, ?, 0)",
        [trackId, start.lat, start.lon, start.startedAt],
      );
    }
    await connection.runAsync("UPDATE runs SET trackId = ? WHERE id = ?", [trackId, start.runId]);
    groupedStarts.push({ ...start, trackId });
  }
};
