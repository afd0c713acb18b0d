import { MESSAGE_IDS } from "../../../src/services/logger/messages";
import { buildRoundTripLegs } from "../../fixtures/driving";
import { createRecordingHarness, UNLIMITED_RANGE } from "../../fixtures/recordingHarness";
import { buildPassSamples, buildRestLeg, sampleLegs } from "../../fixtures/samples";

const GOOD_PASS = { status: "saved", quality: "good", finishElapsedMs: expect.closeTo(2153, -2) };

/** A kept recording of 4,000 records makes each download take 6 s. */
const KEPT_SAMPLES = sampleLegs([buildRestLeg(4000)], { intervalMs: 1 });

const createArmedHarness = async ({ faults, keptSamples, mode = "drag", ...options } = {}) => {
  const harness = await createRecordingHarness(options);
  Object.assign(harness.raceBox.faults, faults);
  if (keptSamples) {
    harness.raceBox.memory.storeRecording(keptSamples);
    harness.services.loggerMemoryService.keepExternalRecordings();
  }
  harness.downloadCount = 0;
  harness.raceBox.onCommand(({ messageId }) => {
    if (messageId === MESSAGE_IDS.download) harness.downloadCount += 1;
  });
  await harness.armRun({ mode });
  return harness;
};

const waitForCheck = async ({ clock, getRecordingState }) => {
  await clock.waitUntil(() => getRecordingState().isCheckingLogger);
  await clock.waitUntil(() => !getRecordingState().isCheckingLogger);
};

const launchDuringCheck = async (harness) => {
  await harness.dropLink(5000);
  await harness.clock.waitUntil(() => harness.raceBox.memory.getOperation() === "download");
  harness.raceBox.car.driveSamples(sampleLegs(buildRoundTripLegs()));
  await harness.waitForState("idle");
};

test("a gap too short to hide a pass is not checked", async () => {
  const harness = await createArmedHarness();

  await harness.dropLink(500);
  await harness.clock.advanceTime(5000);

  expect(harness.downloadCount).toBe(0);
});

test("a return to the foreground without a gap is not checked", async () => {
  const harness = await createArmedHarness();

  harness.services.appLifecycle.setActive(false);
  harness.services.appLifecycle.setActive(true);
  await harness.clock.advanceTime(2000);

  expect(harness.downloadCount).toBe(0);
});

describe.each([
  ["keeps storing", {}],
  ["pauses storage", { isStoragePausedDuringDownload: true }],
  ["refuses", { isDownloadRefusedWhileRecording: true }],
])("with a logger that %s during a download", (_, faults) => {
  test("a missed pass is saved", async () => {
    const harness = await createArmedHarness({ faults });

    harness.raceBox.car.driveSamples(buildPassSamples());
    await harness.dropLink(10_000);
    await harness.waitForState("idle");

    expect(await harness.listRuns()).toMatchObject([GOOD_PASS]);
  });

  test("the tree runs after the check, and its pass is saved and erased", async () => {
    const harness = await createArmedHarness({ faults, mode: "race" });
    await harness.dropLink(5000);
    await harness.waitForState("armed");

    harness.raceBox.car.driveSamples(buildPassSamples({ restMs: 200 }));
    await harness.waitForState("idle");
    await harness.clock.advanceTime(2000);

    expect(await harness.listRuns()).toMatchObject([{ ...GOOD_PASS, redLight: false }]);
    expect(harness.raceBox.memory.getRecordCount()).toBe(0);
  });
});

test("a launch that paused storage hides gets no ET, and neither does the drive back", async () => {
  const harness = await createArmedHarness({ faults: { isStoragePausedDuringDownload: true } });

  await launchDuringCheck(harness);

  expect(await harness.listRuns()).toMatchObject([
    { finishElapsedMs: null, qualityReasons: expect.arrayContaining(["launchNotRecorded"]) },
  ]);
});

test("a pass during a long check is noticed", async () => {
  const keptSamples = [...KEPT_SAMPLES, ...KEPT_SAMPLES, ...KEPT_SAMPLES];
  const harness = await createArmedHarness({ keptSamples, raceBoxOptions: UNLIMITED_RANGE });

  await launchDuringCheck(harness);

  expect(await harness.listRuns()).toMatchObject([GOOD_PASS]);
});

test("a long check ends after two downloads, with the logger recording", async () => {
  const harness = await createArmedHarness({ keptSamples: KEPT_SAMPLES });

  await harness.dropLink(5000);
  await waitForCheck(harness);
  await harness.clock.advanceTime(10_000);

  expect(harness.downloadCount).toBe(2);
  expect(harness.getRecordingState().stateName).toBe("armed");
  expect(harness.raceBox.state.isRecording).toBe(true);
});

test("a check whose downloads keep failing gives up after three, and stays armed", async () => {
  const harness = await createArmedHarness({ faults: { downloadDropCount: 99 } });

  await harness.dropLink(5000);
  await harness.clock.advanceTime(20_000);

  expect(harness.downloadCount).toBe(3);
  expect(harness.getRecordingState()).toMatchObject({
    stateName: "armed",
    isCheckingLogger: false,
  });
});

test("a link that drops while the check has paused recording keeps the warning up", async () => {
  const harness = await createArmedHarness({ faults: { isDownloadRefusedWhileRecording: true } });
  await harness.dropLink(5000);
  await harness.clock.waitUntil(() => !harness.raceBox.state.isRecording);

  await harness.dropLink(5000);

  expect(harness.getRecordingState()).toMatchObject({ isLinkUp: false, isCheckingLogger: true });
});
