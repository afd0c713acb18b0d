import { MARKS } from "../../constants/timing";

/** The stretches between the start line and the marks. */
export const SEGMENTS = MARKS.map(({ distanceFt }, index) => ({
  startFt: MARKS[index - 1]?.distanceFt ?? 0,
  endFt: distanceFt,
}));

export const isCompletePass = (run) => run.splits.length > 0;

/** Returns the time that the run spent in SEGMENTS[segmentIndex], or null when it has no splits. */
export const getSegmentDurationMs = (run, segmentIndex) =>
  isCompletePass(run)
    ? run.splits[segmentIndex].elapsedMs - (run.splits[segmentIndex - 1]?.elapsedMs ?? 0)
    : null;
