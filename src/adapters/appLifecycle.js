import { AppState } from "react-native";

export const appLifecycle = {
  isActive: () => AppState.currentState === "active",
  onActiveChange: (listener) => {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
};
