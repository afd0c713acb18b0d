import { MARKS } from "../../constants/timing";
import { findSplit } from "../runs/splits";

export const isCompletePass = (run) => run.splits.length > 0;

/** Returns { startFt, endFt } for each interval between the marks that all complete passes have. */
export const listSegments = (runs) => {
  const passes = runs.filter(isCompletePass);
  const distancesFt = MARKS.map((mark) => mark.distanceFt).filter((distanceFt) =>
    passes.every((run) => findSplit(run, distanceFt)),
  );
  return distancesFt.map((endFt, index) => ({ startFt: distancesFt[index - 1] ?? 0, endFt }));
};

/** Returns the time that the run spent in the segment, or null when it has no splits. */
export const getSegmentDurationMs = (run, { startFt, endFt }) => {
  if (!isCompletePass(run)) return null;
  const startMs = startFt === 0 ? 0 : findSplit(run, startFt).elapsedMs;
  return findSplit(run, endFt).elapsedMs - startMs;
};
