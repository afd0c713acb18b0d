/** Accepted headers for each sample field, in order of preference, as normalizeHeader returns them. */
const HEADERS_BY_FIELD = {
  time: ["time", "recordingseconds"],
  speed: ["speedmps", "speedms", "kph", "speedkph", "speedkmh", "mph", "speedmph", "speed"],
  lat: ["latitude", "latitudedeg"],
  lon: ["longitude", "longitudedeg"],
  altM: ["altitudemslm", "altitude"],
  hAccM: ["horizontalaccuracym"],
  sats: ["satellites"],
  fixStatus: ["fixstatus"],
  fixValid: ["fixvalid"],
  accelXG: ["rawaccelxg", "gforcex", "gforcexg", "x"],
  accelYG: ["rawaccelyg", "gforcey", "gforceyg", "y"],
  accelZG: ["rawaccelzg", "gforcez", "gforcezg", "z"],
  rotationXDps: ["gyroxdegs", "gyrox"],
  rotationYDps: ["gyroydegs", "gyroy"],
  rotationZDps: ["gyrozdegs", "gyroz"],
};

const SPEED_UNITS_BY_HEADER = {
  speedmps: "m/s",
  speedms: "m/s",
  kph: "km/h",
  speedkph: "km/h",
  speedkmh: "km/h",
  mph: "mph",
  speedmph: "mph",
};

const normalizeHeader = (header) => header.toLowerCase().replace(/[^a-z0-9]/g, "");

/** Returns { indexes, speedUnit } when the row is a header with time and speed, else null. */
export const matchHeaderRow = (row) => {
  const headers = row.map(normalizeHeader);
  const indexes = Object.fromEntries(
    Object.entries(HEADERS_BY_FIELD).map(([field, acceptedHeaders]) => [
      field,
      headers.indexOf(acceptedHeaders.find((header) => headers.includes(header))),
    ]),
  );
  if (indexes.time === -1 || indexes.speed === -1) return null;
  return { indexes, speedUnit: SPEED_UNITS_BY_HEADER[headers[indexes.speed]] ?? null };
};
