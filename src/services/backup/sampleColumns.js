import { SAMPLE_FIELDS } from "../storage/tables";

// A backup holds a run's samples as one array a field, which halves the size of the file.

/** Far beyond any measurement, and small enough that products of two values stay finite. */
export const MAX_MAGNITUDE = 1e12;
export const MAX_TIMESTAMP_MS = Date.UTC(10_000, 0);

const FIELD_RULES = {
  tMs: { min: -MAX_TIMESTAMP_MS, max: MAX_TIMESTAMP_MS, isRequired: true },
  speedMs: { min: 0, isRequired: true },
  lat: { min: -90, max: 90 },
  lon: { min: -180, max: 180 },
};

export const convertSamplesToColumns = (samples) =>
  Object.fromEntries(SAMPLE_FIELDS.map((field) => [field, samples.map((sample) => sample[field])]));

export const convertColumnsToSamples = (columns) =>
  columns.tMs.map((_, index) => {
    const sample = {};
    for (const field of SAMPLE_FIELDS) sample[field] = columns[field][index];
    return sample;
  });

const isValidColumn = (values, { min = -MAX_MAGNITUDE, max = MAX_MAGNITUDE, isRequired } = {}) =>
  Array.isArray(values) &&
  values.every((value) =>
    value === null ? !isRequired : typeof value === "number" && value >= min && value <= max,
  );

/** Returns the first field with an invalid array, or null. Yup is too slow for millions of values. */
export const findInvalidSampleField = (columns) => {
  const invalidField = SAMPLE_FIELDS.find(
    (field) =>
      !isValidColumn(columns[field], FIELD_RULES[field]) ||
      columns[field].length !== columns.tMs.length,
  );
  if (invalidField) return invalidField;

  const isAscending = columns.tMs.every(
    (tMs, index) => index === 0 || tMs > columns.tMs[index - 1],
  );
  return isAscending ? null : "tMs";
};
