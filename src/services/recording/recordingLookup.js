/** Covers the command's round trip and the data gap that follows it. */
const MAX_START_DELAY_MS = 10_000;
const CLOCK_TOLERANCE_MS = 500;

/** Returns the downloaded recording (an array of samples) that began at armedAt, or undefined. */
export const findRecording = (recordings, armedAt) =>
  recordings.find((samples) => {
    const firstTimedSample = samples.find((sample) => sample.tMs !== null);
    if (!firstTimedSample) return false;

    const startDelayMs = firstTimedSample.tMs - armedAt;
    return startDelayMs >= -CLOCK_TOLERANCE_MS && startDelayMs <= MAX_START_DELAY_MS;
  });
