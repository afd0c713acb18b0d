import { greatest, least } from "d3-array";

const MAX_DRAWN_POINT_COUNT = 600;

/** Keeps both ends and each bucket's lowest and highest point, so that no peak is lost. */
export const downsamplePoints = (points, getValue, maxPointCount = MAX_DRAWN_POINT_COUNT) => {
  if (points.length <= maxPointCount) return points;

  const bucketSize = Math.ceil(points.length / Math.floor((maxPointCount - 2) / 2));
  const keptPoints = new Set([points[0], points.at(-1)]);
  for (let index = 0; index < points.length; index += bucketSize) {
    const bucket = points.slice(index, index + bucketSize);
    keptPoints.add(least(bucket, getValue)).add(greatest(bucket, getValue));
  }
  return points.filter((point) => keptPoints.has(point));
};
