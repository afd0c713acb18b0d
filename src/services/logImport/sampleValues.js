import { CodedError } from "../../utils/CodedError";
import { SAMPLE_FIELDS } from "../storage/tables";

const NUMERIC_FIELDS = SAMPLE_FIELDS.filter((field) => field !== "tMs");
const MISSING_VALUE_PATTERN = /^(|-|nan|null|#?n\/a)$/i;
/** Spreadsheets translate "false": FALSCH, FAUX, FALSO. */
const FALSE_PATTERN = /^(f|0)/i;
const FIX_3D = 3;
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
export const getCellText = (row, header, field) => {
  const index = header.indexes[field];
  return index === undefined ? "" : (row.cells[index] ?? "").trim();
};

const createValueError = (row, header, field) => {
  const { rowNumber } = row;
  const column = header.names[header.indexes[field]].slice(0, MAX_QUOTED_LENGTH);
  const value = getCellText(row, header, field).slice(0, MAX_QUOTED_LENGTH);
  return new CodedError(
    "invalidValue",
    `Invalid ${field === "tMs" ? "time" : "number"} in row=${rowNumber}, column="${column}": value="${value}"`,
    { rowNumber, column, value },
  );
};

const parseNumericCell = (row, header, field) => {
  const text = getCellText(row, header, field);
  if (text === "") return null;

  const value = parseDecimal(text);
  const { minimum, maximum, isInteger } = RANGES_BY_FIELD[field] ?? DEFAULT_RANGE;
  if (value >= minimum && value <= maximum && (!isInteger || Number.isInteger(value))) return value;
  if (MISSING_VALUE_PATTERN.test(text)) return null;
  throw createValueError(row, header, field);
};

const hasFix = (row, header) => {
  const statusText = getCellText(row, header, "fixStatus");
  return (
    (statusText === "" || parseDecimal(statusText) === FIX_3D) &&
    !FALSE_PATTERN.test(getCellText(row, header, "fixValid"))
  );
};

/** False for empty rows, rows of units or headers, and rows without a time, a speed or a 3D fix. */
export const isSampleRow = (row, header) => {
  const timeText = getCellText(row, header, "tMs");
  const speedText = getCellText(row, header, "speedMs");
  return /\d/.test(timeText) && !MISSING_VALUE_PATTERN.test(speedText) && hasFix(row, header);
};

/** Returns a sample whose speedMs and altM are still in the log's units. */
export const parseSample = (row, header, parseTime) => {
  const sample = { tMs: parseTime(getCellText(row, header, "tMs")) };
  if (Number.isNaN(sample.tMs)) throw createValueError(row, header, "tMs");
  for (const field of NUMERIC_FIELDS) sample[field] = parseNumericCell(row, header, field);
  return sample;
};
