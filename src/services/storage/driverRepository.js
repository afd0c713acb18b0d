import { createRecord, selectFirstRecord, selectRecords, updateRecord } from "./records";
import { DRIVERS } from "./tables";

export const listDrivers = (reader) =>
  selectRecords(reader, DRIVERS, "WHERE deletedAt IS NULL ORDER BY createdAt, rowid");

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
