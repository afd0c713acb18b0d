import { useMutation } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { isLoggerSetUp } from "../services/logger/setupChecklist";
import { useObservable } from "./useObservable";

export const useLoggerState = (select) => useObservable(useServices().loggerService, select);

export const usePreflight = (select) => useObservable(useServices().preflightService, select);

export const useLoggerMemory = (select) => useObservable(useServices().loggerMemoryService, select);

export const useConnectLogger = () =>
  useMutation({ mutationFn: useServices().loggerService.connectLogger });

export const useForgetLogger = () =>
  useMutation({ mutationFn: useServices().loggerService.forgetLogger });

export const useUnlockMemory = () =>
  useMutation({ mutationFn: useServices().loggerService.unlockMemory });

export const useConfirmChecklistItems = () =>
  useMutation({ mutationFn: useServices().loggerService.confirmChecklistItems });

export const useDownloadPendingRuns = () =>
  useMutation({ mutationFn: useServices().loggerMemoryService.downloadPendingRuns });

/** Whether the logger is configured and idle, and every preflight check passes. */
export const useIsReadyToArm = () => {
  const isSetUp = useLoggerState(isLoggerSetUp);
  const isPassing = usePreflight((preflight) => preflight.isPassing);
  const isIdle = useLoggerMemory(({ activity }) => activity === "idle");
  return isSetUp && isPassing && isIdle;
};
