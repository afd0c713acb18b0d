import { bisector } from "d3-array";
import { systemClock } from "../src/adapters/systemClock";

const TICK_INTERVAL_MS = 8;
/** A busy or hidden page slows the simulation down, instead of making its timeouts expire. */
const MAX_STEP_MS = 200;

const timerBisector = bisector((timer) => timer.dueMs);

/** A clock adapter that can be paused or run faster than real time. */
export const createSimulationClock = () => {
  const startEpochMs = systemClock.getEpochMs();
  const timers = [];
  let nowMs = 0;
  let speed = 1;
  let lastTickMs = Math.round(systemClock.getMonotonicMs());

  const scheduleTimeout = (callback, delayMs) => {
    const timer = { dueMs: nowMs + Math.max(Math.ceil(delayMs), 1), callback };
    timers.splice(timerBisector.right(timers, timer.dueMs), 0, timer);
    return () => {
      timer.callback = null;
    };
  };

  const advanceTime = () => {
    const tickMs = Math.round(systemClock.getMonotonicMs());
    const targetMs = nowMs + Math.min((tickMs - lastTickMs) * speed, MAX_STEP_MS);
    lastTickMs = tickMs;
    while (speed > 0 && timers[0]?.dueMs <= targetMs) {
      const { dueMs, callback } = timers.shift();
      nowMs = dueMs;
      callback?.();
    }
    if (speed > 0) nowMs = targetMs;
  };
  setInterval(advanceTime, TICK_INTERVAL_MS);

  return {
    getEpochMs: () => startEpochMs + nowMs,
    getMonotonicMs: () => nowMs,
    scheduleTimeout,
    scheduleFrame: systemClock.scheduleFrame,
    setSpeed: (newSpeed) => {
      speed = newSpeed;
    },
  };
};
