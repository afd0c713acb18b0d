import { createFakeFeedback } from "../../fakes/fakeFeedback";
import { createHandsFreeHarness } from "../../fixtures/handsFreeHarness";
import { UNLIMITED_RANGE } from "../../fixtures/recordingHarness";
import {
  buildPassLegs,
  buildPassSamples,
  buildRestLeg,
  moveSamplesNorth,
  sampleLegs,
} from "../../fixtures/samples";

const buildParkedSamples = (northM) => moveSamplesNorth(sampleLegs([buildRestLeg(30_000)]), northM);

/** Saves one pass, after which the car stands northM from its start. */
const parkAfterPass = async (northM) => {
  const harness = await createHandsFreeHarness({ raceBoxOptions: UNLIMITED_RANGE });
  await harness.drivePass();
  harness.raceBox.car.driveSamples(buildParkedSamples(northM));
  await harness.clock.advanceTime(10_000);
  return harness;
};

test("arms with the car 9 m from its last start", async () => {
  const harness = await parkAfterPass(9);

  expect(harness.getRecordingState().stateName).toBe("armed");
});

test("does not arm with the car 11.5 m from its last start", async () => {
  const harness = await parkAfterPass(11.5);

  expect(harness.getRecordingState().stateName).toBe("idle");
  expect(harness.handsFreeService.getState()).toMatchObject({
    waitReason: "awayFromStart",
    startOffsetM: 12,
  });
});

test("arms at a new start line on request", async () => {
  const harness = await parkAfterPass(30);

  harness.handsFreeService.armAtCurrentPosition();
  await harness.clock.advanceTime(3000);

  expect(harness.getRecordingState().stateName).toBe("armed");
});

test("waits for a failing preflight check", async () => {
  const harness = await createHandsFreeHarness();
  harness.raceBox.faults.satelliteCount = 5;
  await harness.drivePass();

  await harness.clock.advanceTime(10_000);

  expect(harness.handsFreeService.getState().waitReason).toBe("preflight");
});

test("arms only after the result has been spoken", async () => {
  let isSpeaking = true;
  const feedback = { ...createFakeFeedback(), isSpeaking: async () => isSpeaking };
  const harness = await createHandsFreeHarness({ adapters: { feedback } });
  await harness.drivePass();
  await harness.clock.advanceTime(12_000);
  expect(harness.handsFreeService.getState().waitReason).toBe("result");

  isSpeaking = false;
  await harness.clock.advanceTime(3000);

  expect(harness.getRecordingState().stateName).toBe("armed");
});

test("reports a launch that came before the run was armed", async () => {
  const harness = await createHandsFreeHarness();
  harness.raceBox.faults.satelliteCount = 5;
  await harness.drivePass();
  await harness.clock.advanceTime(8000);
  expect(harness.handsFreeService.getState().waitReason).not.toBe("missedLaunch");

  harness.raceBox.car.driveSamples(buildPassSamples({ restMs: 200, hasDriveBack: true }));
  await harness.clock.advanceTime(4000);

  expect(harness.handsFreeService.getState().waitReason).toBe("missedLaunch");
});

test("completes a failed download when the car returns, then arms", async () => {
  const harness = await createHandsFreeHarness();
  await harness.drivePass(sampleLegs([...buildPassLegs({ restMs: 200 }), buildRestLeg(70_000)]));
  await harness.waitForReason("downloadFailed");

  await harness.waitForState("armed");

  const statuses = (await harness.listRuns()).map(({ status }) => status);
  expect(statuses.sort()).toEqual(["recording", "saved"]);
});

test("leaves external recordings to the racer, and arms once they are kept", async () => {
  const harness = await createHandsFreeHarness();
  const { handsFreeService, raceBox, clock } = harness;
  handsFreeService.setPaused(true);
  await clock.advanceTime(8000);
  raceBox.memory.storeRecording(buildPassSamples({ launchAt: clock.getEpochMs() - 3_600_000 }));
  handsFreeService.setPaused(false);
  await harness.waitForReason("armingFailed");
  expect(handsFreeService.getState().armingError.code).toBe("externalRecordings");

  harness.services.loggerMemoryService.keepExternalRecordings();
  await harness.waitForState("armed");

  expect(handsFreeService.getState()).toMatchObject({ waitReason: null, armingError: null });
});
