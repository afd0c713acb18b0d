import { MAX_LIVE_GAP_MS, MAX_SAMPLE_AGE_MS, PASS_DISTANCE_M } from "../../constants/timing";
import { waitForDelay } from "../../utils/async";
import { computeHaversineDistanceM } from "../../utils/haversine";
import { reportFailure } from "../crashReports/errorReporting";
import { findMovements, measureRestDurationMs } from "../timing/movements";
import { selectValidSamples } from "../timing/validSamples";
import { isAttempt } from "./attempts";
import { selectRecordings } from "./recordingLookup";

/** No car runs 132 ft, stops and returns within this time. */
const MIN_ROUND_TRIP_MS = 4000;
const MIN_REST_MS = 200;
const REST_POLL_INTERVAL_MS = 100;
const RETRY_INTERVAL_MS = 1000;
const MAX_FAILURE_COUNT = 3;

const canHidePass = (previousSample, sample) => {
  const gapMs = sample.tMs - previousSample.tMs;
  if (gapMs <= MAX_LIVE_GAP_MS) return false;
  return (
    gapMs >= MIN_ROUND_TRIP_MS ||
    computeHaversineDistanceM(previousSample, sample) > PASS_DISTANCE_M
  );
};

/**
 * Downloads the recording after a gap in the live samples that could hide a pass. The first download
 * leaves the logger recording. If the logger refuses it, or it took long enough to hide a pass itself,
 * recording is paused for a second one. After MAX_FAILURE_COUNT failures the run stays armed
 * unchecked; its own download still finds the pass.
 */
export const createMissedPassCheck = ({
  onboardRecording,
  liveFeed,
  loggerMemoryService,
  crashReporter,
  clock,
  isLinkUp,
  getTreeStartAt,
  onCheckingChange,
  onRunOver,
}) => {
  let previousSample = liveFeed.listFixedSamples().at(-1);
  let hasUncheckedGap = false;
  let shouldPause = false;
  let failureCount = 0;
  let isChecking = false;
  let isCancelled = false;

  const canContinue = () => !isCancelled && isLinkUp();
  const isCheckDue = () =>
    (hasUncheckedGap || onboardRecording.isPaused()) && failureCount < MAX_FAILURE_COUNT;

  const isCarAtRest = () =>
    liveFeed.getLatestSample(MAX_SAMPLE_AGE_MS)?.hasFix &&
    measureRestDurationMs(liveFeed.listFixedSamples()) >= MIN_REST_MS;

  /** A download can pause storage, and ending the run stops it, so neither may happen during a pass. */
  const waitForRest = async () => {
    while (canContinue() && !isCarAtRest()) await waitForDelay(clock, REST_POLL_INTERVAL_MS);
  };

  /** Returns the arguments of onRunOver, or null when the run can still take a pass. */
  const findRunEnd = (recordings) => {
    const [samples] = selectRecordings(recordings, onboardRecording.getBounds());
    // Once the logger has begun another recording, no pass can enter this one.
    if (!samples || samples !== recordings.at(-1)) return { stopCause: "loggerStopped" };
    const movements = findMovements(selectValidSamples(samples));
    return movements.some((movement) => isAttempt(movement, getTreeStartAt())) ? {} : null;
  };

  const inspectRecording = async () => {
    if (shouldPause) await onboardRecording.pauseRecording();
    hasUncheckedGap = false;
    const runEnd = findRunEnd(await loggerMemoryService.readRunningRecordings());
    // The first live sample sets hasUncheckedGap again if the download could hide a pass.
    await waitForRest();
    if (isCancelled) return;

    if (runEnd) {
      onRunOver(runEnd);
    } else if (onboardRecording.isPaused() && isLinkUp()) {
      hasUncheckedGap = false;
      await onboardRecording.restartRecording();
    }
    shouldPause = hasUncheckedGap || onboardRecording.isPaused();
    failureCount = 0;
  };

  const handleFailure = async (error) => {
    hasUncheckedGap = true;
    if (error.code === "loggerRefused" && !shouldPause) {
      shouldPause = true;
      return;
    }
    reportFailure(crashReporter, "download", error);
    failureCount += 1;
    if (failureCount === MAX_FAILURE_COUNT && onboardRecording.isPaused())
      onRunOver({ stopCause: "loggerStopped" });
    if (canContinue() && isCheckDue()) await waitForDelay(clock, RETRY_INTERVAL_MS);
  };

  const runCheck = async () => {
    isChecking = true;
    onCheckingChange(true);
    while (canContinue() && isCheckDue()) {
      await waitForRest();
      if (canContinue()) await inspectRecording().catch(handleFailure);
    }
    isChecking = false;
    // A link that drops while recording is paused leaves the warning up until it returns.
    if (!isCancelled) onCheckingChange(onboardRecording.isPaused());
  };

  const addSample = (sample) => {
    hasUncheckedGap ||= canHidePass(previousSample, sample);
    previousSample = sample;
    if (!isChecking && isCheckDue()) runCheck();
  };

  return {
    addSample,
    cancelCheck: () => {
      isCancelled = true;
    },
  };
};
