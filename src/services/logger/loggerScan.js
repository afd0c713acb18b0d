import { createTimer } from "../../utils/timer";

const UPDATE_INTERVAL_MS = 700;
const EXPIRY_MS = 6000;
const EMPTY_SEARCH_DELAY_MS = 8000;

/**
 * Scans until the returned function is called. onUpdate receives { loggers, isSearchEmpty } at a
 * fixed interval, because advertisements arrive many times a second, or once { errorCode }.
 */
export const startLoggerScan = ({ loggerLink, clock }, onUpdate) => {
  const loggersById = new Map();
  let isStopped = false;
  let stopRadio = null;
  const updateTimer = createTimer(clock);

  const stopScan = () => {
    if (isStopped) return;
    isStopped = true;
    stopRadio?.();
    updateTimer.cancelTimeout();
  };

  const handleError = (error) => {
    if (!isStopped) onUpdate({ errorCode: error.code ?? "scanFailed" });
    stopScan();
  };

  const publishLoggers = (startedAtMs) => {
    const nowMs = clock.getMonotonicMs();
    const loggers = [...loggersById.values()].filter(
      ({ seenAtMs }) => nowMs - seenAtMs < EXPIRY_MS,
    );
    onUpdate({
      loggers,
      isSearchEmpty: loggers.length === 0 && nowMs - startedAtMs >= EMPTY_SEARCH_DELAY_MS,
    });
    updateTimer.startTimeout(() => publishLoggers(startedAtMs), UPDATE_INTERVAL_MS);
  };

  const startRadio = () => {
    if (isStopped) return;
    stopRadio = loggerLink.startScan(
      (logger) => loggersById.set(logger.id, { ...logger, seenAtMs: clock.getMonotonicMs() }),
      handleError,
    );
    publishLoggers(clock.getMonotonicMs());
  };

  loggerLink.requestAccess().then(startRadio, handleError);
  return stopScan;
};
