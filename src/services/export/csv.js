import Papa from "papaparse";

/** Papa's default pattern misses text that contains a line break. Numbers are never escaped. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const formatLines = (rows) =>
  rows.length === 0 ? "" : `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;

/**
 * A column is { header, getValue(record) }. Without the byte order mark, Excel reads UTF-8 as the
 * system's legacy code page.
 */
export const formatCsvHeader = (columns) =>
  Papa.BYTE_ORDER_MARK + formatLines([columns.map((column) => column.header)]);

export const formatCsvRows = (columns, records) =>
  formatLines(records.map((record) => columns.map((column) => column.getValue(record))));
