/**
 * @typedef {object} SetupField
 * @property {string} key The setupSnapshots column, and the key in a backup.
 * @property {"teeth" | "grams" | "text" | "notes"} type Selects the input and its validation.
 * @property {string} label
 * @property {string} [csvHeader] Defaults to `label`.
 * @property {string} [placeholder]
 */

/**
 * The fields of a setup snapshot, in display order. The table, the forms, Compare, CSV and the
 * backup all follow this list, so a new field needs only an entry here and a migration.
 *
 * @type {SetupField[]}
 */
export const SETUP_FIELDS = [
  { key: "pinion", type: "teeth", label: "Pinion", csvHeader: "Pinion (teeth)" },
  { key: "spur", type: "teeth", label: "Spur", csvHeader: "Spur (teeth)" },
  { key: "tire", type: "text", label: "Tires", placeholder: "e.g. Soft belted" },
  { key: "battery", type: "text", label: "Battery", placeholder: "e.g. 2S 6000 mAh" },
  { key: "motor", type: "text", label: "Motor", placeholder: "e.g. 3.5T" },
  {
    key: "weightGrams",
    type: "grams",
    label: "Weight",
    csvHeader: "Weight (g)",
    placeholder: "Grams, or add kg, lb, oz",
  },
  { key: "notes", type: "notes", label: "Notes", csvHeader: "Setup notes" },
];

/** Returns an object that holds getValue(field) under each field's key. */
export const mapSetupFields = (getValue) =>
  Object.fromEntries(SETUP_FIELDS.map((field) => [field.key, getValue(field)]));
