import { RUN_MODES } from "../../constants/runs";
import { analyzeRecordedPasses } from "./recordedPasses";
import { analyzeRecordedSpeedRun } from "./recordedSpeedRun";

/**
 * Resolves to an Analysis, with its recordingIndex, for each pass (mode "drag") or each recording
 * with a pass (mode "speedRun"), and to an UntimedRun for each pass that cannot be timed. Times and
 * altitudes are still the log's own.
 */
export const analyzeLog = async (log, mode, reportProgress) => {
  const { recordings, speedUnit, hasRunNumbers } = log;
  const analyzeRecording = RUN_MODES[mode].hasSplits
    ? analyzeRecordedPasses
    : analyzeRecordedSpeedRun;

  const analyses = [];
  for (const [recordingIndex, samples] of recordings.entries()) {
    const recordingAnalyses = await analyzeRecording(samples, {
      speedUnit,
      isDeclaredRun: hasRunNumbers,
      reportProgress: (fraction) =>
        reportProgress?.((recordingIndex + fraction) / recordings.length),
    });
    for (const analysis of recordingAnalyses) analyses.push({ ...analysis, recordingIndex });
  }
  return analyses;
};
