import { describeRunResult } from "../../../src/services/recording/announcements";
import { updateVehicle } from "../../../src/services/storage/vehicleRepository";
import { describeFinding } from "../../../src/services/timeslip/findings";
import { buildPassChart, PASS_AXES } from "../../../src/services/timeslip/passCharts";
import { listReferences } from "../../../src/services/timeslip/references";
import { getTimeslip } from "../../../src/services/timeslip/timeslipQueries";
import { UNIT_SYSTEMS } from "../../../src/utils/units";
import { insertGarage, insertRun, openTestDatabase } from "../../fixtures/records";
import { buildPassSamples } from "../../fixtures/samples";
import { simulatePass } from "../../fixtures/simulation/simulateLog";

// The model's ET is 2.153 s, and 2.255 s with this loss.
const DRIVE_LOSS = { driveLoss: { startMs: 600, durationMs: 300, fraction: 0.6 } };
const { imperial, metric } = UNIT_SYSTEMS;

let database;
let garage;
let startedAt;

beforeEach(async () => {
  ({ database } = await openTestDatabase());
  garage = await insertGarage(database);
  startedAt = 0;
});

const recordSamples = (samples) =>
  insertRun(database, { ...garage, samples, startedAt: (startedAt += 60_000) });
const recordPass = (options) => recordSamples(buildPassSamples(options));
const openSlip = (runId) => database.read((reader) => getTimeslip(reader, runId));

const replaceFixedSpaces = (text) => text.replaceAll("\u00A0", " ");

const readFinding = async (runId, { referenceIndex = 0, units = imperial } = {}) => {
  const timeslip = await openSlip(runId);
  const { title, message } = describeFinding(
    timeslip,
    listReferences(timeslip)[referenceIndex],
    units,
  );
  return replaceFixedSpaces(`${title}. ${message}`);
};

describe("the finding", () => {
  test("of a vehicle's first pass is a baseline", async () => {
    expect(await readFinding(await recordPass())).toMatch(/^This is your baseline\./);
  });

  test("gives an event's cost against the best pass", async () => {
    await recordPass();

    expect(await readFinding(await recordPass(DRIVE_LOSS))).toMatch(
      /^Lost drive at 0\.5\d s\. It cost about 0\.10 s against your best\.$/,
    );
  });

  test("does not charge a weaker car's whole loss to its event", async () => {
    await recordPass({ peakG: 4, topSpeedMps: 50 });

    expect(await readFinding(await recordPass(DRIVE_LOSS))).toMatch(
      /It cost about 0\.10 s of the 0\.4\d s lost to your best from there\.$/,
    );
  });

  test("names the event that cost most, then the others", async () => {
    expect(await readFinding(await recordPass({ ...DRIVE_LOSS, liftAtM: 30 }))).toMatch(
      /^Lost drive at .* Also: lifted at 9\d ft\.$/,
    );
  });

  test("gives a drift in metres", async () => {
    expect(await readFinding(await recordPass({ driftM: -3.5 }), { units: metric })).toMatch(
      /^Drifted 3\.[45] m left\./,
    );
  });

  test("says what changed in the setup since the last pass", async () => {
    await recordPass();
    await database.write((transaction) =>
      updateVehicle(transaction, { id: garage.vehicleId, pinion: 24 }),
    );

    expect(await readFinding(await recordPass(DRIVE_LOSS))).toMatch(
      /Since the last pass: Pinion 23 → 24T\.$/,
    );
  });

  test("of a Test & Tune pass says which pass had the same setup", async () => {
    await recordPass();
    const runId = await insertRun(database, {
      ...garage,
      mode: "testTune",
      samples: buildPassSamples(DRIVE_LOSS),
      startedAt: startedAt + 60_000,
    });

    expect(await readFinding(runId)).toMatch(/Same setup as the last pass\.$/);
  });

  test("without an event names the segment that lost most", async () => {
    await recordPass();

    expect(await readFinding(await recordPass({ topSpeedMps: 34 }))).toMatch(
      /^Lost 0\.\d{3} s at the top end\. Against your best, between 66 and 132 ft\.$/,
    );
  });

  test("of an equal pass is level", async () => {
    await recordPass();

    expect(await readFinding(await recordPass())).toMatch(/^Level with your best\./);
  });

  test("of a gain on a lifted pass says that it was lifted", async () => {
    await recordPass({ peakG: 3 });
    await recordPass({ liftAtM: 20 });

    expect(await readFinding(await recordPass(), { referenceIndex: 1 })).toMatch(
      /That pass: lifted at 6\d ft\.$/,
    );
  });
});

describe("the best pass of a slip", () => {
  test("can be a later one", async () => {
    const runId = await recordPass();
    const bestRunId = await recordPass({ peakG: 3 });

    expect((await openSlip(runId)).bestRun.id).toBe(bestRunId);
  });

  test("of the personal best is the one that it beat", async () => {
    const beatenRunId = await recordPass();
    const runId = await recordPass({ peakG: 3 });

    expect((await openSlip(runId)).bestRun.id).toBe(beatenRunId);
  });
});

test("the time gap ends at the difference of the ETs", async () => {
  await recordPass();
  const { trace, bestRun } = await openSlip(await recordPass(DRIVE_LOSS));

  const { line } = buildPassChart({
    channelKey: "gap",
    axis: PASS_AXES.time,
    trace,
    referenceTrace: bestRun.trace,
    units: imperial,
  });

  expect(line.points.at(-1).y).toBeCloseTo(0.103, 2);
});

test("the slope is positive uphill", async () => {
  const { slopePercent } = await openSlip(
    await recordSamples(simulatePass({ slopePercent: 3 }).samples),
  );

  expect(slopePercent).toBeCloseTo(3, 0);
});

test("a log without a gyro, altitudes or positions has no pitch, slope or line", async () => {
  const samples = buildPassSamples().map(({ tMs, speedMs }) => ({ tMs, speedMs }));

  expect(await openSlip(await recordSamples(samples))).toMatchObject({
    noseUpDeg: null,
    slopePercent: null,
    passLine: null,
  });
});

test("the voice gives the 6 ft time, the loss and the finding, with units in words", async () => {
  await recordPass();

  const { text } = describeRunResult(await openSlip(await recordPass(DRIVE_LOSS)), imperial);

  expect(text).toMatch(
    / 6 foot 0\.38\d\. 0\.10\d slower than your best\. Lost drive at 0\.5\d seconds\.$/,
  );
});
