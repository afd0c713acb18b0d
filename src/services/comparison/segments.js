import { FINISH_MARK, MARKS } from "../../constants/timing";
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

/** Returns { name, range }, such as "mid-track" and "between 6 and 66 ft". */
export const describeSegment = ({ startFt, endFt }) => {
  if (startFt === 0) return { name: "at the launch", range: `in the first ${endFt}\u00A0ft` };
  return {
    name: endFt === FINISH_MARK.distanceFt ? "at the top end" : "mid-track",
    range: `between ${startFt} and ${endFt}\u00A0ft`,
  };
};

/** Returns the time that the run spent in the segment, or null when it has no splits. */
export const getSegmentDurationMs = (run, { startFt, endFt }) => {
  if (!isCompletePass(run)) return null;
  const startMs = startFt === 0 ? 0 : findSplit(run, startFt).elapsedMs;
  return findSplit(run, endFt).elapsedMs - startMs;
};
