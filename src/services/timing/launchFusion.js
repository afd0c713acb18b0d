import { LAUNCH_SPEED_MPS, STANDARD_GRAVITY_MPS2 } from "../../constants/timing";
import { clampValue, computeFraction, interpolateLinear } from "../../utils/interpolation";
import { measureInertialSpeed } from "./inertialSpeed";
import { fitReceiver } from "./receiverFit";
import { sliceByTime } from "./sampleSearch";
import { CURVE_STEP_MS, findCrossingAt, interpolateSpeedMps } from "./speedCurve";

// Times in ms from the launch sample. The receiver has stopped ringing by HANDOVER_END_MS.
const HISTORY_MS = 600;
const HANDOVER_START_MS = 400;
const HANDOVER_END_MS = 600;
/** The accelerometer is read this much further, because its curve is moved back by its lag. */
const LOOKAHEAD_MS = 60;

/** Below about 15 Hz the accelerometer misses the launch's shape too. */
const MIN_FIT_SAMPLE_COUNT = 9;
// A real pass has a scale of 1.08, a measured lag of 33 ms and a misfit of 12 ms. Filtered G columns lag by 90 ms.
const SCALE_RANGE = [0.75, 1.3];
const LAG_RANGE_MS = [-35, 50];
const MAX_MISFIT_MS = 25;
/** A receiver is later than this only in a launch that exceeds MAX_TILT_G, which a tilted car can read. */
const MAX_GENTLE_LEAD_MS = 45;
const MAX_TILT_G = 0.7;

const isInRange = (value, [minimum, maximum]) => value >= minimum && value <= maximum;

const isFitPlausible = ({ scale, measuredLagMs, misfitMs }) =>
  isInRange(scale, SCALE_RANGE) &&
  isInRange(measuredLagMs, LAG_RANGE_MS) &&
  misfitMs <= MAX_MISFIT_MS;

const isOriginPlausible = (curve, originAt, gnssOriginAt) => {
  const gainMps = interpolateSpeedMps(curve, originAt + CURVE_STEP_MS) - LAUNCH_SPEED_MPS;
  const originG = gainMps / (CURVE_STEP_MS / 1000) / STANDARD_GRAVITY_MPS2;
  return gnssOriginAt - originAt <= MAX_GENTLE_LEAD_MS || originG > MAX_TILT_G;
};

/** Returns the SpeedCurve  v(t) = scale · V(t + lagMs)  of the launch, or null if the sensors disagree. */
const estimateLaunchCurve = (samples, launchAt) => {
  const handoverEndAt = launchAt + HANDOVER_END_MS;
  const launchSamples = sliceByTime(samples, launchAt - HISTORY_MS, handoverEndAt + LOOKAHEAD_MS);
  const fitSamples = launchSamples.filter(({ tMs }) => tMs >= launchAt && tMs <= handoverEndAt);
  if (fitSamples.length < MIN_FIT_SAMPLE_COUNT) return null;

  const inertialCurve = measureInertialSpeed(launchSamples, launchAt);
  if (inertialCurve === null) return null;

  const fit = fitReceiver(inertialCurve, fitSamples);
  if (!isFitPlausible(fit)) return null;
  return {
    startAt: inertialCurve.startAt - fit.lagMs,
    speedsMps: inertialCurve.speedsMps.map((speedMps) => fit.scale * speedMps),
  };
};

/**
 * Corrects a launch for the receiver's lag and overshoot, with the accelerometer's shape at GNSS's size.
 * Returns { originAt, samples }: the logger time at which the car reached LAUNCH_SPEED_MPS, and the
 * samples around the movement with corrected speeds. Returns null when GNSS alone must time it.
 */
export const fuseLaunch = (samples, { launchAt, endAt }, gnssOriginAt) => {
  if (endAt < launchAt + HANDOVER_END_MS + LOOKAHEAD_MS) return null;
  const curve = estimateLaunchCurve(samples, launchAt);
  const originAt = curve && findCrossingAt(curve, LAUNCH_SPEED_MPS);
  if (originAt === null || !isOriginPlausible(curve, originAt, gnssOriginAt)) return null;

  const correctSample = (sample) => {
    const fraction = computeFraction(HANDOVER_START_MS, HANDOVER_END_MS, sample.tMs - launchAt);
    if (fraction >= 1) return sample;
    const inertialMps = interpolateSpeedMps(curve, sample.tMs);
    const speedMs = interpolateLinear(inertialMps, sample.speedMs, clampValue(fraction, 0, 1));
    return { ...sample, speedMs };
  };
  const movementSamples = sliceByTime(samples, launchAt - HISTORY_MS, endAt + HISTORY_MS);
  if (originAt < movementSamples[0].tMs || originAt > launchAt + HANDOVER_START_MS) return null;
  return { originAt, samples: movementSamples.map(correctSample) };
};
