import { useCallback, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { App } from "../src/App";
import { AppearanceProvider } from "../src/contexts/AppearanceContext";
import { createDevEnvironment } from "./devEnvironment";
import { ScenarioPanel } from "./ScenarioPanel";

const environment = createDevEnvironment();

export const DevApp = () => {
  const [scenarioContext, setScenarioContext] = useState(null);

  const handleStartup = useCallback(({ services }) => {
    if (!services) return;
    environment.driver.followRecording(services.recordingService);
    // Global for the browser console and the screenshot scripts.
    globalThis.slipline = { ...environment, services };
    setScenarioContext(globalThis.slipline);
  }, []);

  return (
    <SafeAreaProvider>
      <AppearanceProvider>
        <ScenarioPanel context={scenarioContext} />
      </AppearanceProvider>
      <App adapters={environment.adapters} onStartup={handleStartup} />
    </SafeAreaProvider>
  );
};
