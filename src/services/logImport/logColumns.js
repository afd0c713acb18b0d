// Headers are listed in order of preference, as normalizeHeader returns them.

const SPEED_UNITS_BY_HEADER = {
  speedmps: "m/s",
  speedms: "m/s",
  kph: "km/h",
  speedkph: "km/h",
  speedkmh: "km/h",
  mph: "mph",
  speedmph: "mph",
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
  hAccM: ["horizontalaccuracym"],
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

/**
 * Returns { names, indexes, speedUnit, altitudeUnit } when the cells name a time and a speed column,
 * else null. `indexes` holds the fields that are present; a unit is null when its header has none.
 */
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
