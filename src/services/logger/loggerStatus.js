import { isLoggerSetUp } from "./setupChecklist";

export const ACCESS_ERROR_CODES = ["bluetoothOff", "bluetoothDenied", "bluetoothUnsupported"];

/** Returns the key of LOGGER_STATUSES for the logger service's state. Only "connected" can arm. */
export const deriveLoggerStatus = (state) => {
  if (state.logger !== null) {
    if (state.isLocked) return "locked";
    return isLoggerSetUp(state) ? "connected" : "needsSetup";
  }
  if (!state.isRemembered) return "notPaired";
  return state.accessErrorCode ?? (state.connectionError ? "phoneError" : "disconnected");
};
