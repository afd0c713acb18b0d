import { least } from "d3-array";
import { CodedError } from "../../utils/CodedError";

const ROUND_TRIP_COUNT = 5;
export const PING_TIMEOUT_MS = 1500;

/** Answers the peer's clockPing messages, and measures the peer's clock with its own. */
export const createClockSync = ({ send, onMessage, clock }) => {
  let lastPingId = 0;

  const measureRoundTrip = () =>
    new Promise((resolve, reject) => {
      lastPingId += 1;
      const pingId = lastPingId;
      const sentAtMs = clock.getMonotonicMs();

      const cancelTimeout = clock.scheduleTimeout(() => {
        unsubscribe();
        reject(new CodedError("pingTimeout", `No clockPong within timeoutMs=${PING_TIMEOUT_MS}`));
      }, PING_TIMEOUT_MS);

      const unsubscribe = onMessage((message) => {
        if (message.type !== "clockPong" || message.pingId !== pingId) return;
        cancelTimeout();
        unsubscribe();
        const roundTripMs = clock.getMonotonicMs() - sentAtMs;
        resolve({ roundTripMs, clockOffsetMs: message.monotonicMs - (sentAtMs + roundTripMs / 2) });
      });

      send({ type: "clockPing", pingId });
    });

  /**
   * Resolves to { clockOffsetMs, roundTripMs }. The offset is the peer's monotonic clock minus this
   * phone's. Its error is at most half of the round trip, so the shortest one is used.
   */
  const measureClockOffset = async () => {
    const roundTrips = [];
    while (roundTrips.length < ROUND_TRIP_COUNT) roundTrips.push(await measureRoundTrip());
    return least(roundTrips, ({ roundTripMs }) => roundTripMs);
  };

  onMessage(({ type, pingId }) => {
    if (type === "clockPing")
      send({ type: "clockPong", pingId, monotonicMs: clock.getMonotonicMs() });
  });

  return { measureClockOffset };
};
