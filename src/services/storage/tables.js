import { SETUP_FIELDS } from "../../constants/setupFields";

/** `defaults` holds the value that an insert gives to an omitted column, where that is not null. */
const defineTable = (
  name,
  { plainColumns, booleanColumns = [], jsonColumns = [], defaults = {} },
) => ({
  name,
  columns: [...plainColumns, ...booleanColumns, ...jsonColumns],
  booleanColumns,
  jsonColumns,
  defaults,
});

export const DRIVERS = defineTable("drivers", {
  plainColumns: ["id", "name", "racingNumber", "createdAt", "updatedAt", "deletedAt"],
  booleanColumns: ["isActive"],
});

export const VEHICLES = defineTable("vehicles", {
  plainColumns: [
    "id",
    "name",
    "class",
    "weightGrams",
    "notes",
    "createdAt",
    "updatedAt",
    "deletedAt",
  ],
});

export const SETUP_SNAPSHOTS = defineTable("setupSnapshots", {
  plainColumns: [
    "id",
    "vehicleId",
    ...SETUP_FIELDS.map((field) => field.key),
    "notes",
    "createdAt",
    "updatedAt",
  ],
  booleanColumns: ["isUnknown"],
  jsonColumns: ["customValues"],
  defaults: { customValues: {} },
});

export const CUSTOM_SETTINGS = defineTable("customSettings", {
  plainColumns: [
    "id",
    "vehicleId",
    "key",
    "type",
    "label",
    "groupKey",
    "unit",
    "step",
    "createdAt",
    "updatedAt",
  ],
  booleanColumns: ["isHidden"],
});

export const LOGGERS = defineTable("loggers", {
  plainColumns: ["id", "name", "firmware", "lastCalibratedAt", "updatedAt"],
  booleanColumns: ["airborneConfirmed", "speed3dOffConfirmed", "recordingConfirmed"],
});

export const H2H_SESSIONS = defineTable("h2hSessions", {
  plainColumns: [
    "id",
    "hostDeviceId",
    "peerDeviceId",
    "laneHost",
    "state",
    "createdAt",
    "updatedAt",
  ],
  booleanColumns: ["isHost", "localSaved", "peerSaved"],
  jsonColumns: ["opponent", "localRunSummary", "peerRunSummary", "result"],
});

export const TRACKS = defineTable("tracks", {
  plainColumns: ["id", "name", "lat", "lon", "createdAt", "updatedAt"],
  booleanColumns: ["isDuplicate"],
});

export const RUNS = defineTable("runs", {
  plainColumns: [
    "id",
    "mode",
    "driverId",
    "vehicleId",
    "setupSnapshotId",
    "h2hSessionId",
    "loggerId",
    "status",
    "failureReason",
    "startedAt",
    "armedAt",
    "treeType",
    "dialMs",
    "treeStartAt",
    "greenAt",
    "launchAt",
    "timingStartAt",
    "timingVersion",
    "reactionMs",
    "quality",
    "sampleRateHz",
    "notes",
    "importKey",
    "trackId",
    "surface",
    "trackTemperatureC",
    "beamElapsedMs",
    "finishElapsedMs",
    "resultSpeedKmh",
    "updatedAt",
  ],
  booleanColumns: ["redLight", "isExcluded"],
  jsonColumns: ["qualityReasons", "events", "tags"],
  defaults: { timingVersion: 0, events: [], tags: [] },
});

export const SPLITS = defineTable("splits", {
  plainColumns: ["runId", "distanceFt", "elapsedMs", "speedKmh"],
});

export const RUN_STATS = defineTable("runStats", {
  plainColumns: ["runId", "maxSpeedKmh", "peakAccelG", "elevationChangeM", "distanceM"],
});

export const SAMPLE_FIELDS = [
  "tMs",
  "lat",
  "lon",
  "altM",
  "speedMs",
  "hAccM",
  "sats",
  "accelXG",
  "accelYG",
  "accelZG",
  "rotationXDps",
  "rotationYDps",
  "rotationZDps",
];

export const SAMPLES = defineTable("samples", { plainColumns: ["runId", ...SAMPLE_FIELDS] });
