/** What a racer adds to a run after it was recorded. */
export const ENTERED_FIELDS = [
  "notes",
  "tags",
  "isExcluded",
  "surface",
  "trackTemperatureC",
  "beamElapsedMs",
];

const isEmpty = (value) => value === null || value === false || value.length === 0;

/** Returns the ENTERED_FIELDS of two copies of a run: preferredRun's value unless it is empty. */
export const mergeEnteredFields = (preferredRun, otherRun) =>
  Object.fromEntries(
    ENTERED_FIELDS.map((field) => [
      field,
      isEmpty(preferredRun[field]) ? otherRun[field] : preferredRun[field],
    ]),
  );
