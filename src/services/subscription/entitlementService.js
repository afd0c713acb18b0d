import {
  cacheEntitlement,
  clearPendingPurchase,
  selectEntitlement,
} from "../../store/entitlementSlice";
import { CodedError } from "../../utils/CodedError";
import { createObservable } from "../../utils/observable";
import { reportDefect } from "../crashReports/errorReporting";
import { getCacheDeadline, getEntitlementStatus } from "./entitlementCache";

const QUERY_TIMEOUT_MS = 15_000;
const PENDING_ENTITLEMENT = { active: false, plan: null, expiresAt: null, isPending: true };

/**
 * Keeps the entitlement cache current. It rechecks at creation, on foreground, on each store
 * update and at expiresAt. The state's `hasCheckFailed` is true while the store's last response is an error.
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
  let cancelExpiryCheck = null;

  const getCache = () => selectEntitlement(store.getState());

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

  /** An expiresAt past the cache's deadline is left to a later check, and can overflow a timer. */
  const scheduleExpiryCheck = () => {
    cancelExpiryCheck?.();
    const cache = getCache();
    const nowMs = clock.getEpochMs();
    if (getEntitlementStatus(cache, nowMs) !== "active" || cache.expiresAt === null) return;
    if (cache.expiresAt <= nowMs || cache.expiresAt > getCacheDeadline(cache)) return;
    cancelExpiryCheck = clock.scheduleTimeout(refreshEntitlement, cache.expiresAt - nowMs);
  };

  const getPendingAt = ({ active, isPending }) => {
    if (active || isPending === false) return null;
    return isPending ? clock.getEpochMs() : getCache().pendingAt;
  };

  /** Ignores an out-of-order response, such as that of a query which started before a purchase. */
  const saveEntitlement = (entitlement, sequenceNumber = createSequenceNumber()) => {
    if (sequenceNumber < cachedSequenceNumber) return;
    cachedSequenceNumber = sequenceNumber;
    const { active, plan, expiresAt } = entitlement;
    const pendingAt = getPendingAt(entitlement);
    store.dispatch(
      cacheEntitlement({ active, plan, expiresAt, pendingAt, checkedAt: clock.getEpochMs() }),
    );
    updateState({ hasCheckFailed: false });
    scheduleExpiryCheck();
  };

  const isEntitled = () => getEntitlementStatus(getCache(), clock.getEpochMs()) === "active";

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
  const purchasePlan = async (planId) => {
    try {
      saveEntitlement(await subscriptionService.purchase(planId));
    } catch (error) {
      if (error.code !== "purchasePending") throw error;
      saveEntitlement(PENDING_ENTITLEMENT);
    }
  };

  const dismissPendingPurchase = () => store.dispatch(clearPendingPurchase());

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
  scheduleExpiryCheck();
  refreshEntitlement();

  return {
    getState,
    subscribe,
    isEntitled,
    refreshEntitlement,
    getPlans,
    purchasePlan,
    dismissPendingPurchase,
    restorePurchases,
  };
};
