import { cacheEntitlement, selectEntitlement } from "../../store/entitlementSlice";

const CACHE_DURATION_MS = 72 * 60 * 60 * 1000;

/** A checkedAt in the future means that the clock was set back, and counts as lapsed. */
export const isCacheValid = ({ active, expiresAt, checkedAt }, nowMs) =>
  active &&
  checkedAt <= nowMs &&
  nowMs < Math.min(expiresAt ?? Infinity, checkedAt + CACHE_DURATION_MS);

export const createEntitlementService = ({ subscriptionService, store, clock }) => {
  const isEntitled = () => isCacheValid(selectEntitlement(store.getState()), clock.getEpochMs());

  const refreshEntitlement = async () => {
    const entitlement = await subscriptionService.getEntitlement();
    store.dispatch(cacheEntitlement({ ...entitlement, checkedAt: clock.getEpochMs() }));
  };

  const purchasePlan = async (planId) => {
    await subscriptionService.purchase(planId);
    await refreshEntitlement();
  };

  return { isEntitled, refreshEntitlement, purchasePlan };
};
