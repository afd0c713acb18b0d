import { useServices } from "../contexts/ServicesContext";
import { isLoggerSetUp } from "../services/logger/setupChecklist";
import { useGuardedMutation } from "./useGuardedMutation";
import { useObservable } from "./useObservable";

export const useLoggerState = (select) => useObservable(useServices().loggerService, select);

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
  const isSetUp = useLoggerState(isLoggerSetUp);
  const isPassing = usePreflight((preflight) => preflight.isPassing);
  const isIdle = useLoggerMemory(({ activity }) => activity === "idle");
  return isSetUp && isPassing && isIdle;
};
