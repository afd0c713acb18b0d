import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import * as SecureStore from "expo-secure-store";
import * as SplashScreen from "expo-splash-screen";
import { Linking } from "react-native";
import { BleManager } from "react-native-ble-plx";
import { appLifecycle } from "./src/adapters/appLifecycle";
import { createBleTransport } from "./src/adapters/bleTransport";
import { buildConfig } from "./src/adapters/buildConfig";
import { startCrashReporter } from "./src/adapters/crashReporter";
import { feedback } from "./src/adapters/feedback";
import { files } from "./src/adapters/files";
import { createNearbyTransport } from "./src/adapters/nearbyTransport";
import { createRouteMap } from "./src/adapters/routeMap";
import { openDatabaseConnection } from "./src/adapters/sqlite";
import { createStoreSubscriptionService } from "./src/adapters/storeBilling";
import { systemClock } from "./src/adapters/systemClock";
import { App } from "./src/App";
import { createPeerLink } from "./src/services/headToHead/peerLink";
import { createLoggerLink } from "./src/services/logger/loggerLink";

const adapters = {
  appLifecycle,
  clock: systemClock,
  config: buildConfig,
  crashReporter: startCrashReporter(buildConfig),
  createId: randomUUID,
  feedback,
  fetch,
  files,
  getRandom: Math.random,
  keyValueStorage: AsyncStorage,
  linking: Linking,
  loggerLink: createLoggerLink({
    transport: createBleTransport(() => new BleManager()),
    clock: systemClock,
  }),
  openDatabaseConnection,
  peerLink: createPeerLink({
    transport: createNearbyTransport(() => require("expo-nearby-connections")),
    clock: systemClock,
  }),
  routeMap: createRouteMap(buildConfig),
  secureStorage: SecureStore,
  subscriptionService: createStoreSubscriptionService({ config: buildConfig, clock: systemClock }),
};

const hideSplashScreen = () => SplashScreen.hide();

const ReleaseApp = () => <App adapters={adapters} onStartup={hideSplashScreen} />;

SplashScreen.preventAutoHideAsync();
registerRootComponent(ReleaseApp);
