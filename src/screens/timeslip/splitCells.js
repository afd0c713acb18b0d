import { formatSignedSeconds, MISSING_VALUE } from "../../utils/formatting";

/** Returns the DataTable cell for a split's gain (negative, green) or loss against another. */
export const buildDifferenceCell = (split, referenceSplit) => {
  if (!split || !referenceSplit) return { value: MISSING_VALUE };
  const differenceMs = split.elapsedMs - referenceSplit.elapsedMs;
  return {
    value: formatSignedSeconds(differenceMs),
    color: differenceMs < 0 ? "green" : "secondaryText",
  };
};
