import { extent, greatest, max, median, minIndex, sum } from "d3-array";
import { analyzeRun } from "../timing/analyzeRun";
import { combineSignals, gradeQuality, measureSignal } from "../timing/quality";
import { measureSampleIntervalMs } from "../timing/validSamples";
import { convertSpeeds } from "./logUnits";

// A long recording is analysed in parts, so that no step blocks the screen. Consecutive parts share
// one sample, so that their distances add up.
const MIN_PART_SAMPLE_COUNT = 2000;
const MAX_PART_SAMPLE_COUNT = 4000;

/** Ends a part at its slowest sample, where a cut does not change the smoothed acceleration. */
const findPartEndIndex = (samples, startIndex) => {
  if (samples.length - startIndex <= MAX_PART_SAMPLE_COUNT) return samples.length - 1;
  const firstIndex = startIndex + MIN_PART_SAMPLE_COUNT;
  const lastSamples = samples.slice(firstIndex, startIndex + MAX_PART_SAMPLE_COUNT);
  return firstIndex + minIndex(lastSamples, (sample) => sample.speedMs);
};

const combineStats = (parts, altitudesM) => {
  const [minAltitudeM, maxAltitudeM] = extent(altitudesM);
  return {
    maxSpeedKmh: max(parts, ({ stats }) => stats.maxSpeedKmh),
    peakAccelG: max(parts, ({ stats }) => stats.peakAccelG),
    elevationChangeM: minAltitudeM === undefined ? null : maxAltitudeM - minAltitudeM,
    distanceM: sum(parts, ({ stats }) => stats.distanceM),
  };
};

/** Gives the grade of one analysis of the whole, which is what a restore or a re-timing gives. */
const combineGrades = (passParts, measurements) => {
  const { qualityReasons } = greatest(passParts, ({ stats }) => stats.maxSpeedKmh);
  return gradeQuality({
    signal: combineSignals(measurements.map(({ signal }) => signal)),
    intervalMs: median(measurements, ({ intervalMs }) => intervalMs),
    isTimed: false,
    incompleteReasons: qualityReasons.filter((reason) => reason === "tooFewSamples"),
    motionReasons: qualityReasons.filter((reason) => reason === "implausibleSpeed"),
  });
};

/** Resolves to an array with the recording's Speed Run Analysis, or an empty one without a pass. */
export const analyzeRecordedSpeedRun = async (samples, { speedUnit, reportProgress }) => {
  const parts = [];
  const measurements = [];
  const storedSamples = [];
  const altitudesM = [];
  let startIndex = 0;
  while (startIndex < samples.length - 1) {
    await reportProgress(startIndex / samples.length);
    const endIndex = findPartEndIndex(samples, startIndex);
    const partSamples = convertSpeeds(samples.slice(startIndex, endIndex + 1), speedUnit);
    const part = analyzeRun({ mode: "speedRun", samples: partSamples });

    const lastStoredAt = storedSamples.at(-1)?.tMs ?? -Infinity;
    storedSamples.push(...part.samples.filter(({ tMs }) => tMs > lastStoredAt));
    altitudesM.push(...extent(part.samples, (sample) => sample.altM));
    parts.push(part);
    measurements.push({
      signal: measureSignal(part.samples),
      intervalMs: measureSampleIntervalMs(part.samples),
    });
    startIndex = endIndex;
  }

  const passParts = parts.filter((part) => part.hasPass);
  if (passParts.length === 0) return [];
  return [
    {
      ...passParts[0],
      ...combineGrades(passParts, measurements),
      timingStartAt: parts[0].timingStartAt,
      stats: combineStats(parts, altitudesM),
      samples: storedSamples,
    },
  ];
};
