const SQL = `
CREATE INDEX runsByTrackMode ON runs (trackId, mode, startedAt, id);
CREATE INDEX runsByTrackDriver ON runs (trackId, driverId, startedAt, id);
CREATE INDEX runsByTrackDriverMode ON runs (trackId, driverId, mode, startedAt, id);
CREATE INDEX runsByTrackVehicleMode ON runs (trackId, vehicleId, mode, startedAt, id);
CREATE INDEX runsByTrackVehicleDriver ON runs (trackId, vehicleId, driverId, startedAt, id);
CREATE INDEX runsByAllFilters ON runs (trackId, vehicleId, driverId, mode, startedAt, id);
`;

/** Indexes each combination of History filters, so that one with few matches needs no scan. */
export const indexTrackFilters = (connection) => connection.execAsync(SQL);
