import { CodedError } from "../../utils/CodedError";
import { findSpeedUnit } from "./logColumns";
import { getCellText } from "./sampleValues";
import { createVboTimeColumn, restoreTruncatedTimes } from "./vboTimes";

const FIELDS_BY_NAME = new Map([
  ["time", "tMs"],
  ["velocity", "speedMs"],
  ["lat", "lat"],
  ["long", "lon"],
  ["lng", "lon"],
  ["height", "altM"],
  ["sats", "sats"],
  ["longacc", "accelXG"],
  ["latacc", "accelYG"],
  ["vertacc", "accelZG"],
  ["x-rotation-gyroscope", "rotationXDps"],
  ["y-rotation-gyroscope", "rotationYDps"],
  ["z-rotation-gyroscope", "rotationZDps"],
]);

const MINUTES_PER_DEGREE = 60;
/** The two high bits of `sats` flag the brake trigger and differential corrections. */
const SATELLITE_COUNT_MASK = 0x3f;
const MIN_3D_FIX_SATELLITE_COUNT = 4;

const VALUE_CONVERTERS = {
  lat: (minutes) => minutes / MINUTES_PER_DEGREE,
  // VBO longitudes are positive west.
  lon: (minutes) => -minutes / MINUTES_PER_DEGREE,
  sats: (value) => value & SATELLITE_COUNT_MASK,
};

const splitCells = (line) => line.trim().split(/\s+/);

const splitVboRows = (text, newline) => {
  let nextOffset = 0;
  return text.split(newline).map((line) => {
    const offset = nextOffset;
    nextOffset += line.length + newline.length;
    return { cells: splitCells(line), offset, isMalformed: false };
  });
};

/** Returns the Columns that the lines before `[data]` declare. */
const readColumns = (headerLines) => {
  const sectionIndex = headerLines.findIndex((line) => /^\[column names\]/i.test(line));
  const namesLine = headerLines.slice(sectionIndex + 1).find((line) => line !== "") ?? "";
  const names = splitCells(namesLine);
  const indexes = {};
  names.forEach((name, index) => {
    const field = FIELDS_BY_NAME.get(name.toLowerCase());
    if (field) indexes[field] ??= index;
  });
  if (indexes.tMs === undefined || indexes.speedMs === undefined)
    throw new CodedError("headerMissing", "The VBO [column names] lack time or velocity");

  const unitText = headerLines.join("\n").match(/^velocity[ \t]+(\S+)$/im)?.[1] ?? "";
  return {
    names,
    indexes,
    speedUnit: findSpeedUnit(unitText),
    altitudeUnit: "m",
    valueConverters: VALUE_CONVERTERS,
  };
};

/** A count of zero means "not reported" until a row reports one: RaceBox's first row has none. */
const createFixTest = (columns) => {
  let isCountReported = false;
  return (row) => {
    const satelliteCount = Number(getCellText(row, columns, "sats")) & SATELLITE_COUNT_MASK;
    isCountReported ||= satelliteCount > 0;
    return !isCountReported || satelliteCount >= MIN_3D_FIX_SATELLITE_COUNT;
  };
};

/** Returns the LogFormat of a VBO file from readLogHead's result, or null for another format. */
export const createVboFormat = ({ text, newline }) => {
  const lines = text.split(newline).map((line) => line.trim());
  const dataIndex = lines.findIndex((line) => /^\[data\]$/i.test(line));
  if (dataIndex === -1) return null;

  const headerLines = lines.slice(0, dataIndex);
  const columns = readColumns(headerLines);
  return {
    columns,
    headerRowCount: dataIndex + 1,
    splitRows: (rowsText) => splitVboRows(rowsText, newline),
    hasFix: createFixTest(columns),
    createTimeColumn: (row) => createVboTimeColumn(getCellText(row, columns, "tMs"), headerLines),
    correctTimes: restoreTruncatedTimes,
    isCellCountFixed: true,
  };
};
