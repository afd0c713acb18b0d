import { SETUP_FIELDS } from "../../constants/setupFields";
import { MISSING_VALUE } from "../../utils/formatting";

export const formatSetupValue = (setup, key, missingText = MISSING_VALUE) => {
  const value = setup[key];
  if (value == null) return missingText;
  const { type } = SETUP_FIELDS.find((field) => field.key === key);
  return type === "grams" ? `${value.toLocaleString("en-US")} g` : String(value);
};

/** Returns { key, label, previousText, currentText } for each field that differs. */
export const listSetupChanges = (previousSetup, currentSetup) =>
  SETUP_FIELDS.filter(
    ({ key }) => (previousSetup[key] ?? null) !== (currentSetup[key] ?? null),
  ).map((field) => ({
    ...field,
    previousText: formatSetupValue(previousSetup, field.key, "not set"),
    currentText: formatSetupValue(currentSetup, field.key, "not set"),
  }));

/** Returns "23/84", or null when either gear is unknown. */
export const formatGearing = ({ pinion, spur }) => (pinion && spur ? `${pinion}/${spur}` : null);

/** Returns spur ÷ pinion as "3.65", or null when either gear is unknown. */
export const formatGearRatio = ({ pinion, spur }) =>
  pinion && spur ? (spur / pinion).toFixed(2) : null;
