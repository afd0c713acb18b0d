import { useActivateDriver } from "./useDrivers";
import { usePreferences } from "./usePreferences";
import { useRunPrerequisites } from "./useRunPrerequisites";

/** Returns runAgain(run), which arms the same mode for the same driver and vehicle. */
export const useRunAgain = () => {
  const { setPreferences } = usePreferences();
  const { replaceWithRun } = useRunPrerequisites();
  const activation = useActivateDriver();

  return ({ mode, driver, vehicle, h2hSessionId }) => {
    // With another driver or vehicle, the racer sees the entry and taps Start.
    const isRepeat = driver.deletedAt === null && vehicle.deletedAt === null;
    if (isRepeat) {
      setPreferences({ selectedVehicleId: vehicle.id });
      activation.mutate(driver.id, {
        onSuccess: () => replaceWithRun({ mode, isRepeat, h2hSessionId }),
      });
    } else {
      replaceWithRun({ mode });
    }
  };
};
