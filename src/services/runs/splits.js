import { FINISH_MARK, MARKS } from "../../constants/timing";

/**
 * @typedef {object} Split
 * @property {number} distanceFt The mark, one of MARKS.
 * @property {number} elapsedMs From the timing origin.
 * @property {number} speedKmh Interpolated at the mark.
 */

/** The marks that every release has timed. */
const REQUIRED_DISTANCES_FT = [6, 66, 132];

/** Returns the split at distanceFt, or undefined. A run can predate a mark. */
export const findSplit = ({ splits }, distanceFt) =>
  splits.find((split) => split.distanceFt === distanceFt);

export const findFinishSplit = (run) => findSplit(run, FINISH_MARK.distanceFt);

/** Whether the splits are distinct marks, in ascending order, that include the required ones. */
export const areSplitsComplete = (splits) => {
  const distancesFt = splits.map((split) => split?.distanceFt);
  const knownMarks = MARKS.filter(({ distanceFt }) => distancesFt.includes(distanceFt));
  return (
    REQUIRED_DISTANCES_FT.every((distanceFt) => distancesFt.includes(distanceFt)) &&
    distancesFt.every((distanceFt, index) => distanceFt === knownMarks[index]?.distanceFt)
  );
};
