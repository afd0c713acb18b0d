import { createObservable } from "../../src/utils/observable";

export const createFakeAppLifecycle = () => {
  const state = createObservable({ isActive: true });
  return {
    isActive: () => state.getState().isActive,
    onActiveChange: (listener) => state.subscribe(({ isActive }) => listener(isActive)),
    setActive: (isActive) => state.updateState({ isActive }),
  };
};
