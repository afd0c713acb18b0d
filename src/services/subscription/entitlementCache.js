import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";

const CACHE_DURATION_MS = hoursToMilliseconds(72);
const WARNING_DURATION_MS = hoursToMilliseconds(24);

/** Returns the epoch time, in ms, at which a cached active entitlement lapses. */
export const getCacheDeadline = ({ expiresAt, checkedAt }) =>
  Math.min(expiresAt ?? Infinity, checkedAt + CACHE_DURATION_MS);

/**
 * Returns "none", "expired", "clockSetBack", "stale" or "active". A cache past its expiresAt is
 * "stale" rather than "expired", because the subscription may have renewed since checkedAt.
 */
export const getEntitlementStatus = (entitlement, nowMs) => {
  if (!entitlement.active) return entitlement.plan === null ? "none" : "expired";
  if (entitlement.checkedAt > nowMs) return "clockSetBack";
  return nowMs < getCacheDeadline(entitlement) ? "active" : "stale";
};

export const isCacheNearDeadline = (entitlement, nowMs) =>
  getEntitlementStatus(entitlement, nowMs) === "active" &&
  getCacheDeadline(entitlement) - nowMs <= WARNING_DURATION_MS;
