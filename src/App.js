import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { AppearanceProvider } from "./contexts/AppearanceContext";
import { ServicesProvider, useServices } from "./contexts/ServicesContext";
import { ToastProvider } from "./contexts/ToastContext";
import { usePreferences } from "./hooks/usePreferences";
import { useStartup } from "./hooks/useStartup";
import { RootNavigator } from "./navigation/RootNavigator";
import { StartupErrorScreen } from "./screens/StartupErrorScreen";
import { UNIT_SYSTEMS } from "./utils/units";

const StartedApp = () => {
  const { crashReporter } = useServices();
  const { textScale, units } = usePreferences();
  return (
    <AppearanceProvider textScale={textScale} units={UNIT_SYSTEMS[units]}>
      <ToastProvider>
        <ErrorBoundary onError={crashReporter.captureError}>
          <RootNavigator />
        </ErrorBoundary>
      </ToastProvider>
    </AppearanceProvider>
  );
};

/** The entry point supplies `adapters`. onStartup receives { services } or { error }. */
export const App = ({ adapters, onStartup }) => {
  const { result, retryStartup } = useStartup(adapters);

  useEffect(() => {
    if (result) onStartup(result);
  }, [onStartup, result]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppearanceProvider>
          <StatusBar style="auto" />
          {result?.error && <StartupErrorScreen error={result.error} onRetry={retryStartup} />}
          {result?.services && (
            <ServicesProvider services={result.services}>
              <StartedApp />
            </ServicesProvider>
          )}
        </AppearanceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
