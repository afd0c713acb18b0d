import { RUN_MODES } from "../../constants/runs";
import { measureLaunchMotion } from "../timing/launchMotion";
import { buildRunTrace } from "../timing/trace";
import { getBestRun, isPersonalBest } from "./personalBests";
import { selectFirstRecord } from "./records";
import { getRunDetails, listSamples } from "./runRepository";
import { RUNS } from "./tables";

const getPreviousPass = (reader, { vehicleId, startedAt }) =>
  selectFirstRecord(
    reader,
    RUNS,
    "WHERE vehicleId = ? AND startedAt < ? AND status = 'saved' AND finishElapsedMs IS NOT NULL ORDER BY startedAt DESC",
    [vehicleId, startedAt],
  );

/** Returns everything that a timeslip shows, or null when the run does not exist. */
export const getTimeslip = async (reader, runId) => {
  const run = await getRunDetails(reader, runId);
  if (run === null) return null;

  const samples = await listSamples(reader, runId);
  const previousBest = await getBestRun(reader, { ...run, startedBefore: run.startedAt });
  const previousPass = run.mode === "testTune" ? await getPreviousPass(reader, run) : null;
  return {
    run,
    trace: buildRunTrace(run.mode, samples),
    launchMotion: RUN_MODES[run.mode].hasSplits
      ? measureLaunchMotion(samples, run.timingStartAt)
      : null,
    isPersonalBest: await isPersonalBest(reader, run),
    previousBest: previousBest && (await getRunDetails(reader, previousBest.id)),
    previousPass: previousPass && (await getRunDetails(reader, previousPass.id)),
  };
};
