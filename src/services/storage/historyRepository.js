import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import { isSpeedRun } from "../runs/runResults";
import { parseRow, selectFirstRecord, selectRecords } from "./records";
import {
  COUNTED_ELAPSED_MS,
  COUNTED_SPEED_KMH,
  IS_COUNTED_PASS,
  IS_COUNTED_SPEED_RUN,
  IS_FINISHED_RUN,
} from "./runConditions";
import { DRIVERS, RUNS, VEHICLES } from "./tables";
import { listTracks } from "./trackRepository";

const FILTER_COLUMNS = ["mode", "driverId", "vehicleId", "trackId"];

const buildCondition = (filters) => {
  const columns = FILTER_COLUMNS.filter((column) => filters[column]);
  return {
    sql: [IS_FINISHED_RUN, ...columns.map((column) => `runs.${column} = ?`)].join(" AND "),
    parameters: columns.map((column) => filters[column]),
  };
};

/** The runs of the days in one encodeDays parameter. CROSS JOIN fixes the join order. */
const DAY_RUNS = `json_each(?) AS day CROSS JOIN runs
  WHERE startedAt BETWEEN day.value ->> 0 AND day.value ->> 1`;

/** Returns the local days that hold `times` as JSON: one [first ms, last ms] pair a day. */
const encodeDays = (times) => {
  const dayStartTimes = new Set(times.map((time) => startOfDay(time).getTime()));
  return JSON.stringify(
    [...dayStartTimes].map((dayStartAt) => [dayStartAt, endOfDay(dayStartAt).getTime()]),
  );
};

/**
 * Lists the runs older than `cursor`, a [startedAt, id], newest first, each with its driverName,
 * vehicleName and sixFootElapsedMs.
 */
export const listRunsAfterCursor = async (reader, { filters, cursor, limit }) => {
  const condition = buildCondition(filters);
  const rows = await reader.getAll(
    `SELECT runs.*,
       (SELECT name FROM drivers WHERE id = runs.driverId) AS driverName,
       (SELECT name FROM vehicles WHERE id = runs.vehicleId) AS vehicleName,
       (SELECT elapsedMs FROM splits WHERE runId = runs.id AND distanceFt = 6) AS sixFootElapsedMs
     FROM runs WHERE ${condition.sql} AND (startedAt, id) < (?, ?)
     ORDER BY startedAt DESC, id DESC LIMIT ?`,
    [...condition.parameters, ...cursor, limit],
  );
  return rows.map((row) => parseRow(RUNS, row));
};

/**
 * Lists every matching run of the given days, newest first, as { id, dayStartAt, mode, vehicleId,
 * trackId, countedElapsedMs, countedSpeedKmh }. The last two are null unless the run is a counted
 * pass or a counted Speed Run.
 */
export const listDayRuns = (reader, filters, dayStartTimes) => {
  const condition = buildCondition(filters);
  return reader.getAll(
    `SELECT runs.id, day.value ->> 0 AS dayStartAt, mode, vehicleId, trackId,
       ${COUNTED_ELAPSED_MS} AS countedElapsedMs,
       ${COUNTED_SPEED_KMH} AS countedSpeedKmh
     FROM ${DAY_RUNS} AND ${condition.sql} ORDER BY startedAt DESC, runs.id DESC`,
    [encodeDays(dayStartTimes), ...condition.parameters],
  );
};

/** Returns the start time of each of `days` that has a matching run. */
export const filterRaceDays = async (reader, filters, days) => {
  const condition = buildCondition(filters);
  const rows = await reader.getAll(
    `SELECT day.value ->> 0 AS dayStartAt FROM json_each(?) AS day WHERE EXISTS (
       SELECT 1 FROM runs
       WHERE startedAt BETWEEN day.value ->> 0 AND day.value ->> 1 AND ${condition.sql})`,
    [encodeDays(days), ...condition.parameters],
  );
  return rows.map((row) => row.dayStartAt);
};

/** Returns { firstRunAt, lastRunAt } of the matching runs; both are null without one. */
export const getRunDateRange = (reader, filters) => {
  const condition = buildCondition(filters);
  const selectStart = (order) =>
    `(SELECT startedAt FROM runs WHERE ${condition.sql} ORDER BY startedAt ${order} LIMIT 1)`;
  return reader.getFirst(
    `SELECT ${selectStart("ASC")} AS firstRunAt, ${selectStart("DESC")} AS lastRunAt`,
    [...condition.parameters, ...condition.parameters],
  );
};

/**
 * Returns a Map from run id to pass number: the run's 1-based position among all finished runs of
 * its local day, whatever their driver, vehicle or mode. `runs` need an id and a startedAt.
 */
export const getPassNumbers = async (reader, runs) => {
  const rows = await reader.getAll(
    `SELECT runs.id, ROW_NUMBER() OVER (PARTITION BY day.key ORDER BY startedAt, runs.id) AS passNumber
     FROM ${DAY_RUNS} AND ${IS_FINISHED_RUN}`,
    [encodeDays(runs.map((run) => run.startedAt))],
  );
  return new Map(rows.map(({ id, passNumber }) => [id, passNumber]));
};

const listFilterRecords = (reader, table, runColumn) =>
  selectRecords(
    reader,
    table,
    `WHERE deletedAt IS NULL OR EXISTS (SELECT 1 FROM runs WHERE ${runColumn} = ${table.name}.id)
     ORDER BY deletedAt IS NOT NULL, createdAt, rowid`,
  );

/** Returns { drivers, vehicles, tracks }, including the deleted ones that still have runs. */
export const getFilterChoices = async (reader) => ({
  drivers: await listFilterRecords(reader, DRIVERS, "driverId"),
  vehicles: await listFilterRecords(reader, VEHICLES, "vehicleId"),
  tracks: await listTracks(reader),
});

/** Returns the vehicle's newest saved or failed run, or null. */
export const getLastRun = (reader, vehicleId) =>
  selectFirstRecord(
    reader,
    RUNS,
    `WHERE vehicleId = ? AND ${IS_FINISHED_RUN} ORDER BY startedAt DESC`,
    [vehicleId],
  );

/** Returns { passCount, meanElapsedMs } of the vehicle's runs since startAt. */
export const getTotalsSince = (reader, { vehicleId, startAt }) =>
  reader.getFirst(
    `SELECT COUNT(*) AS passCount, AVG(${COUNTED_ELAPSED_MS}) AS meanElapsedMs
     FROM runs WHERE vehicleId = ? AND startedAt >= ? AND ${IS_FINISHED_RUN}`,
    [vehicleId, startAt],
  );

export const getPreviousCountedRun = (reader, run) =>
  selectFirstRecord(
    reader,
    RUNS,
    `INDEXED BY runsByVehicle WHERE vehicleId = ? AND startedAt < ?
     AND ${isSpeedRun(run) ? IS_COUNTED_SPEED_RUN : IS_COUNTED_PASS} ORDER BY startedAt DESC`,
    [run.vehicleId, run.startedAt],
  );

export const getPreviousPass = (reader, { vehicleId, startedAt }) =>
  selectFirstRecord(
    reader,
    RUNS,
    "WHERE vehicleId = ? AND startedAt < ? AND status = 'saved' AND finishElapsedMs IS NOT NULL ORDER BY startedAt DESC",
    [vehicleId, startedAt],
  );
