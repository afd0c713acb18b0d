/** One phone's view of a shared clock: wrong by skewMs, and without timers after stopTimers. */
export const createPhoneClock = (clock, skewMs = 0) => {
  let isStopped = false;

  const scheduleTimeout = (callback, delayMs) =>
    clock.scheduleTimeout(() => {
      if (!isStopped) callback();
    }, delayMs);

  return {
    getEpochMs: () => clock.getEpochMs() + skewMs,
    getMonotonicMs: () => clock.getMonotonicMs() + skewMs,
    scheduleTimeout,
    scheduleFrame: (callback) => scheduleTimeout(callback, 0),
    stopTimers: () => {
      isStopped = true;
    },
  };
};
