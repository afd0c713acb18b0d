import { analyzeMovement } from "./analyzeRun";
import { findMovements } from "./movements";
import { measureSampleIntervalMs, selectValidSamples } from "./validSamples";

/**
 * Yields one Drag Analysis for each standing-start pass in a recording. Every other movement goes to
 * onUntimedMovement(movement, reason), where reason is "noPass" or "launchNotRecorded".
 */
export function* analyzePasses(recordedSamples, { onUntimedMovement } = {}) {
  const validSamples = selectValidSamples(recordedSamples);
  const intervalMs = measureSampleIntervalMs(validSamples);
  for (const movement of findMovements(validSamples)) {
    if (!movement.isPass) onUntimedMovement?.(movement, "noPass");
    else if (!movement.isLaunchRecorded) onUntimedMovement?.(movement, "launchNotRecorded");
    else yield analyzeMovement({ mode: "drag", validSamples, intervalMs, movement });
  }
}
