import { analyzeRun } from "./analyzeRun";
import { findMovements } from "./movements";
import { selectValidSamples } from "./validSamples";

/** Returns one Drag result for each standing-start pass in a log. */
export const analyzePasses = (logSamples) => {
  const samples = selectValidSamples(logSamples);
  const passes = findMovements(samples).filter((movement) => movement.isPass);
  return passes.flatMap((pass, index) => {
    if (pass.launchIndex === 0) return [];
    // The slice between the neighbouring passes holds only this one.
    const passSamples = samples.slice(passes[index - 1]?.endIndex, passes[index + 1]?.launchIndex);
    return analyzeRun({ mode: "drag", samples: passSamples });
  });
};
