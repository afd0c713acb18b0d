import fc from "fast-check";
import { analyzeRun } from "../../../src/services/timing/analyzeRun";
import {
  buildDriveToLineLeg,
  buildRollingBurnoutLeg,
  buildRoundTripLegs,
  reverseLeg,
} from "../../fixtures/driving";
import { createRecordingHarness } from "../../fixtures/recordingHarness";
import {
  buildBurnoutLeg,
  buildPassSamples,
  buildRestLeg,
  sampleLegs,
  shiftSamples,
} from "../../fixtures/samples";

const DAY_COUNT = 12;
const SEED = 14;
const ET_TOLERANCE_MS = 15;
const LAUNCH_TOLERANCE_MS = 300;

const PRELUDES = {
  none: () => [],
  burnout: buildBurnoutLeg,
  rollingBurnout: buildRollingBurnoutLeg,
  driveToLine: buildDriveToLineLeg,
};

const INTERRUPTIONS = {
  none: async () => {},
  linkDrop: (harness, durationMs) => harness.dropLink(durationMs),
  batterySwap: (harness, durationMs) => harness.swapBattery(durationMs),
  kill: async (harness, durationMs) => {
    harness.killApp();
    await harness.clock.advanceTime(durationMs);
    await harness.launchApp();
  },
};

const interruptionArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(INTERRUPTIONS), "linkDrop"),
  delayMs: fc.integer({ min: 0, max: 9000 }),
  durationMs: fc.integer({ min: 200, max: 20_000 }),
});

const runArbitrary = fc.record({
  mode: fc.constantFrom("drag", "race"),
  prelude: fc.constantFrom(...Object.keys(PRELUDES)),
  restMs: fc.integer({ min: 400, max: 9000 }),
  peakGs: fc.array(fc.constantFrom(2.2, 2.7, 3.2), { minLength: 1, maxLength: 2 }),
  interruptions: fc.array(interruptionArbitrary, { minLength: 1, maxLength: 2 }),
});

const dayArbitrary = fc.record({
  runs: fc.array(runArbitrary, { minLength: 2, maxLength: 2 }),
  rangeM: fc.constantFrom(20, Infinity),
  faults: fc.record({
    isDownloadRefusedWhileRecording: fc.boolean(),
    isStoragePausedDuringDownload: fc.boolean(),
    isOperationKeptOnDisconnect: fc.boolean(),
    isFinalAckLost: fc.boolean(),
    eraseDropCount: fc.nat(1),
    downloadDropCount: fc.nat(1),
  }),
});

/** Returns the car's samples from startAt, and each pass as { launchAt, elapsedMs }. */
const planDriving = ({ prelude, restMs, peakGs }, startAt) => {
  const preludeLeg = PRELUDES[prelude]();
  const legs = [buildRestLeg(400), preludeLeg, buildRestLeg(restMs)];
  const passes = peakGs.map((peakG) => {
    const launchAt = startAt + legs.flat().length;
    legs.push(...buildRoundTripLegs({ peakG }));
    const { splits } = analyzeRun({ mode: "drag", samples: buildPassSamples({ peakG }) });
    return { launchAt, elapsedMs: splits.at(-1).elapsedMs };
  });
  legs.push(reverseLeg(preludeLeg));
  return { samples: shiftSamples(sampleLegs(legs), startAt), passes };
};

/** Returns an array that receives the tMs of each sample that the logger really stores. */
const watchStoredTimes = ({ memory }) => {
  const storedTimes = [];
  const { storeSample } = memory;
  memory.storeSample = (sample) => {
    const recordCount = memory.getRecordCount();
    storeSample(sample);
    if (memory.getRecordCount() > recordCount) storedTimes.push(sample.tMs);
  };
  return storedTimes;
};

const isRecorded = ({ launchAt, elapsedMs }, storedTimes) => {
  const [startAt, endAt] = [launchAt - 80, launchAt + elapsedMs + 200];
  const storedCount = storedTimes.filter((tMs) => tMs >= startAt && tMs < endAt).length;
  return storedCount >= Math.floor((endAt - startAt) / 40);
};

/** Arms a run, drives it through its interruptions, cancels it if it is still open, and returns its passes. */
const driveRun = async (harness, run) => {
  const { clock, raceBox } = harness;
  await clock.waitUntil(() => harness.services.loggerMemoryService.getState().activity === "idle");
  await harness.armRun({ mode: run.mode });
  const { samples, passes } = planDriving(run, clock.getEpochMs() + 40);
  raceBox.car.planSamples(samples);
  for (const { name, delayMs, durationMs } of run.interruptions) {
    await clock.advanceTime(delayMs);
    await INTERRUPTIONS[name](harness, durationMs);
  }
  await clock.waitUntil(() => !raceBox.car.isDriving());
  harness.services.recordingService.cancelRun();
  await harness.waitForState("idle");
  await clock.waitUntil(() => raceBox.memory.getRecordCount() === 0);
  return passes;
};

const isRunOfPass = (run, pass) =>
  Math.abs(run.timingStartAt - pass.launchAt) < LAUNCH_TOLERANCE_MS &&
  Math.abs(run.finishElapsedMs - pass.elapsedMs) < ET_TOLERANCE_MS;

/** Resolves to the number of passes that the logger recorded. */
const checkRaceDay = async ({ runs, rangeM, faults }) => {
  const harness = await createRecordingHarness({ raceBoxOptions: { rangeM } });
  Object.assign(harness.raceBox.faults, faults);
  const storedTimes = watchStoredTimes(harness.raceBox);
  const passes = [];
  for (const run of runs) passes.push(...(await driveRun(harness, run)));

  const timedRuns = (await harness.listRuns()).filter((run) => run.finishElapsedMs !== null);
  const recordedPasses = passes.filter((pass) => isRecorded(pass, storedTimes));
  for (const pass of recordedPasses)
    expect(timedRuns.filter((run) => isRunOfPass(run, pass))).toMatchObject([{ status: "saved" }]);
  const goodRuns = timedRuns.filter((run) => run.quality === "good");
  expect(goodRuns.filter((run) => !passes.some((pass) => isRunOfPass(run, pass)))).toEqual([]);
  expect(harness.services.crashReporter.errors).toEqual([]);
  return recordedPasses.length;
};

test("on a random race day, each recorded pass is saved once and nothing else is timed", async () => {
  let passCount = 0;

  await fc.assert(
    fc.asyncProperty(dayArbitrary, async (day) => {
      passCount += await checkRaceDay(day);
    }),
    {
      numRuns: DAY_COUNT,
      seed: SEED,
      endOnFailure: true,
    },
  );

  expect(passCount).toBeGreaterThan(DAY_COUNT);
}, 120_000);
