import { createClock } from "@sinonjs/fake-timers";

const DEFAULT_EPOCH_MS = Date.UTC(2027, 0, 9, 12);
const POLL_INTERVAL_MS = 20;

/** A clock adapter whose time moves only through advanceTime, waitUntil and waitForResult. */
export const createVirtualClock = (epochMs = DEFAULT_EPOCH_MS) => {
  const timers = createClock(epochMs);

  const scheduleTimeout = (callback, delayMs) => {
    const timeoutId = timers.setTimeout(callback, Math.max(Math.ceil(delayMs), 0));
    return () => timers.clearTimeout(timeoutId);
  };

  const waitUntil = async (predicate, timeoutMs = 120_000) => {
    const deadlineMs = timers.now + timeoutMs;
    while (!predicate()) {
      if (timers.now >= deadlineMs)
        throw new Error(`Still false after timeoutMs=${timeoutMs}: ${predicate}`);
      await timers.tickAsync(POLL_INTERVAL_MS);
    }
  };

  const waitForResult = async (promise, timeoutMs) => {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => {
      isSettled = true;
    });
    await waitUntil(() => isSettled, timeoutMs);
    return promise;
  };

  return {
    getEpochMs: () => timers.now,
    getMonotonicMs: () => timers.now - epochMs,
    scheduleTimeout,
    scheduleFrame: (callback) => scheduleTimeout(callback, 0),
    advanceTime: (durationMs) => timers.tickAsync(durationMs),
    waitUntil,
    waitForResult,
  };
};
