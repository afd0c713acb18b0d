import {
  MAX_BACKUP_BYTES,
  MAX_NESTING_DEPTH,
  MAX_RECORD_BYTES,
} from "../../services/backup/backupFormat";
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

/** By the first part of a field's path. Other fields have no name that a racer would know. */
const FIELD_NOUNS = {
  name: "name",
  notes: "notes",
  samples: "GPS data",
  splits: "split times",
  stats: "speed and distance",
  startedAt: "date",
  createdAt: "date",
  reactionMs: "reaction",
  redLight: "reaction",
  opponent: "opponent",
};

const describeField = (path) => FIELD_NOUNS[path.split(/[.[]/)[0]] ?? "details";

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
  backupInvalidHeader: () => describeDamage("Its version, date or list of contents can't be read."),
  backupTooDeep: () =>
    describeDamage(`Its data is nested more than ${MAX_NESTING_DEPTH} levels deep.`),
  backupRecordTooLarge: () =>
    describeDamage(`One item in it is larger than ${MAX_RECORD_BYTES / 1e6}\u00A0MB.`),
  backupInvalidValue: (details) =>
    describeDamage(
      `The ${describeField(details.field)} of ${describeRecord(details)} can't be read.`,
    ),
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
