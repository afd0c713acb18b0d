import { createBackupHarness } from "../../fixtures/backupHarness";
import { createRecordingHarness, UNLIMITED_RANGE } from "../../fixtures/recordingHarness";
import { buildSpeedRunSamples } from "../../fixtures/samples";

const startSpeedRun = async (samples, options) => {
  const harness = await createRecordingHarness(options);
  await harness.armRun({ mode: "speedRun" });
  harness.raceBox.car.driveSamples(samples);
  return harness;
};

test("a Speed Run keeps recording while the car is out of range for over 60 s", async () => {
  const harness = await startSpeedRun(buildSpeedRunSamples({ durationMs: 90_000 }));

  await harness.clock.advanceTime(80_000);

  expect(harness.getRecordingState()).toMatchObject({ stateName: "recording", isLinkUp: false });
});

test("Stop while out of range saves the whole run when the car returns", async () => {
  const harness = await startSpeedRun(buildSpeedRunSamples());
  await harness.clock.advanceTime(25_000);

  await harness.clock.waitForResult(harness.services.recordingService.stopRun());

  expect(await harness.listRuns()).toMatchObject([
    { status: "saved", quality: "good", resultSpeedKmh: expect.closeTo(183, 0) },
  ]);
});

test("a speed spike does not raise the live maximum", async () => {
  const samples = buildSpeedRunSamples();
  const harness = await startSpeedRun(samples.with(100, { ...samples[100], speedMs: 99 }), {
    raceBoxOptions: UNLIMITED_RANGE,
  });

  await harness.clock.advanceTime(20_000);

  expect(harness.services.recordingService.readings.getState().maxSpeedMps).toBeCloseTo(50.9, 0);
});

test("Stop out of range ends the run, although the logger then moves faster", async () => {
  const harness = await startSpeedRun(buildSpeedRunSamples({ topSpeedMps: 20, brakeAtM: 100 }));
  await harness.clock.advanceTime(20_000);

  harness.services.recordingService.stopRun();
  harness.raceBox.car.driveSamples(buildSpeedRunSamples());
  await harness.dropLink(30_000);
  await harness.waitForState("idle");

  const [run] = await harness.listRuns();
  expect(run.status).toBe("saved");
  expect(run.resultSpeedKmh).toBeLessThanOrEqual(72);
});

test("a run that is restored before its download still ends at Stop", async () => {
  const harness = await startSpeedRun(buildSpeedRunSamples({ topSpeedMps: 20, brakeAtM: 100 }));
  await harness.clock.advanceTime(20_000);
  harness.services.recordingService.stopRun();
  harness.raceBox.car.driveSamples(buildSpeedRunSamples());
  await harness.dropLink(65_000);
  harness.killApp();
  const backupText = await (await createBackupHarness(harness.services)).createBackupText();

  const newPhone = await createRecordingHarness({ clock: harness.clock, raceBox: harness.raceBox });
  await (await createBackupHarness(newPhone.services)).restoreContent(backupText);
  await newPhone.dropLink(1000);
  await newPhone.clock.advanceTime(20_000);

  const [run] = await newPhone.listRuns();
  expect(run.status).toBe("saved");
  expect(run.resultSpeedKmh).toBeLessThanOrEqual(72);
});

test("the live maximum is marked as partial after a period out of range", async () => {
  const harness = await startSpeedRun(buildSpeedRunSamples());

  await harness.clock.advanceTime(34_000);

  expect(harness.services.recordingService.readings.getState().hasGap).toBe(true);
});
