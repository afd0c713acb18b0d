export const systemClock = {
  /** Counts device sleep and can jump. For dates. */
  getEpochMs: () => Date.now(),
  /** Never jumps, but pauses in device sleep. For deadlines and durations. */
  getMonotonicMs: () => performance.now(),
  /** Returns the function that cancels the timeout. */
  scheduleTimeout: (callback, delayMs) => {
    const timeoutId = setTimeout(callback, Math.max(delayMs, 0));
    return () => clearTimeout(timeoutId);
  },
  scheduleFrame: (callback) => {
    const frameId = requestAnimationFrame(() => callback());
    return () => cancelAnimationFrame(frameId);
  },
};
