/** Holds at most one pending timeout: starting another cancels it. */
export const createTimer = (clock) => {
  let cancelPendingTimeout = null;

  const cancelTimeout = () => cancelPendingTimeout?.();

  const startTimeout = (callback, delayMs) => {
    cancelTimeout();
    cancelPendingTimeout = clock.scheduleTimeout(callback, delayMs);
  };

  return { startTimeout, cancelTimeout };
};
