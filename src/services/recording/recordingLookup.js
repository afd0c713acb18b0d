import { RESPONSE_TIMEOUT_MS } from "../logger/commandChannel";

/** Enabling onboard recording can leave this gap in the data. */
export const START_GAP_MS = 1500;
const START_TOLERANCE_MS = 1000;
const CLOCK_TOLERANCE_MS = 500;

const hasTime = (sample) => sample.tMs !== null;

const beginsBetween = (samples, earliestAt, latestAt) => {
  const firstSampleAt = samples.find(hasTime)?.tMs;
  return firstSampleAt >= earliestAt && firstSampleAt <= latestAt;
};

/** A run from a backup or from version 1 has no confirmedAt, although its start was acknowledged. */
const getLatestConfirmedAt = ({ state, armedAt, confirmedAt }) =>
  confirmedAt ?? (state === "arming" ? armedAt : armedAt + RESPONSE_TIMEOUT_MS);

export const findLastSampleAt = (samples) => samples.findLast(hasTime).tMs;

/**
 * Returns the downloaded recordings (arrays of samples) that belong to an AppRecording: the one that
 * its start command began or, once it is committed, whatever an interrupted erase left of it.
 */
export const selectRecordings = (recordings, appRecording) => {
  const { armedAt, stoppedAt, lastSampleAt } = appRecording;
  const earliestAt = armedAt - CLOCK_TOLERANCE_MS;
  if (lastSampleAt)
    return recordings.filter((samples) => beginsBetween(samples, earliestAt, lastSampleAt));

  const latestAt = Math.min(
    getLatestConfirmedAt(appRecording) + START_GAP_MS + START_TOLERANCE_MS,
    stoppedAt ?? Infinity,
  );
  return recordings.filter((samples) => beginsBetween(samples, earliestAt, latestAt)).slice(0, 1);
};
