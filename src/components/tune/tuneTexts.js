import {
  DUPLICATE_LABEL_TEXT,
  SETTING_LIMIT_TEXT,
  SETUP_GROUPS,
} from "../../constants/setupFields";
import { COMMON_UNITS } from "../../constants/starterSettings";
import {
  formatCompactValue,
  formatFieldValue,
  isNumericField,
} from "../../services/setups/setupValues";
import { joinDetails } from "../../utils/formatting";
import { describeSaveError } from "../../utils/storageErrors";

/** By the code of a write that customSettingRepository.js rejects. */
const REJECTION_TEXTS = {
  tooManySettings: `Not saved. ${SETTING_LIMIT_TEXT} Hide one first.`,
  duplicateSetting: `Not saved. ${DUPLICATE_LABEL_TEXT}`,
};

export const describeSettingSaveError = (error) =>
  REJECTION_TEXTS[error.code] ?? describeSaveError(error);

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
