import { createClockEstimate } from "./clockEstimate";

const WINDOW_MS = 15_000;

/** The last 15 s of live samples, and the logger clock estimated from their arrival times. */
export const createLiveFeed = (clock) => {
  const clockEstimate = createClockEstimate(clock);
  const fixedSamples = [];
  let latestEntry = null;

  const addSample = (sample) => {
    latestEntry = { sample, arrivalMs: clock.getMonotonicMs() };
    if (!sample.hasFix || sample.tMs === null) return;
    clockEstimate.addSample(sample);
    fixedSamples.push(sample);
    // The window is in logger time, because the monotonic clock pauses while the phone sleeps.
    while (Math.abs(sample.tMs - fixedSamples[0].tMs) > WINDOW_MS) fixedSamples.shift();
  };

  return {
    addSample,
    convertToLoggerTime: clockEstimate.convertToLoggerTime,
    getLoggerTime: clockEstimate.getLoggerTime,
    getClockSampleCount: clockEstimate.getSampleCount,
    listFixedSamples: () => [...fixedSamples],
    /** Returns the newest sample, with or without a fix, or null when it is older than maxAgeMs. */
    getLatestSample: (maxAgeMs) =>
      latestEntry && clock.getMonotonicMs() - latestEntry.arrivalMs <= maxAgeMs
        ? latestEntry.sample
        : null,
  };
};
