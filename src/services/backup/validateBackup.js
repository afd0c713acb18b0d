import { ValidationError } from "yup";
import { CodedError } from "../../utils/CodedError";
import { ENTERED_FIELDS } from "../runs/enteredFields";
import { buildPassSignature } from "../runs/samePass";
import { buildSettingId } from "../setups/customSettings";
import { COLLECTION_NAMES, COLLECTIONS, mapCollections } from "./backupFormat";
import { readBackup } from "./readBackup";

// A record index holds, for each collection, a Map from id to the few fields that merging and the
// reference checks need. It stays small, because it holds no samples.

const INDEXED_FIELDS = [
  "id",
  "updatedAt",
  "deletedAt",
  "status",
  "importKey",
  "isHost",
  "isUnknown",
  "customValues",
  ...ENTERED_FIELDS,
];

/** `recordNumber` counts from 1. */
const createRecordError = (code, { collectionName, recordNumber }, details) =>
  new CodedError(code, `${collectionName}[${recordNumber - 1}]: ${JSON.stringify(details)}`, {
    collectionName,
    recordNumber,
    ...details,
  });

/** Returns the path of the first invalid field, or null. */
const findInvalidField = ({ schema, findInconsistentField }, record) => {
  if (record.id === undefined) return "id";
  try {
    schema.validateSync(record, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.path;
  }
  return findInconsistentField?.(record) ?? null;
};

/** Adds a valid record to the index and returns null, or returns the record's error. */
const indexRecord = (recordIndex, { collectionName, record }) => {
  const collection = COLLECTIONS[collectionName];
  const entriesById = recordIndex[collectionName];
  const entry = { collectionName, recordNumber: entriesById.size + 1 };

  const field = findInvalidField(collection, record);
  if (field) return createRecordError("backupInvalidValue", entry, { field });
  if (entriesById.has(record.id))
    return createRecordError("backupDuplicateId", entry, { id: record.id });

  const keys = [...INDEXED_FIELDS, ...Object.keys(collection.references)];
  for (const key of keys.filter((key) => key in record)) entry[key] = record[key];
  if (collectionName === "runs") entry.passSignature = buildPassSignature(record, record.samples);
  entriesById.set(record.id, entry);
  return null;
};

const assertReferencesResolve = (recordIndex) => {
  for (const [collectionName, { references }] of Object.entries(COLLECTIONS)) {
    for (const entry of recordIndex[collectionName].values()) {
      for (const [field, targetName] of Object.entries(references)) {
        if (entry[field] !== null && !recordIndex[targetName].has(entry[field]))
          throw createRecordError("backupDanglingReference", entry, { targetName });
      }
    }
  }
};

/** Every vehicle has a known setup, and every run has a setup of its own vehicle. */
const assertSetupsMatchVehicles = ({ vehicles, setupSnapshots, runs }) => {
  const knownSetups = [...setupSnapshots.values()].filter((setup) => !setup.isUnknown);
  const vehicleIdsWithSetup = new Set(knownSetups.map((setup) => setup.vehicleId));
  for (const vehicle of vehicles.values()) {
    if (!vehicleIdsWithSetup.has(vehicle.id))
      throw createRecordError("backupDanglingReference", vehicle, { targetName: "setupSnapshots" });
  }
  for (const run of runs.values()) {
    if (setupSnapshots.get(run.setupSnapshotId).vehicleId !== run.vehicleId)
      throw createRecordError("backupInvalidValue", run, { field: "setupSnapshotId" });
  }
};

const assertCustomValuesHaveSettings = ({ setupSnapshots, customSettings }) => {
  for (const setup of setupSnapshots.values()) {
    const hasSetting = (key) => customSettings.has(buildSettingId({ ...setup, key }));
    if (!Object.keys(setup.customValues).every(hasSetting))
      throw createRecordError("backupDanglingReference", setup, { targetName: "customSettings" });
  }
};

/** Detects a missing or misnamed array, which would otherwise restore as an empty one. */
const assertRecordCounts = (recordIndex, recordCounts) => {
  for (const collectionName of COLLECTION_NAMES) {
    const expectedCount = recordCounts[collectionName];
    const actualCount = recordIndex[collectionName].size;
    if (actualCount !== expectedCount) {
      throw new CodedError(
        "backupCountMismatch",
        `${collectionName} has actualCount=${actualCount}, expectedCount=${expectedCount}`,
        { collectionName, expectedCount, actualCount },
      );
    }
  }
};

/** Reads the whole file. Resolves to { createdAt, recordIndex }, or rejects with a CodedError. */
export const validateBackup = async (file, reportProgress) => {
  const recordIndex = mapCollections(() => new Map());
  let recordError = null;
  const onRecord = (entry) => {
    recordError ??= indexRecord(recordIndex, entry);
  };
  const header = await readBackup(file, { onRecord, reportProgress });

  if (recordError) throw recordError;
  assertReferencesResolve(recordIndex);
  assertSetupsMatchVehicles(recordIndex);
  assertCustomValuesHaveSettings(recordIndex);
  assertRecordCounts(recordIndex, header.recordCounts);
  return { createdAt: header.createdAt, recordIndex };
};
