import { CodedError } from "../../utils/CodedError";
import { createCsvFormat } from "./csvFormat";
import { assertRowLimit, createMalformedRowError, readLogHead, streamRows } from "./logRows";
import { inferSpeedUnit } from "./logUnits";
import { createRecordingSplitter } from "./recordingSplitter";
import { selectSpeedUpdates } from "./rowIntervals";
import { getCellText, hasTimeAndSpeed, parseSample } from "./sampleValues";
import { createVboFormat } from "./vboFormat";

/**
 * @typedef {object} Log
 * @property {import("../timing/validSamples").Sample[][]} recordings In the log's own units.
 * @property {string | null} speedUnit A key of MPS_PER_SPEED_UNIT, or null when it is unknown.
 * @property {"m" | "ft" | null} altitudeUnit
 * @property {number | null} unlabelledAltitude The first altitude, when it has no unit.
 * @property {boolean} hasDate Without it, tMs counts from an arbitrary origin.
 * @property {number} originAt The start of the log, on the scale of tMs.
 * @property {boolean} hasRunNumbers Whether the file declares each recording to be a run.
 */

/**
 * @typedef {object} LogFormat How the rows of one file become samples.
 * @property {import("./logColumns").Columns} columns
 * @property {number} headerRowCount The rows before the data.
 * @property {(text: string) => { cells: string[], offset: number, isMalformed: boolean }[]} splitRows
 * @property {(row: import("./logRows").LogRow) => boolean} hasFix
 * @property {(firstRow: import("./logRows").LogRow) => import("./timeColumn").TimeColumn} createTimeColumn
 * @property {(samples: object[]) => void} [correctTimes] Repairs the times of a recording in place.
 * @property {boolean} [isCellCountFixed] Whether a missing cell shifts the later ones.
 */

/** Rounding 25 Hz times to 0.1 s already makes 60% of the intervals zero. */
const MAX_ROUNDED_INTERVAL_FRACTION = 0.25;
/** The share of the progress bar that parsing the rows takes. */
const ROWS_PROGRESS_FRACTION = 0.98;

const hasMissingCells = (row, columns) => row.cells.length < columns.names.length;

/** The last line of a file that was cut short can end within a number. */
const isTruncatedRow = (row, columns) =>
  row.isUnterminated && (row.isMalformed || hasMissingCells(row, columns));

/** Surplus cells mean that values moved to other columns, as unquoted decimal commas do. */
const assertRowShape = (row, { columns, isCellCountFixed }) => {
  const hasSurplusCells = row.cells.slice(columns.names.length).some((cell) => cell.trim() !== "");
  const hasShiftedCells = isCellCountFixed && row.cells.length > 1 && hasMissingCells(row, columns);
  if (row.isMalformed || hasSurplusCells || hasShiftedCells)
    throw createMalformedRowError(row.rowNumber);
};

/** Only intervals in which the speed changes count, because duplicate rows are harmless. */
const assertTimeResolution = (recordings) => {
  let intervalCount = 0;
  let roundedCount = 0;
  for (const samples of recordings) {
    for (let index = 1; index < samples.length; index += 1) {
      if (samples[index].speedMs === samples[index - 1].speedMs) continue;
      intervalCount += 1;
      if ((samples[index].tMs - samples[index - 1].tMs) % 1000 === 0) roundedCount += 1;
    }
  }
  if (roundedCount > intervalCount * MAX_ROUNDED_INTERVAL_FRACTION) {
    throw new CodedError(
      "timeFractionsLost",
      "The time column has lost its fractions of a second; use the original export",
    );
  }
};

/** Resolves to { recordings, timeColumn, firstAltitude }, with one sample for each data row. */
const readRows = async (file, format, reportProgress) => {
  const { columns, splitRows } = format;
  const splitter = createRecordingSplitter();
  let timeColumn = null;
  let firstAltitude = null;

  const onRow = (row) => {
    if (row.rowNumber <= format.headerRowCount || isTruncatedRow(row, columns)) return;
    assertRowShape(row, format);
    if (!hasTimeAndSpeed(row, columns) || !format.hasFix(row)) return;

    timeColumn ??= format.createTimeColumn(row);
    const sample = parseSample(row, columns, timeColumn.parseTime);
    firstAltitude ??= sample.altM;
    splitter.addSample(sample, {
      runNumber: getCellText(row, columns, "runNumber"),
      isRelative: timeColumn.isRelative,
    });
  };
  await streamRows(file, { splitRows, onRow, reportProgress });

  if (timeColumn === null)
    throw new CodedError("logEmpty", "No data row has a time, a speed and a 3D fix");
  return { recordings: splitter.recordings, timeColumn, firstAltitude };
};

/** Resolves to the Log of a picked CSV or VBO file. It awaits reportProgress(fraction) between steps. */
export const readLogFile = async (file, reportProgress) => {
  const head = await readLogHead(file);
  const format = createVboFormat(head) ?? createCsvFormat(head);
  await assertRowLimit(file, head.newline, reportProgress);
  const { recordings, timeColumn, firstAltitude } = await readRows(file, format, (fraction) =>
    reportProgress?.(fraction * ROWS_PROGRESS_FRACTION),
  );

  assertTimeResolution(recordings);
  for (const [index, samples] of recordings.entries()) {
    await reportProgress?.(ROWS_PROGRESS_FRACTION);
    format.correctTimes?.(samples);
    recordings[index] = selectSpeedUpdates(samples);
  }
  await reportProgress?.(1);

  const { indexes, speedUnit, altitudeUnit } = format.columns;
  return {
    recordings,
    speedUnit: speedUnit ?? inferSpeedUnit(recordings),
    altitudeUnit,
    unlabelledAltitude: altitudeUnit === null ? firstAltitude : null,
    hasDate: timeColumn.hasDate,
    originAt: timeColumn.originAt,
    hasRunNumbers: indexes.runNumber !== undefined,
  };
};
