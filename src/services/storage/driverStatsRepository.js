import { TREE_TYPES } from "../../constants/runs";
import { listDrivers } from "./driverRepository";
import { getRecord } from "./records";
import { IS_COUNTED_RUN, IS_FINISHED_RUN } from "./runConditions";
import { DRIVERS } from "./tables";

/**
 * @typedef {object} OpponentRecord A driver's decided races against one opponent.
 * @property {string} name
 * @property {string | null} racingNumber
 * @property {number} winCount
 * @property {number} lossCount
 * @property {string} lastRunId The driver's run in the latest of those races.
 * @property {number} lastRacedAt Epoch ms.
 */

const TREND_START_COUNT = 30;

const FROM_DRIVER_RUNS =
  "FROM runs INDEXED BY driverReactions WHERE driverId = ? AND status = 'saved' AND isExcluded = 0";
const IS_COUNTED_START = `${IS_COUNTED_RUN} AND redLight = 0 AND reactionMs IS NOT NULL`;

/** Separate subqueries let SQLite count index entries and seek the minimum without reading values. */
const attachTotals = async (reader, driver) => ({
  ...driver,
  ...(await reader.getFirst(
    `SELECT (SELECT COUNT(*) FROM runs INDEXED BY runsByDriverStatus
         WHERE driverId = ? AND ${IS_FINISHED_RUN}) AS passCount,
       (SELECT MIN(reactionMs) ${FROM_DRIVER_RUNS} AND ${IS_COUNTED_START}) AS bestReactionMs`,
    [driver.id, driver.id],
  )),
});

const getStartStats = (reader, driverId) =>
  reader.getFirst(
    `SELECT AVG(redLight) AS redLightRate,
       AVG(reactionMs) FILTER (WHERE ${IS_COUNTED_START}) AS meanReactionMs
     ${FROM_DRIVER_RUNS} AND reactionMs IS NOT NULL`,
    [driverId],
  );

const selectFirstStartTime = (condition) =>
  `SELECT MIN(startedAt) FROM runs INDEXED BY runsByDriver
   WHERE driverId = ?1 AND ${IS_FINISHED_RUN} AND ${condition}`;

/** The next local midnight, in epoch ms. */
const NEXT_DAY_START = `1000 * unixepoch(days.firstAt / 1000, 'unixepoch', 'localtime',
  'start of day', '+1 day', 'utc')`;

/** Seeks the first run of each local day, so that the cost follows the days and not the runs. */
const countRaceDays = async (reader, driverId) => {
  const { dayCount } = await reader.getFirst(
    `WITH RECURSIVE days (firstAt) AS (
       ${selectFirstStartTime("TRUE")}
       UNION
       SELECT (${selectFirstStartTime(`startedAt >= ${NEXT_DAY_START}`)}) FROM days
     )
     SELECT COUNT(firstAt) AS dayCount FROM days`,
    [driverId],
  );
  return dayCount;
};

/** Returns { [treeType]: [{ id, startedAt, reactionMs }] }: the latest counted starts, oldest first. */
const getReactionTrends = async (reader, driverId) => {
  const trends = {};
  for (const treeType of Object.keys(TREE_TYPES)) {
    const starts = await reader.getAll(
      `SELECT id, startedAt, reactionMs FROM runs INDEXED BY countedStarts
       WHERE driverId = ? AND treeType = ? AND ${IS_COUNTED_START}
       ORDER BY startedAt DESC LIMIT ?`,
      [driverId, treeType, TREND_START_COUNT],
    );
    trends[treeType] = starts.reverse();
  }
  return trends;
};

/**
 * Returns an OpponentRecord for each name and racing number, most recently raced first. The inner
 * query groups by racer and vehicle, so that each name is parsed once. Beside MAX, SQLite takes the
 * bare columns from the row that holds the maximum.
 */
const listOpponentRecords = (reader, driverId) =>
  reader.getAll(
    `SELECT opponent ->> 'name' AS name, opponent ->> 'racingNumber' AS racingNumber,
       SUM(wins) AS winCount, SUM(decidedRaces - wins) AS lossCount,
       lastRunId, MAX(lastStartedAt) AS lastRacedAt
     FROM (
       SELECT opponent, COUNT(*) AS decidedRaces,
         SUM((result ->> 'winnerLane' = laneHost) = isHost) AS wins,
         runs.id AS lastRunId, MAX(startedAt) AS lastStartedAt
       FROM runs INDEXED BY runsByDriverMode JOIN h2hSessions ON h2hSessions.id = h2hSessionId
       WHERE driverId = ? AND mode = 'h2h' AND result ->> 'winnerLane' IS NOT NULL
       GROUP BY opponent
     )
     GROUP BY name COLLATE NOCASE, racingNumber COLLATE NOCASE ORDER BY lastRacedAt DESC`,
    [driverId],
  );

/** Returns each driver with passCount and bestReactionMs. */
export const listDriverSummaries = async (reader) => {
  const drivers = await listDrivers(reader);
  return Promise.all(drivers.map((driver) => attachTotals(reader, driver)));
};

/** Returns everything that the driver's page shows, or null when the driver is deleted. */
export const getDriverProfile = async (reader, driverId) => {
  const driver = await getRecord(reader, DRIVERS, driverId);
  if (driver === null || driver.deletedAt !== null) return null;

  return {
    ...(await attachTotals(reader, driver)),
    ...(await getStartStats(reader, driverId)),
    raceDayCount: await countRaceDays(reader, driverId),
    reactionTrends: await getReactionTrends(reader, driverId),
    opponentRecords: await listOpponentRecords(reader, driverId),
  };
};
