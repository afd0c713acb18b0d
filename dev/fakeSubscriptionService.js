const STORAGE_KEY = "fakeStore.plan";
const PLANS = [
  { id: "annual", localizedPrice: "$39.99", price: 39.99, currencyCode: "USD" },
  { id: "monthly", localizedPrice: "$4.99", price: 4.99, currencyCode: "USD" },
];

/** A SubscriptionService whose purchases are free and kept in `storage`. */
export const createFakeSubscriptionService = ({ storage }) => {
  const getEntitlement = async () => {
    const plan = await storage.getItem(STORAGE_KEY);
    return { active: plan !== null, plan, expiresAt: null };
  };

  return {
    getPlans: async () => PLANS,
    purchase: (planId) => storage.setItem(STORAGE_KEY, planId),
    restore: getEntitlement,
    getEntitlement,
  };
};
