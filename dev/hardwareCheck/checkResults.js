import { max, median, min, pairs, quantile } from "d3-array";

/**
 * @typedef {object} CheckResult
 * @property {"pass" | "fail" | "skip"} verdict
 * @property {string} detail The measured value and its limit, or the reason for a skip.
 */

/** In the order of the report. */
export const CHECK_TITLES = {
  latency: "Notification latency",
  gnssReply: "Reply to a GNSS settings request",
  downloadWhileRecording: "Download while recording",
  storageDuringDownload: "Samples stored during a download",
  stateChanges: "State-change records",
  storedCount: "Stored count",
  downloadRate: "Download rate",
  interruptedDownload: "Download ends on disconnection",
  fullMemory: "Message when the memory fills",
  erase: "Erase time",
};

/** The check makes this many recordings. */
export const RECORDING_COUNT = 2;

const MAX_ROUND_TRIP_MS = 200;
const MAX_EXTRA_DELAY_MS = 100;
/** Three intervals at 25 Hz. Real logs skip one sample about once a second. */
const MAX_SAMPLE_GAP_MS = 120;
/** Half of the vendor's figure. */
const MIN_RATE_KB_PER_S = 30;
const BASE_ERASE_LIMIT_MS = 5000;
/** About three minutes for a full memory, where the vendor expects two. */
const ERASE_LIMIT_PER_RECORD_MS = 1;

export const createResult = (isPassing, detail) => ({
  verdict: isPassing ? "pass" : "fail",
  detail,
});

export const createSkip = (detail) => ({ verdict: "skip", detail });

export const formatSeconds = (durationMs) => `${(durationMs / 1000).toFixed(1)} s`;

/**
 * The two clocks are unrelated, so a sample's delay is known only relative to the quickest:
 * extraDelay = (arrivalMs − tMs) − min(arrivalMs − tMs), in ms.
 */
export const evaluateLatency = (roundTripsMs, arrivals) => {
  const offsetsMs = arrivals.map(({ tMs, arrivalMs }) => arrivalMs - tMs);
  const extraDelayMs = Math.round(quantile(offsetsMs, 0.95) - min(offsetsMs));
  const roundTripMs = Math.round(median(roundTripsMs));
  return createResult(
    roundTripMs <= MAX_ROUND_TRIP_MS && extraDelayMs <= MAX_EXTRA_DELAY_MS,
    `Round trip ${roundTripMs} ms (limit ${MAX_ROUND_TRIP_MS}); 95% of samples within ` +
      `${extraDelayMs} ms of the quickest (limit ${MAX_EXTRA_DELAY_MS})`,
  );
};

/** startAt and endAt are logger times before and after the download that ran while recording. */
export const evaluateStorage = ({ recordings }, { startAt, endAt }) => {
  const storedTimes = recordings.flat().filter((tMs) => tMs > startAt && tMs < endAt);
  const gapMs = max(pairs([startAt, ...storedTimes, endAt], (previous, next) => next - previous));
  return createResult(
    gapMs <= MAX_SAMPLE_GAP_MS,
    `Longest gap ${gapMs} ms (limit ${MAX_SAMPLE_GAP_MS})`,
  );
};

export const evaluateStateChanges = ({ recordings, stateChangeCount }) =>
  createResult(
    recordings.length === RECORDING_COUNT,
    `${stateChangeCount} records separate ${recordings.length} recordings (${RECORDING_COUNT} made)`,
  );

export const evaluateStoredCount = ({ recordCount }, storedCount) =>
  createResult(recordCount === storedCount, `${storedCount} reported, ${recordCount} downloaded`);

export const evaluateDownloadRate = ({ byteCount, durationMs }) => {
  const rateKbPerS = Math.round(byteCount / durationMs);
  return createResult(
    rateKbPerS >= MIN_RATE_KB_PER_S,
    `${rateKbPerS} KB/s (at least ${MIN_RATE_KB_PER_S})`,
  );
};

export const evaluateErase = ({ recordCount, remainingCount, durationMs }) => {
  const limitMs = BASE_ERASE_LIMIT_MS + recordCount * ERASE_LIMIT_PER_RECORD_MS;
  return createResult(
    remainingCount === 0 && durationMs <= limitMs,
    `${formatSeconds(durationMs)} for ${recordCount} records (limit ${formatSeconds(limitMs)}), ` +
      `${remainingCount} left`,
  );
};
