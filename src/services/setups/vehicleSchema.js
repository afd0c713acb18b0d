import * as yup from "yup";
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "../../constants/runs";
import { mapSetupFields } from "../../constants/setupFields";
import { createNumberSchema, createTextSchema, NAME_SCHEMA } from "../../utils/formFields";
import { parseSettingNumber, parseToothCount, parseWeightGrams } from "./numberParsing";

const MIN_TOOTH_COUNT = 5;
const MAX_TOOTH_COUNT = 200;
/** A smaller number without a unit could be kilograms, pounds or ounces. */
const MIN_WEIGHT_GRAMS = 100;
const MAX_WEIGHT_GRAMS = 50_000;
const MAX_PART_LENGTH = 80;
const MAX_SETTING_MAGNITUDE = 999_999;

const TOOTH_RANGE_MESSAGE = `Use ${MIN_TOOTH_COUNT} to ${MAX_TOOTH_COUNT} teeth.`;

const TOOTH_COUNT_SCHEMA = createNumberSchema(parseToothCount, "Enter the teeth, like 23 or 23T.")
  .integer("Use a whole number of teeth.")
  .min(MIN_TOOTH_COUNT, TOOTH_RANGE_MESSAGE)
  .max(MAX_TOOTH_COUNT, TOOTH_RANGE_MESSAGE);

const WEIGHT_SCHEMA = createNumberSchema(
  parseWeightGrams,
  "Enter a weight, like 2140 g, 2.14 kg or 4 lb 11 oz.",
)
  .min(
    MIN_WEIGHT_GRAMS,
    `That is under ${MIN_WEIGHT_GRAMS} g. If it isn't grams, add kg, lb or oz.`,
  )
  .max(MAX_WEIGHT_GRAMS, `That is over ${MAX_WEIGHT_GRAMS / 1000} kg. Check the number and unit.`);

const SCHEMAS_BY_FIELD_TYPE = {
  teeth: TOOTH_COUNT_SCHEMA,
  grams: WEIGHT_SCHEMA,
  text: createTextSchema(MAX_PART_LENGTH),
};

const createSettingNumberSchema = (field) => {
  const rangeMessage = "That number is too large.";
  return createNumberSchema(
    (text) => parseSettingNumber(text, field),
    field.unit
      ? `Enter a number in ${field.unit}, like 4 or 4.5.`
      : "Enter a number, like 4 or 4.5.",
  )
    .min(-MAX_SETTING_MAGNITUDE, rangeMessage)
    .max(MAX_SETTING_MAGNITUDE, rangeMessage);
};

/** Returns the schema of the text that is typed for a SetupField. */
export const getFieldSchema = (field) =>
  SCHEMAS_BY_FIELD_TYPE[field.type] ?? createSettingNumberSchema(field);

export const VEHICLE_SCHEMA = yup
  .object({
    name: NAME_SCHEMA,
    class: createTextSchema(MAX_NAME_LENGTH),
    notes: createTextSchema(MAX_NOTES_LENGTH),
  })
  .shape(mapSetupFields(getFieldSchema));

/** Returns the tooth count that `text` would save, or null when it is blank or invalid. */
export const readToothCount = (text) =>
  TOOTH_COUNT_SCHEMA.isValidSync(text) ? TOOTH_COUNT_SCHEMA.cast(text) : null;
