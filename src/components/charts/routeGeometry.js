import { extent, greatest } from "d3-array";
import { scaleLinear } from "d3-scale";
import { hasPosition } from "../../services/timing/distance";
import { isMoving } from "../../services/timing/movements";
import { downsamplePoints } from "../../utils/downsampling";
import { computeHaversineDistanceM } from "../../utils/haversine";

const COLOR_STEP_COUNT = 24;
const MIN_METRES_PER_PIXEL = 0.05;

/**
 * Prepares a trace for drawing: { points, fastestPoint, segments: [{ color, points }] }, coloured
 * from slow to fast with `speedColors`. Returns null when the trace has no moving positions.
 */
export const buildRoute = (trace, speedColors) => {
  const points = downsamplePoints(
    trace.filter((point) => hasPosition(point) && isMoving(point)),
    (point) => point.speedMs,
  );
  if (points.length < 2) return null;

  const fastestPoint = greatest(points, (point) => point.speedMs);
  const scaleColor = scaleLinear(
    speedColors.map((_, index) => (index * COLOR_STEP_COUNT) / (speedColors.length - 1)),
    speedColors,
  );

  const segments = [];
  for (let index = 1; index < points.length; index += 1) {
    // Squared, because most of the distance is covered near the top speed.
    const color = scaleColor(
      Math.round(COLOR_STEP_COUNT * (points[index].speedMs / fastestPoint.speedMs) ** 2),
    );
    if (segments.at(-1)?.color !== color) segments.push({ color, points: [points[index - 1]] });
    segments.at(-1).points.push(points[index]);
  }
  return { points, fastestPoint, segments };
};

export const computeRouteBounds = (points) => {
  const [south, north] = extent(points, (point) => point.lat);
  const [west, east] = extent(points, (point) => point.lon);
  return {
    center: { lat: (south + north) / 2, lon: (west + east) / 2 },
    latSpan: north - south,
    lonSpan: east - west,
  };
};

/** Fits the points, north up and undistorted, into `box`: { left, top, width, height }. */
export const createRouteProjection = (points, box) => {
  const { center, latSpan, lonSpan } = computeRouteBounds(points);
  const metresPerLat = computeHaversineDistanceM(center, { ...center, lat: center.lat + 1 });
  const metresPerLon = computeHaversineDistanceM(center, { ...center, lon: center.lon + 1 });
  const metresPerPixel = Math.max(
    (lonSpan * metresPerLon) / box.width,
    (latSpan * metresPerLat) / box.height,
    MIN_METRES_PER_PIXEL,
  );
  return {
    metresPerPixel,
    projectPoint: ({ lat, lon }) => [
      box.left + box.width / 2 + ((lon - center.lon) * metresPerLon) / metresPerPixel,
      box.top + box.height / 2 - ((lat - center.lat) * metresPerLat) / metresPerPixel,
    ],
  };
};
