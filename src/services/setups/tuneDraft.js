import { roundSettingNumber } from "./numberParsing";
import { formatBareValue, getSetupValue, listSetupFields } from "./setupValues";
import { getFieldSchema } from "./vehicleSchema";

// A draft maps the key of each field that the racer has edited to its text.

/** Returns { value, error } for typed text. The value is null when the text is blank or invalid. */
export const parseFieldText = (field, text) => {
  try {
    return { value: getFieldSchema(field).validateSync(text), error: null };
  } catch (error) {
    if (error.name !== "ValidationError") throw error;
    return { value: null, error: error.message };
  }
};

const formatInputText = (field, value) => (value === null ? "" : formatBareValue(field, value));

/** Returns { text, value, error, savedValue, isChanged } of one field. */
export const readDraftField = (draft, setup, field) => {
  const savedValue = getSetupValue(setup, field);
  const text = draft[field.key];
  if (text === undefined)
    return {
      text: formatInputText(field, savedValue),
      value: savedValue,
      error: null,
      savedValue,
      isChanged: false,
    };

  const { value, error } = parseFieldText(field, text);
  return { text, value, error, savedValue, isChanged: error !== null || value !== savedValue };
};

/**
 * Returns { field, value, error } for each field that the draft changes. Invalid text in a hidden
 * field is omitted, because the racer could not correct it.
 */
export const listDraftChanges = (draft, setup) =>
  listSetupFields(setup)
    .map((field) => ({ field, ...readDraftField(draft, setup, field) }))
    .filter(({ field, isChanged, error }) => isChanged && !(field.isHidden && error));

/**
 * Returns the text one step above (direction 1) or below (direction -1) `value`, or null when that
 * is out of range. A step never turns a value negative, because few settings can be.
 */
export const getSteppedText = (field, value, direction) => {
  if (value === null) return null;
  const steppedValue = roundSettingNumber(value + direction * field.step);
  if (value >= 0 && steppedValue < 0) return null;
  const text = formatInputText(field, steppedValue);
  return parseFieldText(field, text).error === null ? text : null;
};
