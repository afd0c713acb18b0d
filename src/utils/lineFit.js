import { mean, sum } from "d3-array";

/**
 * Least squares of y = intercept + slope · x. slopeError is the slope's standard error. Returns null
 * for fewer than three points, or when x does not vary.
 */
export const fitLine = (points, getX, getY) => {
  const meanX = mean(points, getX);
  const meanY = mean(points, getY);
  const spreadX = sum(points, (point) => (getX(point) - meanX) ** 2);
  if (points.length < 3 || spreadX === 0) return null;

  const slope = sum(points, (point) => (getX(point) - meanX) * (getY(point) - meanY)) / spreadX;
  const intercept = meanY - slope * meanX;
  const squaredError = sum(points, (point) => (getY(point) - intercept - slope * getX(point)) ** 2);
  return { intercept, slope, slopeError: Math.sqrt(squaredError / (points.length - 2) / spreadX) };
};
