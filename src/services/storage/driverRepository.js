import { CodedError } from "../../utils/CodedError";
import {
  createRecord,
  getRecord,
  selectFirstRecord,
  selectRecords,
  softDeleteRecord,
  updateRecord,
} from "./records";
import { DRIVERS } from "./tables";

export const listDrivers = (reader) =>
  selectRecords(reader, DRIVERS, "WHERE deletedAt IS NULL ORDER BY createdAt, rowid");

/** Includes deleted drivers. */
export const listAllDrivers = (reader) =>
  selectRecords(reader, DRIVERS, "ORDER BY createdAt, rowid");

export const getActiveDriver = (reader) => selectFirstRecord(reader, DRIVERS, "WHERE isActive = 1");

/** The first driver becomes the active one. */
export const createDriver = async (transaction, { name, racingNumber }) => {
  const isActive = (await getActiveDriver(transaction)) === null;
  return createRecord(transaction, DRIVERS, { name, racingNumber, isActive });
};

export const updateDriver = (transaction, { id, name, racingNumber }) =>
  updateRecord(transaction, DRIVERS, id, { name, racingNumber });

/** Leaves updatedAt alone: switching drivers must not outrank a rename when backups merge. */
export const activateDriver = (transaction, driverId) =>
  transaction.run("UPDATE drivers SET isActive = (id = ?)", [driverId]);

export const deleteDriver = async (transaction, driverId) => {
  const driver = await getRecord(transaction, DRIVERS, driverId);
  if (driver?.isActive)
    throw new CodedError("driverIsActive", `Cannot delete the active driverId=${driverId}`);
  await softDeleteRecord(transaction, DRIVERS, driverId);
};
