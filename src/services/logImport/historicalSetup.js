import { isUnknownSetup } from "../setups/setupValues";
import { createRecord, getRecord, selectFirstRecord, updateRecord } from "../storage/records";
import { SETUP_SNAPSHOTS, VEHICLES } from "../storage/tables";

/**
 * Resolves to the id of the snapshot in force at startedAt. Before the vehicle's first snapshot that
 * is its unknown setup, which is created or backdated as needed.
 */
export const resolveSetupId = async (transaction, vehicleId, startedAt) => {
  const selectSetup = (clauses, parameters = []) =>
    selectFirstRecord(transaction, SETUP_SNAPSHOTS, `WHERE vehicleId = ? ${clauses}`, [
      vehicleId,
      ...parameters,
    ]);

  const setupInForce = await selectSetup("AND createdAt <= ? ORDER BY createdAt DESC", [startedAt]);
  if (setupInForce) return setupInForce.id;

  const firstSetup = await selectSetup("ORDER BY createdAt");
  if (isUnknownSetup(firstSetup, await getRecord(transaction, VEHICLES, vehicleId))) {
    await updateRecord(transaction, SETUP_SNAPSHOTS, firstSetup.id, { createdAt: startedAt });
    return firstSetup.id;
  }
  return (await createRecord(transaction, SETUP_SNAPSHOTS, { vehicleId, createdAt: startedAt })).id;
};
