import { RUN_MODES } from "../../constants/runs";
import { findFinishSplit, findSplit } from "../runs/splits";
import { listRunsLaunchedBetween, listRunsWithImportKey } from "../storage/runLookupRepository";
import { getRunStats, listSplits } from "../storage/runRepository";

/** A preamble dates a log to the whole second. */
const TIME_TOLERANCE_MS = 1000;
/** A staged car's launchAt can be a creep that precedes its pass. */
const MAX_CREEP_LEAD_MS = 60_000;
// These cover a copy in another unit or with fewer decimals.
const SPLIT_TOLERANCE_MS = 3;
const SPEED_TOLERANCE_KMH = 0.1;
const DISTANCE_TOLERANCE_RATIO = 0.002;

/** The launch's offset in its log, which is the same in every time format and needs no date. */
export const buildImportKey = (analysis, originAt) =>
  String(Math.round(analysis.launchAt - originAt));

const isNear = (first, second, tolerance) => Math.abs(first - second) <= tolerance;

const listSimultaneousRuns = async (reader, { launchAt, timingStartAt }) => {
  const runs = await listRunsLaunchedBetween(
    reader,
    launchAt - MAX_CREEP_LEAD_MS,
    launchAt + TIME_TOLERANCE_MS,
  );
  return runs.filter(
    (run) =>
      isNear(run.launchAt, launchAt, TIME_TOLERANCE_MS) ||
      isNear(run.timingStartAt, timingStartAt, TIME_TOLERANCE_MS),
  );
};

const isSameSplit = (first, second) =>
  isNear(first.elapsedMs, second.elapsedMs, SPLIT_TOLERANCE_MS) &&
  isNear(first.speedKmh, second.speedKmh, SPEED_TOLERANCE_KMH);

const hasSameResult = async (reader, runId, analysis) => {
  const splits = await listSplits(reader, runId);
  const { maxSpeedKmh, distanceM } = await getRunStats(reader, runId);
  return (
    isNear(maxSpeedKmh, analysis.stats.maxSpeedKmh, SPEED_TOLERANCE_KMH) &&
    isNear(distanceM, analysis.stats.distanceM, distanceM * DISTANCE_TOLERANCE_RATIO) &&
    Boolean(findFinishSplit({ splits })) === Boolean(findFinishSplit(analysis)) &&
    splits.every((split) => isSameSplit(split, findSplit(analysis, split.distanceFt)))
  );
};

/**
 * Resolves to "saved" when a run has the candidate's time or importKey and also its result (two cars
 * can launch together), to "savedInOtherMode" when a pass is saved as a Speed Run or the reverse,
 * else to null.
 */
export const findSavedStatus = async (reader, { mode, importKey, analysis }) => {
  const isSameKind = (run) => RUN_MODES[run.mode].hasSplits === RUN_MODES[mode].hasSplits;
  const simultaneousRuns = await listSimultaneousRuns(reader, analysis);
  // Every samples export has its launch 2 s in, so the top speed narrows the search.
  const runsWithKey = await listRunsWithImportKey(reader, {
    importKey,
    maxSpeedKmh: analysis.stats.maxSpeedKmh,
    toleranceKmh: SPEED_TOLERANCE_KMH,
  });

  for (const run of [...simultaneousRuns, ...runsWithKey].filter(isSameKind)) {
    if (await hasSameResult(reader, run.id, analysis)) return "saved";
  }
  return simultaneousRuns.every(isSameKind) ? null : "savedInOtherMode";
};
