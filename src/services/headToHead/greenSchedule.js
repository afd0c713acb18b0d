import { RESEND_INTERVAL_MS } from "./laneStatusExchange";

/**
 * @typedef {object} GreenSchedule
 * @property {number} greenMonotonicMs When this phone shows green, on its monotonic clock.
 * @property {number} greenAt The same instant in logger time, which both lanes share.
 */

const ACK_MARGIN_MS = 800;
const WITHDRAWAL_MARGIN_MS = 100;
const RANDOM_DELAY_RANGE_MS = 800;
/** Allows for two loggers, and two Bluetooth links, whose shortest delays differ. */
const LOGGER_CLOCK_TOLERANCE_MS = 100;

export const computeAckTimeoutMs = (roundTripMs) => roundTripMs + ACK_MARGIN_MS;

/**
 * minDelay = ackTimeout + resendInterval + roundTrip + margin, in ms. A host that gets no treeAck
 * withdraws; the guest learns of that before its first amber, even if one laneStatus is lost.
 */
const computeMinDelayMs = (roundTripMs) =>
  computeAckTimeoutMs(roundTripMs) + RESEND_INTERVAL_MS + roundTripMs + WITHDRAWAL_MARGIN_MS;

/** Returns the host's GreenSchedule. */
export const buildHostSchedule = ({
  roundTripMs,
  countdownDurationMs,
  liveFeed,
  clock,
  getRandom,
}) => {
  const delayMs = Math.round(computeMinDelayMs(roundTripMs) + getRandom() * RANDOM_DELAY_RANGE_MS);
  const greenMonotonicMs = clock.getMonotonicMs() + delayMs + countdownDurationMs;
  return { greenMonotonicMs, greenAt: liveFeed.convertToLoggerTime(greenMonotonicMs) };
};

/**
 * Returns the guest's GreenSchedule, or null when it cannot show green together with the host.
 *
 *   loggerGreen = now + greenAt − loggerTime(now)
 *   pingGreen = the host's greenMonotonicMs + clockOffsetMs
 *
 * Both are in ms on this phone's monotonic clock. Unequal link delays shift pingGreen by up to half
 * of the round trip, so loggerGreen times the lamps and pingGreen only checks it.
 */
export const deriveGuestSchedule = ({ treeStart, countdownDurationMs, liveFeed, clock }) => {
  const { greenMonotonicMs, clockOffsetMs, roundTripMs, greenAt } = treeStart;
  const nowMs = clock.getMonotonicMs();
  const loggerGreenMs = nowMs + greenAt - liveFeed.convertToLoggerTime(nowMs);
  const pingGreenMs = greenMonotonicMs + clockOffsetMs;
  const delayMs = loggerGreenMs - countdownDurationMs - nowMs;
  const maxDelayMs =
    computeMinDelayMs(roundTripMs) + RANDOM_DELAY_RANGE_MS + LOGGER_CLOCK_TOLERANCE_MS;

  const doClocksAgree =
    Math.abs(loggerGreenMs - pingGreenMs) <= roundTripMs / 2 + LOGGER_CLOCK_TOLERANCE_MS;
  const isValid = doClocksAgree && delayMs >= 0 && delayMs <= maxDelayMs;
  return isValid ? { greenMonotonicMs: loggerGreenMs, greenAt } : null;
};
