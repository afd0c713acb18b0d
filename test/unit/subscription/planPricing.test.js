import {
  calculateSavingPercent,
  formatMonthlyEquivalent,
} from "../../../src/services/subscription/planPricing";

test.each([
  [39.99, 4.99, 33],
  [48, 5, 20],
  [29.99, 4.99, 49],
  [70, 5, 0],
])("%d a year against %d a month saves %d percent", (annualPrice, monthlyPrice, expected) => {
  expect(calculateSavingPercent({ price: annualPrice }, { price: monthlyPrice })).toBe(expected);
});

test("there is no saving without a monthly plan", () => {
  expect(calculateSavingPercent({ price: 39.99 }, undefined)).toBe(0);
});

test("the monthly equivalent uses the currency's number of decimals", () => {
  expect(formatMonthlyEquivalent({ price: 5800, currencyCode: "JPY" })).toMatch(/^\D*483\D*$/);
});
