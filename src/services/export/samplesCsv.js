import { formatCsvHeader, formatCsvRows } from "./csv";

const HEADERS_BY_FIELD = {
  speedMs: "Speed (m/s)",
  lat: "Latitude (deg)",
  lon: "Longitude (deg)",
  altM: "Altitude MSL (m)",
  hAccM: "Horizontal accuracy (m)",
  sats: "Satellites",
  accelXG: "G-force X (g)",
  accelYG: "G-force Y (g)",
  accelZG: "G-force Z (g)",
  rotationXDps: "Gyro X (deg/s)",
  rotationYDps: "Gyro Y (deg/s)",
  rotationZDps: "Gyro Z (deg/s)",
};

const COLUMNS = [
  { header: "Time (UTC)", getValue: (sample) => new Date(sample.tMs).toISOString() },
  ...Object.entries(HEADERS_BY_FIELD).map(([field, header]) => ({
    header,
    getValue: (sample) => sample[field],
  })),
];

/** Values are stored units at full precision, so that importing the file gives the same splits. */
export const formatSamplesCsv = (samples) =>
  formatCsvHeader(COLUMNS) + formatCsvRows(COLUMNS, samples);
