import { normalizeCustomValues } from "../setups/customSettings";
import {
  CUSTOM_SETTINGS,
  DRIVERS,
  H2H_SESSIONS,
  LOGGERS,
  RUNS,
  SETUP_SNAPSHOTS,
  TRACKS,
  VEHICLES,
} from "../storage/tables";
import {
  CUSTOM_SETTING_SCHEMA,
  DRIVER_SCHEMA,
  findInconsistentRunField,
  findInconsistentSessionField,
  findInconsistentSettingField,
  findInconsistentSetupField,
  H2H_SESSION_SCHEMA,
  LOGGER_SCHEMA,
  RUN_SCHEMA,
  SETUP_SNAPSHOT_SCHEMA,
  TRACK_SCHEMA,
  VEHICLE_SCHEMA,
} from "./recordSchemas";

export const BACKUP_FORMAT = "slipline-backup";

/** Raising it requires an upgrade from the previous version in backupUpgrades.js. */
export const BACKUP_SCHEMA_VERSION = 2;

/** About 100,000 passes. */
export const MAX_BACKUP_BYTES = 2e9;
/** Holds a Speed Run of MAX_LOG_ROW_COUNT samples at full precision. */
export const MAX_RECORD_BYTES = 64e6;
/** A backup as written has 6 levels of objects and arrays. */
export const MAX_NESTING_DEPTH = 16;

/** The backup's arrays of records, by key. `references` maps a field to the collection of its id. */
export const COLLECTIONS = {
  drivers: { table: DRIVERS, schema: DRIVER_SCHEMA, references: {} },
  vehicles: { table: VEHICLES, schema: VEHICLE_SCHEMA, references: {} },
  customSettings: {
    table: CUSTOM_SETTINGS,
    schema: CUSTOM_SETTING_SCHEMA,
    findInconsistentField: findInconsistentSettingField,
    references: { vehicleId: "vehicles" },
  },
  setupSnapshots: {
    table: SETUP_SNAPSHOTS,
    schema: SETUP_SNAPSHOT_SCHEMA,
    findInconsistentField: findInconsistentSetupField,
    // An editor may have reordered the keys, and SQL compares customValues as text.
    normalizeRecord: (setup) => ({
      ...setup,
      customValues: normalizeCustomValues(setup.customValues),
    }),
    references: { vehicleId: "vehicles" },
  },
  loggers: { table: LOGGERS, schema: LOGGER_SCHEMA, references: {} },
  h2hSessions: {
    table: H2H_SESSIONS,
    schema: H2H_SESSION_SCHEMA,
    findInconsistentField: findInconsistentSessionField,
    references: {},
  },
  tracks: { table: TRACKS, schema: TRACK_SCHEMA, references: {} },
  runs: {
    table: RUNS,
    schema: RUN_SCHEMA,
    findInconsistentField: findInconsistentRunField,
    references: {
      driverId: "drivers",
      vehicleId: "vehicles",
      setupSnapshotId: "setupSnapshots",
      h2hSessionId: "h2hSessions",
      loggerId: "loggers",
      trackId: "tracks",
    },
  },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

/** Returns an object that holds getValue(collectionName) for each collection. */
export const mapCollections = (getValue) =>
  Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getValue(name)]));
