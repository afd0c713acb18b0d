import { formatSamplesCsv } from "../../../src/services/export/samplesCsv";
import { listSamples } from "../../../src/services/storage/runRepository";
import { getCurrentSetup, updateVehicle } from "../../../src/services/storage/vehicleRepository";
import {
  buildSessionSamples,
  convertToDecimalCommas,
  formatRaceBoxCsv,
  formatRtProCsv,
  formatVbo,
  LOG_START_AT,
  TIME_FORMATTERS,
} from "../../fixtures/logFiles";
import { importLogText, listTextCandidates } from "../../fixtures/logImports";
import { insertGarage, insertRun, listAllRuns, openTestDatabase } from "../../fixtures/records";
import {
  buildCreepLeg,
  buildPassLeg,
  buildPassSamples,
  buildRestLeg,
  buildSpeedRunSamples,
  sampleLegs,
  shiftSamples,
} from "../../fixtures/samples";

const HOUR_MS = 3_600_000;
const SAMPLES = buildSessionSamples([2.6, 2.2]);
const RACEBOX_CSV = formatRaceBoxCsv(SAMPLES);
const RT_PRO_CSV = formatRtProCsv(SAMPLES);

let database, connection, clock, garage;

beforeEach(async () => {
  ({ database, connection, clock } = await openTestDatabase());
  garage = await insertGarage(database);
});

const listStatuses = async (text, mode) =>
  (await listTextCandidates(database, text, { mode })).map(({ status }) => status);

const importText = (text, options) => importLogText(database, text, { ...garage, ...options });

const formatPassCsv = (options) =>
  formatRaceBoxCsv(buildPassSamples({ launchAt: LOG_START_AT, ...options }));
const readSamples = (runId) => database.read((reader) => listSamples(reader, runId));
const exportSamples = async (runId) => formatSamplesCsv(await readSamples(runId));

test("saves a pass as a Drag run on the date of its launch", async () => {
  await importText(formatPassCsv());

  expect(await listAllRuns(database)).toMatchObject([
    {
      ...garage,
      mode: "drag",
      status: "saved",
      startedAt: Date.parse("2026-08-15T21:52:07Z"),
      finishElapsedMs: expect.closeTo(2153, -1),
    },
  ]);
});

test("saves a whole log as one Speed Run", async () => {
  const [runId] = await importText(RACEBOX_CSV, { mode: "speedRun" });

  expect(await listAllRuns(database)).toMatchObject([{ mode: "speedRun", splits: [] }]);
  expect(await readSamples(runId)).toHaveLength(SAMPLES.length);
});

test("moves the run and the samples of an undated log by timeOffsetMs", async () => {
  const text = formatRtProCsv(buildPassSamples({ launchAt: LOG_START_AT }));

  const [runId] = await importText(text, { timeOffsetMs: 1_790_000_000_000 });

  expect(await listAllRuns(database)).toMatchObject([{ launchAt: 1_790_000_012_000 }]);
  expect((await readSamples(runId))[0].tMs).toBe(1_790_000_010_000);
});

test.each([
  ["ft", expect.closeTo(106.68)],
  [null, null],
])("converts an altitude of 350 with altitudeUnit=%s", async (altitudeUnit, expectedAltitudeM) => {
  const [runId] = await importText(formatPassCsv(), { altitudeUnit });

  expect((await readSamples(runId))[0].altM).toEqual(expectedAltitudeM);
});

test("refuses to import without the entitlement", async () => {
  await expect(importText(RACEBOX_CSV, { isEntitled: false })).rejects.toMatchObject({
    code: "notEntitled",
  });
});

test("saves nothing when it fails after the first run", async () => {
  const reportProgress = async (fraction) => {
    if (fraction > 0) throw new Error("Injected failure");
  };

  await expect(importText(RACEBOX_CSV, { reportProgress })).rejects.toThrow("Injected failure");

  expect(await listAllRuns(database)).toEqual([]);
});

describe("candidates", () => {
  test("mark the drive back as slow", async () => {
    expect(await listStatuses(formatPassCsv({ hasDriveBack: true }))).toEqual(["new", "slow"]);
  });

  test("mark a pass that ends short as incomplete", async () => {
    expect(await listStatuses(formatPassCsv({ brakeAtM: 8 }))).toEqual(["incomplete"]);
  });

  test("mark a pass whose log was saved as a Speed Run", async () => {
    await importText(formatPassCsv(), { mode: "speedRun" });

    expect(await listStatuses(formatPassCsv())).toEqual(["savedInOtherMode"]);
  });
});

