import { createRecordingHarness } from "../../fixtures/recordingHarness";
import { buildPassSamples } from "../../fixtures/samples";

const createArmedHarness = async (mode) => {
  const harness = await createRecordingHarness();
  await harness.armRun({ mode });
  return harness;
};

test.each(["drag", "race", "speedRun"])(
  "a battery swap before the launch ends a run in mode %s",
  async (mode) => {
    const harness = await createArmedHarness(mode);

    await harness.swapBattery(3000);
    await harness.clock.advanceTime(3000);

    expect(harness.getRecordingState().outcome).toBe("discarded");
  },
);

test("a run ends when the logger has started another recording without a link", async () => {
  const harness = await createArmedHarness("drag");

  await harness.swapBattery(3000);
  harness.raceBox.pressRecordButton();
  await harness.clock.advanceTime(5000);

  expect(harness.getRecordingState().outcome).toBe("discarded");
});

test("a run ends when the logger's button stops its recording", async () => {
  const harness = await createArmedHarness("drag");

  harness.raceBox.pressRecordButton();
  await harness.clock.advanceTime(1000);

  expect(harness.getRecordingState().outcome).toBe("discarded");
});

test("a Speed Run is saved up to a loss of power", async () => {
  const harness = await createArmedHarness("speedRun");
  harness.raceBox.car.driveSamples(buildPassSamples({ restMs: 400, brakeAtM: 5 }));
  await harness.clock.advanceTime(3000);

  await harness.swapBattery(3000);
  await harness.clock.advanceTime(3000);

  expect(await harness.listRuns()).toMatchObject([{ status: "saved", quality: "good" }]);
});
