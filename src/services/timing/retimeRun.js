import { TIMING_VERSION } from "../../constants/timing";
import { analyzeRun } from "./analyzeRun";

/**
 * Returns the run with the results that the current method gives for its stored samples: its timing
 * columns, `splits` and `stats`. Its launch and reaction stay, because no method changes them, and a
 * run without samples keeps what it has.
 */
export const retimeRun = (run, samples) => {
  if (samples.length === 0) return { ...run, timingVersion: TIMING_VERSION };

  const { mode, greenAt, treeStartAt } = run;
  const analysis = analyzeRun({ mode, samples, greenAt, treeStartAt });
  const { samples: storedSamples, hasPass, ...results } = analysis;
  const { launchAt, reactionMs, redLight } = run.launchAt === null ? analysis : run;
  return {
    ...run,
    ...(run.failureReason === "analysisFailed" && { status: "saved", failureReason: null }),
    ...results,
    launchAt,
    reactionMs,
    redLight,
  };
};
