import { isSpeedRun } from "../runs/runResults";
import { measureFastestStretch } from "../speedRun/fastestStretch";
import { getPreviousPass } from "../storage/historyRepository";
import { getBestRun, isPersonalBest } from "../storage/personalBests";
import { getRunDetails, listSamples } from "../storage/runRepository";
import { listTraceSamples } from "../storage/traceSamples";
import { buildRunTrace } from "../timing/trace";
import { measurePass } from "./passMeasurements";

/**
 * @typedef {object} RankedRun A run beside the runs of its vehicle that it is compared with.
 * @property {import("../runs/runTypes").RunDetails} run
 * @property {boolean} isPersonalBest
 * @property {import("../runs/runTypes").RunDetails | null} bestRun The best counted run; for the
 *   personal best itself, the one that it beat.
 * @property {import("../runs/runTypes").RunDetails | null} lastPass The previous pass with an ET.
 *   Null for a Speed Run.
 */

/**
 * @typedef {RankedRun & { trace: object[] } & Partial<import("./passMeasurements").PassMeasurements>}
 *   Timeslip On a pass's timeslip, bestRun and lastPass have a `trace` too. A Speed Run's has
 *   `fastestStretch`, the result of measureFastestStretch, instead of the PassMeasurements.
 */

/** Resolves to the RankedRun, which needs no samples, or to null when the run does not exist. */
export const getRankedRun = async (reader, runId) => {
  const run = await getRunDetails(reader, runId);
  if (run === null) return null;

  const isBest = await isPersonalBest(reader, run);
  const referenceRuns = await Promise.all([
    getBestRun(reader, isBest ? { ...run, startedBefore: run.startedAt } : run),
    isSpeedRun(run) ? null : getPreviousPass(reader, run),
  ]);
  const [bestRun, lastPass] = await Promise.all(
    referenceRuns.map((reference) => reference && getRunDetails(reader, reference.id)),
  );
  return { run, isPersonalBest: isBest, bestRun, lastPass };
};

const addTrace = async (reader, run) =>
  run && { ...run, trace: buildRunTrace(run.mode, await listSamples(reader, run.id)) };

/** Resolves to the Timeslip, or to null when the run does not exist. */
export const getTimeslip = async (reader, runId) => {
  const result = await getRankedRun(reader, runId);
  if (result === null) return null;

  const { run, bestRun, lastPass } = result;
  const samples = await listTraceSamples(reader, run);
  const trace = buildRunTrace(run.mode, samples);
  if (isSpeedRun(run))
    return { ...result, trace, fastestStretch: measureFastestStretch(trace, samples) };
  return {
    ...result,
    trace,
    ...measurePass(samples, trace, run.events),
    bestRun: await addTrace(reader, bestRun),
    lastPass: await addTrace(reader, lastPass),
  };
};
