import { greatest, max } from "d3-array";
import { MAX_LIVE_GAP_MS } from "../../constants/timing";
import { insertAppRecording } from "../storage/appRecordingRepository";
import { saveLogger } from "../storage/loggerRepository";
import { createRecord, getRecord } from "../storage/records";
import {
  deleteRuns,
  listSamples,
  listUnfinishedRuns,
  saveRunAnalysis,
} from "../storage/runRepository";
import { RUNS } from "../storage/tables";
import { getCurrentSetup } from "../storage/vehicleRepository";
import { analyzeRun } from "../timing/analyzeRun";

/** Writes the run with status `recording`, before the logger is told to record. */
export const createArmedRun = async (transaction, fields) => {
  const setup = await getCurrentSetup(transaction, fields.vehicleId);
  const run = await createRecord(transaction, RUNS, {
    ...fields,
    setupSnapshotId: setup.id,
    status: "recording",
    startedAt: transaction.timestamp,
  });
  await insertAppRecording(transaction, run);
  await saveLogger(transaction, { id: run.loggerId, lastCalibratedAt: transaction.timestamp });
  return run;
};

/** Distance cannot be summed across a lost link, so only one uninterrupted part is timed. */
const selectFastestPart = (liveSamples) => {
  const parts = [];
  liveSamples.forEach((sample, index) => {
    if (index === 0 || sample.tMs - liveSamples[index - 1].tMs > MAX_LIVE_GAP_MS) parts.push([]);
    parts.at(-1).push(sample);
  });
  return greatest(parts, (samples) => max(samples, (sample) => sample.speedMs)) ?? [];
};

const isAwaitingDownload = (run) =>
  run !== null && run.status !== "saved" && run.failureReason !== "recordingMissing";

/** Marks an unsaved run failed and keeps its live samples as the partial data. */
export const failRun = async (transaction, runId, failureReason) => {
  const run = await getRecord(transaction, RUNS, runId);
  if (!isAwaitingDownload(run)) return;
  const samples = selectFastestPart(await listSamples(transaction, runId));
  await saveRunAnalysis(transaction, run, analyzeRun({ ...run, samples }), failureReason);
};

/** Fails the runs that were under way when the app was killed; they complete on the next connection. */
export const failInterruptedRuns = async (transaction) => {
  const runs = await listUnfinishedRuns(transaction);
  for (const run of runs) await failRun(transaction, run.id, "downloadFailed");
};

/**
 * Saves, fails or discards the run of one appRecordings row. `samples` is its downloaded recording,
 * or undefined when the logger does not hold it. Resolves to whether the run was saved now.
 */
export const finalizeRun = async (transaction, { runId, state }, samples) => {
  const run = await getRecord(transaction, RUNS, runId);
  if (!isAwaitingDownload(run)) return false;

  if (!samples && state !== "arming") {
    await failRun(transaction, runId, "recordingMissing");
    return false;
  }

  const analysis = analyzeRun({ ...run, samples: samples ?? [] });
  const shouldSave = analysis.hasPass || state === "stopRequested";
  if (shouldSave) await saveRunAnalysis(transaction, run, analysis);
  else await deleteRuns(transaction, [runId]);
  return shouldSave;
};
