import { parseISO } from "date-fns";
import Papa from "papaparse";
import { CodedError } from "../../utils/CodedError";
import { SAMPLE_FIELDS } from "../storage/tables";
import { matchHeaderRow } from "./logColumns";
import { inferSpeedUnit, MPS_PER_SPEED_UNIT } from "./speedUnits";

const parseNumber = (text) => (text?.trim() ? Number(text) : null);

const parseTimeMs = (text = "") =>
  text.includes("T") ? parseISO(text).getTime() : Math.round(parseFloat(text) * 1000);

const parseSample = (row, indexes, rowNumber) => {
  const sample = Object.fromEntries(
    SAMPLE_FIELDS.map((field) => [field, parseNumber(row[indexes[field]])]),
  );
  sample.tMs = parseTimeMs(row[indexes.time]);
  sample.speedMs = parseNumber(row[indexes.speed]);
  const invalidField = SAMPLE_FIELDS.find((field) => Number.isNaN(sample[field]));
  if (invalidField)
    throw new CodedError("invalidValue", `Invalid field=${invalidField} in data row=${rowNumber}`, {
      rowNumber,
    });
  return {
    ...sample,
    hasFix: (row[indexes.fixStatus] ?? "3") === "3" && row[indexes.fixValid] !== "false",
  };
};

/** Parses a RaceBox or RT Pro CSV export into { samples, speedUnit }. */
export const parseLogFile = (text) => {
  const rows = Papa.parse(text, { skipEmptyLines: "greedy" }).data;
  const headerIndex = rows.findIndex(matchHeaderRow);
  if (headerIndex === -1)
    throw new CodedError("headerMissing", "No header row has a time column and a speed column");

  const header = matchHeaderRow(rows[headerIndex]);
  const samples = rows
    .slice(headerIndex + 1)
    .map((row, index) => parseSample(row, header.indexes, index + 1))
    .filter((sample) => sample.speedMs !== null);
  const speedUnit = header.speedUnit ?? inferSpeedUnit(samples);
  if (speedUnit === null)
    throw new CodedError(
      "speedUnitUnknown",
      "The speed column has no unit, and the positions do not determine one",
    );

  return {
    speedUnit,
    samples: samples.map((sample) => ({
      ...sample,
      speedMs: sample.speedMs * MPS_PER_SPEED_UNIT[speedUnit],
    })),
  };
};
