import { useRunPrerequisites } from "./useRunPrerequisites";

/** Returns runAgain(run), which arms the same mode for the same driver and vehicle. */
export const useRunAgain = () => {
  const { replaceWithRun } = useRunPrerequisites();

  return ({ mode, driver, vehicle, h2hSessionId }) => {
    // With another driver or vehicle, the racer sees the entry and taps Start.
    const isRepeat = driver.deletedAt === null && vehicle.deletedAt === null;
    return replaceWithRun(
      isRepeat
        ? { mode, isRepeat, driverId: driver.id, vehicleId: vehicle.id, h2hSessionId }
        : { mode },
    );
  };
};
