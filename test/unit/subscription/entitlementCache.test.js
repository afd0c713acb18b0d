import {
  getEntitlementStatus,
  isCacheNearDeadline,
} from "../../../src/services/subscription/entitlementCache";

const HOUR_MS = 3_600_000;
const ENTITLEMENT = {
  active: true,
  plan: "annual",
  expiresAt: null,
  checkedAt: 0,
  pendingAt: null,
};
const PENDING_FIELDS = { active: false, plan: null, pendingAt: 0 };

test.each([
  ["at checkedAt", "active", {}, 0],
  ["at exactly 72 h", "stale", {}, 72 * HOUR_MS],
  ["with the clock 1 ms before checkedAt", "clockSetBack", {}, -1],
  ["1 ms before expiresAt", "active", { expiresAt: HOUR_MS }, HOUR_MS - 1],
  ["past expiresAt", "active", { expiresAt: HOUR_MS }, 72 * HOUR_MS - 1],
  ["1 ms before a pending purchase is 24 h old", "pending", PENDING_FIELDS, 24 * HOUR_MS - 1],
  ["when a pending purchase is 24 h old", "none", PENDING_FIELDS, 24 * HOUR_MS],
  ["of an inactive entitlement with a plan", "expired", { active: false }, 0],
  ["of an inactive entitlement without a plan", "none", { active: false, plan: null }, 0],
])("the status %s is %s", (_, expected, overrides, nowMs) => {
  expect(getEntitlementStatus({ ...ENTITLEMENT, ...overrides }, nowMs)).toBe(expected);
});

test.each([
  [47.9, false],
  [48, true],
  [71.9, true],
  [72, false],
])("at an age of %d h, isCacheNearDeadline is %s", (ageHours, expected) => {
  expect(isCacheNearDeadline(ENTITLEMENT, ageHours * HOUR_MS)).toBe(expected);
});
