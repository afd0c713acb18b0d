import { MAX_LOG_ROW_COUNT, MAX_LOG_SIZE_MB } from "../../constants/logImport";
import { CodedError } from "../../utils/CodedError";
import { readRowBatches } from "./csvRows";
import { findLogHeader } from "./logHeader";
import { inferSpeedUnit } from "./logUnits";
import { createRecordingSplitter } from "./recordingSplitter";
import { getCellText, isSampleRow, parseSample } from "./sampleValues";
import { createTimeColumn } from "./timeColumn";

/** Rounding 25 Hz times to 0.1 s already makes 60% of the intervals zero. */
const MAX_ROUNDED_INTERVAL_FRACTION = 0.25;

/** The last line of a file that was cut short can end within a number. */
const isTruncatedRow = (row, header) =>
  row.isUnterminated && (row.isMalformed || row.cells.length < header.names.length);

const assertRowLimit = ({ rowNumber }) => {
  if (rowNumber > MAX_LOG_ROW_COUNT)
    throw new CodedError("logTooLarge", `The log exceeds maxRowCount=${MAX_LOG_ROW_COUNT}`);
};

/** Surplus cells mean that values moved to other columns, as unquoted decimal commas do. */
const assertRowShape = ({ cells, rowNumber, isMalformed }, header) => {
  if (isMalformed || cells.slice(header.names.length).some((cell) => cell.trim() !== "")) {
    throw new CodedError(
      "malformedRow",
      `Unbalanced quotes, or more cells than the header's columnCount=${header.names.length}, in row=${rowNumber}`,
      { rowNumber },
    );
  }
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

const findFirstAltitude = (recordings) =>
  recordings.flat().find((sample) => sample.altM !== null)?.altM ?? null;

/**
 * Parses a RaceBox, RT Pro or Slipline CSV, and awaits reportProgress(fraction) between chunks.
 * Resolves to a log: { recordings, speedUnit, altitudeUnit, unlabelledAltitude, hasDate, originAt }.
 * A recording is an array of samples in the log's own units. A unit that the file leaves open is
 * null; unlabelledAltitude is then the first altitude, if there is one.
 */
export const parseLogFile = async (text, reportProgress) => {
  const header = findLogHeader(text);
  const splitter = createRecordingSplitter();
  let timeColumn = null;

  for (const { rows, fraction } of readRowBatches(text, header.delimiter)) {
    for (const row of rows) {
      if (row.rowNumber <= header.rowNumber || isTruncatedRow(row, header)) continue;
      assertRowLimit(row);
      assertRowShape(row, header);
      if (!isSampleRow(row, header)) continue;

      timeColumn ??= createTimeColumn({
        timeText: getCellText(row, header, "tMs"),
        utcText: getCellText(row, header, "utc"),
        sessionStartAt: header.sessionStartAt,
      });
      splitter.addSample(parseSample(row, header, timeColumn.parseTime), {
        runNumber: getCellText(row, header, "runNumber"),
        isRelative: timeColumn.isRelative,
      });
    }
    await reportProgress?.(fraction);
  }

  const { recordings } = splitter;
  if (recordings.length === 0)
    throw new CodedError("logEmpty", "No data row has a time, a speed and a 3D fix");
  assertTimeResolution(recordings);
  return {
    recordings,
    speedUnit: header.speedUnit ?? inferSpeedUnit(recordings),
    altitudeUnit: header.altitudeUnit,
    unlabelledAltitude: header.altitudeUnit === null ? findFirstAltitude(recordings) : null,
    hasDate: timeColumn.hasDate,
    originAt: timeColumn.originAt,
  };
};

/** Parses a file, { size, readText }, as parseLogFile does. An oversized file is never read. */
export const readLogFile = async (file, reportProgress) => {
  if (file.size > MAX_LOG_SIZE_MB * 1e6) {
    throw new CodedError(
      "logTooLarge",
      `File size=${file.size} bytes exceeds maxSizeMb=${MAX_LOG_SIZE_MB}`,
    );
  }
  return parseLogFile(await file.readText(), reportProgress);
};
