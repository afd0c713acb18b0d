import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import { IS_GOOD_PASS, IS_GOOD_SPEED_RUN, listBestRunIds } from "./personalBests";
import { getRecord, parseRow, selectRecords } from "./records";
import { IS_FINISHED_RUN } from "./runRepository";
import { DRIVERS, H2H_SESSIONS, RUNS, VEHICLES } from "./tables";

const PAGE_RUN_COUNT = 30;
const FILTER_COLUMNS = ["mode", "driverId", "vehicleId"];

/** A cursor is the [startedAt, id] of the last run read; this one precedes every run. */
export const FIRST_PAGE_CURSOR = [Number.MAX_SAFE_INTEGER, ""];

const buildCondition = (filters) => {
  const columns = FILTER_COLUMNS.filter((column) => filters[column]);
  return {
    sql: [IS_FINISHED_RUN, ...columns.map((column) => `runs.${column} = ?`)].join(" AND "),
    parameters: columns.map((column) => filters[column]),
  };
};

const listPageRuns = async (reader, condition, cursor) => {
  const rows = await reader.getAll(
    `SELECT runs.*, (SELECT name FROM vehicles WHERE id = runs.vehicleId) AS vehicleName FROM runs
     WHERE ${condition.sql} AND (startedAt, id) < (?, ?)
     ORDER BY startedAt DESC, id DESC LIMIT ${PAGE_RUN_COUNT}`,
    [...condition.parameters, ...cursor],
  );
  const bestRunIds = await listBestRunIds(reader, rows);
  return Promise.all(
    rows.map(async (row) => ({
      ...parseRow(RUNS, row),
      dayStartAt: startOfDay(row.startedAt).getTime(),
      isPersonalBest: bestRunIds.includes(row.id),
      session: row.h2hSessionId && (await getRecord(reader, H2H_SESSIONS, row.h2hSessionId)),
    })),
  );
};

/** Totals whole local days, including their runs on other pages. CROSS JOIN fixes the join order. */
const listDayTotals = (reader, condition, dayStartTimes) => {
  const ranges = dayStartTimes.map((dayStartAt) => [dayStartAt, endOfDay(dayStartAt).getTime()]);
  return reader.getAll(
    `SELECT day.value ->> 0 AS dayStartAt, COUNT(*) AS runCount,
       MIN(finishElapsedMs) FILTER (WHERE ${IS_GOOD_PASS}) AS bestElapsedMs,
       MAX(resultSpeedKmh) FILTER (WHERE ${IS_GOOD_SPEED_RUN}) AS bestSpeedKmh
     FROM json_each(?) AS day CROSS JOIN runs
     WHERE startedAt BETWEEN day.value ->> 0 AND day.value ->> 1 AND ${condition.sql}
     GROUP BY day.key`,
    [JSON.stringify(ranges), ...condition.parameters],
  );
};

/**
 * Returns { runs, days, nextCursor }: the runs after `cursor`, newest first, and their days' totals.
 * `filters` may hold mode, driverId and vehicleId. nextCursor is null on the last page.
 */
export const getHistoryPage = async (reader, { filters = {}, cursor = FIRST_PAGE_CURSOR } = {}) => {
  const condition = buildCondition(filters);
  const runs = await listPageRuns(reader, condition, cursor);
  const dayStartTimes = [...new Set(runs.map((run) => run.dayStartAt))];
  const lastRun = runs[PAGE_RUN_COUNT - 1];
  return {
    runs,
    days: await listDayTotals(reader, condition, dayStartTimes),
    nextCursor: lastRun ? [lastRun.startedAt, lastRun.id] : null,
  };
};

const listFilterRecords = (reader, table, runColumn) =>
  selectRecords(
    reader,
    table,
    `WHERE deletedAt IS NULL OR EXISTS (SELECT 1 FROM runs WHERE ${runColumn} = ${table.name}.id)
     ORDER BY deletedAt IS NOT NULL, createdAt, rowid`,
  );

/** Returns { drivers, vehicles }, including the deleted ones that still have runs. */
export const getFilterChoices = async (reader) => ({
  drivers: await listFilterRecords(reader, DRIVERS, "driverId"),
  vehicles: await listFilterRecords(reader, VEHICLES, "vehicleId"),
});
