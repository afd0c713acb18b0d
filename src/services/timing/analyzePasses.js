import { analyzeMovement } from "./analyzeRun";
import { findMovements } from "./movements";
import { measureSampleIntervalMs, selectValidSamples } from "./validSamples";

/** Without a full pass, re-timing and the charts take the fastest stored movement, so only one is stored. */
const removeNeighborSamples = (analysis, previousMovement, nextMovement) => {
  const startAt = previousMovement?.endAt ?? -Infinity;
  const endAt = nextMovement?.launchAt ?? Infinity;
  const samples = analysis.samples.filter(({ tMs }) => tMs >= startAt && tMs < endAt);
  return { ...analysis, samples };
};

/**
 * Yields one Drag Analysis for each standing-start pass in a recording. Every other movement goes to
 * onUntimedMovement(movement, reason), where reason is "noPass" or "launchNotRecorded".
 */
export function* analyzePasses(recordedSamples, { onUntimedMovement } = {}) {
  const validSamples = selectValidSamples(recordedSamples);
  const intervalMs = measureSampleIntervalMs(validSamples);
  const movements = findMovements(validSamples);
  for (const [index, movement] of movements.entries()) {
    if (!movement.isPass || !movement.isLaunchRecorded) {
      onUntimedMovement?.(movement, movement.isPass ? "launchNotRecorded" : "noPass");
      continue;
    }
    const analysis = analyzeMovement({ mode: "drag", validSamples, intervalMs, movement });
    yield movement.isFullPass
      ? analysis
      : removeNeighborSamples(analysis, movements[index - 1], movements[index + 1]);
  }
}
