import { useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";

const useClockReading = (readTime, intervalMs) => {
  const [timeMs, setTimeMs] = useState(readTime);

  useEffect(() => {
    const intervalId = setInterval(() => setTimeMs(readTime()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs, readTime]);

  return timeMs;
};

/** Returns the epoch time in ms, refreshed every 30 s. */
export const useNow = () => useClockReading(useServices().clock.getEpochMs, 30_000);

/** Returns the whole seconds left until a deadline on the monotonic clock. */
export const useSecondsUntil = (deadlineMs) => {
  const nowMs = useClockReading(useServices().clock.getMonotonicMs, 1000);
  return Math.max(Math.ceil((deadlineMs - nowMs) / 1000), 0);
};
