import { analyzeRun } from "./analyzeRun";
import { findMovements } from "./movements";
import { selectValidSamples } from "./validSamples";

/** Yields one Drag result for each standing-start pass in a recording. */
export function* analyzePasses(recordedSamples) {
  const samples = selectValidSamples(recordedSamples);
  const passes = findMovements(samples).filter((movement) => movement.isPass);
  for (const [index, pass] of passes.entries()) {
    if (!pass.isLaunchRecorded) continue;
    // The slice between the neighbouring passes holds only this one.
    const passSamples = samples.slice(passes[index - 1]?.endIndex, passes[index + 1]?.launchIndex);
    yield analyzeRun({ mode: "drag", samples: passSamples });
  }
}
