import { listRunsWithPass } from "../runs/samePass";
import { listMergeFields } from "../storage/backupRepository";
import { getRecord } from "../storage/records";
import { RUNS } from "../storage/tables";
import { COLLECTIONS } from "./backupFormat";
import { buildSessionIdOverride, mapOpponentSessionIds } from "./opponentSessions";
import { mergeFailedAndSavedRun, mergeSamePass } from "./runMerge";

/**
 * @typedef {object} Change What a restore does with one record of the backup.
 * @property {boolean} isNew Whether the phone lacks the record.
 * @property {boolean} isDataReplaced Whether the backup's record is written. If not, only `fields` are.
 * @property {object} fields Values that override the backup's, such as the id of the phone's record.
 */

const INSERTION = { isNew: true, isDataReplaced: true };
const REPLACEMENT = { isNew: false, isDataReplaced: true };

/** The newer record wins, and on a tie the phone's. No record undoes a deletion. */
const planRecord = (localEntry, entry) => {
  if (!localEntry) return INSERTION;
  if (localEntry.deletedAt != null && entry.deletedAt === null) return null;
  return entry.updatedAt > localEntry.updatedAt ? REPLACEMENT : null;
};

/** `unsharedRunIds` holds the phone's runs that the backup does not have under their own id. */
const planRun = async (reader, { localEntry, entry, unsharedRunIds }) => {
  if (localEntry && localEntry.status !== entry.status)
    return mergeFailedAndSavedRun(await getRecord(reader, RUNS, entry.id), entry);
  if (localEntry || entry.passSignature === null || unsharedRunIds.size === 0)
    return planRecord(localEntry, entry);

  const samePass = (await listRunsWithPass(reader, entry.passSignature)).find(
    ({ runId, isSameKind }) => isSameKind && unsharedRunIds.has(runId),
  );
  return samePass ? mergeSamePass(await getRecord(reader, RUNS, samePass.runId), entry) : INSERTION;
};

const addOverride = (change, override) =>
  change.isDataReplaced ? { ...change, fields: { ...change.fields, ...override } } : change;

/**
 * Compares validateBackup's recordIndex with the phone. Resolves to a Map for each collection, from
 * the id of each record that changes anything to its Change.
 */
export const planRestore = async (reader, recordIndex, reportProgress) => {
  const sessionIds = await mapOpponentSessionIds(reader, recordIndex.h2hSessions);
  const plan = {};
  for (const [name, { table }] of Object.entries(COLLECTIONS)) {
    const entries = recordIndex[name];
    const localRows = await listMergeFields(reader, table);
    const localEntries = new Map(localRows.map((row) => [row.id, row]));
    const unsharedRunIds = new Set(localRows.map(({ id }) => id).filter((id) => !entries.has(id)));

    plan[name] = new Map();
    for (const entry of entries.values()) {
      const override = buildSessionIdOverride(entry, sessionIds);
      const localEntry = localEntries.get(override.id ?? entry.id);
      const change =
        table === RUNS
          ? await planRun(reader, { localEntry, entry, unsharedRunIds })
          : planRecord(localEntry, entry);
      if (change) plan[name].set(entry.id, addOverride(change, override));
      await reportProgress();
    }
  }
  return plan;
};
