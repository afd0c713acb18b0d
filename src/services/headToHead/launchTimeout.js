import { MAX_SAMPLE_AGE_MS } from "../../constants/timing";
import { createTimer } from "../../utils/timer";
import { isMoving } from "../timing/movements";

const LAUNCH_TIMEOUT_MS = 10_000;
const RECHECK_INTERVAL_MS = 500;

/**
 * Stops a run that still awaits its launch LAUNCH_TIMEOUT_MS after green or red, so that the race gets
 * a result. The download then decides, so a launch that happened out of range still counts.
 */
export const createLaunchTimeout = ({ recordingService, liveFeed, clock }) => {
  const timer = createTimer(clock);
  let isStarted = false;

  const stopRunWhenAtRest = () => {
    const sample = liveFeed.getLatestSample(MAX_SAMPLE_AGE_MS);
    const isCarMoving = sample !== null && isMoving(sample);
    if (recordingService.isInState("armed") && !isCarMoving) recordingService.stopRun();
    else timer.startTimeout(stopRunWhenAtRest, RECHECK_INTERVAL_MS);
  };

  /** Only the first call starts it. */
  const startTimeout = () => {
    if (!isStarted) timer.startTimeout(stopRunWhenAtRest, LAUNCH_TIMEOUT_MS);
    isStarted = true;
  };

  return { startTimeout, cancelTimeout: timer.cancelTimeout };
};
