import { isSameSetup, selectSetupValues } from "../setups/setupValues";
import { listLaterRunsOnSetup, listSnapshotsSince } from "../storage/correctionRepository";
import { createRecord, getRecord, updateRecord } from "../storage/records";
import { RUNS, SETUP_SNAPSHOTS } from "../storage/tables";
import { getCurrentSetup, getSetupAt, reuseSetup } from "../storage/vehicleRepository";

/** Returns { laterRuns, currentSetup, isCurrentSetup }: what else a correction of `run` can affect. */
export const getCorrectionScope = async (reader, run) => {
  const currentSetup = await getCurrentSetup(reader, run.vehicleId);
  return {
    laterRuns: await listLaterRunsOnSetup(reader, run),
    currentSetup,
    isCurrentSetup: currentSetup.id === run.setupSnapshotId,
  };
};

/** Returns the snapshot in force at epochMs or the next one if it equals `setup`, else a new one. */
const findOrCreateSnapshot = async (transaction, setup, epochMs) => {
  const { vehicleId } = setup;
  const laterSnapshots = await listSnapshotsSince(transaction, vehicleId, epochMs);
  const neighbors = [await getSetupAt(transaction, vehicleId, epochMs), laterSnapshots[0]];
  const equalSnapshot = neighbors.find((snapshot) => snapshot && isSameSetup(snapshot, setup));
  if (equalSnapshot) return equalSnapshot;

  // createdAt orders the snapshots, so it must differ from that of an earlier correction.
  let createdAt = epochMs;
  for (const snapshot of laterSnapshots) if (snapshot.createdAt === createdAt) createdAt += 1;
  const fields = { ...selectSetupValues(setup), vehicleId, createdAt };
  return createRecord(transaction, SETUP_SNAPSHOTS, fields);
};

/** `runs` is ordered oldest first and not empty. */
const assignSetup = async (transaction, runs, setup) => {
  const snapshot = await findOrCreateSnapshot(transaction, setup, runs[0].startedAt);
  for (const { id } of runs)
    await updateRecord(transaction, RUNS, id, { setupSnapshotId: snapshot.id });
};

/**
 * Records that a run was made with the setup `values`, as if they had been entered just before it.
 * With isLastingChange, the later runs on its snapshot take them too, and so does the vehicle if
 * that snapshot is its current one.
 */
export const correctRunSetup = async (transaction, { runId, values, isLastingChange }) => {
  const run = await getRecord(transaction, RUNS, runId);
  const recordedSetup = await getRecord(transaction, SETUP_SNAPSHOTS, run.setupSnapshotId);
  const correctedSetup = { ...selectSetupValues(values), vehicleId: run.vehicleId };
  if (isSameSetup(recordedSetup, correctedSetup)) return;

  const { laterRuns, currentSetup, isCurrentSetup } = await getCorrectionScope(transaction, run);
  await assignSetup(transaction, isLastingChange ? [run, ...laterRuns] : [run], correctedSetup);
  // The later runs get a snapshot after the corrected one, so that the history stays in date order.
  if (!isLastingChange && laterRuns.length > 0 && !recordedSetup.isUnknown)
    await assignSetup(transaction, laterRuns, recordedSetup);
  await reuseSetup(transaction, isLastingChange && isCurrentSetup ? correctedSetup : currentSetup);
};
