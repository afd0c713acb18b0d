import { useRoute } from "@react-navigation/native";
import { useDrivers } from "./useDrivers";
import { usePreferences } from "./usePreferences";
import { useVehicles } from "./useVehicles";

const findSelectedVehicle = (vehicles, selectedVehicleId) =>
  vehicles.find((vehicle) => vehicle.id === selectedVehicleId) ?? vehicles[0];

/**
 * The driver and vehicle of the next run: those with the given ids, else the selected ones. Either
 * is undefined while loading or when none exists.
 */
export const useRaceEntry = ({ driverId, vehicleId } = {}) => {
  const { data: drivers = [], isSuccess: areDriversLoaded } = useDrivers();
  const { data: vehicles = [], isSuccess: areVehiclesLoaded } = useVehicles();
  const { selectedVehicleId } = usePreferences();

  return {
    isLoaded: areDriversLoaded && areVehiclesLoaded,
    drivers,
    vehicles,
    driver: drivers.find((driver) => (driverId ? driver.id === driverId : driver.isActive)),
    vehicle: findSelectedVehicle(vehicles, vehicleId ?? selectedVehicleId),
  };
};

/** useRaceEntry for the route's runRequest. Its entry becomes the selected one only when a run arms. */
export const useRequestedEntry = () => useRaceEntry(useRoute().params?.runRequest);
