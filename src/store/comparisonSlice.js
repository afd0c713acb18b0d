import { createSlice } from "@reduxjs/toolkit";

/** runIds may name deleted runs, which listComparedRuns omits, and more runs than Compare shows. */
export const comparisonSlice = createSlice({
  name: "comparison",
  initialState: { runIds: [] },
  reducers: {
    setComparedRunIds: (_, action) => ({ runIds: action.payload }),
    addComparedRun: (state, { payload: runId }) => ({
      runIds: [...new Set([...state.runIds, runId])],
    }),
  },
});

export const { addComparedRun, setComparedRunIds } = comparisonSlice.actions;

export const selectComparedRunIds = (state) => state.comparison.runIds;
