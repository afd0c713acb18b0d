import { greatest, max } from "d3-array";
import { RUN_MODES } from "../../constants/runs";
import { MAX_LIVE_GAP_MS } from "../../constants/timing";
import { reportFailure } from "../crashReports/errorReporting";
import { insertAppRecording, listCancelledRunIds } from "../storage/appRecordingRepository";
import { saveLogger } from "../storage/loggerRepository";
import { createRecord, getRecord } from "../storage/records";
import {
  createAnalyzedRun,
  deleteRuns,
  listSamples,
  listUnfinishedRuns,
  saveRunAnalysis,
} from "../storage/runRepository";
import { RUNS } from "../storage/tables";
import { getCurrentSetup } from "../storage/vehicleRepository";
import { analyzeRun } from "../timing/analyzeRun";
import { analyzeRecording, selectRunSamples } from "./analyzeRecording";
import { isPassStored, replaceImportedCopy } from "./passCopies";
import { splitSamples } from "./sampleParts";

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
  const parts = splitSamples(
    liveSamples,
    (previous, next) => next.tMs - previous.tMs > MAX_LIVE_GAP_MS,
  );
  return greatest(parts, (samples) => max(samples, (sample) => sample.speedMs)) ?? [];
};

const isAwaitingDownload = (run) =>
  run !== null && run.status !== "saved" && [null, "downloadFailed"].includes(run.failureReason);

/** An Analysis without results, which holds every sample that the samples table accepts. */
const buildUntimedAnalysis = (samples) => {
  const storableSamples = samples.filter(({ speedMs }) => speedMs >= 0);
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
const tryAnalysis = (analyze, crashReporter) => {
  try {
    return analyze();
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
  const analysis =
    tryAnalysis(() => analyzeRun({ ...run, samples }), crashReporter) ??
    buildUntimedAnalysis(samples);
  await saveRunAnalysis(transaction, run, analysis, failureReason);
};

/** Fails the runs that were under way when the app was killed; they complete on the next connection. */
export const failInterruptedRuns = async (transaction, crashReporter) => {
  const cancelledRunIds = await listCancelledRunIds(transaction);
  for (const { id } of await listUnfinishedRuns(transaction)) {
    if (!cancelledRunIds.includes(id))
      await failRun(transaction, { runId: id, failureReason: "downloadFailed", crashReporter });
  }
};

/** A further pass had no tree and no opponent, so in those modes it is saved as a Drag. */
const saveFurtherPass = (transaction, run, analysis) => {
  const { mode, driverId, vehicleId, setupSnapshotId, loggerId, startedAt, armedAt } = run;
  const fields = { driverId, vehicleId, setupSnapshotId, loggerId };
  return createAnalyzedRun(
    transaction,
    {
      ...fields,
      mode: RUN_MODES[mode].hasTree ? "drag" : mode,
      startedAt: startedAt + analysis.launchAt - armedAt,
    },
    analysis,
  );
};

/** Resolves to the number of new runs. */
const saveFurtherPasses = async (transaction, run, analyses) => {
  let savedCount = 0;
  for (const analysis of analyses) {
    if (await isPassStored(transaction, analysis)) continue;
    await saveFurtherPass(transaction, run, analysis);
    savedCount += 1;
  }
  return savedCount;
};

const NOTHING_SAVED = { isSaved: false, furtherRunCount: 0, isFailedRunRemoved: false };

/**
 * Saves, fails or discards the run of one AppRecording. `samples` is its downloaded recording, or
 * undefined when the download does not hold it. Resolves to what this call changed:
 * { isSaved, furtherRunCount, isFailedRunRemoved }.
 */
export const finalizeRun = async (
  transaction,
  { appRecording: { runId, state, stoppedAt, isCancelled }, samples, isDamaged, crashReporter },
) => {
  const run = await getRecord(transaction, RUNS, runId);
  if (!isAwaitingDownload(run)) return NOTHING_SAVED;

  if (!samples && state !== "arming" && !isCancelled) {
    const failureReason = isDamaged ? "downloadDamaged" : "recordingMissing";
    await failRun(transaction, { runId, failureReason, crashReporter });
    return NOTHING_SAVED;
  }

  const runSamples = selectRunSamples({ run, samples: samples ?? [], stoppedAt });
  const result = tryAnalysis(() => analyzeRecording({ run, samples: runSamples }), crashReporter);
  if (result === null) {
    const analysis = buildUntimedAnalysis(runSamples.filter((sample) => sample.hasFix));
    await saveRunAnalysis(transaction, run, analysis, "analysisFailed");
    return NOTHING_SAVED;
  }

  const { analysis, furtherAnalyses, hasAttempt } = result;
  const isSaved = hasAttempt || analysis.reactionMs !== null || state === "stopRequested";
  if (isSaved) {
    await replaceImportedCopy(transaction, run, analysis);
    await saveRunAnalysis(transaction, run, analysis);
  } else {
    await deleteRuns(transaction, [runId]);
  }
  return {
    isSaved,
    furtherRunCount: await saveFurtherPasses(transaction, run, furtherAnalyses),
    isFailedRunRemoved: !isSaved && run.status === "failed",
  };
};
