import { bisector } from "d3-array";
import { RUN_MODES } from "../../constants/runs";
import { analyzePasses } from "../timing/analyzePasses";
import { analyzeRun } from "../timing/analyzeRun";
import { convertSpeeds } from "./logUnits";

const timeBisector = bisector((sample) => sample.tMs);

const analyzeRecording = (samples, mode) =>
  RUN_MODES[mode].hasSplits
    ? analyzePasses(samples)
    : [analyzeRun({ mode, samples })].filter((analysis) => analysis.hasPass);

/**
 * Resolves to an analyzeRun result, with its recordingIndex, for each pass (mode "drag") or each
 * recording with a pass (mode "speedRun"). Times and altitudes are still the log's own.
 */
export const analyzeLog = async ({ recordings, speedUnit }, mode, reportProgress) => {
  const analyses = [];
  for (const [index, recording] of recordings.entries()) {
    const samples = convertSpeeds(recording, speedUnit);
    await reportProgress?.(index / recordings.length);
    for (const analysis of analyzeRecording(samples, mode)) {
      analyses.push({ ...analysis, recordingIndex: index });
      const fraction = timeBisector.left(samples, analysis.launchAt) / samples.length;
      await reportProgress?.((index + fraction) / recordings.length);
    }
  }
  return analyses;
};
