import { waitForDelay } from "../../utils/async";
import { reportFailure } from "../crashReports/errorReporting";
import { getRunResults, listOutdatedRunIds, saveRetimedRun } from "../storage/retimingRepository";
import { listSamples } from "../storage/runRepository";
import { retimeRun } from "../timing/retimeRun";

/** Every screen reloads after a commit, so only one commit in this many is announced. */
const RUN_COUNT_PER_RELOAD = 200;

const retimeStoredRun = async (transaction, runId, crashReporter) => {
  const run = await getRunResults(transaction, runId);
  if (run === null) return;

  const samples = await listSamples(transaction, runId);
  let retimedRun;
  try {
    retimedRun = retimeRun(run, samples);
  } catch (error) {
    // The run keeps its results and its version, and must not hold up the others.
    reportFailure(crashReporter, "save", error);
    return;
  }
  await saveRetimedRun(transaction, retimedRun);
};

/**
 * Re-times every outdated run in the background. Each has its own transaction, so screens read in
 * between, and what a killed app or a full disk leaves undone is found again at the next start.
 */
export const retimeStoredRuns = async ({ database, clock, crashReporter }) => {
  try {
    const runIds = await database.read(listOutdatedRunIds);
    for (const [index, runId] of runIds.entries()) {
      await waitForDelay(clock, 0);
      const remainingCount = runIds.length - 1 - index;
      await database.write((transaction) => retimeStoredRun(transaction, runId, crashReporter), {
        isSilent: remainingCount % RUN_COUNT_PER_RELOAD !== 0,
      });
    }
  } catch (error) {
    reportFailure(crashReporter, "save", error);
  }
};
