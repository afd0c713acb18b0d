import { createSlice } from "@reduxjs/toolkit";

export const entitlementSlice = createSlice({
  name: "entitlement",
  initialState: { active: false, plan: null, expiresAt: null, checkedAt: null },
  reducers: {
    cacheEntitlement: (_, action) => action.payload,
  },
});

export const { cacheEntitlement } = entitlementSlice.actions;

export const selectEntitlement = (state) => state.entitlement;
