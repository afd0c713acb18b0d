import { measureRowIntervalMs } from "./rowIntervals";
import { parseDayStartMs, splitTimestamp } from "./timestamps";

const DAY_MS = 86_400_000;
const TIME_RESOLUTION_MS = 10;
const TIME_PATTERN = /^([01]\d|2[0-3])([0-5]\d)([0-5]\d(?:[.,]\d+)?)$/;
const CREATION_PATTERN = /^File created on (\S+)\s*(?:@|at)?\s*(.*)$/i;

/** Parses HHMMSS.ss, whose leading zeros some writers omit. Returns NaN for other text. */
const parseTimeOfDayMs = (text) => {
  const match = TIME_PATTERN.exec(text.replace(/^\d+/, (digits) => digits.padStart(6, "0")));
  if (!match) return NaN;
  const [hours, minutes, seconds] = match.slice(1).map((part) => Number(part.replace(",", ".")));
  return Math.round((hours * 3600 + minutes * 60 + seconds) * 1000);
};

/** Returns the time in "File created on 15/08/2026 @ 21:52" as if it were UTC, or NaN. */
const findCreationTime = (headerLines, defaultTimeOfDayMs) => {
  const [, dateText = "", timeText = ""] =
    headerLines.map((line) => CREATION_PATTERN.exec(line)).find(Boolean) ?? [];
  const timeOfDayMs = splitTimestamp(timeText)?.timeOfDayMs ?? defaultTimeOfDayMs;
  return parseDayStartMs(dateText, "d/M/yyyy") + timeOfDayMs;
};

/** t = timeOfDayMs + k · DAY_MS, with the whole number of days k that puts t nearest to nearAt. */
const resolveDay = (timeOfDayMs, nearAt) =>
  timeOfDayMs + Math.round((nearAt - timeOfDayMs) / DAY_MS) * DAY_MS;

/**
 * Returns the TimeColumn of a VBO file. Its rows have only a UTC time of day, which wraps at
 * midnight, and its creation time can be local, so each time takes the nearest day.
 */
export const createVboTimeColumn = (firstTimeText, headerLines) => {
  const firstTimeOfDayMs = parseTimeOfDayMs(firstTimeText);
  const createdAt = findCreationTime(headerLines, firstTimeOfDayMs);
  const hasDate = !Number.isNaN(createdAt);
  const originAt = hasDate ? resolveDay(firstTimeOfDayMs, createdAt) : firstTimeOfDayMs;

  let previousAt = originAt;
  const parseTime = (text) => {
    previousAt = resolveDay(parseTimeOfDayMs(text), previousAt);
    return previousAt;
  };
  return { hasDate, isRelative: false, originAt, parseTime };
};

/**
 * RaceBox truncates times to hundredths, so some read 10 ms early: intervals of 30 and 50 ms in a
 * 40 ms log. Moves those samples back onto the logger's interval, in place.
 */
export const restoreTruncatedTimes = (samples) => {
  const intervalMs = measureRowIntervalMs(samples);
  if (intervalMs <= 2 * TIME_RESOLUTION_MS) return;
  for (let index = 1; index < samples.length; index += 1) {
    const stepMs = samples[index].tMs - samples[index - 1].tMs;
    if ((stepMs + TIME_RESOLUTION_MS) % intervalMs === 0) samples[index].tMs += TIME_RESOLUTION_MS;
  }
};
