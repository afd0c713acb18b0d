import { RUN_MODES } from "../../constants/runs";
import { findFinishSplit } from "../runs/splits";
import { createRecord, getRecord, insertRecords, selectRecords, updateRecord } from "./records";
import { getSetup } from "./setupRepository";
import {
  DRIVERS,
  H2H_SESSIONS,
  RUN_STATS,
  RUNS,
  SAMPLE_FIELDS,
  SAMPLES,
  SPLITS,
  TRACKS,
  VEHICLES,
} from "./tables";
import { assignRunTrack } from "./trackRepository";

export const listUnfinishedRuns = (reader) =>
  selectRecords(reader, RUNS, "WHERE status <> 'saved' AND status <> 'failed'");

export const listSplits = (reader, runId) =>
  reader.getAll(
    "SELECT distanceFt, elapsedMs, speedKmh FROM splits WHERE runId = ? ORDER BY distanceFt",
    [runId],
  );

export const getRunStats = (reader, runId) =>
  reader.getFirst(
    "SELECT maxSpeedKmh, peakAccelG, elevationChangeM, distanceM FROM runStats WHERE runId = ?",
    [runId],
  );

export const listSamples = (reader, runId) =>
  reader.getAll(`SELECT ${SAMPLE_FIELDS.join(", ")} FROM samples WHERE runId = ? ORDER BY tMs`, [
    runId,
  ]);

export const hasStoredSamples = async (reader, runId) =>
  Boolean(await reader.getFirst("SELECT tMs FROM samples WHERE runId = ? LIMIT 1", [runId]));

/** Returns the run with its driver, vehicle, setup, track, session, splits and stats (no samples), or null. */
export const getRunDetails = async (reader, runId) => {
  const run = await getRecord(reader, RUNS, runId);
  if (run === null) return null;
  const [driver, vehicle, setup, track, session, splits, stats] = await Promise.all([
    getRecord(reader, DRIVERS, run.driverId),
    getRecord(reader, VEHICLES, run.vehicleId),
    getSetup(reader, run.setupSnapshotId),
    getRecord(reader, TRACKS, run.trackId),
    getRecord(reader, H2H_SESSIONS, run.h2hSessionId),
    listSplits(reader, runId),
    getRunStats(reader, runId),
  ]);
  return { ...run, driver, vehicle, setup, track, session, splits, stats };
};

export const insertRunRecords = (transaction, table, runId, records) =>
  insertRecords(
    transaction,
    table,
    records.map((record) => ({ ...record, runId })),
  );

/** Replaces the run's splits, stats and samples. `stats` may be null; omitted samples stay. */
export const replaceRunData = async (transaction, runId, { splits, stats, samples }) => {
  const recordsByTable = [
    [SPLITS, splits],
    [RUN_STATS, stats ? [stats] : []],
    ...(samples ? [[SAMPLES, samples]] : []),
  ];
  for (const [table, records] of recordsByTable) {
    await transaction.run(`DELETE FROM ${table.name} WHERE runId = ?`, [runId]);
    await insertRunRecords(transaction, table, runId, records);
  }
};

/** Returns the values of the run's two indexed result columns. */
export const deriveResultColumns = (mode, { splits, stats }) => ({
  finishElapsedMs: findFinishSplit({ splits })?.elapsedMs ?? null,
  resultSpeedKmh:
    (RUN_MODES[mode].hasSplits ? findFinishSplit({ splits })?.speedKmh : stats?.maxSpeedKmh) ??
    null,
});

/** Stores an analyzeRun result on an existing run. With a failureReason the run is `failed`. */
export const saveRunAnalysis = async (transaction, run, analysis, failureReason = null) => {
  await updateRecord(transaction, RUNS, run.id, {
    ...analysis,
    ...deriveResultColumns(run.mode, analysis),
    status: failureReason ? "failed" : "saved",
    failureReason,
  });
  await replaceRunData(transaction, run.id, analysis);
  await assignRunTrack(transaction, run.id);
};

/** Creates a saved run from its column values and an analyzeRun result, and returns its id. */
export const createAnalyzedRun = async (transaction, fields, analysis) => {
  const run = await createRecord(transaction, RUNS, { ...fields, status: "processing" });
  await saveRunAnalysis(transaction, run, analysis);
  return run.id;
};

export const updateRunNotes = (transaction, { runId, notes }) =>
  updateRecord(transaction, RUNS, runId, { notes });

/** Deletes the runs with their data, and each finished Head-to-Head session left without a run. */
export const deleteRuns = async (transaction, runIds) => {
  await transaction.run("DELETE FROM runs WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(runIds),
  ]);
  await transaction.run(
    `DELETE FROM h2hSessions WHERE state IN ('complete', 'aborted')
     AND NOT EXISTS (SELECT 1 FROM runs WHERE h2hSessionId = h2hSessions.id)`,
  );
};
