import { parseDecimal } from "./sampleValues";
import {
  findDateFormat,
  getLocalZoneOffsetMs,
  parseDayStartMs,
  parseUtcTimestamp,
  splitTimestamp,
} from "./timestamps";

/** Every zone offset is a multiple of 15 minutes. */
const ZONE_STEP_MS = 15 * 60_000;
/** The first row can precede the preamble's session start, which has whole seconds. */
const SESSION_START_TOLERANCE_MS = 60_000;
const MAX_ELAPSED_SECONDS = 1e7;

const parseElapsedMs = (text) => {
  const seconds = parseDecimal(text);
  return Math.abs(seconds) <= MAX_ELAPSED_SECONDS ? Math.round(seconds * 1000) : NaN;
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

/** The zone of times that name none: the one that fits the preamble, else the phone's. */
const inferZoneOffsetMs = (firstWallClockMs, sessionStartAt) => {
  if (sessionStartAt === null) return getLocalZoneOffsetMs(firstWallClockMs);
  const differenceMs = firstWallClockMs - sessionStartAt + SESSION_START_TOLERANCE_MS;
  return Math.floor(differenceMs / ZONE_STEP_MS) * ZONE_STEP_MS;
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

/**
 * Chooses the format of the time column from the first data row's time and `utc` cells. Returns
 * { hasDate, isRelative, originAt, parseTime }. parseTime(text) returns epoch ms (ms since the start
 * of the log, without a date) or NaN; originAt is the start of the log on that scale.
 */
export const createTimeColumn = ({ timeText, utcText, sessionStartAt }) => {
  const timestamp = splitTimestamp(timeText);
  if (!timestamp) {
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
