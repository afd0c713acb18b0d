/** SQLite's SQLITE_FULL, Android's ENOSPC and Foundation's NSFileWriteOutOfSpaceError. */
const STORAGE_FULL_PATTERN = /disk is full|no space left|out of space|enough space/i;

/** The native modules report the cause only in the message. */
export const isStorageFullError = (error) => STORAGE_FULL_PATTERN.test(error.message);
