import { CodedError } from "../../utils/CodedError";
import { createRecord, getRecord, selectFirstRecord, selectRecords, updateRecord } from "./records";
import { deleteRunOwner } from "./runOwners";
import { DRIVERS } from "./tables";

export const listDrivers = (reader) =>
  selectRecords(reader, DRIVERS, "WHERE deletedAt IS NULL ORDER BY createdAt, rowid");

export const getActiveDriver = (reader) => selectFirstRecord(reader, DRIVERS, "WHERE isActive = 1");

/** Best and mean reaction cover good runs without a red light; the rate covers every tree start. */
const getDriverStats = (reader, driverId) =>
  reader.getFirst(
    `SELECT COUNT(*) AS passCount,
       COUNT(reactionMs) AS startCount,
       AVG(redLight) FILTER (WHERE reactionMs IS NOT NULL) AS redLightRate,
       MIN(reactionMs) FILTER (WHERE quality = 'good' AND NOT redLight) AS bestReactionMs,
       AVG(reactionMs) FILTER (WHERE quality = 'good' AND NOT redLight) AS meanReactionMs
     FROM runs INDEXED BY driverReactions WHERE driverId = ? AND status = 'saved'`,
    [driverId],
  );

/** Returns each driver with the `stats` of their saved runs. */
export const listDriverProfiles = async (reader) => {
  const drivers = await listDrivers(reader);
  return Promise.all(
    drivers.map(async (driver) => ({ ...driver, stats: await getDriverStats(reader, driver.id) })),
  );
};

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
  await deleteRunOwner(transaction, { table: DRIVERS, runColumn: "driverId", id: driverId });
};
