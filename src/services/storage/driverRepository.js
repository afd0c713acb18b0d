import { CodedError } from "../../utils/CodedError";
import { createRecord, getRecord, selectFirstRecord, selectRecords, updateRecord } from "./records";
import { IS_COUNTED_RUN, IS_FINISHED_RUN } from "./runConditions";
import { deleteRunOwner } from "./runOwners";
import { DRIVERS } from "./tables";

export const listDrivers = (reader) =>
  selectRecords(reader, DRIVERS, "WHERE deletedAt IS NULL ORDER BY createdAt, rowid");

/** Includes deleted drivers. */
export const listAllDrivers = (reader) =>
  selectRecords(reader, DRIVERS, "ORDER BY createdAt, rowid");

export const getActiveDriver = (reader) => selectFirstRecord(reader, DRIVERS, "WHERE isActive = 1");

const FROM_DRIVER_RUNS =
  "FROM runs INDEXED BY driverReactions WHERE driverId = ? AND status = 'saved' AND isExcluded = 0";
const IS_COUNTED_START = `${IS_COUNTED_RUN} AND redLight = 0 AND reactionMs IS NOT NULL`;

/** Separate subqueries let SQLite count index entries and seek the minimum without reading values. */
const attachTotals = async (reader, driver) => ({
  ...driver,
  ...(await reader.getFirst(
    `SELECT (SELECT COUNT(*) FROM runs INDEXED BY runsByDriverStatus
         WHERE driverId = ? AND ${IS_FINISHED_RUN}) AS passCount,
       (SELECT MIN(reactionMs) ${FROM_DRIVER_RUNS} AND ${IS_COUNTED_START}) AS bestReactionMs`,
    [driver.id, driver.id],
  )),
});

/** Returns each driver with passCount and bestReactionMs. */
export const listDriverSummaries = async (reader) => {
  const drivers = await listDrivers(reader);
  return Promise.all(drivers.map((driver) => attachTotals(reader, driver)));
};

/** Returns the driver's summary with its tree statistics, or null when the driver is deleted. */
export const getDriverProfile = async (reader, driverId) => {
  const driver = await getRecord(reader, DRIVERS, driverId);
  if (driver === null || driver.deletedAt !== null) return null;

  const startStats = await reader.getFirst(
    `SELECT COUNT(*) AS startCount, AVG(redLight) AS redLightRate,
       AVG(reactionMs) FILTER (WHERE ${IS_COUNTED_START}) AS meanReactionMs
     ${FROM_DRIVER_RUNS} AND reactionMs IS NOT NULL`,
    [driverId],
  );
  return { ...(await attachTotals(reader, driver)), ...startStats };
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
