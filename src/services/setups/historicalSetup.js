import { createRecord } from "../storage/records";
import { SETUP_SNAPSHOTS } from "../storage/tables";
import { getSetupAt, getUnknownSetup } from "../storage/vehicleRepository";

/**
 * Resolves to the id of the snapshot in force at startedAt. Before the vehicle's first snapshot that
 * is its unknown setup, which is created when first needed.
 */
export const resolveSetupId = async (transaction, vehicleId, startedAt) => {
  const setup =
    (await getSetupAt(transaction, vehicleId, startedAt)) ??
    (await getUnknownSetup(transaction, vehicleId)) ??
    (await createRecord(transaction, SETUP_SNAPSHOTS, { vehicleId, isUnknown: true }));
  return setup.id;
};
