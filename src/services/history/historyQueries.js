import { startOfDay } from "date-fns/startOfDay";
import { listDayTotals, listRunsAfterCursor } from "../storage/historyRepository";
import { listBestRunIds } from "../storage/personalBests";
import { getRecord } from "../storage/records";
import { H2H_SESSIONS } from "../storage/tables";

const PAGE_RUN_COUNT = 30;

/** A cursor is the [startedAt, id] of the last run read; this one precedes every run. */
export const FIRST_PAGE_CURSOR = [Number.MAX_SAFE_INTEGER, ""];

const listPageRuns = async (reader, filters, cursor) => {
  const runs = await listRunsAfterCursor(reader, { filters, cursor, limit: PAGE_RUN_COUNT });
  const bestRunIds = await listBestRunIds(reader, runs);
  return Promise.all(
    runs.map(async (run) => ({
      ...run,
      dayStartAt: startOfDay(run.startedAt).getTime(),
      isPersonalBest: bestRunIds.includes(run.id),
      session: run.h2hSessionId && (await getRecord(reader, H2H_SESSIONS, run.h2hSessionId)),
    })),
  );
};

/**
 * Returns { runs, days, nextCursor }: the runs after `cursor`, newest first, and their days' totals.
 * `filters` may hold mode, driverId, vehicleId and trackId. nextCursor is null on the last page.
 */
export const getHistoryPage = async (reader, { filters = {}, cursor = FIRST_PAGE_CURSOR } = {}) => {
  const runs = await listPageRuns(reader, filters, cursor);
  const dayStartTimes = [...new Set(runs.map((run) => run.dayStartAt))];
  const lastRun = runs[PAGE_RUN_COUNT - 1];
  return {
    runs,
    days: await listDayTotals(reader, filters, dayStartTimes),
    nextCursor: lastRun ? [lastRun.startedAt, lastRun.id] : null,
  };
};
