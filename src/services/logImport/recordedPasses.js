import { greatest } from "d3-array";
import { KMH_PER_MPS } from "../../utils/units";
import { analyzePasses } from "../timing/analyzePasses";
import { convertSpeeds } from "./logUnits";

/**
 * @typedef {object} UntimedRun The fields of an Analysis that explain why a run has no times.
 * @property {true} isUntimed
 * @property {number} launchAt Its first moving sample, else the start of its recording.
 * @property {"incomplete"} quality
 * @property {string[]} qualityReasons One key of QUALITY_REASONS.
 * @property {[]} splits
 * @property {{ maxSpeedKmh: number, distanceM: number }} stats
 */

// A recording is timed in overlapping windows, so that no step blocks the screen. A window owns the
// launches in its core, and its margins hold the rest before them and the passes that follow.
const CORE_SAMPLE_COUNT = 2000;
const LEADING_SAMPLE_COUNT = 400;
/** One minute at 25 Hz. */
const TRAILING_SAMPLE_COUNT = 1500;

const createUntimedRun = ({ launchAt, maxSpeedMps = 0, distanceM = 0 }, reason) => ({
  isUntimed: true,
  launchAt,
  quality: "incomplete",
  qualityReasons: [reason],
  splits: [],
  stats: { maxSpeedKmh: maxSpeedMps * KMH_PER_MPS, distanceM },
});

/** Yields an Analysis or an UntimedRun for each movement that begins in the window's core. */
function* analyzeWindow(samples, coreIndex, speedUnit) {
  const endIndex = coreIndex + CORE_SAMPLE_COUNT;
  const startAt = coreIndex === 0 ? -Infinity : samples[coreIndex].tMs;
  const endAt = samples[endIndex]?.tMs ?? Infinity;
  const isInCore = ({ launchAt }) => launchAt >= startAt && launchAt < endAt;

  const windowSamples = samples.slice(
    Math.max(coreIndex - LEADING_SAMPLE_COUNT, 0),
    endIndex + TRAILING_SAMPLE_COUNT,
  );
  const untimedRuns = [];
  const onUntimedMovement = (movement, reason) =>
    untimedRuns.push(createUntimedRun(movement, reason));
  const analyses = analyzePasses(convertSpeeds(windowSamples, speedUnit), { onUntimedMovement });
  for (const analysis of analyses) if (isInCore(analysis)) yield analysis;
  yield* untimedRuns.filter(isInCore);
}

const isPass = ({ isUntimed, qualityReasons }) => !isUntimed || !qualityReasons.includes("noPass");

/**
 * Resolves to an Analysis or an UntimedRun for each pass, in time order. Carries and burnouts are
 * left out, but a recording that the file declares to be a run always gives a result.
 */
export const analyzeRecordedPasses = async (
  samples,
  { speedUnit, isDeclaredRun, reportProgress },
) => {
  const results = [];
  for (let coreIndex = 0; coreIndex < samples.length; coreIndex += CORE_SAMPLE_COUNT) {
    await reportProgress(coreIndex / samples.length);
    for (const result of analyzeWindow(samples, coreIndex, speedUnit)) {
      results.push(result);
      await reportProgress(coreIndex / samples.length);
    }
  }

  const passes = results.filter(isPass).sort((first, second) => first.launchAt - second.launchAt);
  if (passes.length > 0 || !isDeclaredRun) return passes;
  return [
    greatest(results, ({ stats }) => stats.maxSpeedKmh) ??
      createUntimedRun({ launchAt: samples[0].tMs }, "noLaunch"),
  ];
};
