import { maxIndex } from "d3-array";
import { RUN_MODES } from "../../constants/runs";
import {
  listRunsLaunchedBetween,
  listRunsWithImportKey,
  listSpeedsBetween,
} from "../storage/runLookupRepository";

// Two runs are the same pass when they hold the same speed readings. Splits are not compared,
// because they depend on the timing method that produced them.

/**
 * @typedef {object} PassSignature What identifies a pass in any copy of it.
 * @property {string} mode
 * @property {string | null} importKey The launch's offset in its log, which needs no date.
 * @property {number} launchAt
 * @property {number | null} launchSpeedMps
 * @property {number[]} timesMs The readings that lead up to its top speed, which a copy that was
 *   cut short lacks.
 * @property {number[]} speedsMps
 */

const SIGNATURE_SAMPLE_COUNT = 20;
/** Timing methods differ in which samples they drop, and in where the stored samples end. */
const MIN_MATCHING_FRACTION = 0.75;
/** A VBO export, or a preamble, dates a log to the whole second. */
const CLOCK_TOLERANCE_MS = 1000;
/** A VBO export has hundredths of a second. */
const SAMPLE_TOLERANCE_MS = 10;
/** Covers a copy in another unit or with fewer decimals. */
const SPEED_TOLERANCE_MPS = 0.025;
/** A staged car's launchAt can be a creep that precedes its pass. */
const MAX_CREEP_LEAD_MS = 60_000;

/** Returns the PassSignature, or null without a launch. `tMs` and `speedMs` are sample columns. */
export const buildPassSignature = ({ mode, importKey, launchAt }, { tMs, speedMs }) => {
  if (launchAt === null || tMs.length === 0) return null;
  const startIndex = Math.max(maxIndex(speedMs) + 1 - SIGNATURE_SAMPLE_COUNT, 0);
  const endIndex = startIndex + SIGNATURE_SAMPLE_COUNT;
  return {
    mode,
    importKey,
    launchAt,
    launchSpeedMps: speedMs[tMs.indexOf(launchAt)] ?? null,
    timesMs: tMs.slice(startIndex, endIndex),
    speedsMps: speedMs.slice(startIndex, endIndex),
  };
};

/** As buildPassSignature, for a run that is not stored yet. */
export const buildAnalysisSignature = ({ mode, importKey, analysis: { launchAt, samples } }) =>
  buildPassSignature(
    { mode, importKey, launchAt },
    { tMs: samples.map(({ tMs }) => tMs), speedMs: samples.map(({ speedMs }) => speedMs) },
  );

const isSameSpeed = (firstMps, secondMps) => Math.abs(firstMps - secondMps) <= SPEED_TOLERANCE_MPS;

const hasReadingsAtOffset = (samples, { timesMs, speedsMps }, offsetMs) => {
  const matchingTimesMs = timesMs.filter((timeMs, index) =>
    samples.some(
      ({ tMs, speedMs }) =>
        Math.abs(tMs - timeMs - offsetMs) <= SAMPLE_TOLERANCE_MS &&
        isSameSpeed(speedMs, speedsMps[index]),
    ),
  );
  return matchingTimesMs.length >= MIN_MATCHING_FRACTION * timesMs.length;
};

/** `clockOffsetMs` is the run's clock less the signature's, to within CLOCK_TOLERANCE_MS. */
const hasReadings = async (reader, { runId, importKey, clockOffsetMs }, signature) => {
  const { timesMs, speedsMps } = signature;
  const samples = await listSpeedsBetween(reader, {
    runId,
    startAt: timesMs[0] + clockOffsetMs - CLOCK_TOLERANCE_MS,
    endAt: timesMs.at(-1) + clockOffsetMs + CLOCK_TOLERANCE_MS,
  });
  // Two recorded runs are both on satellite time, so only an import can be offset.
  if (importKey === null && signature.importKey === null)
    return hasReadingsAtOffset(samples, signature, clockOffsetMs);

  const otherOffsetsMs = samples
    .filter(({ speedMs }) => isSameSpeed(speedMs, speedsMps[0]))
    .map(({ tMs }) => tMs - timesMs[0]);
  return [clockOffsetMs, ...otherOffsetsMs].some((offsetMs) =>
    hasReadingsAtOffset(samples, signature, offsetMs),
  );
};

/**
 * Resolves to { runId, importKey, isSameKind } of each stored run that holds the pass, found by its time
 * or its importKey. `isSameKind` is false when one is a Speed Run and the other is timed to 132 ft.
 */
export const listRunsWithPass = async (reader, signature) => {
  const { mode, importKey, launchAt, launchSpeedMps } = signature;
  const simultaneousRuns = await listRunsLaunchedBetween(
    reader,
    launchAt - MAX_CREEP_LEAD_MS,
    launchAt + MAX_CREEP_LEAD_MS,
  );
  // Every samples export has its launch 2 s in, so the launch speed narrows the search.
  const runsWithKey = await listRunsWithImportKey(reader, {
    importKey,
    launchSpeedMps,
    toleranceMps: SPEED_TOLERANCE_MPS,
  });
  const candidates = [
    ...simultaneousRuns.map((run) => ({ ...run, clockOffsetMs: 0 })),
    ...runsWithKey.map((run) => ({ ...run, clockOffsetMs: run.launchAt - launchAt })),
  ];

  const matches = [];
  for (const candidate of candidates) {
    if (!(await hasReadings(reader, candidate, signature))) continue;
    const isSameKind = RUN_MODES[candidate.mode].hasSplits === RUN_MODES[mode].hasSplits;
    matches.push({ runId: candidate.runId, importKey: candidate.importKey, isSameKind });
  }
  return matches;
};
