import { createSlice } from "@reduxjs/toolkit";

/**
 * @typedef {object} Account The token is in secure storage, never here.
 * @property {"signedOut" | "signedIn" | "expired"} status
 * @property {?string} email
 * @property {{ email: string, sentAt: number }} [sentCode] The recipient and epoch ms of the last
 *   emailed code. Absent before a request, and after a sign-in or sign-out.
 */

export const accountSlice = createSlice({
  name: "account",
  initialState: { status: "signedOut", email: null },
  reducers: {
    recordSentCode: (state, action) => ({ ...state, sentCode: action.payload }),
    startSession: (_, action) => ({ status: "signedIn", email: action.payload }),
    expireSession: (state) => ({ ...state, status: "expired" }),
    endSession: () => ({ status: "signedOut", email: null }),
  },
});

export const { recordSentCode, startSession, expireSession, endSession } = accountSlice.actions;

export const selectAccount = (state) => state.account;
