import { useEffect, useId, useLayoutEffect } from "react";
import { useServices } from "../contexts/ServicesContext";
import { useGuardedMutation } from "./useGuardedMutation";
import { useObservable } from "./useObservable";
import { usePreferences } from "./usePreferences";

export const useRecordingState = (select) => useObservable(useServices().recordingService, select);

/** Changes with every live sample, so only the live readouts may call it. */
export const useLiveReadings = (select) =>
  useObservable(useServices().recordingService.readings, select);

export const useRecordingActions = () => {
  const { stopRun, cancelRun, deferDownload } = useServices().recordingService;
  return { stopRun, cancelRun, deferDownload };
};

/** mutate({ mode }) arms a run for the driver and vehicle, with the selected tree. */
export const useArmRun = ({ driver, vehicle }) => {
  const { recordingService } = useServices();
  const { treeType } = usePreferences();
  return useGuardedMutation({
    mutationFn: ({ mode }) =>
      recordingService.armRun({ mode, driverId: driver.id, vehicleId: vehicle.id, treeType }),
  });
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
