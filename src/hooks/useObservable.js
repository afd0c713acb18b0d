import { useSyncExternalStore } from "react";

/** Re-renders when select(state) changes. `select` must return a primitive or a part of the state. */
export const useObservable = (observable, select = (state) => state) =>
  useSyncExternalStore(observable.subscribe, () => select(observable.getState()));