describe("creates no duplicate for", () => {
  test.each([
    ["the same file", RACEBOX_CSV],
    ["a re-saved copy", convertToDecimalCommas(RACEBOX_CSV)],
    [
      "a VBO export, whose times begin at a whole second",
      formatVbo(shiftSamples(SAMPLES.slice(18), -720)),
    ],
    ["a copy without its first rows", formatRaceBoxCsv(SAMPLES.slice(50))],
    [
      "an export in mph and elapsed seconds",
      formatRaceBoxCsv(SAMPLES, { speedUnit: "mph", formatTime: TIME_FORMATTERS.elapsed }),
    ],
    [
      "an export in another zone's local time",
      formatRaceBoxCsv(SAMPLES, { formatTime: TIME_FORMATTERS.local }),
    ],
  ])("%s", async (_, text) => {
    await importText(RACEBOX_CSV);

    await importText(text);

    expect(await listAllRuns(database)).toHaveLength(2);
  });

  test.each([
    ["a dated", RACEBOX_CSV],
    ["an undated", RT_PRO_CSV],
  ])("%s log whose runs were timed by another method", async (_, text) => {
    await importText(text, { timeOffsetMs: text === RT_PRO_CSV ? LOG_START_AT : 0 });
    await connection.execAsync(`
      UPDATE splits SET elapsedMs = elapsedMs - 50, speedKmh = speedKmh - 2;
      UPDATE runStats SET maxSpeedKmh = maxSpeedKmh - 2, peakAccelG = 9;
      UPDATE runs SET timingStartAt = timingStartAt + 50;`);

    expect(await listStatuses(text)).toEqual(["saved", "saved"]);
  });

  test("an undated log that is given another date", async () => {
    await importText(RT_PRO_CSV, { timeOffsetMs: LOG_START_AT });

    await importText(convertToDecimalCommas(RT_PRO_CSV), { timeOffsetMs: LOG_START_AT + HOUR_MS });

    expect(await listAllRuns(database)).toHaveLength(2);
  });

  test.each([
    ["drag", buildPassSamples({ launchAt: LOG_START_AT })],
    ["speedRun", buildSpeedRunSamples({ startAt: LOG_START_AT })],
  ])("the samples export of a recorded %s run", async (mode, samples) => {
    const runId = await insertRun(database, { ...garage, mode, samples });

    expect(await listStatuses(await exportSamples(runId), mode)).toEqual(["saved"]);
  });

  test("the samples export of a Race run that crept before its pass", async () => {
    const rest = buildRestLeg(2400);
    const samples = sampleLegs([rest, buildCreepLeg(), rest, buildPassLeg()], {
      startAt: LOG_START_AT,
    });
    const runId = await insertRun(database, {
      ...garage,
      mode: "race",
      treeStartAt: LOG_START_AT,
      samples,
    });

    expect(await listStatuses(await exportSamples(runId))).toEqual(["saved"]);
  });
});

test("another car's pass with the same launch time is not a duplicate", async () => {
  await importText(formatPassCsv({ peakG: 2.6 }));

  expect(await listStatuses(formatPassCsv({ peakG: 2.58 }))).toEqual(["new"]);
});

test("the whole pass is not a duplicate of a copy that was cut short", async () => {
  const samples = buildPassSamples({ launchAt: LOG_START_AT });
  const firstSamples = samples.filter(({ tMs }) => tMs < LOG_START_AT + 2000);
  await importText(formatRaceBoxCsv(firstSamples));

  expect(await listStatuses(formatRaceBoxCsv(samples))).toEqual(["new"]);
});

describe("setup", () => {
  test("is the snapshot in force at the launch", async () => {
    const launchAt = clock.getEpochMs() + HOUR_MS;
    await clock.advanceTime(2 * HOUR_MS);
    await database.write((transaction) =>
      updateVehicle(transaction, { id: garage.vehicleId, pinion: 25 }),
    );

    await importText(formatPassCsv({ launchAt }));

    expect(await listAllRuns(database)).toMatchObject([{ setup: { pinion: 23 } }]);
  });

  test("is one empty snapshot for all passes that predate the vehicle", async () => {
    await importText(formatPassCsv());
    await importText(formatPassCsv({ launchAt: LOG_START_AT - HOUR_MS, peakG: 2 }));

    const [earlierRun, laterRun] = await listAllRuns(database);

    expect(earlierRun.setup).toMatchObject({ pinion: null, isUnknown: true });
    expect(laterRun.setup.id).toBe(earlierRun.setup.id);
  });

  test("of the next run is unchanged by an old pass", async () => {
    await importText(formatPassCsv());

    expect(
      await database.read((reader) => getCurrentSetup(reader, garage.vehicleId)),
    ).toMatchObject({ pinion: 23 });
  });
});
