import { setRunExcluded, setRunTag } from "../../../src/services/corrections/runCorrections";
import { getHistoryPage } from "../../../src/services/history/historyQueries";
import { getDriverProfile } from "../../../src/services/storage/driverStatsRepository";
import { getTotalsSince } from "../../../src/services/storage/historyRepository";
import { getBestRun } from "../../../src/services/storage/personalBests";
import { createGarageHarness } from "../../fixtures/garageHarness";
import { listAllRuns } from "../../fixtures/records";

let garage;
let quickestRun;

const excludeQuickestRun = (isExcluded = true) =>
  garage.database.write((transaction) =>
    setRunExcluded(transaction, { runId: quickestRun.id, isExcluded }),
  );
const loadBestRun = () =>
  garage.database.read((reader) =>
    getBestRun(reader, { vehicleId: garage.vehicleId, mode: "drag" }),
  );
const loadDayTotals = () =>
  garage.database.read((reader) =>
    getTotalsSince(reader, { vehicleId: garage.vehicleId, startAt: 0 }),
  );
const loadProfile = () =>
  garage.database.read((reader) => getDriverProfile(reader, garage.driverId));

beforeEach(async () => {
  garage = await createGarageHarness();
  quickestRun = await garage.insertResult({ finishElapsedMs: 1900, reactionMs: 10 });
  await garage.insertResult({ finishElapsedMs: 2100, reactionMs: 100 });
  await garage.insertResult({ finishElapsedMs: 2150, reactionMs: 200 });
});

test("an excluded pass is no personal best", async () => {
  await excludeQuickestRun();

  expect((await loadBestRun()).finishElapsedMs).toBe(2100);
});

test("a pass that counts again takes the best back", async () => {
  await excludeQuickestRun();

  await excludeQuickestRun(false);

  expect((await loadBestRun()).finishElapsedMs).toBe(1900);
});

test("an excluded pass is not in the day's average", async () => {
  await excludeQuickestRun();

  expect((await loadDayTotals()).meanElapsedMs).toBe(2125);
});

test("an excluded pass is not in the driver's reactions", async () => {
  await excludeQuickestRun();

  expect(await loadProfile()).toMatchObject({ bestReactionMs: 100, meanReactionMs: 150 });
});

test("an excluded pass stays in History, but is not the day's best", async () => {
  await excludeQuickestRun();

  const { runs, days } = await garage.database.read(getHistoryPage);

  expect([runs.length, days[0].bestElapsedMs]).toEqual([3, 2100]);
});

test("History, the Race tab and the driver's profile give the same pass count", async () => {
  await excludeQuickestRun();
  await garage.insertResult({ status: "failed" });
  await garage.insertResult({ quality: "incomplete" });
  await garage.insertResult({ status: "recording" });

  const { days } = await garage.database.read(getHistoryPage);

  expect([
    days[0].runCount,
    (await loadDayTotals()).passCount,
    (await loadProfile()).passCount,
  ]).toEqual([5, 5, 5]);
});

test("tags are set and cleared one at a time", async () => {
  for (const [tag, isSet] of [
    ["lifted", true],
    ["wheelie", true],
    ["spun", true],
    ["wheelie", false],
  ])
    await garage.database.write((transaction) =>
      setRunTag(transaction, { runId: quickestRun.id, tag, isSet }),
    );

  expect((await listAllRuns(garage.database))[0].tags).toEqual(["spun", "lifted"]);
});
