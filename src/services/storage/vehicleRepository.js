import { applySetupChanges, isSameSetup, selectSetupValues } from "../setups/setupValues";
import { createRecord, getRecord, selectRecords, softDeleteRecord, updateRecord } from "./records";
import { selectFirstSetup, selectSetups } from "./setupRepository";
import { SETUP_SNAPSHOTS, VEHICLES } from "./tables";

/** Returns the newest known setup created up to epochMs, or null. */
export const getSetupAt = (reader, vehicleId, epochMs) =>
  selectFirstSetup(
    reader,
    "WHERE vehicleId = ? AND isUnknown = 0 AND createdAt <= ? ORDER BY createdAt DESC",
    [vehicleId, epochMs],
  );

export const getCurrentSetup = (reader, vehicleId) =>
  getSetupAt(reader, vehicleId, Number.MAX_SAFE_INTEGER);

/** Returns the empty snapshot of the vehicle's runs whose setup was never entered, or null. */
export const getUnknownSetup = (reader, vehicleId) =>
  selectFirstSetup(reader, "WHERE vehicleId = ? AND isUnknown = 1", [vehicleId]);

/** `vehicle` is a getVehicle result. The unknown setup comes last. */
export const listNewestSetups = (reader, vehicle, limit) =>
  selectSetups(
    reader,
    "WHERE vehicleId = ? ORDER BY isUnknown, createdAt DESC LIMIT ?",
    [vehicle.id, limit],
    vehicle.setup.settings,
  );

const attachSetup = async (reader, vehicle) => ({
  ...vehicle,
  setup: await getCurrentSetup(reader, vehicle.id),
});

/** Returns the vehicle with its current snapshot as `setup`, or null. */
export const getVehicle = async (reader, vehicleId) => {
  const vehicle = await getRecord(reader, VEHICLES, vehicleId);
  return vehicle && attachSetup(reader, vehicle);
};

export const listVehicles = async (reader) => {
  const vehicles = await selectRecords(
    reader,
    VEHICLES,
    "WHERE deletedAt IS NULL ORDER BY createdAt, rowid",
  );
  return Promise.all(vehicles.map((vehicle) => attachSetup(reader, vehicle)));
};

const createSnapshotIfChanged = async (transaction, vehicleId, values) => {
  const currentSetup = await getCurrentSetup(transaction, vehicleId);
  const snapshot = { ...selectSetupValues({ ...currentSetup, ...values }), vehicleId };
  if (currentSetup && isSameSetup(currentSetup, snapshot)) return;

  await createRecord(transaction, SETUP_SNAPSHOTS, {
    ...snapshot,
    // createdAt orders the snapshots, so it must increase even after the clock was set back.
    createdAt: Math.max(transaction.timestamp, (currentSetup?.createdAt ?? 0) + 1),
  });
};

const selectVehicleFields = (values) => ({
  name: values.name,
  class: values.class,
  weightGrams: values.weightGrams,
  notes: values.notes,
});

/** `values` holds name, class, notes and the SETUP_FIELDS keys. Returns the vehicle with its setup. */
export const createVehicle = async (transaction, values) => {
  const { id } = await createRecord(transaction, VEHICLES, selectVehicleFields(values));
  await createSnapshotIfChanged(transaction, id, values);
  return getVehicle(transaction, id);
};

/**
 * Omitted values keep their current value, and `customValues` replaces all custom values. A changed
 * setup creates a snapshot.
 */
export const updateVehicle = async (transaction, { id, ...values }) => {
  await updateRecord(transaction, VEHICLES, id, selectVehicleFields(values));
  await createSnapshotIfChanged(transaction, id, values);
  return getVehicle(transaction, id);
};

/** Applies `changes`, which holds { field, value }, to the vehicle's current setup. */
export const saveTune = async (transaction, { vehicleId, changes }) => {
  const currentSetup = await getCurrentSetup(transaction, vehicleId);
  return updateVehicle(transaction, { ...applySetupChanges(currentSetup, changes), id: vehicleId });
};

/** Copies an earlier snapshot into a new current one, so that the history stays in date order. */
export const reuseSetup = (transaction, setup) =>
  updateVehicle(transaction, { ...selectSetupValues(setup), id: setup.vehicleId });

export const deleteVehicle = (transaction, vehicleId) =>
  softDeleteRecord(transaction, VEHICLES, vehicleId);
