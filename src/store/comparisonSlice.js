import { createSlice } from "@reduxjs/toolkit";

/** runIds may name deleted runs, which listComparedRuns omits, and a fifth that awaits a replacement. */
export const comparisonSlice = createSlice({
  name: "comparison",
  initialState: { runIds: [] },
  reducers: {
    setComparedRunIds: (_, action) => ({ runIds: action.payload }),
    addComparedRun: (state, { payload: runId }) => ({
      runIds: [...new Set([...state.runIds, runId])],
    }),
    removeComparedRun: (state, { payload: runId }) => ({
      runIds: state.runIds.filter((id) => id !== runId),
    }),
  },
});

export const { addComparedRun, removeComparedRun, setComparedRunIds } = comparisonSlice.actions;

export const selectComparedRunIds = (state) => state.comparison.runIds;
