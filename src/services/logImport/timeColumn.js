import { parseDecimal } from "./sampleValues";
import {
  findDateFormat,
  getLocalZoneOffsetMs,
  isSupportedYear,
  parseDayStartMs,
  parseUtcTimestamp,
  splitTimestamp,
} from "./timestamps";

/**
 * @typedef {object} TimeColumn
 * @property {boolean} hasDate
 * @property {boolean} isRelative Whether times count from the start of the log, and so can restart.
 * @property {number} originAt The start of the log, on the scale of parseTime.
 * @property {(text: string) => number} parseTime Returns epoch ms (without a date, ms from an
 *   arbitrary origin), or NaN.
 */

const HOUR_MS = 3_600_000;
/** The offsets in use that are not whole hours. */
const FRACTIONAL_ZONE_OFFSETS_MS = [
  -9.5, -3.5, -2.5, 3.5, 4.5, 5.5, 5.75, 6.5, 8.75, 9.5, 10.5, 12.75, 13.75,
].map((hours) => hours * HOUR_MS);
/** The first row can precede the preamble's session start, which has whole seconds. */
const SESSION_START_TOLERANCE_MS = 60_000;
const MAX_ELAPSED_SECONDS = 1e7;

const parseElapsedMs = (text) => {
  const seconds = parseDecimal(text);
  return Math.abs(seconds) <= MAX_ELAPSED_SECONDS ? Math.round(seconds * 1000) : NaN;
};

const parseEpochMs = (text) => {
  const epochMs = Math.round(parseDecimal(text) * 1000);
  return isSupportedYear(new Date(epochMs).getUTCFullYear()) ? epochMs : NaN;
};

const parseTimeOfDayMs = (text) => splitTimestamp(text)?.timeOfDayMs ?? NaN;

/** For times that count from `startAt`, which is null when the file does not give it. */
const createRelativeColumn = (parseRelativeMs, startAt) => {
  const originAt = startAt ?? 0;
  return {
    hasDate: startAt !== null,
    isRelative: true,
    originAt,
    parseTime: (text) => originAt + parseRelativeMs(text),
  };
};

/**
 * Returns the zone offset of times that name none. A log can begin well after its session, so any
 * zone fits that puts the first row within the hour after sessionStartAt. The phone's zone is the
 * most likely; else it is the one that leaves the shortest delay.
 */
const inferZoneOffsetMs = (firstWallClockMs, sessionStartAt) => {
  const phoneOffsetMs = getLocalZoneOffsetMs(firstWallClockMs);
  if (sessionStartAt === null) return phoneOffsetMs;

  const maxOffsetMs = firstWallClockMs - sessionStartAt + SESSION_START_TOLERANCE_MS;
  const isFitting = (offsetMs) => offsetMs <= maxOffsetMs && offsetMs > maxOffsetMs - HOUR_MS;
  if (isFitting(phoneOffsetMs)) return phoneOffsetMs;
  const wholeHourOffsetMs = Math.floor(maxOffsetMs / HOUR_MS) * HOUR_MS;
  return Math.max(wholeHourOffsetMs, ...FRACTIONAL_ZONE_OFFSETS_MS.filter(isFitting));
};

const createTimestampColumn = (firstTimestamp, dateFormat, sessionStartAt) => {
  // Parsing a date costs more than the rest of its row.
  const dayStartsByText = new Map();
  const getWallClockMs = ({ dateText, timeOfDayMs }) => {
    if (!dayStartsByText.has(dateText))
      dayStartsByText.set(dateText, parseDayStartMs(dateText, dateFormat));
    return dayStartsByText.get(dateText) + timeOfDayMs;
  };

  const defaultOffsetMs = inferZoneOffsetMs(getWallClockMs(firstTimestamp), sessionStartAt);
  const getEpochMs = (timestamp) =>
    timestamp ? getWallClockMs(timestamp) - (timestamp.zoneOffsetMs ?? defaultOffsetMs) : NaN;

  return {
    hasDate: true,
    isRelative: false,
    originAt: getEpochMs(firstTimestamp),
    parseTime: (text) => getEpochMs(splitTimestamp(text)),
  };
};

/** Returns the TimeColumn of a CSV, in the format of its first data row's time and `utc` cells. */
export const createTimeColumn = ({ timeText, utcText, sessionStartAt }) => {
  const timestamp = splitTimestamp(timeText);
  if (!timestamp) {
    const originAt = parseEpochMs(timeText);
    if (!Number.isNaN(originAt))
      return { hasDate: true, isRelative: false, originAt, parseTime: parseEpochMs };

    const firstRowAt = parseUtcTimestamp(utcText);
    const startAt = firstRowAt === null ? sessionStartAt : firstRowAt - parseElapsedMs(timeText);
    return createRelativeColumn(parseElapsedMs, startAt);
  }

  const dateFormat = findDateFormat(timestamp.dateText);
  if (dateFormat) return createTimestampColumn(timestamp, dateFormat, sessionStartAt);
  return createRelativeColumn(
    (text) => parseTimeOfDayMs(text) - timestamp.timeOfDayMs,
    sessionStartAt,
  );
};
