import { endOfDay } from "date-fns/endOfDay";
import { selectRecords } from "./records";
import { IS_FINISHED_RUN } from "./runConditions";
import { RUNS, SETUP_SNAPSHOTS } from "./tables";

/** Lists the runs that followed `run` on its day at its track, oldest first. */
export const listLaterRunsAtTrack = (reader, { trackId, startedAt }) =>
  selectRecords(
    reader,
    RUNS,
    `WHERE trackId IS ? AND startedAt > ? AND startedAt <= ? AND ${IS_FINISHED_RUN} ORDER BY startedAt`,
    [trackId, startedAt, endOfDay(startedAt).getTime()],
  );

/** Lists { id, startedAt } of the runs that followed `run` on its snapshot, oldest first. */
export const listLaterRunsOnSetup = (reader, { setupSnapshotId, startedAt }) =>
  reader.getAll(
    `SELECT id, startedAt FROM runs
     WHERE setupSnapshotId = ? AND startedAt > ? AND ${IS_FINISHED_RUN} ORDER BY startedAt`,
    [setupSnapshotId, startedAt],
  );

/** Lists the vehicle's known snapshots that were created from epochMs on, oldest first. */
export const listSnapshotsSince = (reader, vehicleId, epochMs) =>
  selectRecords(
    reader,
    SETUP_SNAPSHOTS,
    "WHERE vehicleId = ? AND isUnknown = 0 AND createdAt >= ? ORDER BY createdAt",
    [vehicleId, epochMs],
  );
