import {
  activateDriver,
  createDriver,
  deleteDriver,
  listDriverProfiles,
  listDrivers,
  updateDriver,
} from "../services/storage/driverRepository";
import { useDatabaseMutation, useDatabaseQuery } from "./useDatabase";

export const useDrivers = () => useDatabaseQuery(["drivers"], listDrivers);

export const useDriverProfiles = () => useDatabaseQuery(["driverProfiles"], listDriverProfiles);

/** Creates the driver, or updates it when the values include an id. */
export const useSaveDriver = () =>
  useDatabaseMutation((transaction, values) =>
    values.id ? updateDriver(transaction, values) : createDriver(transaction, values),
  );

export const useActivateDriver = () => useDatabaseMutation(activateDriver);

export const useDeleteDriver = () => useDatabaseMutation(deleteDriver);
