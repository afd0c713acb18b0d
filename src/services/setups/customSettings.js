import { SETUP_FIELDS } from "../../constants/setupFields";
import { normalizeText } from "./numberParsing";

export const hasFieldWithLabel = (fields, label) =>
  fields.some((field) => normalizeText(field.label) === normalizeText(label));

/** Returns `text`, or else the first of "text (2)", "text (3)", … for which isTaken is false. */
export const findUnusedText = (text, isTaken) => {
  let candidate = text;
  for (let suffix = 2; isTaken(candidate); suffix += 1) candidate = `${text} (${suffix})`;
  return candidate;
};

/**
 * Returns a key such as "number:%:launch power". It is derived from the definition, so that a setting
 * added on two phones is one setting after a restore.
 */
export const buildSettingKey = ({ type, unit, label }, existingSettings) =>
  findUnusedText(normalizeText(`${type}:${unit ?? ""}:${label}`), (key) =>
    existingSettings.some((setting) => setting.key === key),
  );

export const buildSettingId = ({ vehicleId, key }) => `${vehicleId}/${key}`;

export const getKeyType = (key) => key.split(":")[0];

/** Numbers the repeated labels of one vehicle's settings, which only a restore can produce. */
export const numberRepeatedLabels = (settings) => {
  const usedLabels = new Set(SETUP_FIELDS.map(({ label }) => label));
  return settings.map((setting) => {
    const label = findUnusedText(setting.label, (text) => usedLabels.has(text));
    usedLabels.add(label);
    return { ...setting, label };
  });
};

/** Drops empty values and sorts the keys, so that equal values serialize to equal JSON. */
export const normalizeCustomValues = (customValues = {}) =>
  Object.fromEntries(
    Object.keys(customValues)
      .filter((key) => customValues[key] != null)
      .sort()
      .map((key) => [key, customValues[key]]),
  );
