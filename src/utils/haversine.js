import { RADIANS_PER_DEGREE } from "./units";

const EARTH_RADIUS_M = 6_371_008.8;

/**
 * d = 2R × asin √(sin²(Δlat ÷ 2) + cos lat₁ × cos lat₂ × sin²(Δlon ÷ 2)), in metres, between two
 * { lat, lon } in degrees.
 */
export const computeHaversineDistanceM = (first, second) => {
  const latitudeTerm = Math.sin(((second.lat - first.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm =
    Math.cos(first.lat * RADIANS_PER_DEGREE) *
    Math.cos(second.lat * RADIANS_PER_DEGREE) *
    Math.sin(((second.lon - first.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(latitudeTerm + longitudeTerm));
};
