import { useEffect, useReducer } from "react";
import { useServices } from "../contexts/ServicesContext";

/** Returns readTime(), and renders again every intervalMs. */
const useClockReading = (readTime, intervalMs) => {
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(requestRender, intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);

  return readTime();
};

/** Returns the epoch time in ms, and renders again every 30 s. */
export const useNow = () => useClockReading(useServices().clock.getEpochMs, 30_000);

/** Returns the whole seconds left until a deadline on the monotonic clock. */
export const useSecondsUntil = (deadlineMs) => {
  const nowMs = useClockReading(useServices().clock.getMonotonicMs, 1000);
  return Math.max(Math.ceil((deadlineMs - nowMs) / 1000), 0);
};
