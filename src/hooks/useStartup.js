import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { useEffect, useReducer, useState } from "react";
import { startServices } from "../services/startServices";

const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

const startupsByAdapters = new WeakMap();

/**
 * Android remounts the app when it recreates its activity, while the JavaScript runtime and the
 * services live on. Services started again on the same adapters would compete for the logger.
 */
const startServicesOnce = (adapters) => {
  if (!startupsByAdapters.has(adapters)) {
    const startup = startServices(adapters).catch((error) => {
      startupsByAdapters.delete(adapters);
      adapters.crashReporter.captureError(error);
      throw error;
    });
    startupsByAdapters.set(adapters, startup);
  }
  return startupsByAdapters.get(adapters);
};

/** Loads the fonts and starts the services. `result` is null, then { services } or { error }. */
export const useStartup = (adapters) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [attemptNumber, retryStartup] = useReducer((number) => number + 1, 1);
  const [result, setResult] = useState(null);

  useEffect(() => {
    startServicesOnce(adapters).then(
      (services) => setResult({ services }),
      (error) => setResult({ error }),
    );
  }, [adapters, attemptNumber]);

  return { result: areFontsLoaded || fontError ? result : null, retryStartup };
};
