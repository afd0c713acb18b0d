import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { PERSIST, persistReducer, persistStore, REHYDRATE } from "redux-persist";
import autoMergeLevel2 from "redux-persist/lib/stateReconciler/autoMergeLevel2";
import { accountSlice } from "./accountSlice";
import { comparisonSlice } from "./comparisonSlice";
import { entitlementSlice } from "./entitlementSlice";
import { preferencesSlice } from "./preferencesSlice";

/** The development checks warn after 32 ms by default, which one garbage collection can take. */
const SLOW_CHECK_MS = 1000;

const PERSISTED_SLICES = [preferencesSlice, entitlementSlice, accountSlice];

/** Resolves to the Redux store once its persisted slices are loaded from keyValueStorage. */
export const openStore = (keyValueStorage) => {
  const persistConfig = {
    key: "slipline",
    version: 1,
    storage: keyValueStorage,
    whitelist: PERSISTED_SLICES.map((slice) => slice.name),
    // Gives a field that is absent from the stored state its default value.
    stateReconciler: autoMergeLevel2,
    // After the default 5 s timeout, a slow read would be overwritten with the defaults.
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, combineSlices(...PERSISTED_SLICES, comparisonSlice)),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        immutableCheck: { warnAfter: SLOW_CHECK_MS },
        serializableCheck: { warnAfter: SLOW_CHECK_MS, ignoredActions: [PERSIST, REHYDRATE] },
      }),
  });
  return new Promise((resolve) => {
    persistStore(store, null, () => resolve(store));
  });
};
