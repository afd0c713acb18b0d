export const SIMULATION_SPEED = 8;

/** Runs the simulation until `condition`, an expression over `state`, `readings` and `memory`, holds. */
export const pauseWhen = (page, condition, speed = SIMULATION_SPEED) =>
  page.evaluate(`new Promise((resolve) => {
    const { clock, services: { recordingService, loggerMemoryService } } = slipline;
    const checkCondition = () => {
      const [state, readings, memory] = [recordingService, recordingService.readings, loggerMemoryService].map((source) => source.getState());
      if (${condition}) resolve(clock.setSpeed(0));
      else clock.scheduleTimeout(checkCondition, 20);
    };
    clock.setSpeed(${speed});
    checkCondition();
  })`);

/** Blocks the database queue while `task` runs, so that a progress state stays on screen. */
export const runWithBlockedDatabase = async (page, task) => {
  await page.evaluate(() => {
    globalThis.slipline.services.database.read(
      () => new Promise((resolve) => (globalThis.unblockDatabase = resolve)),
    );
  });
  await task();
  await page.evaluate(() => globalThis.unblockDatabase());
};
