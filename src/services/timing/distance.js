const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const hasPosition = (sample) => Number.isFinite(sample.lat) && Number.isFinite(sample.lon);

/** Uses the interval's mean speed: either endpoint alone shifts every split by half an interval. */
export const computeIntervalDistanceM = (previousSample, sample) =>
  (((previousSample.speedMs + sample.speedMs) / 2) * (sample.tMs - previousSample.tMs)) / 1000;

export const computeHaversineDistanceM = (first, second) => {
  const latitudeTerm = Math.sin(((second.lat - first.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm =
    Math.cos(first.lat * RADIANS_PER_DEGREE) *
    Math.cos(second.lat * RADIANS_PER_DEGREE) *
    Math.sin(((second.lon - first.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(latitudeTerm + longitudeTerm));
};
