import { min, rollup } from "d3-array";
import { interpolateLinear } from "../../utils/interpolation";
import { findFinishSplit } from "../runs/splits";
import { analyzeLog } from "./analyzeLog";
import { buildImportKey, findSavedStatus } from "./savedRuns";

/** A pass this much slower than the best of its recording is usually the drive back. */
const SLOW_PASS_RATIO = 1.5;
/** The share of the progress bar that timing takes. The search for saved runs takes the rest. */
const TIMING_PROGRESS_FRACTION = 0.9;

const getFinishElapsedMs = (analysis) => findFinishSplit(analysis)?.elapsedMs;

const findStatus = async (reader, candidate, bestElapsedMs) => {
  const { analysis } = candidate;
  if (analysis.isUntimed) return "untimed";
  const savedStatus = await findSavedStatus(reader, candidate);
  if (savedStatus) return savedStatus;
  if (analysis.quality === "incomplete") return "incomplete";
  return getFinishElapsedMs(analysis) > bestElapsedMs * SLOW_PASS_RATIO ? "slow" : "new";
};

/**
 * Resolves to the runs that a log offers in `mode`: { id, mode, analysis, importKey, status }, where
 * status is "new", "incomplete", "slow", "savedInOtherMode", "saved" or "untimed".
 */
export const listImportCandidates = async ({ database }, { log, mode }, reportProgress) => {
  const analyses = await analyzeLog(log, mode, (fraction) =>
    reportProgress?.(fraction * TIMING_PROGRESS_FRACTION),
  );
  const bestElapsedMsByRecording = rollup(
    analyses,
    (group) => min(group, getFinishElapsedMs),
    (analysis) => analysis.recordingIndex,
  );

  return database.read(async (reader) => {
    const candidates = [];
    for (const analysis of analyses) {
      await reportProgress?.(
        interpolateLinear(TIMING_PROGRESS_FRACTION, 1, candidates.length / analyses.length),
      );
      const { recordingIndex, launchAt } = analysis;
      const candidate = { mode, analysis, importKey: buildImportKey(analysis, log.originAt) };
      const bestElapsedMs = bestElapsedMsByRecording.get(recordingIndex);
      const status = await findStatus(reader, candidate, bestElapsedMs);
      candidates.push({ ...candidate, id: `${mode}:${recordingIndex}:${launchAt}`, status });
    }
    return candidates;
  });
};
