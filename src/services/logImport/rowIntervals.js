import { mean, median, pairs } from "d3-array";

/** Enough rows to measure a rate, and few enough to sort at once. */
const MAX_MEASURED_COUNT = 2000;
/** In the log's own unit. At rest, equal speeds are real readings. */
const MIN_MOVING_SPEED = 2;
/** Rounding repeats a few speeds in any log; 10 Hz speeds in 20 Hz rows give a ratio of 2. */
const MIN_REPEAT_RATIO = 1.5;

/** Returns the median time between rows, or 0 for a single row. */
export const measureRowIntervalMs = (samples) =>
  median(pairs(samples.slice(0, MAX_MEASURED_COUNT), (first, second) => second.tMs - first.tMs)) ??
  0;

/** Returns the index of the first row after startIndex with another speed, or samples.length. */
const findSpeedChangeIndex = (samples, startIndex) => {
  let index = startIndex + 1;
  while (index < samples.length && samples[index].speedMs === samples[startIndex].speedMs)
    index += 1;
  return index;
};

/** Returns the mean time between changes of speed while the car moves, less gaps, or 0. */
const measureUpdateIntervalMs = (samples) => {
  const durationsMs = [];
  let index = 0;
  while (index < samples.length && durationsMs.length < MAX_MEASURED_COUNT) {
    const nextIndex = findSpeedChangeIndex(samples, index);
    if (nextIndex < samples.length && samples[index].speedMs > MIN_MOVING_SPEED)
      durationsMs.push(samples[nextIndex].tMs - samples[index].tMs);
    index = nextIndex;
  }
  const maxDurationMs = 1.5 * median(durationsMs);
  return mean(durationsMs.filter((durationMs) => durationMs <= maxDurationMs)) ?? 0;
};

/**
 * Some apps write rows faster than their receiver updates, and repeat its last speed. Returns only
 * the rows that are real updates. A speed that lasts n update intervals keeps n evenly spaced rows.
 */
export const selectSpeedUpdates = (samples) => {
  const rowIntervalMs = measureRowIntervalMs(samples);
  const updateIntervalMs = measureUpdateIntervalMs(samples);
  if (rowIntervalMs <= 0 || updateIntervalMs < MIN_REPEAT_RATIO * rowIntervalMs) return samples;

  const updates = [];
  let index = 0;
  while (index < samples.length) {
    const rowCount = findSpeedChangeIndex(samples, index) - index;
    const updateCount = Math.max(Math.round((rowCount * rowIntervalMs) / updateIntervalMs), 1);
    for (let updateIndex = 0; updateIndex < updateCount; updateIndex += 1)
      updates.push(samples[index + Math.round((updateIndex * rowCount) / updateCount)]);
    index += rowCount;
  }
  return updates;
};
