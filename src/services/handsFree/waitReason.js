import { WAIT_REASONS } from "../../constants/handsFree";

/** Returns the first failing preflight check other than the car's rest, or undefined. */
export const findFailingLoggerCheck = ({ checks }) =>
  checks.find(({ id, isPassing }) => id !== "zero" && !isPassing);

/**
 * Returns the most urgent of WAIT_REASONS, or null when the next run can arm. `car` is a
 * CarCondition, and `loggerStatus` a key of LOGGER_STATUSES.
 */
export const findWaitReason = ({
  isPaused,
  isDownloadPending,
  isAnnouncingResult,
  isRetryPending,
  loggerStatus,
  memoryActivity,
  preflight,
  car,
}) => {
  if (isPaused) return WAIT_REASONS.paused;
  if (car.hasMissedLaunch) return WAIT_REASONS.missedLaunch;
  if (isDownloadPending && loggerStatus === "disconnected") return WAIT_REASONS.downloadFailed;
  if (loggerStatus !== "connected") return WAIT_REASONS.loggerStatus;
  if (memoryActivity !== "idle") return WAIT_REASONS.loggerBusy;
  if (findFailingLoggerCheck(preflight)) return WAIT_REASONS.preflight;
  // Preflight lags the live feed, so it can still pass when the position is already unknown.
  if (!car.hasFix) return WAIT_REASONS.preflight;
  if (car.isAwayFromStart) return WAIT_REASONS.awayFromStart;
  if (car.isMovementRequired) return WAIT_REASONS.movementRequired;
  if (!preflight.isPassing) return WAIT_REASONS.notAtRest;
  if (isRetryPending) return WAIT_REASONS.armingFailed;
  return isAnnouncingResult ? WAIT_REASONS.result : null;
};
