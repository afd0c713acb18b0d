import {
  activateDriver,
  createDriver,
  deleteDriver,
  getDriverProfile,
  listDrivers,
  listDriverSummaries,
  updateDriver,
} from "../services/storage/driverRepository";
import { useDatabaseMutation, useDatabaseQuery } from "./useDatabase";

export const useDrivers = () => useDatabaseQuery(["drivers"], listDrivers);

export const useDriverSummaries = () => useDatabaseQuery(["driverSummaries"], listDriverSummaries);

export const useDriverProfile = (driverId) =>
  useDatabaseQuery(["driverProfile", driverId], (reader) => getDriverProfile(reader, driverId));

/** Creates the driver, or updates it when the values include an id. */
export const useSaveDriver = () =>
  useDatabaseMutation((transaction, values) =>
    values.id ? updateDriver(transaction, values) : createDriver(transaction, values),
  );

export const useActivateDriver = () => useDatabaseMutation(activateDriver);

export const useDeleteDriver = () => useDatabaseMutation(deleteDriver);
