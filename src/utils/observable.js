import { createEmitter } from "./emitter";

/** Immutable service state that React reads through useObservable. */
export const createObservable = (initialState) => {
  const changes = createEmitter();
  let state = initialState;
  return {
    getState: () => state,
    subscribe: changes.subscribe,
    updateState: (changedFields) => {
      state = { ...state, ...changedFields };
      changes.emit(state);
    },
  };
};
