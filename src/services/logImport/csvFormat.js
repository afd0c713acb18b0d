import Papa from "papaparse";
import { CodedError } from "../../utils/CodedError";
import { matchHeaderRow, normalizeHeader } from "./logColumns";
import { getCellText, parseDecimal } from "./sampleValues";
import { createTimeColumn } from "./timeColumn";
import { parseUtcTimestamp } from "./timestamps";

const DELIMITERS = [",", ";", "\t"];
/** Spreadsheets translate "false": FALSCH, FAUX, FALSO. */
const FALSE_PATTERN = /^(f|0)/i;
const FIX_3D = 3;

const splitCsvRows = (text, { delimiter, newline }) => {
  const rows = [];
  let offset = 0;
  const step = ({ data, errors, meta }) => {
    rows.push({ cells: data, offset, isMalformed: errors.length > 0 });
    offset = meta.cursor;
  };
  Papa.parse(text, { delimiter, newline, step });
  return rows;
};

/** `Date UTC` is the only unambiguous date in a RaceBox preamble. */
const findSessionStart = (preambleRows) => {
  const row = preambleRows.find(({ cells }) => normalizeHeader(cells[0]) === "dateutc");
  return parseUtcTimestamp(row?.cells[1] ?? "");
};

const hasFix = (row, columns) => {
  const statusText = getCellText(row, columns, "fixStatus");
  return (
    (statusText === "" || parseDecimal(statusText) === FIX_3D) &&
    !FALSE_PATTERN.test(getCellText(row, columns, "fixValid"))
  );
};

/** Returns the LogFormat of a RaceBox, RT Pro or Slipline CSV, from readLogHead's result. */
export const createCsvFormat = ({ text, newline }) => {
  for (const delimiter of DELIMITERS) {
    const splitRows = (rowsText) => splitCsvRows(rowsText, { delimiter, newline });
    const rows = splitRows(text);
    const index = rows.findIndex(({ cells }) => cells.length > 1 && matchHeaderRow(cells));
    if (index === -1) continue;

    const columns = matchHeaderRow(rows[index].cells);
    return {
      columns,
      headerRowCount: index + 1,
      splitRows,
      hasFix: (row) => hasFix(row, columns),
      createTimeColumn: (row) =>
        createTimeColumn({
          timeText: getCellText(row, columns, "tMs"),
          utcText: getCellText(row, columns, "utc"),
          sessionStartAt: findSessionStart(rows.slice(0, index)),
        }),
    };
  }
  throw new CodedError(
    "headerMissing",
    "No header row has a time column and a speed column; expected a VBO file, or a RaceBox, RT Pro or Slipline samples CSV, in UTF-8",
  );
};
