import { keepPreviousData } from "@tanstack/react-query";
import { useReducer, useState } from "react";
import {
  getVehiclePage,
  listGarageVehicles,
  SETUP_PAGE_SIZE,
} from "../services/garage/garageQueries";
import { getTuneSheet } from "../services/garage/tuneSheetQueries";
import {
  createCustomSettings,
  updateCustomSetting,
} from "../services/storage/customSettingRepository";
import {
  createVehicle,
  deleteVehicle,
  getVehicle,
  listVehicles,
  reuseSetup,
  saveTune,
  updateVehicle,
} from "../services/storage/vehicleRepository";
import { useDatabaseMutation, useDatabaseQuery } from "./useDatabase";

export const useVehicles = () => useDatabaseQuery(["vehicles"], listVehicles);

export const useGarageVehicles = () => useDatabaseQuery(["garageVehicles"], listGarageVehicles);

/** Not cached after unmounting, because an editor must never start from a stale setup. */
export const useVehicle = (vehicleId) =>
  useDatabaseQuery(["vehicle", vehicleId], (reader) => getVehicle(reader, vehicleId), {
    gcTime: 0,
  });

/** Returns the getVehiclePage query, and functions that extend its setup history and pick its track. */
export const useVehiclePage = (vehicleId) => {
  const [setupLimit, loadEarlierSetups] = useReducer(
    (limit) => limit + SETUP_PAGE_SIZE,
    SETUP_PAGE_SIZE,
  );
  // An object, because a null trackId (passes without a track) differs from no choice.
  const [trackChoice, setTrackChoice] = useState({});
  const query = useDatabaseQuery(
    ["vehiclePage", vehicleId, setupLimit, trackChoice],
    (reader) => getVehiclePage(reader, { vehicleId, setupLimit, ...trackChoice }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  return { query, loadEarlierSetups, selectTrack: (trackId) => setTrackChoice({ trackId }) };
};

/** Creates the vehicle, or updates it when the values include an id. */
export const useSaveVehicle = () =>
  useDatabaseMutation((transaction, values) =>
    values.id ? updateVehicle(transaction, values) : createVehicle(transaction, values),
  );

export const useTuneSheet = (vehicleId) =>
  useDatabaseQuery(["tuneSheet", vehicleId], (reader) => getTuneSheet(reader, vehicleId));

export const useSaveTune = () => useDatabaseMutation(saveTune);

export const useCreateSettings = () => useDatabaseMutation(createCustomSettings);

export const useUpdateSetting = () => useDatabaseMutation(updateCustomSetting);

export const useReuseSetup = () => useDatabaseMutation(reuseSetup);

export const useDeleteVehicle = () => useDatabaseMutation(deleteVehicle);
