import { createSlice } from "@reduxjs/toolkit";

/**
 * @typedef {object} EntitlementCache
 * @property {boolean} active
 * @property {?string} plan A key of PLANS: the current plan, or the last one.
 * @property {?number} expiresAt Epoch ms at which the paid period ends. Play reports none.
 * @property {?number} checkedAt Epoch ms of the store's last response.
 * @property {?number} pendingAt Epoch ms at which the store last reported a pending purchase.
 */

export const entitlementSlice = createSlice({
  name: "entitlement",
  initialState: { active: false, plan: null, expiresAt: null, checkedAt: null, pendingAt: null },
  reducers: {
    // The stores omit an expired subscription, so the retained plan is the only record of one.
    cacheEntitlement: (state, { payload }) => ({
      ...state,
      ...payload,
      plan: payload.plan ?? state.plan,
    }),
    clearPendingPurchase: (state) => ({ ...state, pendingAt: null }),
  },
});

export const { cacheEntitlement, clearPendingPurchase } = entitlementSlice.actions;

export const selectEntitlement = (state) => state.entitlement;
