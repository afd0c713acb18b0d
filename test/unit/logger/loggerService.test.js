import { isLoggerSetUp } from "../../../src/services/logger/setupChecklist";
import { createRecordingHarness } from "../../fixtures/recordingHarness";

const swapBatteryAndReconnect = async ({ swapBattery, clock }) => {
  await swapBattery(5000);
  await clock.advanceTime(3000);
};

const getLoggerState = (harness) => harness.services.loggerService.getState();

const createLockedHarness = async () => {
  const harness = await createRecordingHarness();
  harness.raceBox.faults.securityCode = 123456;
  await swapBatteryAndReconnect(harness);
  return {
    ...harness,
    unlockMemory: (code) =>
      harness.clock.waitForResult(harness.services.loggerService.unlockMemory(code)),
  };
};

test("the checklist sets Airborne, turns 3D speed off and keeps the accuracy byte", async () => {
  expect((await createRecordingHarness()).raceBox.state.gnssConfig).toEqual([8, 0, 20]);
});

test("the checklist starts no recording", async () => {
  expect((await createRecordingHarness()).raceBox.memory.getRecordCount()).toBe(0);
});

test("ticks alone complete the checklist on firmware that reports no settings", async () => {
  const harness = await createRecordingHarness({ raceBoxOptions: { firmware: "3.2" } });

  expect(isLoggerSetUp(getLoggerState(harness))).toBe(true);
});

test("a setting changed by another app reopens the checklist", async () => {
  const harness = await createRecordingHarness();
  harness.raceBox.state.gnssConfig = [4, 0, 20];

  await swapBatteryAndReconnect(harness);

  expect(isLoggerSetUp(getLoggerState(harness))).toBe(false);
});

test("the logger reconnects after a battery swap", async () => {
  const harness = await createRecordingHarness();

  await swapBatteryAndReconnect(harness);

  expect(harness.services.preflightService.getState().hasData).toBe(true);
});

test("a forgotten logger is not reconnected", async () => {
  const harness = await createRecordingHarness();

  await harness.services.loggerService.forgetLogger();
  await harness.clock.advanceTime(5000);

  expect(getLoggerState(harness).logger).toBeNull();
});

test("a wrong security code leaves the memory locked", async () => {
  const harness = await createLockedHarness();

  await expect(harness.unlockMemory(1)).rejects.toMatchObject({ code: "loggerRefused" });
  expect(getLoggerState(harness).isLocked).toBe(true);
});

test("an accepted security code unlocks later connections", async () => {
  const harness = await createLockedHarness();
  await harness.unlockMemory(123456);

  await swapBatteryAndReconnect(harness);

  expect(isLoggerSetUp(getLoggerState(harness))).toBe(true);
});
