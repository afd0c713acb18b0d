/** The rejection handler of a promise whose failure needs no response. */
export const ignoreError = () => {};

export const waitForDelay = (clock, delayMs) =>
  new Promise((resolve) => {
    clock.scheduleTimeout(resolve, delayMs);
  });

/** Returns enqueueTask(task), which runs async tasks one at a time in call order. */
export const createTaskQueue = () => {
  let lastTask = Promise.resolve();
  return (task) => {
    const result = lastTask.then(() => task());
    // The caller receives the rejection through `result`; the queue only needs to continue.
    lastTask = result.catch(ignoreError);
    return result;
  };
};
