import { sum } from "d3-array";
import { reportFailure } from "../crashReports/errorReporting";
import { restoreAppRecording } from "../storage/appRecordingRepository";
import { deferForeignKeys } from "../storage/backupRepository";
import { activateDriver, getActiveDriver, listAllDrivers } from "../storage/driverRepository";
import { getRecord, updateRecord, upsertRecord } from "../storage/records";
import { saveRetimedRun } from "../storage/retimingRepository";
import { DRIVERS, RUNS } from "../storage/tables";
import { reconcileTracks } from "../storage/trackRepository";
import { retimeRun } from "../timing/retimeRun";
import { COLLECTIONS, mapCollections } from "./backupFormat";
import { readBackup } from "./readBackup";
import { planRestore } from "./restorePlan";
import { convertColumnsToSamples } from "./sampleColumns";
import { validateBackup } from "./validateBackup";

/** The share of the progress bar that reading the file takes in a preview. */
const VALIDATION_PROGRESS_FRACTION = 0.99;

/** A deleted record that changes nothing on screen is not counted. */
const countOutcomes = (entries, changes) => {
  const counts = { new: 0, updated: 0, unchanged: 0 };
  for (const { id, deletedAt } of entries.values()) {
    const change = changes.get(id);
    if (change && !change.isNew) counts.updated += 1;
    else if (deletedAt == null) counts[change ? "new" : "unchanged"] += 1;
  }
  return counts;
};

/** A deleted run leaves no record, but the phone then still knows its vehicle. */
const countReturningRuns = (recordIndex, plan) =>
  [...recordIndex.runs.values()].filter(
    ({ id, vehicleId }) => plan.runs.get(id)?.isNew && !plan.vehicles.get(vehicleId)?.isNew,
  ).length;

/**
 * Validates a picked file without writing. Resolves to { file, recordIndex, createdAt, counts,
 * changeCount, returningRunCount }. `counts` holds { new, updated, unchanged } for each collection,
 * and returningRunCount counts the new runs that may have been deleted from this phone.
 */
export const previewRestore = async ({ database }, file, reportProgress) => {
  const { createdAt, recordIndex } = await validateBackup(file, (fraction) =>
    reportProgress(fraction * VALIDATION_PROGRESS_FRACTION),
  );
  const plan = await database.read((reader) =>
    planRestore(reader, recordIndex, () => reportProgress(VALIDATION_PROGRESS_FRACTION)),
  );

  const counts = mapCollections((name) => countOutcomes(recordIndex[name], plan[name]));
  return {
    file,
    recordIndex,
    createdAt,
    counts,
    changeCount: sum(Object.values(counts), (count) => count.new + count.updated),
    returningRunCount: countReturningRuns(recordIndex, plan),
  };
};

/**
 * A file's results are never trusted, whatever timing version it claims. A run that cannot be timed
 * is kept as failed, so that it holds no best and blocks no other run.
 */
const retimeRestoredRun = (run, samples, crashReporter) => {
  try {
    return retimeRun(run, samples);
  } catch (error) {
    reportFailure(crashReporter, "save", error);
    return { ...run, status: "failed", failureReason: "analysisFailed" };
  }
};

const writeRun = async (transaction, run, crashReporter) => {
  const samples = convertColumnsToSamples(run.samples);
  await saveRetimedRun(transaction, {
    ...retimeRestoredRun(run, samples, crashReporter),
    samples,
  });
  if (run.stoppedAt) await restoreAppRecording(transaction, run);
};

const applyChange = async (transaction, { collectionName, record, change, crashReporter }) => {
  const { table, normalizeRecord } = COLLECTIONS[collectionName];
  const { isDataReplaced, fields } = change;
  if (!isDataReplaced) {
    const localRecord = await getRecord(transaction, table, fields.id);
    await upsertRecord(transaction, table, { ...localRecord, ...fields });
  } else if (table === RUNS) {
    await writeRun(transaction, { ...record, ...fields }, crashReporter);
  } else {
    await upsertRecord(transaction, table, { ...(normalizeRecord?.(record) ?? record), ...fields });
  }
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
export const restoreBackup = ({ database, crashReporter }, { file, recordIndex }, reportProgress) =>
  database.write(async (transaction) => {
    // A run can precede its vehicle in the file.
    await deferForeignKeys(transaction);
    // The phone's records can have changed since the preview.
    const plan = await planRestore(transaction, recordIndex, () => reportProgress(0));
    const localDriver = await getActiveDriver(transaction);

    const onRecord = async ({ collectionName, record }) => {
      const change = plan[collectionName].get(record.id);
      if (change) await applyChange(transaction, { collectionName, record, change, crashReporter });
    };
    await readBackup(file, { onRecord, reportProgress });
    await reconcileTracks(transaction);
    await ensureOneActiveDriver(transaction, localDriver?.id ?? null);
  });
