import { min, rollup } from "d3-array";
import { findFinishSplit } from "../runs/splits";
import { analyzeLog } from "./analyzeLog";
import { buildImportKey, findSavedStatus } from "./savedRuns";

/** A pass this much slower than the best of its recording is usually the drive back. */
const SLOW_PASS_RATIO = 1.5;

const getFinishElapsedMs = (analysis) => findFinishSplit(analysis)?.elapsedMs;

const getUnsavedStatus = (analysis, bestElapsedMs) => {
  if (analysis.quality === "incomplete") return "incomplete";
  return getFinishElapsedMs(analysis) > bestElapsedMs * SLOW_PASS_RATIO ? "slow" : "new";
};

/**
 * Resolves to the runs that a log offers in `mode`: { id, mode, analysis, importKey, status }, where
 * status is "new", "incomplete", "slow", "savedInOtherMode" or "saved".
 */
export const listImportCandidates = async ({ database }, { log, mode }, reportProgress) => {
  const analyses = await analyzeLog(log, mode, reportProgress);
  const bestElapsedMsByRecording = rollup(
    analyses,
    (group) => min(group, getFinishElapsedMs),
    (analysis) => analysis.recordingIndex,
  );

  return database.read(async (reader) => {
    const candidates = [];
    for (const analysis of analyses) {
      const { recordingIndex, launchAt } = analysis;
      const candidate = { mode, analysis, importKey: buildImportKey(analysis, log.originAt) };
      const status =
        (await findSavedStatus(reader, candidate)) ??
        getUnsavedStatus(analysis, bestElapsedMsByRecording.get(recordingIndex));
      candidates.push({ ...candidate, id: `${mode}:${recordingIndex}:${launchAt}`, status });
    }
    return candidates;
  });
};
