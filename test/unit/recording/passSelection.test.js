import {
  buildDriveToLineLeg,
  buildRollingBurnoutLeg,
  buildRoundTripLegs,
} from "../../fixtures/driving";
import { createRecordingHarness } from "../../fixtures/recordingHarness";
import {
  buildCreepLeg,
  buildPassLeg,
  buildPassSamples,
  buildRestLeg,
  sampleLegs,
} from "../../fixtures/samples";

const GOOD_PASS = { status: "saved", quality: "good", finishElapsedMs: expect.closeTo(2153, -2) };

const createArmedHarness = async (options) => {
  const harness = await createRecordingHarness();
  await harness.armRun(options);
  return harness;
};

const driveWithoutLink = async (harness, legs) => {
  const samples = sampleLegs([buildRestLeg(400), ...legs]);
  harness.raceBox.car.driveSamples(samples);
  await harness.dropLink(samples.at(-1).tMs);
  await harness.waitForState("idle");
};

describe.each([
  ["an 11 m rolling burnout", buildRollingBurnoutLeg()],
  ["a 42 ft drive to the line", buildDriveToLineLeg()],
])("after %s", (_, leg) => {
  const legs = [leg, buildRestLeg(6000), ...buildRoundTripLegs()];

  test("the pass is the run", async () => {
    const harness = await createArmedHarness();

    harness.raceBox.car.driveSamples(sampleLegs([buildRestLeg(400), ...legs]));
    await harness.waitForState("idle");

    expect(await harness.listRuns()).toMatchObject([GOOD_PASS]);
  });

  test("without a link, the pass is the run", async () => {
    const harness = await createArmedHarness();

    await driveWithoutLink(harness, legs);

    expect(await harness.listRuns()).toMatchObject([GOOD_PASS]);
  });
});

test("two passes without a link are both saved, and the drives back are not", async () => {
  const harness = await createArmedHarness({ mode: "testTune" });

  await driveWithoutLink(harness, [...buildRoundTripLegs(), ...buildRoundTripLegs()]);

  const [firstRun, ...furtherRuns] = await harness.listRuns();
  expect(firstRun).toMatchObject(GOOD_PASS);
  expect(furtherRuns).toMatchObject([
    { ...GOOD_PASS, mode: "testTune", setupSnapshotId: firstRun.setupSnapshotId },
  ]);
});

test("a further pass of a Race is a Drag without a reaction", async () => {
  const harness = await createArmedHarness({ mode: "race" });
  await harness.waitForState("armed");

  await driveWithoutLink(harness, [...buildRoundTripLegs(), ...buildRoundTripLegs()]);

  expect(await harness.listRuns()).toMatchObject([
    { mode: "race", reactionMs: expect.any(Number) },
    { mode: "drag", reactionMs: null },
  ]);
});

test("driving on from the far end is not a further pass", async () => {
  const harness = await createArmedHarness();

  await driveWithoutLink(harness, [buildPassLeg(), buildRestLeg(1000), ...buildRoundTripLegs()]);

  expect(await harness.listRuns()).toMatchObject([GOOD_PASS]);
});

describe("a creep during the ambers", () => {
  const createCreepingHarness = async (laterLegs) => {
    const harness = await createArmedHarness({ mode: "race" });
    await harness.waitForState("countdown");
    harness.raceBox.car.driveSamples(sampleLegs([buildCreepLeg(), ...laterLegs]));
    await harness.waitForState("idle");
    return harness;
  };

  test("that stops is saved as a red light", async () => {
    const harness = await createCreepingHarness([]);

    expect(await harness.listRuns()).toMatchObject([{ status: "saved", redLight: true }]);
  });

  test("and then a pass give a red light with the pass's splits", async () => {
    const harness = await createCreepingHarness([buildRestLeg(2000), ...buildRoundTripLegs()]);

    expect(await harness.listRuns()).toMatchObject([{ ...GOOD_PASS, redLight: true }]);
  });
});

test("the reaction and the splits received stay readable out of range", async () => {
  const harness = await createArmedHarness({ mode: "race" });
  await harness.waitForState("armed");

  harness.raceBox.car.planSamples(buildPassSamples({ launchAt: harness.clock.getEpochMs() + 200 }));
  await harness.clock.waitUntil(() => !harness.getRecordingState().isLinkUp);
  const { reactionMs, splits } = harness.services.recordingService.readings.getState();
  await harness.waitForState("idle");

  const [run] = await harness.listRuns();
  expect(reactionMs).toBe(run.reactionMs);
  expect(splits).toEqual([
    { distanceFt: 6, elapsedMs: expect.closeTo(run.splits[0].elapsedMs, -1) },
  ]);
});
