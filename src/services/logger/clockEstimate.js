import { min } from "d3-array";

/** 20 s at 25 Hz. Counted in samples, so that the estimate outlasts a download and an erase. */
const MAX_OFFSET_COUNT = 500;
/** Two crystals drift apart by 2 to 4 ms in this time. */
const MAX_OFFSET_AGE_MS = 90_000;
/** An offset this far below the estimate means that the monotonic clock paused while the phone slept. */
const CLOCK_STEP_MS = 500;

/** Estimates the logger's clock from the arrival times of live samples. */
export const createClockEstimate = (clock) => {
  /** { tMs, offsetMs }, where offsetMs is the monotonic arrival time less tMs. */
  let entries = [];
  /** The sample that arrived with the least delay gives the closest estimate. */
  let minOffsetMs = Infinity;
  let epochOffsetMs = null;

  const removeOldestEntry = () => {
    const { offsetMs } = entries.shift();
    if (offsetMs === minOffsetMs) minOffsetMs = min(entries, (entry) => entry.offsetMs);
  };

  const addSample = ({ tMs }) => {
    const offsetMs = clock.getMonotonicMs() - tMs;
    if (offsetMs < minOffsetMs - CLOCK_STEP_MS) entries = [];
    entries.push({ tMs, offsetMs });
    minOffsetMs = Math.min(minOffsetMs, offsetMs);
    while (entries.length > MAX_OFFSET_COUNT || Math.abs(tMs - entries[0].tMs) > MAX_OFFSET_AGE_MS)
      removeOldestEntry();
    epochOffsetMs = clock.getEpochMs() - tMs;
  };

  const convertToLoggerTime = (monotonicMs) => Math.round(monotonicMs - minOffsetMs);

  /** Without new samples, only the phone's wall clock shows the time that it spent asleep. */
  const getLoggerTime = () =>
    Math.max(
      convertToLoggerTime(clock.getMonotonicMs()),
      Math.round(clock.getEpochMs() - epochOffsetMs),
    );

  return { addSample, convertToLoggerTime, getLoggerTime, getSampleCount: () => entries.length };
};
