export const hasPosition = (sample) => Number.isFinite(sample.lat) && Number.isFinite(sample.lon);

/** Uses the interval's mean speed: either endpoint alone shifts every split by half an interval. */
export const computeIntervalDistanceM = (previousSample, sample) =>
  (((previousSample.speedMs + sample.speedMs) / 2) * (sample.tMs - previousSample.tMs)) / 1000;
