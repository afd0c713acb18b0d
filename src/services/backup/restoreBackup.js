import { sum } from "d3-array";
import { deferForeignKeys, listMergeFields } from "../storage/backupRepository";
import { activateDriver, getActiveDriver, listAllDrivers } from "../storage/driverRepository";
import { updateRecord, upsertRecord } from "../storage/records";
import { deriveResultColumns, replaceRunData } from "../storage/runRepository";
import { DRIVERS, RUNS } from "../storage/tables";
import { reconcileTracks } from "../storage/trackRepository";
import { COLLECTIONS, mapCollections } from "./backupFormat";
import { readBackup } from "./readBackup";
import { convertColumnsToSamples } from "./sampleColumns";
import { validateBackup } from "./validateBackup";

/** Returns, for each collection, a Map from id to the fields that classifyRecord compares. */
const loadLocalIndex = async (reader) => {
  const localIndex = {};
  for (const [name, { table }] of Object.entries(COLLECTIONS)) {
    const rows = await listMergeFields(reader, table);
    localIndex[name] = new Map(rows.map((row) => [row.id, row]));
  }
  return localIndex;
};

/** Returns "new", "updated" or "unchanged". On equal updatedAt, the local record stays. */
const classifyRecord = (localIndex, collectionName, record) => {
  const localRecord = localIndex[collectionName].get(record.id);
  if (!localRecord) return "new";
  // A failed run holds partial data, so the saved copy of the same run wins at any updatedAt.
  if (collectionName === "runs" && record.status !== localRecord.status)
    return record.status === "saved" ? "updated" : "unchanged";
  return record.updatedAt > localRecord.updatedAt ? "updated" : "unchanged";
};

/**
 * Validates a picked file without writing. Resolves to { file, createdAt, counts, changeCount },
 * where `counts` holds { new, updated, unchanged } for each collection.
 */
export const previewRestore = async ({ database }, file, reportProgress) => {
  const { createdAt, recordIndex } = await validateBackup(file, reportProgress);
  const localIndex = await database.read(loadLocalIndex);

  const counts = mapCollections((name) => {
    const collectionCounts = { new: 0, updated: 0, unchanged: 0 };
    for (const entry of recordIndex[name].values())
      collectionCounts[classifyRecord(localIndex, name, entry)] += 1;
    return collectionCounts;
  });
  const changeCount = sum(Object.values(counts), (count) => count.new + count.updated);
  return { file, createdAt, counts, changeCount };
};

const writeRun = async (transaction, run) => {
  await upsertRecord(transaction, RUNS, { ...run, ...deriveResultColumns(run.mode, run) });
  const samples = convertColumnsToSamples(run.samples);
  await replaceRunData(transaction, run.id, { ...run, samples });
};

/** Prefers the phone's active driver, then the backup's, then the oldest. */
const ensureOneActiveDriver = async (transaction, localDriverId) => {
  const drivers = await listAllDrivers(transaction);
  if (drivers.length === 0) return;

  const undeletedDrivers = drivers.filter(({ deletedAt }) => deletedAt === null);
  const candidates = undeletedDrivers.length > 0 ? undeletedDrivers : drivers;
  const driver =
    candidates.find(({ id }) => id === localDriverId) ??
    candidates.find(({ isActive }) => isActive) ??
    candidates[0];

  // Two phones can each have deleted the other's active driver, which leaves none.
  if (driver.deletedAt !== null)
    await updateRecord(transaction, DRIVERS, driver.id, { deletedAt: null });
  await activateDriver(transaction, driver.id);
};

/** Merges the file of a previewRestore result in one transaction. */
export const restoreBackup = ({ database }, { file }, reportProgress) =>
  database.write(async (transaction) => {
    // A run can precede its vehicle in the file.
    await deferForeignKeys(transaction);
    const localIndex = await loadLocalIndex(transaction);
    const localDriver = await getActiveDriver(transaction);

    const onRecord = async ({ collectionName, record }) => {
      if (classifyRecord(localIndex, collectionName, record) === "unchanged") return;
      const { table, normalizeRecord } = COLLECTIONS[collectionName];
      if (collectionName === "runs") await writeRun(transaction, record);
      else await upsertRecord(transaction, table, normalizeRecord?.(record) ?? record);
    };
    await readBackup(file, { onRecord, reportProgress });
    await reconcileTracks(transaction);
    await ensureOneActiveDriver(transaction, localDriver?.id ?? null);
  });
