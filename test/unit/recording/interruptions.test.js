import { MESSAGE_IDS } from "../../../src/services/logger/messages";
import { RECORDING_STATES } from "../../fakes/raceBox/simulatedMemory";
import { createRecordingHarness, UNLIMITED_RANGE } from "../../fixtures/recordingHarness";
import { buildPassSamples, buildRestLeg, sampleLegs } from "../../fixtures/samples";

const passSamples = buildPassSamples({ restMs: 3000 });
const SAVED_PASS = { status: "saved", quality: "good", finishElapsedMs: expect.closeTo(2153, -1) };

/** Each predicate becomes true at one step between arming and erase. */
const STEPS_BEFORE_ERASE = {
  "the start command": ({ raceBox }) => raceBox.state.isRecording,
  "the armed state": (harness) => harness.getRecordingState().stateName === "armed",
  "the launch": (harness) => harness.getRecordingState().stateName === "recording",
  "the loss of range": (harness) => !harness.getRecordingState().isLinkUp,
  "the end of the pass": (harness) => harness.getRecordingState().stateName === "downloading",
  "the stop command": (harness) =>
    harness.getRecordingState().stateName === "downloading" && !harness.raceBox.state.isRecording,
  "the start of the download": ({ raceBox }) => raceBox.memory.getOperation() === "download",
  "the end of the download": ({ services }) =>
    services.loggerMemoryService.getState().progress > 0.8,
  "the commit": (harness) => harness.getRecordingState().outcome === "saved",
};
const STEPS = {
  ...STEPS_BEFORE_ERASE,
  "the erase": ({ raceBox }) => raceBox.memory.getOperation() === "erase",
};

const INTERRUPTIONS = {
  "the link drops": (harness) => harness.dropLink(12_000),
  "the app is killed": async (harness) => {
    harness.killApp();
    await harness.clock.advanceTime(12_000);
    await harness.launchApp();
  },
};

/** Returns an array that receives, for each erase command, a promise of the runs stored at that time. */
const watchEraseCommands = (harness) => {
  const runsAtEraseCommands = [];
  harness.raceBox.onCommand(({ messageId }) => {
    if (messageId === MESSAGE_IDS.erase)
      runsAtEraseCommands.push(harness.connection.getAllAsync("SELECT * FROM runs", []));
  });
  return runsAtEraseCommands;
};

const recordInterruptedPass = async (harness, isStepReached, interrupt) => {
  await harness.waitForPreflight();
  Promise.allSettled([
    harness.services.recordingService.armRun({ mode: "drag", ...harness.garage }),
  ]);
  harness.raceBox.car.driveSamples(passSamples);
  await harness.clock.waitUntil(() => isStepReached(harness));
  await interrupt(harness);
  await harness.clock.advanceTime(15_000);
};

const createHarnessWithExternalRecording = async (samples = buildPassSamples({ peakG: 1.5 })) => {
  const harness = await createRecordingHarness();
  harness.raceBox.memory.storeRecording(samples);
  return harness;
};

describe.each(Object.entries(INTERRUPTIONS))("when %s", (_, interrupt) => {
  test.each(Object.entries(STEPS))(
    "at %s, the pass is saved once, before the erase",
    async (_, isStepReached) => {
      const harness = await createRecordingHarness();
      const runsAtEraseCommands = watchEraseCommands(harness);

      await recordInterruptedPass(harness, isStepReached, interrupt);

      expect(await harness.listRuns()).toMatchObject([SAVED_PASS]);
      expect(await runsAtEraseCommands[0]).toMatchObject([SAVED_PASS]);
      expect(harness.raceBox.memory.getRecordCount()).toBe(0);
    },
  );

  test.each(Object.entries(STEPS_BEFORE_ERASE))(
    "at %s, the pass is saved once and a kept recording survives",
    async (_, isStepReached) => {
      const harness = await createHarnessWithExternalRecording();
      harness.services.loggerMemoryService.keepExternalRecordings();
      const runsAtEraseCommands = watchEraseCommands(harness);

      await recordInterruptedPass(harness, isStepReached, interrupt);

      expect(await harness.listRuns()).toMatchObject([SAVED_PASS]);
      expect(runsAtEraseCommands).toEqual([]);
    },
  );
});

