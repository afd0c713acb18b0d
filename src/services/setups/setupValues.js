import { ascending } from "d3-array";
import { mapSetupFields, SETUP_FIELDS, SETUP_GROUPS } from "../../constants/setupFields";
import { formatDecimal, MISSING_VALUE } from "../../utils/formatting";
import { normalizeCustomValues } from "./customSettings";

export const UNSET_TEXT = "not set";
const GROUP_KEYS = Object.keys(SETUP_GROUPS);
const UNSPACED_UNITS = ["%", "°", "T"];

const isCustomField = ({ key }) => !SETUP_FIELDS.some((field) => field.key === key);

export const isNumericField = ({ type }) => type !== "text";

/** Returns the built-in fields and the vehicle's own, hidden ones included, in group order. */
export const listSetupFields = ({ settings = [] }) =>
  [...SETUP_FIELDS, ...settings].sort((first, second) =>
    ascending(GROUP_KEYS.indexOf(first.groupKey), GROUP_KEYS.indexOf(second.groupKey)),
  );

export const getSetupValue = (setup, { key }) => setup[key] ?? setup.customValues?.[key] ?? null;

/** Returns the values of a setup, without its id, dates and settings. */
export const selectSetupValues = (setup) => ({
  ...mapSetupFields(({ key }) => setup[key] ?? null),
  customValues: normalizeCustomValues(setup.customValues),
});

/** Returns the values of `setup` after `changes`, which holds { field, value }. Null clears a field. */
export const applySetupChanges = (setup, changes) => {
  const values = selectSetupValues(setup);
  for (const { field, value } of changes) {
    if (isCustomField(field)) values.customValues[field.key] = value;
    else values[field.key] = value;
  }
  return selectSetupValues(values);
};

/** Returns a string that is equal for snapshots of one vehicle with equal values; null if unknown. */
export const getSetupKey = (setup) =>
  setup.isUnknown ? null : JSON.stringify([setup.vehicleId, selectSetupValues(setup)]);

/** An unknown setup is the same as no setup, not even itself. */
export const isSameSetup = (firstSetup, secondSetup) =>
  !firstSetup.isUnknown && getSetupKey(firstSetup) === getSetupKey(secondSetup);

const countDecimals = (number) => String(number).split(".")[1]?.length ?? 0;

/** Formats a value without its unit, with at least the decimals of the field's step: "1.10". */
export const formatBareValue = (field, value) => {
  if (!isNumericField(field)) return value;
  if (field.type === "grams") return value.toLocaleString("en-US");
  return formatDecimal(value, Math.max(countDecimals(field.step), countDecimals(value)));
};

/** Formats a value as "32%", "1.10 s" or "Soft belted". */
export const formatFieldValue = (field, value, missingText = MISSING_VALUE) => {
  if (value === null) return missingText;
  const separator = UNSPACED_UNITS.includes(field.unit) ? "" : "\u00A0";
  return formatBareValue(field, value) + (field.unit ? separator + field.unit : "");
};

/** Formats a number as "32%" or "1.10": with its unit only where that takes no extra room. */
export const formatCompactValue = (field, value) =>
  formatBareValue(field, value) + (UNSPACED_UNITS.includes(field.unit) ? field.unit : "");

export const formatSetupValue = (setup, field, missingText) =>
  formatFieldValue(field, getSetupValue(setup, field), missingText);

const describeChange = (field, previousValue, currentValue) => {
  const previousText = formatFieldValue(field, previousValue, UNSET_TEXT);
  const currentText = formatFieldValue(field, currentValue, UNSET_TEXT);
  const hasBothValues = previousValue !== null && currentValue !== null;
  const valuesText = `${hasBothValues ? formatBareValue(field, previousValue) : previousText} → ${currentText}`;
  const { key, label } = field;
  return { key, label, previousText, currentText, valuesText, text: `${label} ${valuesText}` };
};

export const listChangedFields = (previousSetup, currentSetup) =>
  previousSetup.isUnknown || currentSetup.isUnknown
    ? []
    : listSetupFields(currentSetup).filter(
        (field) => getSetupValue(previousSetup, field) !== getSetupValue(currentSetup, field),
      );

/**
 * Lists what differs between two setups of one vehicle. The list is also empty when either setup is
 * unknown, so use isSameSetup to claim that nothing changed.
 *
 * @returns {import("./setupTypes").SetupChange[]}
 */
export const listSetupChanges = (previousSetup, currentSetup) =>
  listChangedFields(previousSetup, currentSetup).map((field) =>
    describeChange(field, getSetupValue(previousSetup, field), getSetupValue(currentSetup, field)),
  );

/** Returns "Launch power 32 → 36%, Pinion 23 → 24T and 2 more", or "" without changes. */
export const summarizeSetupChanges = (changes, maxChangeCount = 2) => {
  const texts = changes.slice(0, maxChangeCount).map((change) => change.text);
  const omittedCount = changes.length - texts.length;
  return texts.join(", ") + (omittedCount > 0 ? ` and ${omittedCount} more` : "");
};

/** Returns "23/84", or null when either gear is unknown. */
export const formatGearing = ({ pinion, spur }) => (pinion && spur ? `${pinion}/${spur}` : null);

/** Returns spur ÷ pinion as "3.65", or null when either gear is unknown. */
export const formatGearRatio = ({ pinion, spur }) =>
  pinion && spur ? (spur / pinion).toFixed(2) : null;
