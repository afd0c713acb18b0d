import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";
import { cacheEntitlement, selectEntitlement } from "../../src/store/entitlementSlice";
import { NO_STORE_FAULTS } from "../fakeSubscriptionService";

const setStoreFaults = ({ subscriptionService }, faults) =>
  Object.assign(subscriptionService.faults, NO_STORE_FAULTS, faults);

const subscribeToAnnualPlan = (services) => {
  setStoreFaults(services, {});
  return services.entitlementService.purchasePlan("annual");
};

/**
 * Subscribes, makes the store unreachable, and moves the cache's checkedAt back by ageHours.
 * `cacheFields` replace other fields of the cache.
 */
export const simulateOfflineSubscriber = async (services, ageHours, cacheFields) => {
  const { store, clock, entitlementService } = services;
  await subscribeToAnnualPlan(services);
  setStoreFaults(services, { isUnreachable: true });
  const checkedAt = clock.getEpochMs() - hoursToMilliseconds(ageHours);
  store.dispatch(
    cacheEntitlement({ ...selectEntitlement(store.getState()), ...cacheFields, checkedAt }),
  );
  await entitlementService.refreshEntitlement();
};

const createFaultScenario =
  (faults) =>
  ({ services }) =>
    setStoreFaults(services, faults);

export const STORE_SCENARIOS = {
  "Start a subscription": ({ services }) => subscribeToAnnualPlan(services),
  "Expire the subscription": ({ services }) => services.subscriptionService.expireSubscription(),
  "Store works": createFaultScenario({}),
  "Store is slow": createFaultScenario({ delayMs: 10_000 }),
  "Store is unreachable": createFaultScenario({ isUnreachable: true }),
  "Purchases are cancelled": createFaultScenario({ purchaseErrorCode: "purchaseCancelled" }),
  "Purchases are refused": createFaultScenario({ purchaseErrorCode: "purchaseRefused" }),
  "Purchases stay pending": createFaultScenario({ purchaseErrorCode: "purchasePending" }),
  "Approve the pending purchase": ({ services }) =>
    services.subscriptionService.activateSubscription("annual"),
  "Offline past the renewal": ({ services }) =>
    simulateOfflineSubscriber(services, 12, { expiresAt: services.clock.getEpochMs() }),
  "Offline for 60 hours": ({ services }) => simulateOfflineSubscriber(services, 60),
  "Offline for 73 hours": ({ services }) => simulateOfflineSubscriber(services, 73),
  "Offline with the clock set back": ({ services }) => simulateOfflineSubscriber(services, -24),
};
