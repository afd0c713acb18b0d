import { range } from "d3-array";
import { buildTrendChart } from "../../../src/screens/garage/trendChart";
import { listGarageVehicles } from "../../../src/services/garage/garageQueries";
import { resolveSetupId } from "../../../src/services/setups/historicalSetup";
import { createRecord } from "../../../src/services/storage/records";
import { TRACKS } from "../../../src/services/storage/tables";
import { createGarageHarness } from "../../fixtures/garageHarness";

let garage;

beforeEach(async () => {
  garage = await createGarageHarness();
});

test("a vehicle without runs has one setup and no results", async () => {
  expect(await garage.loadPage()).toMatchObject({
    bestPass: null,
    bestSpeedRun: null,
    bestTrapSpeedKmh: null,
    consistencyMs: null,
    trackPasses: [],
    setupHistory: [{ runCount: 0, previousSetup: null }],
    hasEarlierSetups: false,
  });
});

test("the best trap speed comes from any good pass, and never from a Speed Run", async () => {
  await garage.insertResult({ finishElapsedMs: 2100, resultSpeedKmh: 110 });
  await garage.insertResult({ finishElapsedMs: 2200, resultSpeedKmh: 115 });
  await garage.insertResult({ quality: "degraded", resultSpeedKmh: 140 });
  await garage.insertResult({ mode: "speedRun", finishElapsedMs: null, resultSpeedKmh: 160 });

  expect((await garage.loadPage()).bestTrapSpeedKmh).toBe(115);
});

test("a setup's best and mean ET use only counted passes", async () => {
  await garage.insertResult({ isExcluded: true, finishElapsedMs: 1400 });
  await garage.insertPasses([2100, 2140]);
  await garage.insertResult({ quality: "degraded", finishElapsedMs: 1500 });
  await garage.insertResult({ status: "failed", finishElapsedMs: 1600 });

  expect((await garage.loadPage()).setupHistory).toMatchObject([
    { runCount: 5, countedPassCount: 2, bestElapsedMs: 2100, meanElapsedMs: 2120 },
  ]);
});

test("the plot holds the newest 80 passes, oldest first", async () => {
  await garage.insertPasses(range(2001, 2086));

  const { trackPasses } = await garage.loadPage();

  expect(trackPasses.map((pass) => pass.finishElapsedMs)).toEqual(range(2006, 2086));
});

describe("with passes at two tracks and without one", () => {
  const listPlottedTimesMs = async (options) =>
    (await garage.loadPage(options)).trackPasses.map((pass) => pass.finishElapsedMs);

  beforeEach(async () => {
    await garage.database.write(async (transaction) => {
      for (const id of ["north", "south", "unvisited"])
        await createRecord(transaction, TRACKS, { id, lat: 1, lon: 1 });
    });
    await garage.insertPasses([2400]);
    await garage.insertPasses([2300], { trackId: "south" });
    await garage.insertPasses([2200], { trackId: "north" });
  });

  test("the plot offers each of them, most recent first", async () => {
    expect((await garage.loadPage()).tracks.map(({ id }) => id)).toEqual(["north", "south", null]);
  });

  test.each([
    [undefined, [2200]],
    ["south", [2300]],
    [null, [2400]],
    ["unvisited", [2200]],
  ])("the plot for trackId=%s holds %j", async (trackId, expectedTimesMs) => {
    expect(await listPlottedTimesMs({ trackId })).toEqual(expectedTimesMs);
  });
});

test("the trend marks each setup change between its two passes", async () => {
  await garage.insertPasses([2200, 2200]);
  await garage.editVehicle({ pinion: 24 });
  await garage.insertPasses([2150]);
  await garage.editVehicle({ tire: "Soft" });
  await garage.insertPasses([2100]);

  expect(buildTrendChart((await garage.loadPage()).trackPasses).xTicks).toEqual([
    { value: 1.5, label: "24T" },
    { value: 2.5, label: "Tires" },
  ]);
});

test("the vehicle page reads no samples", async () => {
  await garage.insertPasses([2090, 2100, 2110]);

  await garage.database.write((transaction) => transaction.run("DROP TABLE samples"));

  expect((await garage.loadPage()).bestPass.finishElapsedMs).toBe(2090);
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

  expect((await garage.loadPage()).setupHistory).toMatchObject([
    { previousSetup: null, comparison: null },
    { setup: { isUnknown: true }, countedPassCount: 3 },
  ]);
});
