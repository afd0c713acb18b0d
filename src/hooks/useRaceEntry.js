import { useDrivers } from "./useDrivers";
import { usePreferences } from "./usePreferences";
import { useVehicles } from "./useVehicles";

export const findSelectedVehicle = (vehicles, selectedVehicleId) =>
  vehicles.find((vehicle) => vehicle.id === selectedVehicleId) ?? vehicles[0];

/** The driver and vehicle of the next run. Either is undefined while loading or when none exists. */
export const useRaceEntry = () => {
  const { data: drivers = [], isSuccess: areDriversLoaded } = useDrivers();
  const { data: vehicles = [], isSuccess: areVehiclesLoaded } = useVehicles();
  const { selectedVehicleId } = usePreferences();

  return {
    isLoaded: areDriversLoaded && areVehiclesLoaded,
    drivers,
    vehicles,
    driver: drivers.find((driver) => driver.isActive),
    vehicle: findSelectedVehicle(vehicles, selectedVehicleId),
  };
};
