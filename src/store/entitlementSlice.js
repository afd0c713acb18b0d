import { createSlice } from "@reduxjs/toolkit";

export const entitlementSlice = createSlice({
  name: "entitlement",
  initialState: { active: false, plan: null, expiresAt: null, checkedAt: null },
  reducers: {
    // The stores omit an expired subscription, so the retained plan is the only record of one.
    cacheEntitlement: (state, { payload }) => ({ ...payload, plan: payload.plan ?? state.plan }),
  },
});

export const { cacheEntitlement } = entitlementSlice.actions;

export const selectEntitlement = (state) => state.entitlement;
