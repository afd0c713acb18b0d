import * as yup from "yup";
import { MAX_NAME_LENGTH } from "../constants/runs";

/** Optional text, trimmed; blank input becomes null. */
export const createTextSchema = (maxLength) =>
  yup
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer.`)
    .transform((text) => text || null)
    .nullable();

/** An optional number; blank input becomes null. parseText(text) returns NaN for invalid text. */
export const createNumberSchema = (parseText, invalidTextMessage) =>
  yup
    .number()
    .transform((_, text) => (text.trim() === "" ? null : parseText(text)))
    .typeError(invalidTextMessage)
    .nullable();

export const NAME_SCHEMA = createTextSchema(MAX_NAME_LENGTH).required("Enter a name.");

/** Returns the initial text of each field of the object schema. `record` is absent for a new one. */
export const buildDefaultValues = (schema, record) =>
  Object.fromEntries(Object.keys(schema.fields).map((key) => [key, String(record?.[key] ?? "")]));
