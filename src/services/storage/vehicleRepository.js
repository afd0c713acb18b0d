import { mapSetupFields } from "../../constants/setupFields";
import { listSetupChanges } from "../setups/setupValues";
import { createRecord, getRecord, selectFirstRecord, selectRecords, updateRecord } from "./records";
import { deleteRunOwner } from "./runOwners";
import { SETUP_SNAPSHOTS, VEHICLES } from "./tables";

/** Returns the newest known setup created up to epochMs, or null. */
export const getSetupAt = (reader, vehicleId, epochMs) =>
  selectFirstRecord(
    reader,
    SETUP_SNAPSHOTS,
    "WHERE vehicleId = ? AND isUnknown = 0 AND createdAt <= ? ORDER BY createdAt DESC",
    [vehicleId, epochMs],
  );

export const getCurrentSetup = (reader, vehicleId) =>
  getSetupAt(reader, vehicleId, Number.MAX_SAFE_INTEGER);

/** Returns the empty snapshot of the vehicle's runs whose setup was never entered, or null. */
export const getUnknownSetup = (reader, vehicleId) =>
  selectFirstRecord(reader, SETUP_SNAPSHOTS, "WHERE vehicleId = ? AND isUnknown = 1", [vehicleId]);

/** The unknown setup comes last. */
export const listNewestSetups = (reader, vehicleId, limit) =>
  selectRecords(
    reader,
    SETUP_SNAPSHOTS,
    "WHERE vehicleId = ? ORDER BY isUnknown, createdAt DESC LIMIT ?",
    [vehicleId, limit],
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

const selectSetupFields = (values) => mapSetupFields(({ key }) => values[key]);

const createSnapshotIfChanged = async (transaction, vehicleId, values) => {
  const currentSetup = await getCurrentSetup(transaction, vehicleId);
  const mergedValues = { ...currentSetup, ...values };
  if (currentSetup && listSetupChanges(currentSetup, mergedValues).length === 0) return;

  await createRecord(transaction, SETUP_SNAPSHOTS, {
    ...selectSetupFields(mergedValues),
    vehicleId,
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

/** `values` holds name, class and the SETUP_FIELDS keys. Returns the vehicle with its first setup. */
export const createVehicle = async (transaction, values) => {
  const { id } = await createRecord(transaction, VEHICLES, selectVehicleFields(values));
  await createSnapshotIfChanged(transaction, id, values);
  return getVehicle(transaction, id);
};

/** Omitted values keep their current value. A changed setup creates a snapshot. */
export const updateVehicle = async (transaction, { id, ...values }) => {
  await updateRecord(transaction, VEHICLES, id, selectVehicleFields(values));
  await createSnapshotIfChanged(transaction, id, values);
  return getVehicle(transaction, id);
};

/** Copies an earlier snapshot into a new current one, so that the history stays in date order. */
export const reuseSetup = (transaction, setup) =>
  updateVehicle(transaction, { ...selectSetupFields(setup), id: setup.vehicleId });

export const deleteVehicle = (transaction, vehicleId) =>
  deleteRunOwner(transaction, { table: VEHICLES, runColumn: "vehicleId", id: vehicleId });
