import { createSlice } from "@reduxjs/toolkit";

export const accountSlice = createSlice({
  name: "account",
  /** status: "signedOut", "signedIn" or "expired". The token is in secure storage, never here. */
  initialState: { status: "signedOut", email: null },
  reducers: {
    startSession: (_, action) => ({ status: "signedIn", email: action.payload }),
    expireSession: (state) => ({ ...state, status: "expired" }),
    endSession: () => ({ status: "signedOut", email: null }),
  },
});

export const { startSession, expireSession, endSession } = accountSlice.actions;

export const selectAccount = (state) => state.account;
