import Papa from "papaparse";

const CHUNK_LENGTH = 128 * 1024;

/**
 * Parses CSV text one chunk at a time, and yields { rows, fraction } for each. A row is
 * { cells, rowNumber, isMalformed, isUnterminated }; the last is true when no line break follows it.
 */
export function* readRowBatches(text, delimiter) {
  // The "\r" of a CRLF stays in the last cell as whitespace, so mixed line ends also work.
  const newline = text.includes("\n") ? "\n" : "\r";
  const lastLineOffset = text.lastIndexOf(newline) + 1;
  let offset = text.startsWith(Papa.BYTE_ORDER_MARK) ? 1 : 0;
  let rowNumber = 0;

  while (offset < text.length) {
    const chunkOffset = offset;
    const results = [];
    Papa.parse(text.slice(chunkOffset, chunkOffset + CHUNK_LENGTH), {
      delimiter,
      newline,
      step: (result) => results.push(result),
    });
    // The chunk ends within its last row, which the next chunk parses again.
    if (chunkOffset + CHUNK_LENGTH < text.length && results.length > 1) results.pop();

    const rows = [];
    for (const { data, errors, meta } of results) {
      rowNumber += 1;
      rows.push({
        cells: data,
        rowNumber,
        isMalformed: errors.length > 0,
        isUnterminated: offset >= lastLineOffset,
      });
      offset = chunkOffset + meta.cursor;
    }
    yield { rows, fraction: offset / text.length };
  }
}
