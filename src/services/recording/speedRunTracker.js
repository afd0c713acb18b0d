import { selectValidSamples } from "../timing/validSamples";

/** Enough neighbours for the spike filter. */
const WINDOW_SAMPLE_COUNT = 5;

/** Follows a Speed Run's live samples. Only Stop ends such a run. */
export const createSpeedRunTracker = () => {
  let recentSamples = [];
  let firstSampleAt = null;
  let maxSpeedMps = 0;

  const addSample = (sample) => {
    firstSampleAt ??= sample.tMs;
    recentSamples = [...recentSamples, sample].slice(-WINDOW_SAMPLE_COUNT);
    const speedMps = selectValidSamples(recentSamples).at(-1)?.speedMs ?? 0;
    maxSpeedMps = Math.max(maxSpeedMps, speedMps);
    return {
      isUnderWay: true,
      isOver: false,
      readings: { speedMps, maxSpeedMps, elapsedMs: sample.tMs - firstSampleAt },
    };
  };

  return { addSample };
};
