import { LOG_DATE_SCHEMA, parseLogDate } from "../../../src/screens/logImport/logDateSchema";

const context = { nowMs: Date.parse("2027-01-09T12:00:00-06:00") };

test.each([
  { date: "2026-08-15", time: "19:30" },
  { date: " 8/15/2026 ", time: "7:30 pm " },
  { date: "Aug 15, 2026", time: "7:30PM" },
])("reads $date at $time as local time", (values) => {
  expect(parseLogDate(LOG_DATE_SCHEMA.validateSync(values, { context }))).toBe(
    Date.parse("2026-08-15T19:30:00-05:00"),
  );
});

test.each([
  [{ date: "1/2/2026", time: "19:30" }, "Enter the date as year-month-day."],
  [{ date: "2026-02-30", time: "19:30" }, "Enter the date as year-month-day."],
  [{ date: "2026-08-15", time: "25:00" }, "Enter a time like 7:30 PM or 19:30."],
  [{ date: "2027-01-09", time: "12:01" }, "That time is in the future."],
])("rejects %j", (values, expectedMessage) => {
  expect(() => LOG_DATE_SCHEMA.validateSync(values, { context })).toThrow(expectedMessage);
});
