import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";
import { subDays } from "date-fns/subDays";

export const MISSING_VALUE = "—";
const MINUS_SIGN = "−";

/** Uses the typographic minus sign, and none for a value that rounds to zero. */
export const formatDecimal = (value, decimalCount) => {
  const digits = Math.abs(value).toFixed(decimalCount);
  return value < 0 && Number(digits) > 0 ? MINUS_SIGN + digits : digits;
};

/** Returns formatValue(value), or MISSING_VALUE for null. */
export const formatOptional = (value, formatValue) =>
  value === null ? MISSING_VALUE : formatValue(value);

/** Formats 2104 as "2.104", -120 as "−0.120" and null as MISSING_VALUE. */
export const formatSeconds = (durationMs) =>
  durationMs == null ? MISSING_VALUE : formatDecimal(Math.round(durationMs) / 1000, 3);

/** Formats 2104 as "2.104 s", which never wraps. */
export const formatDuration = (durationMs) => `${formatSeconds(durationMs)}\u00A0s`;

export const formatAccelG = (accelG) => formatDecimal(accelG, 2);

export const formatSignedSeconds = (durationMs) =>
  (Math.round(durationMs) > 0 ? "+" : "") + formatSeconds(durationMs);

export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`;

export const formatPassCount = (count) => formatCount(count, "pass", "passes");

export const formatMissingPassCount = (count) =>
  formatCount(count, "more counted pass", "more counted passes");

/** Joins the non-empty parts with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(" · ");

/** Joins the non-empty sentences with a space. */
export const joinSentences = (...sentences) => sentences.filter(Boolean).join(" ");

/** Formats ["A", "B", "C"] as "A, B and C". */
export const formatList = (items) =>
  [items.slice(0, -1).join(", "), items.at(-1)].filter(Boolean).join(" and ");

export const formatDriverName = ({ name, racingNumber }) =>
  racingNumber ? `${name} #${racingNumber}` : name;

export const formatTimeOfDay = (epochMs) => format(epochMs, "p").replace(" ", "\u00A0");

export const formatDate = (epochMs, nowMs) =>
  format(epochMs, isSameYear(epochMs, nowMs) ? "MMM d" : "MMM d, yyyy");

export const formatDateTime = (epochMs, nowMs) =>
  `${formatDate(epochMs, nowMs)}, ${formatTimeOfDay(epochMs)}`;

/** Returns "Today", "Yesterday" or a date with its weekday. */
export const formatDay = (epochMs, nowMs) => {
  if (isSameDay(epochMs, nowMs)) return "Today";
  if (isSameDay(epochMs, subDays(nowMs, 1))) return "Yesterday";
  return `${format(epochMs, "EEE")}, ${formatDate(epochMs, nowMs)}`;
};

/** Returns "just now", "4 min ago" or "3 h ago", and the date after a day. */
export const formatAge = (epochMs, nowMs) => {
  const minuteCount = differenceInMinutes(nowMs, epochMs);
  if (minuteCount < 1) return "just now";
  if (minuteCount < 60) return `${minuteCount}\u00A0min ago`;
  return minuteCount < 24 * 60
    ? `${Math.floor(minuteCount / 60)}\u00A0h ago`
    : formatDate(epochMs, nowMs);
};
