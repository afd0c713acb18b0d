import * as yup from "yup";

const PORT_MESSAGE = "PORT must be an integer from 0 to 65535.";

const SETTINGS_SCHEMA = yup.object({
  DATABASE_URL: yup
    .string()
    .required("DATABASE_URL is not set. Example: postgres://user:password@localhost/slipline")
    .matches(/^postgres(ql)?:\/\//, "DATABASE_URL must start with postgres:// or postgresql://."),
  SMTP_URL: yup
    .string()
    .required("SMTP_URL is not set. Example: smtps://user:password@mail.example.com")
    .matches(/^smtps?:\/\//, "SMTP_URL must start with smtp:// or smtps://."),
  MAIL_FROM: yup
    .string()
    .required("MAIL_FROM is not set. Example: Slipline <accounts@example.com>")
    .matches(/.@./, "MAIL_FROM must contain an email address."),
  PORT: yup
    .number()
    .required("PORT is not set. Example: 3000")
    .typeError(PORT_MESSAGE)
    .integer(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65535, PORT_MESSAGE),
  HOST: yup.string().default("127.0.0.1"),
  TRUST_PROXY: yup.string().default("loopback"),
});

/** Throws an error with one line for each missing or invalid variable. Empty counts as missing. */
export const readSettings = (environment) => {
  const variables = Object.fromEntries(
    Object.keys(SETTINGS_SCHEMA.fields).map((name) => [
      name,
      environment[name]?.trim() || undefined,
    ]),
  );
  try {
    return SETTINGS_SCHEMA.validateSync(variables, { abortEarly: false });
  } catch ({ errors }) {
    throw new Error(errors.join("\n"));
  }
};
