import { addMonths } from "date-fns/addMonths";
import { waitForDelay } from "../src/utils/async";
import { CodedError } from "../src/utils/CodedError";
import { createEmitter } from "../src/utils/emitter";

const STORAGE_KEY = "fakeStore.subscription";
const PLANS = [
  { id: "annual", localizedPrice: "$39.99", price: 39.99, currencyCode: "USD" },
  { id: "monthly", localizedPrice: "$4.99", price: 4.99, currencyCode: "USD" },
];
const MONTH_COUNTS = { annual: 12, monthly: 1 };

export const NO_STORE_FAULTS = { isUnreachable: false, delayMs: 0, purchaseErrorCode: null };

/**
 * A SubscriptionService whose purchases are free and kept in `storage`. `faults` is mutable. Like
 * StoreKit, it reports a pending purchase only to the call that made it.
 */
export const createFakeSubscriptionService = ({ storage, clock }) => {
  const faults = { ...NO_STORE_FAULTS };
  const changes = createEmitter();

  const simulateRequest = async () => {
    if (faults.delayMs > 0) await waitForDelay(clock, faults.delayMs);
    if (faults.isUnreachable) throw new CodedError("storeUnreachable", "isUnreachable=true");
  };

  const readEntitlement = async () => {
    const subscription = JSON.parse(await storage.getItem(STORAGE_KEY));
    return subscription?.expiresAt > clock.getEpochMs()
      ? { active: true, ...subscription }
      : { active: false, plan: null, expiresAt: null };
  };

  const saveSubscription = (plan) => {
    const expiresAt = addMonths(clock.getEpochMs(), MONTH_COUNTS[plan]).getTime();
    return storage.setItem(STORAGE_KEY, JSON.stringify({ plan, expiresAt }));
  };

  const getEntitlement = async () => {
    await simulateRequest();
    return readEntitlement();
  };

  return {
    getPlans: async () => {
      await simulateRequest();
      return PLANS;
    },
    purchase: async (planId) => {
      await simulateRequest();
      const code = faults.purchaseErrorCode;
      if (code) throw new CodedError(code, `purchaseErrorCode=${code}`);
      await saveSubscription(planId);
      return readEntitlement();
    },
    restore: getEntitlement,
    getEntitlement,
    onEntitlementChange: changes.subscribe,
    getManagementUrl: (planId) => `https://store.example/subscriptions/${planId}`,

    faults,
    /** Subscribes without an update event, like a purchase on another phone. */
    saveSubscription,
    /** Subscribes with an update event, like the approval of a pending purchase. */
    activateSubscription: async (planId) => {
      await saveSubscription(planId);
      changes.emit();
    },
    expireSubscription: async () => {
      await storage.removeItem(STORAGE_KEY);
      changes.emit();
    },
  };
};
