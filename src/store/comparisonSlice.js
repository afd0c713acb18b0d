import { createSlice } from "@reduxjs/toolkit";

export const comparisonSlice = createSlice({
  name: "comparison",
  initialState: { runIds: [] },
  reducers: {
    setComparedRunIds: (_, action) => ({ runIds: action.payload }),
  },
});

export const { setComparedRunIds } = comparisonSlice.actions;

export const selectComparedRunIds = (state) => state.comparison.runIds;
