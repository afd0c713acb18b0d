import { computeHaversineDistanceM } from "../../utils/haversine";
import { fitLine } from "../../utils/lineFit";
import { hasPosition } from "../timing/distance";

/**
 * @typedef {object} PassLine A pass from above, against the line of its first BASELINE_M.
 * @property {{ elapsedMs: number, distanceM: number, offsetM: number }[]} points offsetM is positive
 *   to the driver's right.
 * @property {number} errorM The standard error of the last offset, from the scatter of the first fixes.
 */

const BASELINE_M = 6;
/** A shorter movement says too little about where the car went after its baseline. */
const MIN_DISTANCE_M = 10;
/** The fixes must cover the baseline about as far as the car's speed says. */
const MIN_POSITION_SCALE = 0.5;
const MIN_OFF_LINE_M = 2;
const MIN_ERROR_RATIO = 2.5;
/** The car is on its line while it is within this distance of it. */
const ON_LINE_M = 0.3;

const projectPoint = (origin, { lat, lon, elapsedMs, distanceM }) => ({
  elapsedMs,
  distanceM,
  northM: Math.sign(lat - origin.lat) * computeHaversineDistanceM(origin, { lat, lon: origin.lon }),
  eastM: Math.sign(lon - origin.lon) * computeHaversineDistanceM(origin, { lat: origin.lat, lon }),
});

/**
 * Returns the PassLine of a trace, or null without positions. With (n, e) the unit heading of the
 * baseline, and north and east measured from its start:  offset = east · n − north · e
 */
export const measurePassLine = (trace) => {
  const fixes = trace.filter(hasPosition);
  if (fixes.length === 0 || fixes.at(-1).distanceM < MIN_DISTANCE_M) return null;

  const points = fixes.map((fix) => projectPoint(fixes[0], fix));
  const baseline = points.slice(
    0,
    points.findIndex(({ distanceM }) => distanceM >= BASELINE_M) + 1,
  );
  const getDistanceM = (point) => point.distanceM;
  const north = fitLine(baseline, getDistanceM, (point) => point.northM);
  const east = fitLine(baseline, getDistanceM, (point) => point.eastM);
  const scale = north === null ? 0 : Math.hypot(north.slope, east.slope);
  if (scale < MIN_POSITION_SCALE) return null;

  const getOffsetM = ({ northM, eastM }) =>
    ((eastM - east.intercept) * north.slope - (northM - north.intercept) * east.slope) / scale;
  return {
    points: points.map((point) => ({
      elapsedMs: point.elapsedMs,
      distanceM: point.distanceM,
      offsetM: getOffsetM(point),
    })),
    errorM: fitLine(baseline, getDistanceM, getOffsetM).slopeError * points.at(-1).distanceM,
  };
};

/** Returns { startMs, endMs, offsetM } when the car ended clearly off its line, or null. */
export const findOffLine = (passLine) => {
  if (passLine === null) return null;
  const { points, errorM } = passLine;
  const { offsetM, elapsedMs: endMs } = points.at(-1);
  if (Math.abs(offsetM) <= Math.max(MIN_OFF_LINE_M, MIN_ERROR_RATIO * errorM)) return null;

  const start = points.findLast((point) => Math.sign(offsetM) * point.offsetM < ON_LINE_M);
  return { startMs: start?.elapsedMs ?? 0, endMs, offsetM };
};
