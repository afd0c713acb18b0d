import { formatDecimal, MISSING_VALUE } from "../../utils/formatting";
import { buildSlopeMetric } from "../timeslip/slopeMetric";

/** Returns the { label, value } entries of a FastestStretch, for the slip and its shared image. */
export const listStretchMetrics = ({ slopePercent, satelliteCount, accuracyM }, units) => [
  buildSlopeMetric(slopePercent),
  { label: "Satellites", value: String(satelliteCount ?? MISSING_VALUE) },
  {
    label: `Accuracy, ${units.lengthLabel}`,
    value:
      accuracyM === null ? MISSING_VALUE : `±${formatDecimal(units.convertLength(accuracyM), 1)}`,
  },
];
