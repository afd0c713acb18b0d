/**
 * @typedef {object} Columns
 * @property {string[]} names As the file spells them.
 * @property {Record<string, number>} indexes The column of each field that is present.
 * @property {string | null} speedUnit Null when the file names none.
 * @property {string | null} altitudeUnit
 * @property {Record<string, (value: number) => number>} [valueConverters] By field, to a Sample's unit.
 */

// Headers are listed in order of preference, as normalizeHeader returns them.

const SPEED_UNITS_BY_HEADER = {
  speedmps: "m/s",
  speedms: "m/s",
  kph: "km/h",
  speedkph: "km/h",
  speedkmh: "km/h",
  mph: "mph",
  speedmph: "mph",
  speedknots: "knots",
  speed: null,
};

const ALTITUDE_UNITS_BY_HEADER = {
  altitudemslm: "m",
  altitudem: "m",
  altitudeft: "ft",
  altitude: null,
};

const HEADERS_BY_FIELD = {
  tMs: ["time", "timeutc", "times", "recordingseconds"],
  speedMs: Object.keys(SPEED_UNITS_BY_HEADER),
  lat: ["latitude", "latitudedeg"],
  lon: ["longitude", "longitudedeg"],
  altM: Object.keys(ALTITUDE_UNITS_BY_HEADER),
  hAccM: ["horizontalaccuracym", "accuracym"],
  sats: ["satellites"],
  accelXG: ["rawaccelxg", "gforcex", "gforcexg", "x"],
  accelYG: ["rawaccelyg", "gforcey", "gforceyg", "y"],
  accelZG: ["rawaccelzg", "gforcez", "gforcezg", "z"],
  rotationXDps: ["gyroxdegs", "gyroxs", "gyrox"],
  rotationYDps: ["gyroydegs", "gyroys", "gyroy"],
  rotationZDps: ["gyrozdegs", "gyrozs", "gyroz"],
  fixStatus: ["fixstatus"],
  fixValid: ["fixvalid"],
  runNumber: ["run"],
  utc: ["utc"],
};

export const normalizeHeader = (header) => header.toLowerCase().replace(/[^a-z0-9]/g, "");

/** Returns the unit that a label such as "kmh" or "m/s" names, or null. */
export const findSpeedUnit = (label) =>
  SPEED_UNITS_BY_HEADER[`speed${normalizeHeader(label)}`] ?? null;

/** Returns the Columns of a CSV row that names a time and a speed column, else null. */
export const matchHeaderRow = (cells) => {
  const headers = cells.map(normalizeHeader);
  const indexes = {};
  for (const [field, acceptedHeaders] of Object.entries(HEADERS_BY_FIELD)) {
    const header = acceptedHeaders.find((acceptedHeader) => headers.includes(acceptedHeader));
    if (header) indexes[field] = headers.indexOf(header);
  }
  if (indexes.tMs === undefined || indexes.speedMs === undefined) return null;

  return {
    names: cells.map((cell) => cell.trim()),
    indexes,
    speedUnit: SPEED_UNITS_BY_HEADER[headers[indexes.speedMs]],
    altitudeUnit: ALTITUDE_UNITS_BY_HEADER[headers[indexes.altM]] ?? null,
  };
};
