import {
  activateDriver,
  createDriver,
  deleteDriver,
  listDrivers,
  updateDriver,
} from "../services/storage/driverRepository";
import { getDriverProfile, listDriverSummaries } from "../services/storage/driverStatsRepository";
import { useDatabaseMutation, useDatabaseQuery } from "./useDatabase";

export const useDrivers = () => useDatabaseQuery(["drivers"], listDrivers);

export const useDriverSummaries = () => useDatabaseQuery(["driverSummaries"], listDriverSummaries);

export const useDriverProfile = (driverId) =>
  useDatabaseQuery(["driverProfile", driverId], (reader) => getDriverProfile(reader, driverId));

/** Creates the driver, or updates it when the values include an id. */
export const useSaveDriver = ({ shouldActivate }) =>
  useDatabaseMutation(async (transaction, values) => {
    if (values.id) return updateDriver(transaction, values);
    const driver = await createDriver(transaction, values);
    if (shouldActivate) await activateDriver(transaction, driver.id);
    return driver;
  });

export const useActivateDriver = () => useDatabaseMutation(activateDriver);

export const useDeleteDriver = () => useDatabaseMutation(deleteDriver);
