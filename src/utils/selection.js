/** Returns `values` without `value` if it is present, and otherwise with it appended. */
export const toggleValue = (values, value) =>
  values.includes(value) ? values.filter((entry) => entry !== value) : [...values, value];
