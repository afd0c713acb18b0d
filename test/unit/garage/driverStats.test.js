import { getDriverProfile } from "../../../src/services/storage/driverStatsRepository";
import { createRecord } from "../../../src/services/storage/records";
import { H2H_SESSIONS } from "../../../src/services/storage/tables";
import { createGarageHarness } from "../../fixtures/garageHarness";
import { buildSession } from "../../fixtures/headToHeadRecords";

const RILEY = { name: "Riley", racingNumber: null, vehicleName: "Gold Rush" };
const WIN = { peer: { elapsedMs: 2300 } };
const LOSS = { local: { elapsedMs: 2300 } };

let garage;

beforeEach(async () => {
  garage = await createGarageHarness();
});

const loadProfile = () =>
  garage.database.read((reader) => getDriverProfile(reader, garage.driverId));

const insertStart = (reactionMs, fields) =>
  garage.insertResult({
    mode: "race",
    treeType: "sportsman",
    reactionMs,
    redLight: reactionMs < 0,
    ...fields,
  });

const insertRace = async (sessionOptions) => {
  const session = await garage.database.write((transaction) =>
    createRecord(transaction, H2H_SESSIONS, buildSession(sessionOptions)),
  );
  return insertStart(150, { mode: "h2h", h2hSessionId: session.id });
};

const loadTrend = async (treeType) =>
  (await loadProfile()).reactionTrends[treeType].map((start) => start.reactionMs);

test("best and mean reaction exclude red lights and degraded runs", async () => {
  await insertStart(100);
  await insertStart(200);
  await insertStart(-120);
  await insertStart(10, { quality: "degraded" });

  expect(await loadProfile()).toMatchObject({ bestReactionMs: 100, meanReactionMs: 150 });
});

test("the red-light rate covers every tree start and no other pass", async () => {
  await insertStart(100);
  await insertStart(-120, { quality: "incomplete" });
  await garage.insertResult({ mode: "drag" });

  expect(await loadProfile()).toMatchObject({ passCount: 3, redLightRate: 0.5 });
});

test("a driver without passes has no statistics", async () => {
  expect(await loadProfile()).toMatchObject({
    raceDayCount: 0,
    redLightRate: null,
    bestReactionMs: null,
    meanReactionMs: null,
    reactionTrends: { sportsman: [], pro: [], instant: [] },
    opponentRecords: [],
  });
});

test("race days are local days, also across a change of daylight saving time", async () => {
  for (const time of ["11-06T00:00", "11-06T23:59", "11-07T00:00", "11-07T23:30", "12-01T12:00"])
    await garage.insertResult({ startedAt: new Date(`2027-${time}`).getTime() });

  expect(await loadProfile()).toMatchObject({ passCount: 5, raceDayCount: 3 });
});

test("a tree's trend holds its counted green lights, oldest first", async () => {
  await insertStart(200);
  await insertStart(300, { treeType: "pro" });
  await insertStart(-40);
  await insertStart(50, { isExcluded: true });
  await insertStart(60, { quality: "degraded" });
  await insertStart(120);

  expect([await loadTrend("sportsman"), await loadTrend("pro")]).toEqual([[200, 120], [300]]);
});

test("a trend holds the latest 30 starts", async () => {
  for (let reactionMs = 101; reactionMs <= 132; reactionMs += 1) await insertStart(reactionMs);

  const trend = await loadTrend("sportsman");

  expect([trend.length, trend[0], trend.at(-1)]).toEqual([30, 103, 132]);
});

test("the record is by opponent, with the most recent one first", async () => {
  await insertRace(WIN);
  await insertRace(LOSS);
  const lastRunAgainstSam = await insertRace(WIN);
  await insertRace({ ...LOSS, opponent: RILEY });

  expect((await loadProfile()).opponentRecords).toMatchObject([
    { name: "Riley", racingNumber: null, winCount: 0, lossCount: 1 },
    { name: "Sam", racingNumber: "7", winCount: 2, lossCount: 1, lastRunId: lastRunAgainstSam.id },
  ]);
});

test("an opponent with two cars has one record", async () => {
  await insertRace({ ...WIN, opponent: RILEY });
  await insertRace({ ...LOSS, opponent: { ...RILEY, vehicleName: "Spare" } });

  expect((await loadProfile()).opponentRecords).toMatchObject([{ winCount: 1, lossCount: 1 }]);
});

test.each([
  [true, "right"],
  [false, "left"],
  [false, "right"],
])("a win with isHost=%s and laneHost=%s is a win", async (isHost, laneHost) => {
  await insertRace({ ...WIN, isHost, laneHost });

  expect((await loadProfile()).opponentRecords).toMatchObject([{ winCount: 1, lossCount: 0 }]);
});

test("a race without a winner is in no record", async () => {
  await insertRace({ ...WIN, state: "aborted" });
  await insertRace({ peer: { elapsedMs: 2105 } });

  expect((await loadProfile()).opponentRecords).toEqual([]);
});
