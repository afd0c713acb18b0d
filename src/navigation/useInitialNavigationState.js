import { useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { selectPreferences } from "../store/preferencesSlice";

/** Opens the tutorial on the first launch, and a run that outlived a crashed screen. */
export const useInitialNavigationState = () => {
  const { store, recordingService } = useServices();

  const [initialState] = useState(() => {
    const { run, name } = recordingService.getState();
    const routes = [{ name: "Tabs" }];
    if (!selectPreferences(store.getState()).hasSeenTutorial) routes.push({ name: "Tutorial" });
    if (name !== "idle" && run !== null) routes.push({ name: "Recording" });
    return { routes };
  });

  return initialState;
};
