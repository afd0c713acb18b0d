import { MAX_LOG_ROW_COUNT, MAX_LOG_SIZE_MB } from "../../constants/logImport";
import { CodedError } from "../../utils/CodedError";

/**
 * @typedef {object} LogRow
 * @property {string[]} cells
 * @property {number} rowNumber Counts from 1, as a spreadsheet does.
 * @property {boolean} isMalformed Whether its quotes are unbalanced.
 * @property {boolean} isUnterminated Whether the file ends in it, without a line break.
 */

const CHUNK_BYTES = 32 * 1024;
const COUNTING_CHUNK_BYTES = 1024 * 1024;
const HEAD_BYTES = 64 * 1024;
const MAX_ROW_LENGTH = 64 * 1024;

/** Resolves to the start of a picked file, which holds its header, as { text, newline }. */
export const readLogHead = async (file) => {
  if (file.size > MAX_LOG_SIZE_MB * 1e6) {
    throw new CodedError(
      "logTooLarge",
      `File size=${file.size} bytes exceeds maxSizeMb=${MAX_LOG_SIZE_MB}`,
    );
  }
  const text = new TextDecoder().decode(await file.readBytes(0, HEAD_BYTES));
  if (!/\S/.test(text)) throw new CodedError("logEmpty", "The file is empty");
  // The "\r" of a CRLF stays in the last cell as whitespace, so mixed line ends also work.
  return { text, newline: text.includes("\n") ? "\n" : "\r" };
};

/** Counts line breaks without decoding, so that a long file is refused before any row is parsed. */
export const assertRowLimit = async (file, newline, reportProgress) => {
  const newlineByte = newline.charCodeAt(0);
  let rowCount = 0;
  for (let offset = 0; offset < file.size; offset += COUNTING_CHUNK_BYTES) {
    const bytes = await file.readBytes(offset, COUNTING_CHUNK_BYTES);
    let index = bytes.indexOf(newlineByte);
    while (index !== -1) {
      rowCount += 1;
      if (rowCount > MAX_LOG_ROW_COUNT)
        throw new CodedError("logTooLarge", `The log exceeds maxRowCount=${MAX_LOG_ROW_COUNT}`);
      index = bytes.indexOf(newlineByte, index + 1);
    }
    await reportProgress?.(0);
  }
};

export const createMalformedRowError = (rowNumber) =>
  new CodedError(
    "malformedRow",
    `Unbalanced quotes, or more cells than the header has columns, in row=${rowNumber}`,
    { rowNumber },
  );

/** Calls onRow(LogRow) for each row of a picked file, and holds only one chunk of its text. */
export const streamRows = async (file, { splitRows, onRow, reportProgress }) => {
  const decoder = new TextDecoder();
  let pendingText = "";
  let rowNumber = 0;
  const emitRow = ({ cells, isMalformed }, isUnterminated) => {
    rowNumber += 1;
    onRow({ cells, rowNumber, isMalformed, isUnterminated });
  };

  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    await reportProgress?.(offset / file.size);
    const bytes = await file.readBytes(offset, CHUNK_BYTES);
    const text = pendingText + decoder.decode(bytes, { stream: true });
    const rows = splitRows(text);
    // The chunk ends within its last row, which the next chunk completes.
    pendingText = text.slice(rows.pop().offset);
    for (const row of rows) emitRow(row, false);
    if (pendingText.length > MAX_ROW_LENGTH) throw createMalformedRowError(rowNumber + 1);
  }
  // An unclosed quote makes one row of all the remaining lines.
  const isOneLine = !/[\r\n]/.test(pendingText.trimEnd());
  for (const row of splitRows(pendingText)) emitRow(row, isOneLine);
};
