import { greatest, max } from "d3-array";
import { MAX_LIVE_GAP_MS } from "../../constants/timing";
import { reportFailure } from "../crashReports/errorReporting";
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
  run !== null && run.status !== "saved" && [null, "downloadFailed"].includes(run.failureReason);

/** An Analysis without results, which holds every sample that the samples table accepts. */
const buildUntimedAnalysis = (samples) => {
  const storableSamples = samples.filter(({ tMs, speedMs }) => tMs !== null && speedMs >= 0);
  return {
    quality: "incomplete",
    qualityReasons: [],
    sampleRateHz: 0,
    splits: [],
    stats: { maxSpeedKmh: 0, peakAccelG: 0, elevationChangeM: null, distanceM: 0 },
    samples: [...new Map(storableSamples.map((sample) => [sample.tMs, sample])).values()],
  };
};

/** Returns null when the analysis throws, so that a defect in timing cannot block the next run. */
const tryAnalyzeRun = (run, samples, crashReporter) => {
  try {
    return analyzeRun({ ...run, samples });
  } catch (error) {
    reportFailure(crashReporter, "save", error);
    return null;
  }
};

/** Marks an unsaved run failed and keeps its live samples as the partial data. */
export const failRun = async (transaction, { runId, failureReason, crashReporter }) => {
  const run = await getRecord(transaction, RUNS, runId);
  if (!isAwaitingDownload(run)) return;

  const samples = selectFastestPart(await listSamples(transaction, runId));
  const analysis = tryAnalyzeRun(run, samples, crashReporter) ?? buildUntimedAnalysis(samples);
  await saveRunAnalysis(transaction, run, analysis, failureReason);
};

/** Fails the runs that were under way when the app was killed; they complete on the next connection. */
export const failInterruptedRuns = async (transaction, crashReporter) => {
  for (const { id } of await listUnfinishedRuns(transaction))
    await failRun(transaction, { runId: id, failureReason: "downloadFailed", crashReporter });
};

/**
 * Saves, fails or discards the run of one appRecordings row. `samples` is its downloaded recording,
 * or undefined when the download does not hold it. Resolves to whether the run was saved now.
 */
export const finalizeRun = async (
  transaction,
  { appRecording: { runId, state }, samples, isDamaged, crashReporter },
) => {
  const run = await getRecord(transaction, RUNS, runId);
  if (!isAwaitingDownload(run)) return false;

  if (!samples && state !== "arming") {
    const failureReason = isDamaged ? "downloadDamaged" : "recordingMissing";
    await failRun(transaction, { runId, failureReason, crashReporter });
    return false;
  }

  const recordedSamples = samples?.filter((sample) => sample.hasFix) ?? [];
  const analysis = tryAnalyzeRun(run, recordedSamples, crashReporter);
  if (analysis === null) {
    await saveRunAnalysis(
      transaction,
      run,
      buildUntimedAnalysis(recordedSamples),
      "analysisFailed",
    );
    return false;
  }

  const shouldSave = analysis.hasPass || state === "stopRequested";
  if (shouldSave) await saveRunAnalysis(transaction, run, analysis);
  else await deleteRuns(transaction, [runId]);
  return shouldSave;
};
