import { RUN_TAGS } from "../../constants/runTags";
import { resolveSetupId } from "../setups/historicalSetup";
import { getRecord, updateRecord } from "../storage/records";
import { RUNS } from "../storage/tables";

/** Takes one tag, not the list, so that two quick taps do not overwrite each other. */
export const setRunTag = async (transaction, { runId, tag, isSet }) => {
  const run = await getRecord(transaction, RUNS, runId);
  const tags = Object.keys(RUN_TAGS).filter((key) =>
    key === tag ? isSet : run.tags.includes(key),
  );
  await updateRecord(transaction, RUNS, runId, { tags });
};

export const setRunExcluded = (transaction, { runId, isExcluded }) =>
  updateRecord(transaction, RUNS, runId, { isExcluded });

/** A null beamElapsedMs removes the track's slip. The run's own times never change. */
export const setBeamTime = (transaction, { runId, beamElapsedMs }) =>
  updateRecord(transaction, RUNS, runId, { beamElapsedMs });

/** A run that moves to another vehicle takes the setup that this vehicle had at the time. */
export const correctRunEntry = async (transaction, { runId, driverId, vehicleId }) => {
  const run = await getRecord(transaction, RUNS, runId);
  const setupSnapshotId =
    vehicleId === run.vehicleId
      ? run.setupSnapshotId
      : await resolveSetupId(transaction, vehicleId, run.startedAt);
  await updateRecord(transaction, RUNS, runId, { driverId, vehicleId, setupSnapshotId });
};
