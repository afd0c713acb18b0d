import { hasGnssConfig } from "../../../src/services/logger/loggerModels";
import { deriveLoggerStatus } from "../../../src/services/logger/loggerStatus";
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

test("firmware before 3.3 is not sent the GNSS configuration message", async () => {
  const harness = await createRecordingHarness({ raceBoxOptions: { firmware: "3.2" } });
  harness.raceBox.faults.isGnssConfigUnanswered = true;

  await swapBatteryAndReconnect(harness);

  expect(deriveLoggerStatus(getLoggerState(harness))).toBe("connected");
});

test.each([
  ["3.2", false],
  ["3.3", true],
  ["3.10", true],
  ["4.0", true],
  ["", false],
])("for firmware %j, hasGnssConfig is %s", (firmware, isExpected) => {
  expect(hasGnssConfig({ firmware })).toBe(isExpected);
});

test.each([
  ["disconnected", ({ raceBox }) => raceBox.setPowered(false)],
  ["bluetoothOff", ({ services }) => services.loggerLink.setAccessError("bluetoothOff")],
  ["bluetoothDenied", ({ services }) => services.loggerLink.setAccessError("bluetoothDenied")],
  ["notPaired", ({ services }) => services.loggerService.forgetLogger()],
])("the logger's status becomes %s", async (status, causeStatus) => {
  const harness = await createRecordingHarness();

  causeStatus(harness);
  await harness.clock.advanceTime(3000);

  expect(deriveLoggerStatus(getLoggerState(harness))).toBe(status);
});

test("a locked logger has that status although every preflight check passes", async () => {
  const harness = await createLockedHarness();

  await harness.waitForPreflight();

  expect(deriveLoggerStatus(getLoggerState(harness))).toBe("locked");
});
