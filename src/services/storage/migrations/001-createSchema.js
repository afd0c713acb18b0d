// Dates are epoch ms. armedAt, treeStartAt, greenAt, launchAt, timingStartAt and tMs are on the
// logger's clock; the others are on the phone's.
const SCHEMA_SQL = `
CREATE TABLE drivers (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  racingNumber TEXT,
  isActive INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER
);

CREATE TABLE vehicles (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  class TEXT,
  weightGrams INTEGER,
  notes TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER
);

CREATE TABLE setupSnapshots (
  id TEXT PRIMARY KEY NOT NULL,
  vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
  pinion INTEGER,
  spur INTEGER,
  tire TEXT,
  battery TEXT,
  motor TEXT,
  weightGrams INTEGER,
  notes TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
);
CREATE INDEX setupSnapshotsByVehicle ON setupSnapshots (vehicleId, createdAt);

CREATE TABLE loggers (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  firmware TEXT NOT NULL,
  lastCalibratedAt INTEGER,
  airborneConfirmed INTEGER NOT NULL,
  speed3dOffConfirmed INTEGER NOT NULL,
  recordingConfirmed INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
);

CREATE TABLE h2hSessions (
  id TEXT PRIMARY KEY NOT NULL,
  hostDeviceId TEXT NOT NULL,
  peerDeviceId TEXT NOT NULL,
  isHost INTEGER NOT NULL,
  laneHost TEXT NOT NULL,
  state TEXT NOT NULL,
  localSaved INTEGER NOT NULL,
  peerSaved INTEGER NOT NULL,
  opponent TEXT,
  localRunSummary TEXT,
  peerRunSummary TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
);

CREATE TABLE runs (
  id TEXT PRIMARY KEY NOT NULL,
  mode TEXT NOT NULL,
  driverId TEXT NOT NULL REFERENCES drivers (id),
  vehicleId TEXT NOT NULL REFERENCES vehicles (id),
  setupSnapshotId TEXT NOT NULL REFERENCES setupSnapshots (id),
  h2hSessionId TEXT REFERENCES h2hSessions (id),
  loggerId TEXT REFERENCES loggers (id),
  status TEXT NOT NULL,
  failureReason TEXT,
  startedAt INTEGER NOT NULL,
  armedAt INTEGER,
  treeType TEXT,
  treeStartAt INTEGER,
  greenAt INTEGER,
  launchAt INTEGER,
  timingStartAt REAL,
  reactionMs INTEGER,
  redLight INTEGER NOT NULL,
  quality TEXT,
  qualityReasons TEXT,
  sampleRateHz INTEGER,
  notes TEXT,
  importKey TEXT,
  -- Copies of the 132 ft split (or a Speed Run's maximum speed), so that lists and bests use indexes.
  finishElapsedMs INTEGER,
  resultSpeedKmh REAL,
  updatedAt INTEGER NOT NULL
);
CREATE INDEX runsByDate ON runs (startedAt, id);
CREATE INDEX runsByMode ON runs (mode, startedAt, id);
CREATE INDEX runsByDriver ON runs (driverId, startedAt, id);
CREATE INDEX runsByVehicle ON runs (vehicleId, startedAt, id);
CREATE INDEX runsByDriverMode ON runs (driverId, mode, startedAt, id);
CREATE INDEX runsByVehicleMode ON runs (vehicleId, mode, startedAt, id);
CREATE INDEX runsByVehicleDriver ON runs (vehicleId, driverId, startedAt, id);
CREATE INDEX runsByVehicleDriverMode ON runs (vehicleId, driverId, mode, startedAt, id);
CREATE INDEX runsBySetup ON runs (setupSnapshotId, status, quality, mode, finishElapsedMs, resultSpeedKmh);
CREATE INDEX runsByLaunch ON runs (launchAt);
CREATE INDEX runsBySession ON runs (h2hSessionId) WHERE h2hSessionId IS NOT NULL;
CREATE INDEX runsByImportKey ON runs (importKey) WHERE importKey IS NOT NULL;
CREATE INDEX unsavedRuns ON runs (loggerId) WHERE status <> 'saved';
CREATE INDEX driverReactions ON runs (driverId, quality, redLight, reactionMs) WHERE status = 'saved';
CREATE INDEX bestPasses ON runs (vehicleId, finishElapsedMs, startedAt)
  WHERE status = 'saved' AND quality = 'good' AND mode <> 'speedRun';
CREATE INDEX bestTrapSpeeds ON runs (vehicleId, resultSpeedKmh)
  WHERE status = 'saved' AND quality = 'good' AND mode <> 'speedRun';
CREATE INDEX recentPasses ON runs (vehicleId, startedAt)
  WHERE status = 'saved' AND quality = 'good' AND mode <> 'speedRun';
CREATE INDEX bestSpeedRuns ON runs (vehicleId, resultSpeedKmh DESC, startedAt)
  WHERE status = 'saved' AND quality = 'good' AND mode = 'speedRun';

CREATE TABLE splits (
  runId TEXT NOT NULL REFERENCES runs (id) ON DELETE CASCADE,
  distanceFt INTEGER NOT NULL,
  elapsedMs INTEGER NOT NULL,
  speedKmh REAL NOT NULL,
  PRIMARY KEY (runId, distanceFt)
) WITHOUT ROWID;

CREATE TABLE runStats (
  runId TEXT PRIMARY KEY NOT NULL REFERENCES runs (id) ON DELETE CASCADE,
  maxSpeedKmh REAL NOT NULL,
  peakAccelG REAL NOT NULL,
  elevationChangeM REAL,
  distanceM REAL NOT NULL
) WITHOUT ROWID;

CREATE TABLE samples (
  runId TEXT NOT NULL REFERENCES runs (id) ON DELETE CASCADE,
  tMs INTEGER NOT NULL,
  lat REAL,
  lon REAL,
  altM REAL,
  speedMs REAL NOT NULL,
  hAccM REAL,
  sats INTEGER,
  accelXG REAL,
  accelYG REAL,
  accelZG REAL,
  rotationXDps REAL,
  rotationYDps REAL,
  rotationZDps REAL,
  PRIMARY KEY (runId, tMs)
) WITHOUT ROWID;

-- Onboard recordings that this phone started and has not erased. A row outlives its run, so that
-- the recording of a cancelled or deleted run is not mistaken for one that the racer made.
CREATE TABLE ownRecordings (
  loggerId TEXT NOT NULL REFERENCES loggers (id),
  armedAt INTEGER NOT NULL,
  runId TEXT REFERENCES runs (id) ON DELETE SET NULL,
  state TEXT NOT NULL CHECK (state IN ('arming', 'armed', 'stopRequested')),
  PRIMARY KEY (loggerId, armedAt)
) WITHOUT ROWID;
`;

export const createSchema = (connection) => connection.execAsync(SCHEMA_SQL);
