/**
 * @typedef {object} SetupField One value of a setup: built in, or a racer's CustomSetting.
 * @property {string} key A setupSnapshots column, or a key of its `customValues`.
 * @property {"teeth" | "grams" | "number" | "text"} type Selects the input and its validation.
 * @property {string} label
 * @property {string} groupKey A key of SETUP_GROUPS.
 * @property {string | null} [unit] Of a numeric field.
 * @property {number | null} [step] Of a numeric field, in its unit.
 * @property {boolean} [isHidden] Left off the tune sheet. Its value carries on unchanged.
 * @property {string} [csvHeader] Defaults to `label`.
 * @property {string} [placeholder]
 */

/** The labels of the tune sheet's sections, in display order. */
export const SETUP_GROUPS = {
  esc: "ESC",
  drivetrain: "Drivetrain",
  chassis: "Chassis",
  tires: "Tires",
  other: "Other",
};

/**
 * The fields that every vehicle has. The table, the forms, Compare, CSV and the backup follow this
 * list. A new one needs an entry here, and a migration that also extends the index equalSetups.
 *
 * @type {SetupField[]}
 */
export const SETUP_FIELDS = [
  {
    key: "pinion",
    type: "teeth",
    label: "Pinion",
    groupKey: "drivetrain",
    unit: "T",
    step: 1,
    csvHeader: "Pinion (teeth)",
  },
  {
    key: "spur",
    type: "teeth",
    label: "Spur",
    groupKey: "drivetrain",
    unit: "T",
    step: 1,
    csvHeader: "Spur (teeth)",
  },
  { key: "tire", type: "text", label: "Tires", groupKey: "tires", placeholder: "e.g. Soft belted" },
  {
    key: "battery",
    type: "text",
    label: "Battery",
    groupKey: "drivetrain",
    placeholder: "e.g. 2S 6000 mAh",
  },
  { key: "motor", type: "text", label: "Motor", groupKey: "drivetrain", placeholder: "e.g. 3.5T" },
  {
    key: "weightGrams",
    type: "grams",
    label: "Weight",
    groupKey: "chassis",
    unit: "g",
    step: 10,
    csvHeader: "Weight (g)",
    placeholder: "Grams, or add kg, lb, oz",
  },
];

export const CUSTOM_SETTING_TYPES = ["number", "text"];

/** For each vehicle, hidden settings excluded. A restore may exceed it. */
export const MAX_CUSTOM_SETTING_COUNT = 40;

export const SETTING_LIMIT_TEXT = `A tune sheet holds up to ${MAX_CUSTOM_SETTING_COUNT} of your own settings.`;
export const DUPLICATE_LABEL_TEXT =
  "This vehicle already has a setting with that name. It may be hidden.";

/** Returns an object that holds getValue(field) under each built-in field's key. */
export const mapSetupFields = (getValue) =>
  Object.fromEntries(SETUP_FIELDS.map((field) => [field.key, getValue(field)]));
