import * as yup from "yup";
import {
  CUSTOM_SETTING_TYPES,
  DUPLICATE_LABEL_TEXT,
  SETUP_GROUPS,
} from "../../constants/setupFields";
import { createNumberSchema, createTextSchema, NAME_SCHEMA } from "../../utils/formFields";
import { hasFieldWithLabel } from "./customSettings";
import { parseSettingNumber } from "./numberParsing";

const MAX_UNIT_LENGTH = 8;
const MAX_STEP = 10_000;

/** Returns the schema of a setting's definition, whose label must differ from those of otherFields. */
export const createSettingSchema = (otherFields) =>
  yup.object({
    label: NAME_SCHEMA.test(
      "isUnique",
      DUPLICATE_LABEL_TEXT,
      (label) => !label || !hasFieldWithLabel(otherFields, label),
    ),
    type: yup.string().oneOf(CUSTOM_SETTING_TYPES).required(),
    groupKey: yup.string().oneOf(Object.keys(SETUP_GROUPS)).required(),
    unit: yup.mixed().when("type", ([type]) =>
      type === "text"
        ? yup
            .mixed()
            .transform(() => null)
            .nullable()
        : createTextSchema(MAX_UNIT_LENGTH),
    ),
    step: yup.mixed().when(["type", "unit"], ([type, unit]) =>
      type === "text"
        ? yup
            .mixed()
            .transform(() => null)
            .nullable()
        : createNumberSchema(
            (text) => parseSettingNumber(text, { unit }),
            "Enter a step, like 1 or 0.25.",
          )
            .required("Enter a step, like 1 or 0.25.")
            .positive("Use a step above 0.")
            .max(MAX_STEP, `Use a step of at most ${MAX_STEP}.`),
    ),
  });
