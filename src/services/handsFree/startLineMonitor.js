import { MAX_LIVE_GAP_MS, MAX_START_OFFSET_M } from "../../constants/timing";
import { computeHaversineDistanceM } from "../../utils/haversine";
import { isMoving } from "../timing/movements";

/** Faster than a burnout or a drive to the pits. */
const MISSED_LAUNCH_SPEED_MPS = 12;

/**
 * @typedef {object} CarCondition
 * @property {boolean} hasFix Whether a recent live sample gives the car's position.
 * @property {number | null} startOffsetM From the last start. Null without a start or a live fix.
 * @property {boolean} isAwayFromStart
 * @property {boolean} hasMissedLaunch The car left the line at racing speed while no run was armed.
 * @property {boolean} isMovementRequired The car must move before the next run arms.
 */

/** Follows the car between the runs of one hands-free session. */
export const createStartLineMonitor = (liveFeed) => {
  let startPosition = null;
  let hasRestedAtStart = false;
  let hasMissedLaunch = false;
  let isMovementRequired = false;

  /** Reads the newest live sample, and returns the CarCondition. */
  const updateCondition = () => {
    const sample = liveFeed.getLatestSample(MAX_LIVE_GAP_MS);
    const hasFix = sample?.hasFix ?? false;
    const startOffsetM =
      startPosition && hasFix ? computeHaversineDistanceM(startPosition, sample) : null;
    const isAwayFromStart = startOffsetM !== null && startOffsetM > MAX_START_OFFSET_M;

    if (!hasFix) {
      hasRestedAtStart = false;
    } else if (isMoving(sample)) {
      isMovementRequired = false;
      hasMissedLaunch ||= hasRestedAtStart && sample.speedMs > MISSED_LAUNCH_SPEED_MPS;
    } else {
      hasRestedAtStart = !isAwayFromStart;
      hasMissedLaunch &&= isAwayFromStart;
    }
    return { hasFix, startOffsetM, isAwayFromStart, hasMissedLaunch, isMovementRequired };
  };

  return {
    updateCondition,
    /** Takes a { lat, lon }, or null to accept any position. */
    setStartPosition: (position) => {
      startPosition = position;
    },
    setMovementRequired: (isRequired) => {
      isMovementRequired = isRequired;
    },
    /** An armed run records the next launch, so that launch is not a missed one. */
    handleRunArmed: () => {
      hasRestedAtStart = false;
    },
  };
};
