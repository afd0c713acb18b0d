/** Keyed by plan id, in display order. Each productId is the same in both stores. */
export const PLANS = {
  annual: { productId: "slipline.annual", label: "Annual", period: "year", shortPeriod: "yr" },
  monthly: { productId: "slipline.monthly", label: "Monthly", period: "month", shortPeriod: "mo" },
};
