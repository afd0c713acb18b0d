import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfDay } from "date-fns/endOfDay";
import { endOfMonth } from "date-fns/endOfMonth";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { clampValue } from "../../utils/interpolation";
import {
  filterRaceDays,
  getPassNumbers,
  getRunDateRange,
  listRunsAfterCursor,
} from "../storage/historyRepository";
import { listBestRunIds } from "../storage/personalBests";
import { getRecord } from "../storage/records";
import { H2H_SESSIONS } from "../storage/tables";
import { listDaySummaries } from "./daySummaries";
import { getSetupChangesByRunId } from "./setupChanges";

/**
 * @typedef {object} HistoryFilters Each property is undefined while it is not applied.
 * @property {string} [mode]
 * @property {string} [driverId]
 * @property {string} [vehicleId]
 * @property {string} [trackId]
 * @property {number} [untilDayAt] The list starts at the local day that holds this epoch ms.
 */

/**
 * @typedef {object} HistoryRun A row of the runs table, with these additions.
 * @property {string} driverName
 * @property {string} vehicleName
 * @property {number | null} sixFootElapsedMs
 * @property {number} dayStartAt Local midnight, in epoch ms.
 * @property {number} passNumber
 * @property {boolean} isPersonalBest
 * @property {import("../setups/setupTypes").SetupChange[]} setupChanges Made before this run.
 * @property {object | null} session Its h2hSessions record.
 */

const PAGE_RUN_COUNT = 30;

/** A cursor is the [startedAt, id] of the last run read; this one precedes the list's first run. */
const getFirstCursor = ({ untilDayAt }) => [
  untilDayAt ? endOfDay(untilDayAt).getTime() + 1 : Number.MAX_SAFE_INTEGER,
  "",
];

const listPageRuns = async (reader, filters, cursor) => {
  const runs = await listRunsAfterCursor(reader, { filters, cursor, limit: PAGE_RUN_COUNT });
  const bestRunIds = await listBestRunIds(reader, runs);
  const passNumbers = await getPassNumbers(reader, runs);
  const setupChanges = await getSetupChangesByRunId(reader, filters, runs);
  return Promise.all(
    runs.map(async (run) => ({
      ...run,
      dayStartAt: startOfDay(run.startedAt).getTime(),
      passNumber: passNumbers.get(run.id),
      isPersonalBest: bestRunIds.includes(run.id),
      setupChanges: setupChanges.get(run.id),
      session: run.h2hSessionId && (await getRecord(reader, H2H_SESSIONS, run.h2hSessionId)),
    })),
  );
};

/**
 * Returns { runs, days, nextCursor }: the HistoryRuns after `cursor`, newest first, and a DaySummary
 * for each of their days. The first page needs no cursor, and the last has a nextCursor of null.
 */
export const getHistoryPage = async (reader, { filters = {}, cursor } = {}) => {
  const runs = await listPageRuns(reader, filters, cursor ?? getFirstCursor(filters));
  const dayStartTimes = runs.map((run) => run.dayStartAt);
  const lastRun = runs[PAGE_RUN_COUNT - 1];
  return {
    runs,
    days: await listDaySummaries(reader, filters, dayStartTimes),
    nextCursor: lastRun ? [lastRun.startedAt, lastRun.id] : null,
  };
};

/**
 * Returns { dayStartTimes, raceDayStartTimes, hasEarlierRuns, hasLaterRuns } of the month nearest to
 * monthAt between the first and the last matching run, or null when no run matches. It ignores
 * filters.untilDayAt, so that the calendar also leads to later days.
 */
export const getHistoryMonth = async (reader, { filters = {}, monthAt = Infinity } = {}) => {
  const { firstRunAt, lastRunAt } = await getRunDateRange(reader, filters);
  if (firstRunAt === null) return null;

  const start = startOfMonth(clampValue(monthAt, firstRunAt, lastRunAt));
  const end = endOfMonth(start);
  const days = eachDayOfInterval({ start, end });
  return {
    dayStartTimes: days.map((day) => day.getTime()),
    raceDayStartTimes: await filterRaceDays(reader, filters, days),
    hasEarlierRuns: firstRunAt < start.getTime(),
    hasLaterRuns: lastRunAt > end.getTime(),
  };
};
