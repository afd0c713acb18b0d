import * as yup from "yup";
import {
  findDateFormat,
  getLocalZoneOffsetMs,
  parseUtcTimestamp,
} from "../../services/logImport/timestamps";

const TIME_PATTERN = /^((0?[1-9]|1[0-2]):[0-5]\d\s?[AP]M|([01]?\d|2[0-3]):[0-5]\d)$/i;

/** Returns the epoch time of the typed local date and time, or null. */
export const parseLogDate = ({ date, time }) => {
  const wallClockMs = parseUtcTimestamp(`${date.trim()} ${time.trim()}`);
  return wallClockMs === null ? null : wallClockMs - getLocalZoneOffsetMs(wallClockMs);
};

const isInFuture = (values, { nowMs }) => (parseLogDate(values) ?? 0) > nowMs;

/** Needs the validation context { nowMs }. */
export const LOG_DATE_SCHEMA = yup.object({
  date: yup
    .string()
    .trim()
    .test("isDate", "Enter the date as year-month-day.", (date) => findDateFormat(date) !== null)
    .test(
      "isPast",
      "That day is in the future.",
      (date, { options }) => !isInFuture({ date, time: "0:00" }, options.context),
    ),
  time: yup
    .string()
    .trim()
    .matches(TIME_PATTERN, "Enter a time like 7:30 PM or 19:30.")
    .test(
      "isPast",
      "That time is in the future.",
      (_, { parent, options }) => !isInFuture(parent, options.context),
    ),
});
