import { buildAnalysisSignature, listRunsWithPass } from "../runs/samePass";

/** The launch's offset in its log, which is the same in every time format and needs no date. */
export const buildImportKey = (analysis, originAt) =>
  String(Math.round(analysis.launchAt - originAt));

/**
 * Resolves to "saved" when a run holds the candidate's pass, to "savedInOtherMode" when a pass is
 * saved as a Speed Run or the reverse, else to null.
 */
export const findSavedStatus = async (reader, candidate) => {
  const runs = await listRunsWithPass(reader, buildAnalysisSignature(candidate));
  if (runs.length === 0) return null;
  return runs.some(({ isSameKind }) => isSameKind) ? "saved" : "savedInOtherMode";
};
