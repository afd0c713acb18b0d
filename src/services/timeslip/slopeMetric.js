import { MISSING_VALUE } from "../../utils/formatting";

/** Returns the MetricTiles entry of a slope that is positive uphill, or null when unknown. */
export const buildSlopeMetric = (slopePercent) => {
  if (slopePercent === null) return { label: "Slope", value: MISSING_VALUE };
  const digits = Math.abs(slopePercent).toFixed(1);
  const direction = slopePercent > 0 ? "Uphill" : "Downhill";
  return { label: Number(digits) === 0 ? "Level" : direction, value: `${digits}%` };
};
