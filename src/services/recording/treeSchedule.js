import { min } from "d3-array";
import { TREE_TYPES } from "../../constants/runs";

/** Without ambers, leaving within this time before green is still a red light. */
const MIN_COUNTDOWN_MS = 400;

/** Returns how long before green the tree can no longer be restaged by moving the car. */
export const getCountdownDurationMs = (treeType) =>
  Math.max(...TREE_TYPES[treeType].amberLeadsMs, MIN_COUNTDOWN_MS);

/** Returns the lit ambers at remainingMs before green, and the remainingMs of the next change. */
export const computeAmberStep = (treeType, remainingMs) => {
  const { amberLeadsMs } = TREE_TYPES[treeType];
  const litLeadMs = min(amberLeadsMs.filter((leadMs) => leadMs >= remainingMs));
  return {
    ambers: [0, 1, 2].map((index) => litLeadMs !== undefined && amberLeadsMs[index] === litLeadMs),
    nextRemainingMs: amberLeadsMs.find((leadMs) => leadMs < remainingMs) ?? 0,
  };
};
