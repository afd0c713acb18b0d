/** SQLite's SQLITE_FULL, Android's ENOSPC and Foundation's NSFileWriteOutOfSpaceError. */
const STORAGE_FULL_PATTERN = /disk is full|no space left|out of space|enough space/i;

/** The native modules report the cause only in the message. A CodedError can wrap theirs. */
export const isStorageFullError = (error) =>
  STORAGE_FULL_PATTERN.test(error.message) ||
  STORAGE_FULL_PATTERN.test(error.details?.cause?.message);

/** Returns the racer's next step after a failed write. Only a full disk is blamed on storage. */
export const describeWriteRemedy = (error) =>
  isStorageFullError(error)
    ? "Check the phone's free storage."
    : "Something went wrong in Slipline. Try again, or restart the app.";

export const describeSaveError = (error) => `Not saved. ${describeWriteRemedy(error)}`;
