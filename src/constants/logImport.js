export const MAX_LOG_SIZE_MB = 64;
/** Over two hours at 25 Hz, and more than a logger holds. Its samples fit in a 256 MB heap. */
export const MAX_LOG_ROW_COUNT = 200_000;
