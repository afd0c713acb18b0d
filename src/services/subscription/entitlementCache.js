import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";

const CACHE_DURATION_MS = hoursToMilliseconds(72);
const WARNING_DURATION_MS = hoursToMilliseconds(24);
/** StoreKit never reports a declined purchase. An Ask to Buy request expires after this time. */
const PENDING_DURATION_MS = hoursToMilliseconds(24);

/** Returns the epoch time, in ms, at which a cached active entitlement lapses. */
export const getCacheDeadline = ({ checkedAt }) => checkedAt + CACHE_DURATION_MS;

const hasPendingPurchase = ({ pendingAt }, nowMs) =>
  pendingAt !== null && pendingAt <= nowMs && nowMs < pendingAt + PENDING_DURATION_MS;

/**
 * Returns "none", "pending", "expired", "clockSetBack", "stale" or "active". expiresAt has no
 * effect, because the subscription may have renewed since checkedAt.
 */
export const getEntitlementStatus = (entitlement, nowMs) => {
  if (hasPendingPurchase(entitlement, nowMs)) return "pending";
  if (!entitlement.active) return entitlement.plan === null ? "none" : "expired";
  if (entitlement.checkedAt > nowMs) return "clockSetBack";
  return nowMs < getCacheDeadline(entitlement) ? "active" : "stale";
};

export const isCacheNearDeadline = (entitlement, nowMs) =>
  getEntitlementStatus(entitlement, nowMs) === "active" &&
  getCacheDeadline(entitlement) - nowMs <= WARNING_DURATION_MS;
