import * as yup from "yup";
import {
  CODE_SCHEMA,
  EMAIL_SCHEMA,
  PASSWORD_SCHEMA,
} from "../../src/services/account/accountRules.mjs";
import { ApiError } from "./ApiError.js";

export const EMAIL_BODY = yup.object({ email: EMAIL_SCHEMA });

export const CODE_BODY = EMAIL_BODY.shape({ code: CODE_SCHEMA });

export const CREDENTIALS_BODY = EMAIL_BODY.shape({
  code: CODE_SCHEMA.optional(),
  password: PASSWORD_SCHEMA.optional(),
}).test("hasSecret", "Either code or password is required.", ({ code, password }) =>
  Boolean(code || password),
);

/** Copies the schema's fields from `body`. Their transforms accept only strings. */
const pickStringFields = (schema, body) => {
  const values = {};
  for (const name of Object.keys(schema.fields)) {
    const value = body?.[name];
    if (value !== undefined && typeof value !== "string") {
      throw new yup.ValidationError(`${name} must be a string.`, value, name);
    }
    values[name] = value;
  }
  return values;
};

/** A Fastify validator compiler: replaces request.body with the values normalized by `schema`. */
export const compileValidator =
  ({ schema }) =>
  (body) => {
    try {
      return { value: schema.validateSync(pickStringFields(schema, body)) };
    } catch ({ message, path }) {
      const details = path ? { field: path } : {};
      return { error: new ApiError("invalidRequest", { message, details }) };
    }
  };
