import { useEffect, useId, useLayoutEffect } from "react";
import { useServices } from "../contexts/ServicesContext";
import { getActiveDriver } from "../services/storage/driverRepository";
import { listVehicles } from "../services/storage/vehicleRepository";
import { useGuardedMutation } from "./useGuardedMutation";
import { useObservable } from "./useObservable";
import { usePreferences } from "./usePreferences";
import { findSelectedVehicle } from "./useRaceEntry";

export const useRecordingState = (select) => useObservable(useServices().recordingService, select);

/** Changes with every live sample, so only the live readouts may call it. */
export const useLiveReadings = (select) =>
  useObservable(useServices().recordingService.readings, select);

export const useRecordingActions = () => {
  const { stopRun, cancelRun, deferDownload } = useServices().recordingService;
  return { stopRun, cancelRun, deferDownload };
};

/** mutate({ mode }) arms a run for the current driver, vehicle and tree. */
export const useArmRun = () => {
  const { recordingService, database } = useServices();
  const { treeType, selectedVehicleId } = usePreferences();

  // Reads the database, because a cached driver can be outdated just after Run again.
  const armRun = async ({ mode }) => {
    const driver = await database.read(getActiveDriver);
    const vehicle = findSelectedVehicle(await database.read(listVehicles), selectedVehicleId);
    await recordingService.armRun({ mode, driverId: driver.id, vehicleId: vehicle.id, treeType });
  };

  return useGuardedMutation({ mutationFn: armRun });
};

export const useExternalRecordings = () => {
  const { loggerMemoryService } = useServices();
  const eraseMutation = useGuardedMutation({
    mutationFn: loggerMemoryService.eraseExternalRecordings,
  });
  return { eraseMutation, keepRecordings: loggerMemoryService.keepExternalRecordings };
};

/** Reports the first frame after the commit that lit the green lamp. */
export const useGreenFrameConfirmation = (isGreen) => {
  const { clock, recordingService } = useServices();
  useLayoutEffect(
    () => (isGreen ? clock.scheduleFrame(recordingService.confirmGreenFrame) : undefined),
    [clock, isGreen, recordingService],
  );
};

export const useKeepAwake = () => {
  const { feedback } = useServices();
  const tag = useId();
  useEffect(() => feedback.keepScreenAwake(tag), [feedback, tag]);
};
