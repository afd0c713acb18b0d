import { useState } from "react";
import { ROUTES } from "../constants/routes";
import { useServices } from "../contexts/ServicesContext";
import { selectPreferences } from "../store/preferencesSlice";

/** Opens the tutorial on the first launch, and a run that outlived a remount or a crashed screen. */
export const useInitialNavigationState = () => {
  const { store, recordingService, handsFreeService, headToHeadService } = useServices();

  const [initialState] = useState(() => {
    const { run, stateName } = recordingService.getState();
    const routes = [{ name: ROUTES.tabs }];
    if (!selectPreferences(store.getState()).hasSeenTutorial)
      routes.push({ name: ROUTES.tutorial });
    if (headToHeadService.getState().session !== null)
      routes.push({ name: ROUTES.headToHead, params: { runRequest: { mode: "h2h" } } });
    else if (!handsFreeService.isInState("off")) routes.push({ name: ROUTES.handsFree });
    else if (stateName !== "idle" && run !== null) routes.push({ name: ROUTES.recording });
    return { routes };
  });

  return initialState;
};
