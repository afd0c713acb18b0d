import { min } from "d3-array";

const WINDOW_MS = 15_000;

/** The last 15 s of live samples, and the logger clock estimated from their arrival times. */
export const createLiveFeed = (clock) => {
  const entries = [];
  let latestEntry = null;

  const addSample = (sample) => {
    latestEntry = { sample, arrivalMs: clock.getMonotonicMs() };
    if (!sample.hasFix || sample.tMs === null) return;
    entries.push(latestEntry);
    // The window is in logger time, because the monotonic clock pauses while the phone sleeps.
    while (Math.abs(sample.tMs - entries[0].sample.tMs) > WINDOW_MS) entries.shift();
  };

  /** The sample that arrived with the least delay gives the closest estimate of the clock offset. */
  const convertToLoggerTime = (monotonicMs) =>
    Math.round(monotonicMs - min(entries, ({ sample, arrivalMs }) => arrivalMs - sample.tMs));

  return {
    addSample,
    convertToLoggerTime,
    listFixedSamples: () => entries.map(({ sample }) => sample),
    /** Returns the newest sample, with or without a fix, or null when it is older than maxAgeMs. */
    getLatestSample: (maxAgeMs) =>
      latestEntry && clock.getMonotonicMs() - latestEntry.arrivalMs <= maxAgeMs
        ? latestEntry.sample
        : null,
  };
};
