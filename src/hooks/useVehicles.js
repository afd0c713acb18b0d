import { createVehicle, listVehicles, updateVehicle } from "../services/storage/vehicleRepository";
import { useDatabaseMutation, useDatabaseQuery } from "./useDatabase";

export const useVehicles = () => useDatabaseQuery(["vehicles"], listVehicles);

/** Creates the vehicle, or updates it when the values include an id. */
export const useSaveVehicle = () =>
  useDatabaseMutation((transaction, values) =>
    values.id ? updateVehicle(transaction, values) : createVehicle(transaction, values),
  );
