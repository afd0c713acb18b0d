import { getHistoryMonth, getHistoryPage } from "../../../src/services/history/historyQueries";
import { updateVehicle } from "../../../src/services/storage/vehicleRepository";
import { insertManyRuns } from "../../fixtures/manyRuns";
import { insertGarage, insertRun, openTestDatabase } from "../../fixtures/records";
import { buildPassSamples } from "../../fixtures/samples";

let database;
let garage;

beforeEach(async () => {
  ({ database } = await openTestDatabase());
  garage = await insertGarage(database);
});

const parseTime = (localTime) => new Date(localTime).getTime();
const readPage = (options) => database.read((reader) => getHistoryPage(reader, options));
const readMonth = (options) => database.read((reader) => getHistoryMonth(reader, options));
const addRun = (fields) => insertRun(database, { ...garage, ...fields });
const addRunAt = (localTime, fields) => addRun({ startedAt: parseTime(localTime), ...fields });
const addOtherGarage = () => insertGarage(database, { driverName: "Jo", vehicleName: "Red Arrow" });
const setPinion = (pinion) =>
  database.write((transaction) => updateVehicle(transaction, { id: garage.vehicleId, pinion }));
const listChangeTexts = ({ runs }) => runs.map((run) => run.setupChanges.map(({ text }) => text));

/** Adds 32 runs, 1 ms apart. The pinion changes after the second, where the first page ends. */
const addTwoPages = async () => {
  const samples = buildPassSamples();
  for (let startedAt = 1; startedAt <= 32; startedAt += 1) {
    if (startedAt === 3) await setPinion(24);
    await addRun({ startedAt, samples });
  }
};

test("a row has its driver and its 6 ft time", async () => {
  await addRun();

  const [run] = (await readPage()).runs;

  expect(run).toMatchObject({ driverName: "Alex", sixFootElapsedMs: expect.closeTo(384, -1) });
});

test("a filter does not change a pass number", async () => {
  await addRun({ startedAt: 1, mode: "testTune" });
  await addRun({ startedAt: 2 });

  expect((await readPage({ filters: { mode: "drag" } })).runs).toMatchObject([{ passNumber: 2 }]);
});

test("pass numbers and setup changes continue across a page boundary", async () => {
  await addTwoPages();

  const firstPage = await readPage();
  const secondPage = await readPage({ cursor: firstPage.nextCursor });

  expect([firstPage.runs.at(-1), ...secondPage.runs]).toMatchObject([
    { passNumber: 3, setupChanges: [{ text: "Pinion 23 → 24T" }] },
    { passNumber: 2, setupChanges: [] },
    { passNumber: 1, setupChanges: [] },
  ]);
});

test("a setup change skips the runs of other vehicles", async () => {
  await addRun({ startedAt: 1 });
  await addRun({ startedAt: 2, ...(await addOtherGarage()) });
  await setPinion(24);
  await addRun({ startedAt: 3 });

  expect(listChangeTexts(await readPage())).toEqual([["Pinion 23 → 24T"], [], []]);
});

test("a filter hides no setup change between two listed runs", async () => {
  await addRun({ startedAt: 1 });
  await setPinion(24);
  await addRun({ startedAt: 2, mode: "testTune" });
  await addRun({ startedAt: 3 });

  const page = await readPage({ filters: { mode: "drag" } });

  expect(listChangeTexts(page)).toEqual([["Pinion 23 → 24T"], []]);
});

test("a day's trend has the counted passes of its busiest vehicle, oldest first", async () => {
  await addRun({ startedAt: 1 });
  await addRun({ startedAt: 2 });
  await addRun({ startedAt: 3, isExcluded: true });
  await addRun({ startedAt: 4, ...(await addOtherGarage()) });
  await database.write((transaction) =>
    transaction.run("UPDATE runs SET finishElapsedMs = 2100 + startedAt"),
  );

  const [day] = (await readPage()).days;

  expect(day.trendElapsedMs).toEqual([2101, 2102]);
});

test("a day lists the ids of its runs on later pages, so that all can be selected", async () => {
  await addTwoPages();

  expect((await readPage()).days[0].runIds).toHaveLength(32);
});

test("a jump starts at the last run of the chosen day", async () => {
  const earlierRunId = await addRunAt("2026-10-03T12:00");
  const lastRunId = await addRunAt("2026-11-01T23:59:59.999");
  await addRunAt("2026-11-02T00:00");

  const { runs } = await readPage({ filters: { untilDayAt: parseTime("2026-11-01T00:00") } });

  expect(runs.map((run) => run.id)).toEqual([lastRunId, earlierRunId]);
});

test("the calendar opens on the newest month with a matching run", async () => {
  await addRunAt("2026-08-15T12:00");
  await addRunAt("2026-10-31T23:30");
  await addRunAt("2026-10-10T12:00", { mode: "testTune" });
  await addRunAt("2026-11-07T12:00", { mode: "testTune" });

  expect(await readMonth({ filters: { mode: "drag" } })).toMatchObject({
    raceDayStartTimes: [parseTime("2026-10-31T00:00")],
    hasEarlierRuns: true,
    hasLaterRuns: false,
  });
});

test("the calendar stops at the month of the first run", async () => {
  await addRunAt("2026-08-15T12:00");

  const month = await readMonth({ monthAt: parseTime("2025-08-01T00:00") });

  expect(month.dayStartTimes[0]).toBe(parseTime("2026-08-01T00:00"));
});

test("the calendar has no month without a run", async () => {
  expect(await readMonth()).toBeNull();
});

test("a page, a filter, a jump and the calendar need no samples table", async () => {
  const { trackIds } = await insertManyRuns(database, { runCount: 10, sampledRunCount: 0 });
  await database.write((transaction) => transaction.run("DROP TABLE samples"));
  const filters = { trackId: trackIds[0], untilDayAt: parseTime("2100-01-01T00:00") };

  expect((await readPage({ filters })).runs).toHaveLength(10);
  expect((await readMonth({ filters })).raceDayStartTimes).toHaveLength(1);
});
