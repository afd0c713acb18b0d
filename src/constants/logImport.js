export const MAX_LOG_SIZE_MB = 64;
/** Over four hours at 25 Hz, and twice the memory of a logger. */
export const MAX_LOG_ROW_COUNT = 400_000;
