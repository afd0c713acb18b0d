import { MAX_LIVE_GAP_MS, PASS_SPEED_MPS } from "../../constants/timing";
import { selectValidSamples } from "../timing/validSamples";

/** Enough neighbours for the spike filter. */
const WINDOW_SAMPLE_COUNT = 5;

/** Follows a Speed Run's live samples. Only Stop ends such a run. */
export const createSpeedRunTracker = () => {
  let recentSamples = [];
  let firstSampleAt = null;
  let maxSpeedMps = 0;
  let hasGap = false;

  const addSample = (sample) => {
    firstSampleAt ??= sample.tMs;
    hasGap ||= recentSamples.length > 0 && sample.tMs - recentSamples.at(-1).tMs > MAX_LIVE_GAP_MS;
    recentSamples = [...recentSamples, sample].slice(-WINDOW_SAMPLE_COUNT);
    const speedMps = selectValidSamples(recentSamples).at(-1)?.speedMs ?? 0;
    maxSpeedMps = Math.max(maxSpeedMps, speedMps);
    return {
      isUnderWay: true,
      isOver: false,
      readings: {
        speedMps,
        maxSpeedMps,
        elapsedMs: sample.tMs - firstSampleAt,
        hasGap,
        hasLaunched: maxSpeedMps > PASS_SPEED_MPS,
      },
    };
  };

  return { addSample };
};
