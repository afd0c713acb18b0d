import { analyzeRun } from "../../../src/services/timing/analyzeRun";
import { computeIntervalDistanceM } from "../../../src/services/timing/distance";
import { buildSample } from "../../fixtures/samples";

/**
 * Prepares a parsed log for the simulated car, with the phone at the first pass's start line.
 * A logger sends every field, so those that the log lacks come from a straight track.
 */
export const buildReplaySamples = (logSamples) => {
  const { launchAt } = analyzeRun({ mode: "drag", samples: logSamples });
  let northM = 0;
  return logSamples.map((sample, index) => {
    if (index > 0 && launchAt !== null && sample.tMs >= launchAt)
      northM += computeIntervalDistanceM(logSamples[index - 1], sample);
    const loggedFields = Object.entries(sample).filter(([, value]) => value !== null);
    return buildSample({ northM, ...Object.fromEntries(loggedFields) });
  });
};