test.each(["the armed state", "the loss of range"])(
  "Cancel without a link at %s saves the pass once",
  async (step) => {
    const harness = await createRecordingHarness();
    const runsAtEraseCommands = watchEraseCommands(harness);

    await recordInterruptedPass(harness, STEPS[step], async () => {
      await INTERRUPTIONS["the link drops"](harness);
      harness.services.recordingService.cancelRun();
    });

    expect(await harness.listRuns()).toMatchObject([SAVED_PASS]);
    expect(await Promise.all(runsAtEraseCommands)).toMatchObject([[SAVED_PASS]]);
  },
);

test("a pass survives a battery swap before its download", async () => {
  const harness = await createRecordingHarness();

  await recordInterruptedPass(harness, STEPS["the end of the pass"], () =>
    harness.swapBattery(20_000),
  );

  expect(await harness.listRuns()).toMatchObject([SAVED_PASS]);
});

test("a failed run completes on the same connection after its downloads stall", async () => {
  const harness = await createRecordingHarness({ raceBoxOptions: UNLIMITED_RANGE });
  const { raceBox, clock } = harness;
  const stallNextDownload = async () => {
    await clock.waitUntil(() => raceBox.memory.getOperation() === "download", 5000);
    raceBox.memory.endOperation();
  };
  await harness.armRun();
  raceBox.car.driveSamples(passSamples);
  await harness.waitForState("downloading");
  harness.services.recordingService.deferDownload();

  await stallNextDownload();
  await stallNextDownload();
  await clock.advanceTime(5000);

  expect(await harness.listRuns()).toMatchObject([SAVED_PASS]);
});

test("download retries do not hide a loss of power", async () => {
  const harness = await createRecordingHarness();
  await harness.armRun();

  harness.raceBox.setPowered(false);
  harness.services.recordingService.stopRun();
  await harness.clock.advanceTime(6000);

  expect(harness.getRecordingState().isLinkUp).toBe(false);
});

test("an interrupted run is completed before the next one is armed", async () => {
  const harness = await createRecordingHarness();
  await recordInterruptedPass(harness, STEPS["the launch"], () =>
    harness.connection.execAsync("PRAGMA query_only = ON"),
  );
  await harness.connection.execAsync("PRAGMA query_only = OFF");

  await harness.armRun();

  expect(await harness.listRuns()).toMatchObject([SAVED_PASS, { status: "recording" }]);
});

describe("a recording that this phone did not start", () => {
  test("blocks arming until the racer decides", async () => {
    const harness = await createHarnessWithExternalRecording();

    await expect(harness.armRun()).rejects.toMatchObject({
      code: "externalRecordings",
      details: { canKeep: true },
    });
  });

  test("can be erased by the racer", async () => {
    const harness = await createHarnessWithExternalRecording();

    await harness.clock.waitForResult(
      harness.services.loggerMemoryService.eraseExternalRecordings(),
    );

    expect(harness.raceBox.memory.getRecordCount()).toBe(0);
  });

  test("that lost power while paused does not absorb the next run", async () => {
    const harness = await createRecordingHarness();
    harness.raceBox.memory.storeSample(passSamples[0]);
    harness.raceBox.memory.storeStateChange(RECORDING_STATES.paused);
    harness.services.loggerMemoryService.keepExternalRecordings();
    await harness.armRun();

    harness.raceBox.car.driveSamples(passSamples);
    await harness.waitForState("idle");

    expect(await harness.listRuns()).toMatchObject([SAVED_PASS]);
  });

  test("that takes over 60 s to download does not fail the run", async () => {
    const harness = await createHarnessWithExternalRecording(
      sampleLegs([buildRestLeg(42_000)], { intervalMs: 1 }),
    );
    harness.services.loggerMemoryService.keepExternalRecordings();
    await harness.armRun();

    harness.raceBox.car.driveSamples(passSamples);
    await harness.waitForState("idle");

    expect(harness.getRecordingState().outcome).toBe("saved");
  });
});
