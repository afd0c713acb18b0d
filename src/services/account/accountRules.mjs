// Shared by the sign-in forms and the accounts server. Node loads it untranspiled, hence .mjs.
import * as yup from "yup";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

const INVALID_EMAIL_MESSAGE = "Enter an email address like name@example.com.";
const INVALID_CODE_MESSAGE = `Enter the ${CODE_LENGTH} digits from the email.`;

export const EMAIL_SCHEMA = yup
  .string()
  .trim()
  .lowercase()
  .required(INVALID_EMAIL_MESSAGE)
  .max(MAX_EMAIL_LENGTH, `Use ${MAX_EMAIL_LENGTH} characters or fewer.`)
  .email(INVALID_EMAIL_MESSAGE)
  // email() also accepts a domain without a dot, such as name@gmail.
  .matches(/\.[^.@]+$/, INVALID_EMAIL_MESSAGE);

export const CODE_SCHEMA = yup
  .string()
  .transform((text) => text.replace(/[\s-]/g, ""))
  .required(INVALID_CODE_MESSAGE)
  .matches(new RegExp(`^\\d{${CODE_LENGTH}}$`), INVALID_CODE_MESSAGE);

export const PASSWORD_SCHEMA = yup
  .string()
  // Keyboards encode accented characters differently.
  .transform((text) => text.normalize("NFC"))
  .required("Enter a password.")
  .min(MIN_PASSWORD_LENGTH, `A password has at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `A password has at most ${MAX_PASSWORD_LENGTH} characters.`);
