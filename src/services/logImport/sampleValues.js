import { CodedError } from "../../utils/CodedError";
import { SAMPLE_FIELDS } from "../storage/tables";

const NUMERIC_FIELDS = SAMPLE_FIELDS.filter((field) => field !== "tMs");
const MISSING_VALUE_PATTERN = /^(|-|nan|null|#?n\/a)$/i;
const MAX_QUOTED_LENGTH = 40;

const DEFAULT_RANGE = { minimum: -1e6, maximum: 1e6 };
const RANGES_BY_FIELD = {
  lat: { minimum: -90, maximum: 90 },
  lon: { minimum: -180, maximum: 180 },
  hAccM: { minimum: 0, maximum: 1e7 },
  sats: { minimum: 0, maximum: 255, isInteger: true },
};

/** Accepts a decimal comma and the typographic minus sign. Returns NaN for other text. */
export const parseDecimal = (text) => {
  const value = Number(text);
  return Number.isNaN(value) ? Number(text.replace(",", ".").replace("−", "-")) : value;
};

/** Returns "" for a column that the log or the row does not have. */
export const getCellText = (row, columns, field) => {
  const index = columns.indexes[field];
  return index === undefined ? "" : (row.cells[index] ?? "").trim();
};

const createValueError = (row, columns, field) => {
  const { rowNumber } = row;
  const column = columns.names[columns.indexes[field]].slice(0, MAX_QUOTED_LENGTH);
  const value = getCellText(row, columns, field).slice(0, MAX_QUOTED_LENGTH);
  return new CodedError(
    "invalidValue",
    `Invalid ${field === "tMs" ? "time" : "number"} in row=${rowNumber}, column="${column}": value="${value}"`,
    { rowNumber, column, value },
  );
};

const parseNumericCell = (row, columns, field) => {
  const text = getCellText(row, columns, field);
  if (text === "") return null;

  const number = parseDecimal(text);
  const convertValue = columns.valueConverters?.[field];
  const value = convertValue && !Number.isNaN(number) ? convertValue(number) : number;
  const { minimum, maximum, isInteger } = RANGES_BY_FIELD[field] ?? DEFAULT_RANGE;
  if (value >= minimum && value <= maximum && (!isInteger || Number.isInteger(value))) return value;
  if (MISSING_VALUE_PATTERN.test(text)) return null;
  throw createValueError(row, columns, field);
};

/** False for empty rows, rows of units or headers, and rows without a time or a speed. */
export const hasTimeAndSpeed = (row, columns) =>
  /\d/.test(getCellText(row, columns, "tMs")) &&
  !MISSING_VALUE_PATTERN.test(getCellText(row, columns, "speedMs"));

/** Returns a sample whose speedMs and altM are still in the log's units. */
export const parseSample = (row, columns, parseTime) => {
  const sample = { tMs: parseTime(getCellText(row, columns, "tMs")) };
  if (Number.isNaN(sample.tMs)) throw createValueError(row, columns, "tMs");
  for (const field of NUMERIC_FIELDS) sample[field] = parseNumericCell(row, columns, field);
  return sample;
};
