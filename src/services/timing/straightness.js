import { pairs, sum } from "d3-array";
import { PASS_SPEED_MPS } from "../../constants/timing";
import { computeHaversineDistanceM } from "../../utils/haversine";
import { hasPosition } from "./distance";

/** Fixes closer together than this would add their noise to the path's length. */
const MIN_CHORD_M = 2;
const MIN_SPEED_RATIO = 0.5;

/**
 * straightness = distance from start to end ÷ path length, both from the trace's positions.
 * Returns null without positions.
 */
export const measureStraightness = (trace) => {
  const points = trace.filter(hasPosition);
  if (points.length < 2) return null;

  const corners = [points[0]];
  for (const point of points) {
    if (point.distanceM - corners.at(-1).distanceM >= MIN_CHORD_M) corners.push(point);
  }
  const pathM = sum(pairs([...corners, points.at(-1)], computeHaversineDistanceM));
  return pathM === 0 ? null : computeHaversineDistanceM(points[0], points.at(-1)) / pathM;
};

/** Whether the car lost half its speed, as it must to turn round or reverse. */
export const hasSlowedDown = (trace) => {
  let maxSpeedMps = 0;
  return trace.some(({ speedMs }) => {
    maxSpeedMps = Math.max(maxSpeedMps, speedMs);
    return maxSpeedMps > PASS_SPEED_MPS && speedMs < MIN_SPEED_RATIO * maxSpeedMps;
  });
};
