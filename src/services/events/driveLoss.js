import { greatest, max, min, range } from "d3-array";
import { interpolatePoint } from "../timing/trace";

const STEP_MS = 10;
/** G counts as lost below this fraction of the highest G before it, and of the highest G after it. */
const MAX_RECOVERY_RATIO = 0.66;
/** G must also have fallen at once: a fade that a boost ends is no loss. */
const MAX_ENTRY_RATIO = 0.72;
const MIN_DEPTH_G = 0.2;
const MIN_DEPTH_NOISE_RATIO = 5;
const MIN_DURATION_MS = 110;
/** The G on either side of a loss is read over this long. */
const EDGE_MS = 240;
/** The change of G at either end of a loss takes about twice this long. */
const TRANSITION_MS = 40;

const listPoints = ({ getMeanG, windowMs, endMs }) =>
  range(0, endMs - windowMs / 2, STEP_MS).map((timeMs) => ({
    timeMs,
    accelG: getMeanG(timeMs - windowMs / 2, timeMs + windowMs / 2),
  }));

const listRunningMaxima = (points) => {
  let maxG = -Infinity;
  return points.map(({ accelG }) => (maxG = Math.max(maxG, accelG)));
};

/** Returns { firstIndex, lastIndex } of each stretch of points that lies well below both its sides. */
const findDips = (points, { noiseG, windowMs }) => {
  const earlierMaximaG = listRunningMaxima(points);
  const laterMaximaG = listRunningMaxima([...points].reverse()).reverse();
  const minDepthG = Math.max(MIN_DEPTH_G, MIN_DEPTH_NOISE_RATIO * noiseG);

  const dips = [];
  points.forEach(({ accelG }, index) => {
    const levelG = Math.min(earlierMaximaG[index], laterMaximaG[index]);
    const isLow = accelG < MAX_RECOVERY_RATIO * levelG && levelG - accelG >= minDepthG;
    if (!isLow || levelG < MIN_DEPTH_G) return;
    const isSameDip = dips.length > 0 && (index - dips.at(-1).lastIndex) * STEP_MS <= windowMs;
    if (isSameDip) dips.at(-1).lastIndex = index;
    else dips.push({ firstIndex: index, lastIndex: index });
  });
  return dips;
};

/** A dip begins and ends where G is halfway between its lowest value and the G on that side. */
const measureDip = (points, { firstIndex, lastIndex }) => {
  const edgeCount = EDGE_MS / STEP_MS;
  const getG = (point) => point.accelG;
  const lowG = min(points.slice(firstIndex, lastIndex + 1), getG);
  const before = greatest(points.slice(Math.max(firstIndex - edgeCount, 0), firstIndex), getG);
  const after = greatest(points.slice(lastIndex + 1, lastIndex + 1 + edgeCount), getG);
  const between = points.filter(({ timeMs }) => timeMs > before.timeMs && timeMs < after.timeMs);
  const isBelowHalf = (side) => (point) => point.accelG <= (side.accelG + lowG) / 2;
  return {
    startMs: between.find(isBelowHalf(before))?.timeMs,
    endMs: between.findLast(isBelowHalf(after))?.timeMs,
    entryRatio: lowG / before.accelG,
  };
};

/**
 * A car's G depends on its speed, so a loss delays the rest of its speed curve by τ. Without the
 * loss it would have spent τ at its top speed, in place of τ at the speed it had then:
 *
 *   τ = duration · (1 − meanG / trendG)      cost = τ · (1 − v / vTop)
 *
 * trendG is the mean of the G before and after; a launch that was still rising has only the latter.
 */
const estimateCostMs = ({ getMeanG, windowMs }, trace, { startMs, endMs }) => {
  const firstMs = startMs - TRANSITION_MS;
  const lastMs = endMs + TRANSITION_MS;
  const afterG = getMeanG(lastMs, lastMs + windowMs);
  const trendG = (Math.max(getMeanG(firstMs - windowMs, firstMs), afterG) + afterG) / 2;
  const delayMs = (lastMs - firstMs) * (1 - getMeanG(firstMs, lastMs) / trendG);

  const { speedMs } = interpolatePoint(trace, "elapsedMs", (startMs + endMs) / 2) ?? trace.at(-1);
  const costMs = delayMs * (1 - speedMs / max(trace, (point) => point.speedMs));
  return trendG > 0 ? Math.max(costMs, 0) : 0;
};

/** Returns { startMs, endMs, costMs } for each time that G fell well below its trend and recovered. */
export const findDriveLosses = (curve, trace) => {
  const points = listPoints(curve);
  const passEndMs = trace.at(-1).elapsedMs;
  return findDips(points, curve)
    .map((dip) => measureDip(points, dip))
    .filter(
      ({ startMs, endMs, entryRatio }) =>
        entryRatio < MAX_ENTRY_RATIO && Math.min(endMs, passEndMs) - startMs >= MIN_DURATION_MS,
    )
    .map(({ startMs, endMs }) => ({
      startMs,
      endMs: Math.min(endMs, passEndMs),
      costMs: estimateCostMs(curve, trace, { startMs, endMs }),
    }));
};
