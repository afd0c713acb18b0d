import { CodedError } from "../../utils/CodedError";
import { readRowBatches } from "./csvRows";
import { matchHeaderRow, normalizeHeader } from "./logColumns";
import { parseUtcTimestamp } from "./timestamps";

const DELIMITERS = [",", ";", "\t"];

/** `Date UTC` is the only unambiguous date in a RaceBox preamble. */
const findSessionStart = (preambleRows) => {
  const row = preambleRows.find(({ cells }) => normalizeHeader(cells[0]) === "dateutc");
  return parseUtcTimestamp(row?.cells[1] ?? "");
};

/** Returns matchHeaderRow's result with `delimiter`, `rowNumber` and `sessionStartAt` (or null). */
export const findLogHeader = (text) => {
  if (!/\S/.test(text)) throw new CodedError("logEmpty", "The file is empty");

  for (const delimiter of DELIMITERS) {
    const [{ rows }] = readRowBatches(text, delimiter);
    const index = rows.findIndex(({ cells }) => cells.length > 1 && matchHeaderRow(cells));
    if (index !== -1) {
      return {
        ...matchHeaderRow(rows[index].cells),
        delimiter,
        rowNumber: rows[index].rowNumber,
        sessionStartAt: findSessionStart(rows.slice(0, index)),
      };
    }
  }
  throw new CodedError(
    "headerMissing",
    "No header row has a time column and a speed column; expected a RaceBox, RT Pro or Slipline samples CSV in UTF-8",
  );
};
