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

export const NAME_SCHEMA = createTextSchema(MAX_NAME_LENGTH).required("Enter a name.");
