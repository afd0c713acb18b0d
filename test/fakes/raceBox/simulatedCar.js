import { buildSample, shiftSamples } from "../../fixtures/samples";

const SAMPLE_INTERVAL_MS = 40;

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
