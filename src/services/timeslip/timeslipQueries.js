import { RUN_MODES } from "../../constants/runs";
import { getPreviousPass } from "../storage/historyRepository";
import { getBestRun, isPersonalBest } from "../storage/personalBests";
import { getRunDetails, listSamples, listSplits } from "../storage/runRepository";
import { measureLaunchMotion } from "../timing/launchMotion";
import { buildRunTrace } from "../timing/trace";

/** Returns everything that a timeslip shows, or null when the run does not exist. */
export const getTimeslip = async (reader, runId) => {
  const run = await getRunDetails(reader, runId);
  if (run === null) return null;

  const [samples, previousBest, previousPass, isBest] = await Promise.all([
    // Timing already threw on these samples, and the slip must still open.
    run.failureReason === "analysisFailed" ? [] : listSamples(reader, runId),
    getBestRun(reader, { ...run, startedBefore: run.startedAt }),
    RUN_MODES[run.mode].isTuning ? getPreviousPass(reader, run) : null,
    isPersonalBest(reader, run),
  ]);
  return {
    run,
    trace: buildRunTrace(run.mode, samples),
    launchMotion: RUN_MODES[run.mode].hasSplits
      ? measureLaunchMotion(samples, run.timingStartAt)
      : null,
    isPersonalBest: isBest,
    previousBest: previousBest && {
      ...previousBest,
      splits: await listSplits(reader, previousBest.id),
    },
    previousPass: previousPass && (await getRunDetails(reader, previousPass.id)),
  };
};
