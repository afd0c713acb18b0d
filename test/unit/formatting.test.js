import { formatDecimal, formatList, formatSeconds } from "../../src/utils/formatting";

test.each([
  [1.236, "1.24"],
  [-1.236, "−1.24"],
  [-0.004, "0.00"],
])("formatDecimal formats %d as %s", (value, expectedText) => {
  expect(formatDecimal(value, 2)).toBe(expectedText);
});

test.each([
  [2104, "2.104"],
  [-120, "−0.120"],
  [-0.4, "0.000"],
  [null, "—"],
])("formatSeconds formats %s as %s", (durationMs, expectedText) => {
  expect(formatSeconds(durationMs)).toBe(expectedText);
});

test.each([
  [["A"], "A"],
  [["A", "B"], "A and B"],
  [["A", "B", "C"], "A, B and C"],
])("the list %j reads %j", (items, expectedText) => {
  expect(formatList(items)).toBe(expectedText);
});
