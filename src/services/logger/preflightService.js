import { MAX_LIVE_GAP_MS } from "../../constants/timing";
import { createObservable } from "../../utils/observable";
import { createTimer } from "../../utils/timer";
import { evaluatePreflight, PREFLIGHT_WITHOUT_DATA } from "./preflight";

const UPDATE_INTERVAL_MS = 200;

/** An observable of the five preflight checks, evaluated while a logger is connected. */
export const createPreflightService = ({ loggerService, clock }) => {
  const preflight = createObservable(PREFLIGHT_WITHOUT_DATA);
  const updateTimer = createTimer(clock);

  const updatePreflight = () => {
    updateTimer.cancelTimeout();
    const { logger } = loggerService.getState();
    const latestSample = logger && loggerService.liveFeed.getLatestSample(MAX_LIVE_GAP_MS);
    const result = latestSample
      ? evaluatePreflight({
          logger,
          latestSample,
          fixedSamples: loggerService.liveFeed.listFixedSamples(),
        })
      : PREFLIGHT_WITHOUT_DATA;
    if (JSON.stringify(result) !== JSON.stringify(preflight.getState()))
      preflight.updateState(result);
    if (logger) updateTimer.startTimeout(updatePreflight, UPDATE_INTERVAL_MS);
  };

  loggerService.subscribe(updatePreflight);
  return { getState: preflight.getState, subscribe: preflight.subscribe };
};
