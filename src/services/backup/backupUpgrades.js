import { decideVersion1Race } from "../storage/migrations/version1RaceResult";

/**
 * @typedef {object} BackupUpgrade
 * @property {string[]} contextCollections Small collections that are loaded before any record.
 * @property {Record<string, Function>} recordUpgrades By collection: (record, context) => record.
 *   `context` holds each context collection's records as stored. Nothing is validated yet.
 */

/** @type {Record<number, BackupUpgrade>} The upgrade from each schemaVersion to the next. */
const UPGRADES = {
  1: {
    contextCollections: ["vehicles"],
    recordUpgrades: {
      setupSnapshots: (setup, { vehicles }) => ({
        ...setup,
        isUnknown: setup.createdAt < vehicles.find(({ id }) => id === setup.vehicleId)?.createdAt,
      }),
      h2hSessions: (session) => ({ ...session, result: decideVersion1Race(session) }),
    },
  },
};

const listUpgrades = (schemaVersion) =>
  Object.entries(UPGRADES)
    .filter(([version]) => Number(version) >= schemaVersion)
    .map(([, upgrade]) => upgrade);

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
