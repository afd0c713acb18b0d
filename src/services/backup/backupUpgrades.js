import { decideVersion1Race } from "../storage/migrations/version1RaceResult";

/**
 * @typedef {object} BackupUpgrade
 * @property {string[]} addedCollections Collections that the earlier version does not have.
 * @property {string[]} contextCollections Small collections that are loaded before any record.
 * @property {Record<string, Function>} recordUpgrades By collection: (record, context) => record.
 *   `context` holds each context collection's records as stored. Nothing is validated yet.
 */

/** @type {Record<number, BackupUpgrade>} The upgrade from each schemaVersion to the next. */
const UPGRADES = {
  1: {
    addedCollections: ["customSettings", "tracks"],
    contextCollections: ["vehicles"],
    recordUpgrades: {
      setupSnapshots: (setup, { vehicles }) => ({
        ...setup,
        customValues: {},
        isUnknown: setup.createdAt < vehicles.find(({ id }) => id === setup.vehicleId)?.createdAt,
      }),
      h2hSessions: (session) => ({ ...session, result: decideVersion1Race(session) }),
      runs: (run) => ({
        ...run,
        timingVersion: 1,
        events: [],
        isExcluded: false,
        tags: [],
        trackId: null,
        surface: null,
        trackTemperatureC: null,
        beamElapsedMs: null,
        dialMs: null,
      }),
    },
  },
};

const listUpgrades = (schemaVersion) =>
  Object.entries(UPGRADES)
    .filter(([version]) => Number(version) >= schemaVersion)
    .map(([, upgrade]) => upgrade);

/** Returns the header with a record count of 0 for each collection that its version lacks. */
export const upgradeHeader = (header) => {
  const addedCounts = listUpgrades(header.schemaVersion)
    .flatMap((upgrade) => upgrade.addedCollections)
    .map((name) => [name, 0]);
  return {
    ...header,
    recordCounts: { ...Object.fromEntries(addedCounts), ...header.recordCounts },
  };
};

export const listContextCollections = (schemaVersion) =>
  listUpgrades(schemaVersion).flatMap((upgrade) => upgrade.contextCollections);

/** Returns upgradeRecord(collectionName, record), which gives a record the current shape. */
export const createRecordUpgrader = (schemaVersion, context) => {
  const upgrades = listUpgrades(schemaVersion);
  return (collectionName, storedRecord) => {
    let record = storedRecord;
    for (const { recordUpgrades } of upgrades)
      record = recordUpgrades[collectionName]?.(record, context) ?? record;
    return record;
  };
};
