import { cacheEntitlement, selectEntitlement } from "../../store/entitlementSlice";
import { CodedError } from "../../utils/CodedError";
import { createObservable } from "../../utils/observable";
import { reportDefect } from "../crashReports/errorReporting";
import { getEntitlementStatus } from "./entitlementCache";

const QUERY_TIMEOUT_MS = 15_000;

/**
 * Keeps the entitlement cache current. It rechecks at creation, on foreground and on each store
 * update. The state's `hasCheckFailed` is true while the store's last response is an error.
 */
export const createEntitlementService = ({
  subscriptionService,
  store,
  clock,
  appLifecycle,
  crashReporter,
}) => {
  const { getState, subscribe, updateState } = createObservable({ hasCheckFailed: false });
  let lastSequenceNumber = 0;
  let cachedSequenceNumber = 0;

  const createSequenceNumber = () => {
    lastSequenceNumber += 1;
    return lastSequenceNumber;
  };

  const applyTimeout = (query) =>
    new Promise((resolve, reject) => {
      const message = `No store response within timeoutMs=${QUERY_TIMEOUT_MS}`;
      const cancelTimeout = clock.scheduleTimeout(
        () => reject(new CodedError("storeUnreachable", message)),
        QUERY_TIMEOUT_MS,
      );
      query.then(resolve, reject).finally(cancelTimeout);
    });

  /** Ignores an out-of-order response, such as that of a query which started before a purchase. */
  const saveEntitlement = (entitlement, sequenceNumber = createSequenceNumber()) => {
    if (sequenceNumber < cachedSequenceNumber) return;
    cachedSequenceNumber = sequenceNumber;
    store.dispatch(cacheEntitlement({ ...entitlement, checkedAt: clock.getEpochMs() }));
    updateState({ hasCheckFailed: false });
  };

  const isEntitled = () =>
    getEntitlementStatus(selectEntitlement(store.getState()), clock.getEpochMs()) === "active";

  /**
   * Resolves to whether the store responded in time, and never rejects. A failure leaves the cache
   * unchanged. A response after the timeout is still saved.
   */
  const refreshEntitlement = async () => {
    const sequenceNumber = createSequenceNumber();
    const query = subscriptionService
      .getEntitlement()
      .then((entitlement) => saveEntitlement(entitlement, sequenceNumber));
    try {
      await applyTimeout(query);
      return true;
    } catch (error) {
      reportDefect(crashReporter, error);
      if (sequenceNumber > cachedSequenceNumber) updateState({ hasCheckFailed: true });
      return false;
    }
  };

  const getPlans = () => applyTimeout(subscriptionService.getPlans());

  // Purchase and restore have no timeout, because both wait for input in the store's own dialog.
  const purchasePlan = async (planId) =>
    saveEntitlement(await subscriptionService.purchase(planId));

  const restorePurchases = async () => {
    const entitlement = await subscriptionService.restore();
    saveEntitlement(entitlement);
    if (!entitlement.active) {
      throw new CodedError("nothingToRestore", "restore() returned active=false");
    }
  };

  subscriptionService.onEntitlementChange(refreshEntitlement);
  appLifecycle.onActiveChange((isActive) => {
    if (isActive) refreshEntitlement();
  });
  refreshEntitlement();

  return {
    getState,
    subscribe,
    isEntitled,
    refreshEntitlement,
    getPlans,
    purchasePlan,
    restorePurchases,
  };
};
