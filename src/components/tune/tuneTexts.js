import { SETUP_GROUPS } from "../../constants/setupFields";
import { COMMON_UNITS } from "../../constants/starterSettings";
import {
  formatCompactValue,
  formatFieldValue,
  isNumericField,
} from "../../services/setups/setupValues";
import { joinDetails } from "../../utils/formatting";

export const describeUnit = ({ unit }) => COMMON_UNITS.get(unit)?.name ?? unit;

/** Returns "ESC · steps of 2%". */
export const describeDefinition = (field) =>
  joinDetails(
    SETUP_GROUPS[field.groupKey],
    isNumericField(field) ? `steps of ${formatFieldValue(field, field.step)}` : "text",
  );

/** Returns "Was 36% · best 32%", without the parts whose value is null. */
export const describeFieldHistory = (field, { previousValue, bestValue }) => {
  const bestLabel = previousValue === null ? "Best" : "best";
  return joinDetails(
    previousValue !== null && `Was ${formatCompactValue(field, previousValue)}`,
    bestValue !== null && `${bestLabel} ${formatCompactValue(field, bestValue)}`,
  );
};
