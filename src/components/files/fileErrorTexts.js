import { MAX_BACKUP_BYTES } from "../../services/backup/backupFormat";
import { formatCount } from "../../utils/formatting";
import { describeWriteRemedy, isStorageFullError } from "../../utils/storageErrors";

const RECORD_NOUNS = {
  drivers: "driver",
  vehicles: "vehicle",
  customSettings: "tune setting",
  setupSnapshots: "setup",
  tracks: "track",
  loggers: "logger",
  h2hSessions: "Head-to-Head race",
  runs: "run",
};

const describeRecord = ({ collectionName, recordNumber }) =>
  `${RECORD_NOUNS[collectionName]} ${recordNumber}`;

const describeDamage = (cause) => ({
  title: "This backup is damaged",
  message: `${cause} Try another copy of it.`,
});

const DESCRIBERS_BY_CODE = {
  notBackup: () => ({
    title: "This isn't a Slipline backup",
    message: "Look for a file named slipline-backup, with a date and the ending .json.",
  }),
  backupEmpty: () => ({
    title: "This file is empty",
    message: "If it's in cloud storage, download it to this phone first.",
  }),
  backupTooLarge: () => ({
    title: "This file is too large",
    message: `A backup can be up to ${MAX_BACKUP_BYTES / 1e9} GB. Check that you chose the right file.`,
  }),
  backupTooNew: () => ({
    title: "This backup needs a newer Slipline",
    message: "A later version of the app made it. Update Slipline, then restore it.",
  }),
  backupTruncated: () => ({
    title: "This backup is cut short",
    message: "The end of the file is missing. Download or copy it again.",
  }),
  backupMalformed: () => describeDamage("Part of it is garbled, or isn't saved as UTF-8 JSON."),
  backupInvalidHeader: ({ field }) => describeDamage(`Its “${field}” is missing or invalid.`),
  backupInvalidValue: (details) =>
    describeDamage(`The “${details.field}” of ${describeRecord(details)} is missing or invalid.`),
  backupDuplicateId: (details) =>
    describeDamage(`Its ${describeRecord(details)} repeats an earlier one.`),
  backupDanglingReference: (details) =>
    describeDamage(
      `The ${RECORD_NOUNS[details.targetName]} of ${describeRecord(details)} isn't in the file.`,
    ),
  backupCountMismatch: ({ collectionName, expectedCount, actualCount }) =>
    describeDamage(
      `It should hold ${formatCount(expectedCount, RECORD_NOUNS[collectionName])} but has ${actualCount}.`,
    ),
};

/** Returns the { title, message } for an error of a backup, restore, export or share. */
export const describeFileError = (error, fallbackTitle) => {
  if (error.code in DESCRIBERS_BY_CODE) return DESCRIBERS_BY_CODE[error.code](error.details);
  if (isStorageFullError(error))
    return { title: "This phone's storage is full", message: "Free up some space and try again." };
  return { title: fallbackTitle, message: describeWriteRemedy(error) };
};
