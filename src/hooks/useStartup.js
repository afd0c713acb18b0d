import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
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

/** Loads the fonts and starts the services. `result` is null, then { services } or { error }. */
export const useStartup = (adapters) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [attemptNumber, retryStartup] = useReducer((number) => number + 1, 1);
  const [result, setResult] = useState(null);

  useEffect(() => {
    startServices(adapters).then(
      (services) => setResult({ services }),
      (error) => {
        adapters.crashReporter.captureError(error);
        setResult({ error });
      },
    );
  }, [adapters, attemptNumber]);

  return { result: areFontsLoaded || fontError ? result : null, retryStartup };
};
