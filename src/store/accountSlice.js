import { createSlice } from "@reduxjs/toolkit";

export const accountSlice = createSlice({
  name: "account",
  /** status: "signedOut", "signedIn" or "expired". The token is in secure storage, never here. */
  initialState: { status: "signedOut", email: null },
  reducers: {
    updateAccount: (state, action) => ({ ...state, ...action.payload }),
  },
});

export const { updateAccount } = accountSlice.actions;

export const selectAccount = (state) => state.account;
