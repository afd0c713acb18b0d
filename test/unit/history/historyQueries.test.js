import { getHistoryPage } from "../../../src/services/history/historyQueries";
import { getFilterChoices } from "../../../src/services/storage/historyRepository";
import { insertManyRuns } from "../../fixtures/manyRuns";
import { insertGarage, insertRun, openTestDatabase } from "../../fixtures/records";
import { buildPassSamples, buildSpeedRunSamples } from "../../fixtures/samples";

let database;
let garage;

beforeEach(async () => {
  ({ database } = await openTestDatabase());
  garage = await insertGarage(database);
});

const readPage = (options) => database.read((reader) => getHistoryPage(reader, options));
const runSql = (sql) => database.write((transaction) => transaction.run(sql));
const addRun = (fields) => insertRun(database, { ...garage, ...fields });

const readAllRunIds = async (filters) => {
  const runIds = [];
  let cursor;
  do {
    const page = await readPage({ filters, cursor });
    runIds.push(...page.runs.map((run) => run.id));
    cursor = page.nextCursor;
  } while (cursor);
  return runIds;
};

test("the pages hold every run once, newest first", async () => {
  const { runIds } = await insertManyRuns(database, { runCount: 70, sampledRunCount: 0 });

  expect(await readAllRunIds()).toEqual(runIds.reverse());
});

test("runs with the same start time survive a page boundary", async () => {
  const { runIds } = await insertManyRuns(database, { runCount: 60, sampledRunCount: 0 });
  await runSql("UPDATE runs SET startedAt = 1000");

  expect((await readAllRunIds()).sort()).toEqual(runIds.sort());
});

test("a day's count includes its runs on later pages", async () => {
  await insertManyRuns(database, { runCount: 45, sampledRunCount: 0 });
  await runSql("UPDATE runs SET startedAt = 1000");

  const { runs, days } = await readPage();

  expect(runs).toHaveLength(30);
  expect(days).toMatchObject([{ runCount: 45 }]);
});

test("a day ends at local midnight, also when it has 25 hours", async () => {
  for (const localTime of ["2026-11-01T00:00", "2026-11-01T23:59:59.999", "2026-11-02T00:00"])
    await addRun({ startedAt: new Date(localTime).getTime() });

  expect((await readPage()).days).toMatchObject([{ runCount: 1 }, { runCount: 2 }]);
});

test("a degraded pass is never a day's best", async () => {
  await addRun();
  await addRun({ samples: buildPassSamples({ peakG: 4 }).toSpliced(80, 3) });

  const [day] = (await readPage()).days;

  expect(day.bestElapsedMs).toBeCloseTo(2153, -1);
});

test("a day's totals follow the filters", async () => {
  await addRun({ mode: "drag" });
  await addRun({ mode: "testTune" });

  expect((await readPage({ filters: { mode: "drag" } })).days).toMatchObject([{ runCount: 1 }]);
});

test("a run must match every filter", async () => {
  const otherGarage = await insertGarage(database, { driverName: "Jo", vehicleName: "Red Arrow" });
  const matchingRunId = await addRun();
  await addRun({ mode: "testTune" });
  await addRun({ driverId: otherGarage.driverId });
  await addRun({ vehicleId: otherGarage.vehicleId });

  expect(await readAllRunIds({ ...garage, mode: "drag" })).toEqual([matchingRunId]);
});

test("a run that is still recording is not listed", async () => {
  await addRun();
  await runSql("UPDATE runs SET status = 'recording'");

  expect(await readPage()).toEqual({ runs: [], days: [], nextCursor: null });
});

test("a vehicle has one personal best for ET and one for top speed", async () => {
  await addRun({ startedAt: 3, mode: "speedRun", samples: buildSpeedRunSamples() });
  await addRun({ startedAt: 2 });
  await addRun({ startedAt: 1, mode: "testTune", samples: buildPassSamples({ peakG: 3 }) });

  expect((await readPage()).runs.map((run) => run.isPersonalBest)).toEqual([true, false, true]);
});

test("a deleted vehicle is a filter choice only while it has runs", async () => {
  await addRun();
  await insertGarage(database, { vehicleName: "Red Arrow" });
  await runSql("UPDATE vehicles SET deletedAt = 1");

  expect((await database.read(getFilterChoices)).vehicles).toMatchObject([{ name: "Blue Nova" }]);
});
