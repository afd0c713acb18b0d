import { MARKS } from "../../constants/timing";

/** 66 ft. A shorter movement is a burnout or a drive to the line. */
export const MIN_ATTEMPT_DISTANCE_M = MARKS[1].distanceM;

/**
 * Whether a movement uses up the run. `treeStartAt` is null until a tree has shown green or red;
 * from then on any launch counts.
 */
export const isAttempt = ({ launchAt, isPass, distanceM }, treeStartAt) =>
  (treeStartAt !== null && launchAt >= treeStartAt) ||
  (isPass && distanceM >= MIN_ATTEMPT_DISTANCE_M);
