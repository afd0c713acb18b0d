import { CodedError } from "../../utils/CodedError";
import { BACKUP_SCHEMA_VERSION, COLLECTION_NAMES, mapCollections } from "./backupFormat";
import { assertBackupFormat, streamBackup } from "./backupStream";
import { createRecordUpgrader, listContextCollections, upgradeHeader } from "./backupUpgrades";
import { MAX_TIMESTAMP_MS } from "./sampleColumns";

const HEADER_KEYS = ["format", "schemaVersion", "createdAt", "recordCounts"];

/** A tool that rewrote the file's times as epoch seconds would move every run to January 1970. */
const isInEpochSeconds = (time) =>
  time * 1000 >= Date.UTC(2020, 0) && time * 1000 < Date.UTC(2100, 0);

const assertValidHeader = ({ schemaVersion, createdAt, recordCounts }) => {
  const isVersionValid = Number.isInteger(schemaVersion) && schemaVersion >= 1;
  if (isVersionValid && schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new CodedError(
      "backupTooNew",
      `schemaVersion=${schemaVersion} exceeds supportedVersion=${BACKUP_SCHEMA_VERSION}`,
    );
  }

  const validityByField = {
    schemaVersion: isVersionValid,
    createdAt:
      Number.isFinite(createdAt) &&
      Math.abs(createdAt) <= MAX_TIMESTAMP_MS &&
      !isInEpochSeconds(createdAt),
    recordCounts: COLLECTION_NAMES.every((name) => Number.isInteger(recordCounts?.[name])),
  };
  const field = Object.keys(validityByField).find((key) => !validityByField[key]);
  if (field) throw new CodedError("backupInvalidHeader", `Invalid field=${field}`, { field });
};

/** Editors reorder keys, so the header can be anywhere. As written, it is in the first chunk. */
const readHeader = async (file, reportProgress) => {
  const header = await streamBackup(file, {
    onChunk: () => reportProgress(0),
    isDone: (fields) => HEADER_KEYS.every((key) => key in fields),
  });
  assertBackupFormat(header);
  const upgradedHeader = upgradeHeader(header);
  assertValidHeader(upgradedHeader);
  return upgradedHeader;
};

/** Reads the collections that the file's upgrades refer to, and no further than their end. */
const readUpgradeContext = async (file, { schemaVersion, recordCounts }, reportProgress) => {
  const collectionNames = listContextCollections(schemaVersion);
  const context = mapCollections(() => []);
  await streamBackup(file, {
    onChunk: (entries) => {
      for (const { collectionName, record } of entries)
        if (collectionNames.includes(collectionName)) context[collectionName].push({ ...record });
      return reportProgress(0);
    },
    isDone: () => collectionNames.every((name) => context[name].length >= recordCounts[name]),
  });
  return context;
};

/**
 * Awaits onRecord({ collectionName, record }) for each record of a picked file, upgraded to
 * BACKUP_SCHEMA_VERSION but not validated. Resolves to the validated header.
 */
export const readBackup = async (file, { onRecord, reportProgress }) => {
  const header = await readHeader(file, reportProgress);
  const context = await readUpgradeContext(file, header, reportProgress);
  const upgradeRecord = createRecordUpgrader(header.schemaVersion, context);

  const onChunk = async (entries, fraction) => {
    // The spread turns a record that is not an object into one without an id.
    for (const { collectionName, record } of entries)
      await onRecord({ collectionName, record: upgradeRecord(collectionName, { ...record }) });
    await reportProgress(fraction);
  };
  await streamBackup(file, { onChunk });
  return header;
};
