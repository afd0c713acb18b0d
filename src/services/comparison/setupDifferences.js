import { groups, range } from "d3-array";
import { formatList, MISSING_VALUE } from "../../utils/formatting";
import { formatSetupValue, getSetupValue, listSetupFields } from "../setups/setupValues";

/** Groups runIndexes by getKey(index), and labels each group with getText of its first index. */
const buildRow = ({ label, runIndexes, getKey, getText }) => ({
  label,
  values: groups(runIndexes, getKey).map(([, indexes]) => ({
    text: getText(indexes[0]),
    runIndexes: indexes,
  })),
});

/** Settings of different vehicles are matched by their label. */
const buildFieldRow = (runs, runIndexes, label) => {
  const fields = runs.map((run) =>
    listSetupFields(run.setup).find((field) => field.label === label),
  );
  const getValue = (index) =>
    fields[index] ? getSetupValue(runs[index].setup, fields[index]) : null;
  return buildRow({
    label,
    runIndexes,
    getKey: (index) =>
      getValue(index) === null ? null : `${getValue(index)} ${fields[index].unit ?? ""}`,
    getText: (index) =>
      fields[index] ? formatSetupValue(runs[index].setup, fields[index]) : MISSING_VALUE,
  });
};

const listUnknownSetupIndexes = (runs) =>
  range(runs.length).filter((index) => runs[index].setup.isUnknown);

/**
 * Returns { label, values: [{ text, runIndexes }] } for each field on which the runs differ. A run
 * whose setup is unknown appears only in the Vehicle row.
 */
export const listSetupDifferences = (runs) => {
  const knownIndexes = range(runs.length).filter((index) => !runs[index].setup.isUnknown);
  const labels = new Set(
    runs.flatMap((run) => listSetupFields(run.setup).map(({ label }) => label)),
  );
  return [
    buildRow({
      label: "Vehicle",
      runIndexes: range(runs.length),
      getKey: (index) => runs[index].vehicleId,
      getText: (index) => runs[index].vehicle.name,
    }),
    ...[...labels].map((label) => buildFieldRow(runs, knownIndexes, label)),
  ].filter(({ values }) => values.length > 1);
};

/** Returns the sentence that goes with the differences, or null when they say everything. */
export const describeSetupCoverage = (runs, runLetters) => {
  const unknownLetters = listUnknownSetupIndexes(runs).map((index) => runLetters[index]);
  if (unknownLetters.length === runs.length)
    return "The setups of these imported runs are unknown.";
  if (unknownLetters.length === 1)
    return `The setup of imported run ${unknownLetters[0]} is unknown.`;
  if (unknownLetters.length > 1)
    return `The setups of imported runs ${formatList(unknownLetters)} are unknown.`;
  return listSetupDifferences(runs).length === 0 ? "None. Every run used the same setup." : null;
};
