const MONTHS_PER_YEAR = 12;

/** Rounds down, so the saving is never overstated. Returns 0 without a monthlyPlan or a saving. */
export const calculateSavingPercent = (annualPlan, monthlyPlan) => {
  if (!monthlyPlan) return 0;
  const pricePercent = (100 * annualPlan.price) / (monthlyPlan.price * MONTHS_PER_YEAR);
  return Math.max(Math.floor(100 - pricePercent), 0);
};

/** Formats a twelfth of the annual price in the store's currency and the phone's locale. */
export const formatMonthlyEquivalent = ({ price, currencyCode }) =>
  new Intl.NumberFormat(undefined, { style: "currency", currency: currencyCode }).format(
    price / MONTHS_PER_YEAR,
  );
