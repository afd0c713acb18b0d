import { cross, least } from "d3-array";
import { CURVE_STEP_MS, interpolateSpeedMps } from "./speedCurve";

/**
 * @typedef {object} ReceiverFit How the accelerometer's speed V relates to true speed:
 *   v(t) = scale · V(t + lagMs).
 * @property {number} scale
 * @property {number} lagMs measuredLagMs, drawn towards TYPICAL_LAG_MS as far as the fit is uncertain.
 * @property {number} measuredLagMs How much later the accelerometer is than GNSS.
 * @property {number} misfitMs The RMS speed error of the fit, divided by the RMS acceleration.
 */

/** Pairs of ω (rad/s) and ζ that span what real receivers show. */
const TRACKING_LOOPS = cross([20, 25, 32], [0.2, 0.4]);
const TYPICAL_LAG_MS = 10;
const LAG_SPREAD_MS = 5;
/** The errors of about this many consecutive samples move together, and so count as one. */
const CORRELATED_SAMPLE_COUNT = 4;

/**
 * Returns what a receiver would report for the curve:  y″ = ω²(v − y) + 2ζω(v′ − y′)
 * v: true and y: reported speed (m/s); ω: naturalFrequency (rad/s); ζ: dampingRatio.
 */
const predictReportedCurve = ({ startAt, speedsMps }, [naturalFrequency, dampingRatio]) => {
  const stepRadians = (naturalFrequency * CURVE_STEP_MS) / 1000;
  const reportedSpeedsMps = [];
  let reportedMps = 0;
  let trendMps = 0;
  for (const speedMps of speedsMps) {
    reportedSpeedsMps.push(reportedMps);
    const errorMps = speedMps - reportedMps;
    trendMps += stepRadians * stepRadians * errorMps;
    reportedMps += trendMps + 2 * dampingRatio * stepRadians * errorMps;
  }
  return { startAt, speedsMps: reportedSpeedsMps };
};

/** Sums the products of p and a, the curve's speed and slope TYPICAL_LAG_MS later, and y, GNSS speed. */
const sumProducts = (curve, samples) => {
  const sums = { pp: 0, pa: 0, aa: 0, py: 0, ay: 0, yy: 0 };
  for (const { tMs, speedMs: gnssMps } of samples) {
    const earlierMps = interpolateSpeedMps(curve, tMs);
    const laterMps = interpolateSpeedMps(curve, tMs + 2 * TYPICAL_LAG_MS);
    const predictedMps = (earlierMps + laterMps) / 2;
    const slopeMpsPerMs = (laterMps - earlierMps) / (2 * TYPICAL_LAG_MS);
    sums.pp += predictedMps * predictedMps;
    sums.pa += predictedMps * slopeMpsPerMs;
    sums.aa += slopeMpsPerMs * slopeMpsPerMs;
    sums.py += predictedMps * gnssMps;
    sums.ay += slopeMpsPerMs * gnssMps;
    sums.yy += gnssMps * gnssMps;
  }
  return sums;
};

/**
 * Least squares of  y = scale · p + shift · a,  plus shiftPenalty · shift².
 * shift = scale · (lagMs − TYPICAL_LAG_MS), because a small delay adds slope × delay to a curve.
 */
const solveLeastSquares = ({ pp, pa, aa, py, ay, yy }, shiftPenalty = 0) => {
  const determinant = pp * (aa + shiftPenalty) - pa * pa;
  const scale = (py * (aa + shiftPenalty) - ay * pa) / determinant;
  const shift = (ay * pp - py * pa) / determinant;
  return {
    scale,
    lagMs: TYPICAL_LAG_MS + shift / scale,
    squaredError: Math.max(yy - scale * py - shift * ay, 0),
  };
};

/**
 * Returns the ReceiverFit of the tracking loop, or of a lag-free receiver, that best turns
 * inertialCurve into the samples' GNSS speeds. Its fields are NaN when the curve is flat.
 */
export const fitReceiver = (inertialCurve, samples) => {
  const curves = TRACKING_LOOPS.map((loop) => predictReportedCurve(inertialCurve, loop));
  const candidates = [inertialCurve, ...curves].map((curve) => sumProducts(curve, samples));
  const sums =
    least(candidates, (candidate) => solveLeastSquares(candidate).squaredError) ?? candidates[0];

  const { lagMs: measuredLagMs, squaredError } = solveLeastSquares(sums);
  const errorVariance = (CORRELATED_SAMPLE_COUNT * squaredError) / samples.length;
  const { scale, lagMs } = solveLeastSquares(sums, errorVariance / LAG_SPREAD_MS ** 2);
  return { scale, lagMs, measuredLagMs, misfitMs: Math.sqrt(squaredError / sums.aa) };
};
