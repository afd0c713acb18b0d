import { range } from "d3-array";
import { describeVerdict } from "../../../src/screens/garage/setupTexts";
import { buildTrendChart } from "../../../src/screens/garage/trendChart";
import { getVehiclePage, listGarageVehicles } from "../../../src/services/garage/garageQueries";
import { resolveSetupId } from "../../../src/services/logImport/historicalSetup";
import { createGarageHarness } from "../../fixtures/garageHarness";

let garage;

beforeEach(async () => {
  garage = await createGarageHarness();
});

const loadPage = (options) =>
  garage.database.read((reader) =>
    getVehiclePage(reader, { vehicleId: garage.vehicleId, ...options }),
  );

test("a vehicle without runs has one setup and no results", async () => {
  expect(await loadPage()).toMatchObject({
    bestPass: null,
    bestSpeedRun: null,
    bestTrapSpeedKmh: null,
    consistencyMs: null,
    recentPasses: [],
    setupHistory: [{ passCount: 0, previousSetup: null }],
    hasEarlierSetups: false,
  });
});

test("the best trap speed comes from any good pass, and never from a Speed Run", async () => {
  await garage.insertResult({ finishElapsedMs: 2100, resultSpeedKmh: 110 });
  await garage.insertResult({ finishElapsedMs: 2200, resultSpeedKmh: 115 });
  await garage.insertResult({ quality: "degraded", resultSpeedKmh: 140 });
  await garage.insertResult({ mode: "speedRun", finishElapsedMs: null, resultSpeedKmh: 160 });

  expect((await loadPage()).bestTrapSpeedKmh).toBe(115);
});

test("a setup's best and mean ET use only good, saved passes", async () => {
  await garage.insertPasses([2100, 2140]);
  await garage.insertResult({ quality: "degraded", finishElapsedMs: 1500 });
  await garage.insertResult({ status: "failed", finishElapsedMs: 1600 });

  expect((await loadPage()).setupHistory).toMatchObject([
    { passCount: 4, goodPassCount: 2, bestElapsedMs: 2100, meanElapsedMs: 2120 },
  ]);
});

test("the last setup of a page has a verdict against the setup beyond the page", async () => {
  await garage.insertPasses([2190, 2200, 2210]);
  await garage.editVehicle({ pinion: 24 });
  await garage.insertPasses([2130, 2140, 2150]);

  const { setupHistory, hasEarlierSetups } = await loadPage({ setupLimit: 1 });

  expect(hasEarlierSetups).toBe(true);
  expect(setupHistory.map((entry) => describeVerdict(entry, true).label)).toEqual([
    "0.060 s quicker",
  ]);
});

test.each([
  [[2190, 2200, 2210], "2 more good passes for a verdict."],
  [[2190, 2200], "The setup before has fewer than 3 good passes."],
])("one pass after %j is explained as %j", async (previousTimesMs, explanation) => {
  await garage.insertPasses(previousTimesMs);
  await garage.editVehicle({ pinion: 24 });
  await garage.insertPasses([2130]);

  const [entry] = (await loadPage()).setupHistory;

  expect(describeVerdict(entry, true)).toMatchObject({ label: "Needs more passes", explanation });
});

test("the trend holds the newest 20 passes, oldest first", async () => {
  await garage.insertPasses(range(2001, 2026));

  const { recentPasses } = await loadPage();

  expect(recentPasses.map((pass) => pass.finishElapsedMs)).toEqual(range(2006, 2026));
});

test("the trend marks each setup change between its two passes", async () => {
  await garage.insertPasses([2200, 2200]);
  await garage.editVehicle({ pinion: 24 });
  await garage.insertPasses([2150]);
  await garage.editVehicle({ tire: "Soft" });
  await garage.insertPasses([2100]);

  expect(buildTrendChart((await loadPage()).recentPasses).xTicks).toEqual([
    { value: 1.5, label: "24T" },
    { value: 2.5, label: "Tires" },
  ]);
});

test("the vehicle page reads no samples", async () => {
  await garage.insertPasses([2090, 2100, 2110]);

  await garage.database.write((transaction) => transaction.run("DROP TABLE samples"));

  expect((await loadPage()).bestPass.finishElapsedMs).toBe(2090);
});

test("the Garage's last run date ignores a run that is still recording", async () => {
  await garage.insertResult({ startedAt: 1000 });
  await garage.insertResult({ startedAt: 2000, status: "recording" });

  expect(await garage.database.read(listGarageVehicles)).toMatchObject([{ lastRunAt: 1000 }]);
});

test("imported passes that predate the vehicle are no baseline for a verdict", async () => {
  const setupSnapshotId = await garage.database.write((transaction) =>
    resolveSetupId(transaction, garage.vehicleId, 0),
  );
  for (const finishElapsedMs of [2490, 2500, 2510])
    await garage.insertResult({ setupSnapshotId, finishElapsedMs });
  await garage.insertPasses([2090, 2100, 2110]);

  expect((await loadPage()).setupHistory).toMatchObject([
    { previousSetup: null, previousGoodPassCount: 0 },
    { isUnknown: true },
  ]);
});
