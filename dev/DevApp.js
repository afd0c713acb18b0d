import { useCallback, useState } from "react";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { App } from "../src/App";
import { AppearanceProvider } from "../src/contexts/AppearanceContext";
import { createHardwareCheckService } from "./hardwareCheck/hardwareCheckService";
import { ScenarioPanel } from "./ScenarioPanel";

/** The context is global for the console and the screenshot scripts, and so outlives a remount. */
const getScenarioContext = (environment, services) => {
  if (globalThis.slipline?.services !== services) {
    environment.onServicesStart?.(services);
    const hardwareCheck = createHardwareCheckService({
      services,
      transport: environment.diagnosticTransport,
      phoneDescription: `${Platform.OS} ${Platform.Version}`,
    });
    globalThis.slipline = { ...environment, services, hardwareCheck };
  }
  return globalThis.slipline;
};

/** `environment` holds the `adapters`, a `diagnosticTransport` and whatever its scenarios control. */
export const DevApp = ({ environment, scenarioSections }) => {
  const [scenarioContext, setScenarioContext] = useState(null);

  const handleStartup = useCallback(
    ({ services }) => services && setScenarioContext(getScenarioContext(environment, services)),
    [environment],
  );

  return (
    <SafeAreaProvider>
      <AppearanceProvider>
        <ScenarioPanel context={scenarioContext} sections={scenarioSections} />
      </AppearanceProvider>
      <App adapters={environment.adapters} onStartup={handleStartup} />
    </SafeAreaProvider>
  );
};
