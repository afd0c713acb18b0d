import { useServices } from "../contexts/ServicesContext";
import { deriveLoggerStatus } from "../services/logger/loggerStatus";
import { useGuardedMutation } from "./useGuardedMutation";
import { useObservable } from "./useObservable";

export const useLoggerState = (select) => useObservable(useServices().loggerService, select);

/** A key of LOGGER_STATUSES. */
export const useLoggerStatus = () => useLoggerState(deriveLoggerStatus);

export const usePreflight = (select) => useObservable(useServices().preflightService, select);

export const useLoggerMemory = (select) => useObservable(useServices().loggerMemoryService, select);

export const useConnectLogger = () =>
  useGuardedMutation({ mutationFn: useServices().loggerService.connectLogger });

export const useForgetLogger = () =>
  useGuardedMutation({ mutationFn: useServices().loggerService.forgetLogger });

export const useUnlockMemory = () =>
  useGuardedMutation({ mutationFn: useServices().loggerService.unlockMemory });

export const useConfirmChecklistItems = () =>
  useGuardedMutation({ mutationFn: useServices().loggerService.confirmChecklistItems });

export const useDownloadPendingRuns = () =>
  useGuardedMutation({ mutationFn: useServices().loggerMemoryService.downloadPendingRuns });

/** Whether the logger is configured and idle, and every preflight check passes. */
export const useIsReadyToArm = () => {
  const isConnected = useLoggerStatus() === "connected";
  const isPassing = usePreflight((preflight) => preflight.isPassing);
  const isIdle = useLoggerMemory(({ activity }) => activity === "idle");
  return isConnected && isPassing && isIdle;
};
