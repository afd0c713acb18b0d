import { applyLongNames, loadDemoSeason } from "../../../dev/demoSeason/loadDemoSeason";
import { getVehiclePage } from "../../../src/services/garage/garageQueries";
import { buildSettingSweep, findSweptField } from "../../../src/services/garage/settingSweep";
import { formatShortResult } from "../../../src/services/headToHead/raceResult";
import { getTrackClockOffset } from "../../../src/services/tracks/clockOffset";
import { listAllRuns, openTestDatabase } from "../../fixtures/records";

const NOW_MS = new Date("2027-01-09T00:05").getTime();

let database;
let runs;

beforeAll(async () => {
  ({ database } = await openTestDatabase({ getEpochMs: () => NOW_MS }));
  await loadDemoSeason(database);
  runs = await listAllRuns(database);
});

test("the season has every mode", () => {
  expect(new Set(runs.map((run) => run.mode))).toEqual(
    new Set(["drag", "testTune", "race", "h2h", "speedRun"]),
  );
});

test("the season has each kind of bad run", () => {
  expect(new Set(runs.map((run) => `${run.status} ${run.quality}`))).toEqual(
    new Set(["saved good", "saved degraded", "saved incomplete", "failed incomplete"]),
  );
});

test("the season has each kind of event on a pass with an ET", () => {
  const events = runs.filter((run) => run.finishElapsedMs !== null).flatMap((run) => run.events);

  expect(events.map((event) => event.type).sort()).toEqual([
    "driveLoss",
    "lift",
    "noseUp",
    "offLine",
  ]);
});

test("the season has wins and losses against two opponents, and an aborted race", () => {
  const sessions = runs.map((run) => run.session).filter(Boolean);

  expect(new Set(sessions.map(formatShortResult))).toEqual(
    new Set(["Won vs Sam", "Lost vs Sam", "No result vs Sam", "Won vs Riley", "Lost vs Riley"]),
  );
});

test.each(["sportsman", "pro", "instant"])("Alex has a trend on the %s tree", (treeType) => {
  const starts = runs.filter((run) => run.driver.name === "Alex" && run.treeType === treeType);

  expect(starts.length).toBeGreaterThanOrEqual(3);
});

test("Blue Nova's setups get every verdict", async () => {
  const { vehicleId } = runs.find((run) => run.vehicle.name === "Blue Nova");

  const { setupHistory } = await database.read((reader) =>
    getVehiclePage(reader, { vehicleId, setupLimit: 10 }),
  );

  expect(new Set(setupHistory.map((entry) => entry.comparison.verdict))).toEqual(
    new Set(["quicker", "slower", "withinVariation", "needsMorePasses"]),
  );
});

test("Blue Nova's launch power was swept over five values, of which 32% is quickest", async () => {
  const { vehicleId } = runs.find((run) => run.vehicle.name === "Blue Nova");
  const { trackPasses } = await database.read((reader) => getVehiclePage(reader, { vehicleId }));

  const { points, quickest } = buildSettingSweep(trackPasses, findSweptField(trackPasses));

  expect(points.map(({ value }) => value)).toEqual([28, 30, 32, 34, 36]);
  expect(quickest.value).toBe(32);
});

test("the season has two named tracks", () => {
  expect(new Set(runs.map((run) => run.track.name))).toEqual(
    new Set(["Mill Road", "Old Airfield"]),
  );
});

test("Mill Road's beams have a known offset", async () => {
  const { meanMs } = await database.read((reader) => getTrackClockOffset(reader, runs[0].trackId));

  expect(meanMs).toBeGreaterThan(20);
});

test("the season has a spun pass that does not count", () => {
  expect(runs.filter((run) => run.isExcluded)).toMatchObject([{ tags: ["spun"], quality: "good" }]);
});

test("the last of five race days is today, even just after midnight", () => {
  expect([...new Set(runs.map((run) => new Date(run.startedAt).getDate()))]).toEqual([
    5, 12, 26, 2, 9,
  ]);
});

test("loading the season again changes nothing", async () => {
  const runsBefore = await listAllRuns(database);

  await loadDemoSeason(database);

  expect(await listAllRuns(database)).toEqual(runsBefore);
});

test("every long name has 40 characters", async () => {
  await applyLongNames(database);

  const names = (await listAllRuns(database))
    .flatMap((run) => [
      run.driver.name,
      run.vehicle.name,
      run.session?.opponent.name,
      run.session?.opponent.vehicleName,
    ])
    .filter(Boolean);
  expect(new Set(names.map((name) => name.length))).toEqual(new Set([40]));
});
