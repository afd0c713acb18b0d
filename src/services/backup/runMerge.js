import { mergeEnteredFields } from "../runs/enteredFields";

/** A racer can correct these. They are never empty, and must come from one copy. */
const ENTRY_ID_FIELDS = ["driverId", "vehicleId", "setupSnapshotId"];

const selectFields = (run, fields) =>
  Object.fromEntries(fields.map((field) => [field, run[field]]));

const createRunChange = ({ localRun, backupRun, isDataReplaced, fields }) => {
  const hasNewField = Object.entries(fields).some(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(localRun[field]),
  );
  if (!isDataReplaced && !hasNewField) return null;
  const updatedAt = Math.max(localRun.updatedAt, backupRun.updatedAt);
  return { isNew: false, isDataReplaced, fields: { ...fields, id: localRun.id, updatedAt } };
};

/**
 * Returns the Change, or null, for a failed and a saved copy of one run. The saved copy has the whole
 * recording at any updatedAt. What the racer entered comes from the newer copy, else from the older.
 */
export const mergeFailedAndSavedRun = (localRun, backupRun) => {
  const [newerRun, olderRun] =
    backupRun.updatedAt > localRun.updatedAt ? [backupRun, localRun] : [localRun, backupRun];
  return createRunChange({
    localRun,
    backupRun,
    isDataReplaced: backupRun.status === "saved",
    fields: {
      ...selectFields(newerRun, ENTRY_ID_FIELDS),
      ...mergeEnteredFields(newerRun, olderRun),
    },
  });
};

/**
 * Returns the Change, or null, for one pass under two ids. The phone's run stays, except that an
 * import gives way to the recorded original, which has the reaction and the setup.
 */
export const mergeSamePass = (localRun, backupRun) =>
  createRunChange({
    localRun,
    backupRun,
    isDataReplaced:
      localRun.importKey !== null && backupRun.importKey === null && backupRun.status === "saved",
    fields: mergeEnteredFields(localRun, backupRun),
  });
