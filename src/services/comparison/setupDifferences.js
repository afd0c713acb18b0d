import { groups, range } from "d3-array";
import { SETUP_FIELDS } from "../../constants/setupFields";
import { formatSetupValue } from "../setups/setupValues";

const COMPARED_FIELDS = [
  { label: "Vehicle", getText: (run) => run.vehicle.name },
  ...SETUP_FIELDS.map(({ key, label }) => ({
    label,
    getText: (run) => formatSetupValue(run.setup, key),
  })),
];

/** Returns { label, values: [{ text, runIndexes }] } for each field on which the runs differ. */
export const listSetupDifferences = (runs) =>
  COMPARED_FIELDS.map(({ label, getText }) => ({
    label,
    values: groups(range(runs.length), (index) => getText(runs[index])).map(
      ([text, runIndexes]) => ({ text, runIndexes }),
    ),
  })).filter(({ values }) => values.length > 1);
