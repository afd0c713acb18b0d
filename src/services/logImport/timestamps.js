import { parse } from "date-fns/parse";

const MINUTE_MS = 60_000;
const MIN_YEAR = 2000;
const MAX_YEAR = 2099;

const DATE_FORMATS = [
  "yyyy-M-d",
  "yyyy/M/d",
  "M/d/yyyy",
  "d/M/yyyy",
  "d.M.yyyy",
  "d MMMM yyyy",
  "MMMM d, yyyy",
];

const TIMESTAMP_PATTERN =
  /^(?:(.{6,20}?)[T\s]\s*)?(\d\d?):([0-5]\d)(?::([0-5]\d))?(?:[.,](\d+))?\s?([AP]M)?\s?(Z|UTC|[+-]\d\d:?\d\d)?$/i;

const parseZoneOffsetMs = (zone) => {
  if (/^[ZU]/i.test(zone)) return 0;
  const minuteCount = Number(zone.slice(1, 3)) * 60 + Number(zone.slice(-2));
  return (zone.startsWith("-") ? -minuteCount : minuteCount) * MINUTE_MS;
};

const convertTo24Hour = (hour, meridiem) =>
  meridiem ? (hour % 12) + (meridiem.toUpperCase() === "PM" ? 12 : 0) : hour;

/** Returns { dateText, timeOfDayMs, zoneOffsetMs }, or null. The date and the zone are optional. */
export const splitTimestamp = (text) => {
  const match = TIMESTAMP_PATTERN.exec(text.trim());
  if (!match) return null;

  const [, dateText = "", first, second, third, fraction, meridiem, zone] = match;
  // Spreadsheets write a time with fractions as "mm:ss.000".
  const [hours, minutes, seconds = 0] =
    fraction && !third ? [0, first, second] : [first, second, third];
  if (Number(hours) > 23) return null;

  const minuteCount = convertTo24Hour(Number(hours), meridiem) * 60 + Number(minutes);
  return {
    dateText,
    timeOfDayMs: minuteCount * MINUTE_MS + Math.round(Number(`${seconds}.${fraction ?? 0}`) * 1000),
    zoneOffsetMs: zone ? parseZoneOffsetMs(zone) : null,
  };
};

export const isSupportedYear = (year) => year >= MIN_YEAR && year <= MAX_YEAR;

/** Returns the epoch time of 00:00 UTC on the date, or NaN. */
export const parseDayStartMs = (dateText, dateFormat) => {
  const date = parse(dateText, dateFormat, 0);
  const year = date.getFullYear();
  return isSupportedYear(year) ? Date.UTC(year, date.getMonth(), date.getDate()) : NaN;
};

/** Returns the format of dateText, or null when it is invalid or ambiguous, like "01/02/2026". */
export const findDateFormat = (dateText) => {
  const formats = DATE_FORMATS.filter((format) => !Number.isNaN(parseDayStartMs(dateText, format)));
  const dayStarts = new Set(formats.map((format) => parseDayStartMs(dateText, format)));
  return dayStarts.size === 1 ? formats[0] : null;
};

/** Returns the phone's zone offset at a local time, given as the epoch time with the same digits in UTC. */
export const getLocalZoneOffsetMs = (wallClockMs) => {
  const getOffsetMs = (epochMs) => -new Date(epochMs).getTimezoneOffset() * MINUTE_MS;
  return getOffsetMs(wallClockMs - getOffsetMs(wallClockMs));
};

/** Returns the epoch time of a date and time that is in UTC unless it names a zone, or null. */
export const parseUtcTimestamp = (text) => {
  const timestamp = splitTimestamp(text);
  const dateFormat = timestamp && findDateFormat(timestamp.dateText);
  if (!dateFormat) return null;
  const { dateText, timeOfDayMs, zoneOffsetMs } = timestamp;
  return parseDayStartMs(dateText, dateFormat) + timeOfDayMs - (zoneOffsetMs ?? 0);
};
