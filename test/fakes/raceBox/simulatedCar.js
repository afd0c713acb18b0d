import { alignLaunch, buildSample, shiftSamples } from "../../fixtures/samples";
import { simulateLog } from "../../fixtures/simulation/simulateLog";

const SAMPLE_INTERVAL_MS = 40;
/** This logger reads at rest what buildSample does, so that a drive follows the parked car without a step. */
const CAR_HARDWARE = {
  mounting: { yawDeg: 0, pitchDeg: 0, rollDeg: 0 },
  scale: 0.95,
  biasG: [-0.04, 0.03, 0.05],
  biasDps: [0, 0, 0],
};

/** Returns the car's realistic samples for the legs, with the launch sample at launchAt. */
export const simulateDrive = (legs, { launchAt, seed, slopePercent }) =>
  alignLaunch(simulateLog(legs, { seed, slopePercent, hardware: CAR_HARDWARE }), launchAt);

/** The source of a simulated logger's samples: planned ones, or rest beside the phone. */
export const createSimulatedCar = (clock) => {
  let plannedSamples = [];
  let lastSample = buildSample({ tMs: Math.floor(clock.getEpochMs()) });

  const peekNextSample = () => {
    const restSampleAt = lastSample.tMs + SAMPLE_INTERVAL_MS;
    const isPlanDue =
      plannedSamples.length > 0 && (lastSample.isPlanned || plannedSamples[0].tMs <= restSampleAt);
    return isPlanDue ? plannedSamples[0] : buildSample({ tMs: restSampleAt, speedMs: 0.03 });
  };

  const takeNextSample = () => {
    lastSample = peekNextSample();
    if (lastSample.isPlanned) plannedSamples.shift();
    return lastSample;
  };

  /** Follows the samples at their own timestamps. */
  const planSamples = (samples) => {
    plannedSamples = samples
      .filter(({ tMs }) => tMs > lastSample.tMs)
      .map((sample) => ({ ...sample, isPlanned: true }));
    lastSample = { ...lastSample, isPlanned: false };
  };

  return {
    peekNextSample,
    takeNextSample,
    planSamples,
    /** Follows the samples from now. */
    driveSamples: (samples) =>
      planSamples(shiftSamples(samples, lastSample.tMs + SAMPLE_INTERVAL_MS - samples[0].tMs)),
    getPhoneDistanceM: () => lastSample.phoneDistanceM,
    isDriving: () => plannedSamples.length > 0,
  };
};
