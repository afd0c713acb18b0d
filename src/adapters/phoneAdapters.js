import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import * as SecureStore from "expo-secure-store";
import { Linking } from "react-native";
import { BleManager } from "react-native-ble-plx";
import { createPeerLink } from "../services/headToHead/peerLink";
import { createLoggerLink } from "../services/logger/loggerLink";
import { appLifecycle } from "./appLifecycle";
import { createBleTransport } from "./bleTransport";
import { startCrashReporter } from "./crashReporter";
import { feedback } from "./feedback";
import { files } from "./files";
import { createNearbyTransport } from "./nearbyTransport";
import { createRouteMap } from "./routeMap";
import { openDatabaseConnection } from "./sqlite";
import { systemClock } from "./systemClock";

/** Returns the Adapters of a phone (see startServices.js). The entry point chooses the store. */
export const createPhoneAdapters = ({ config, subscriptionService }) => ({
  appLifecycle,
  clock: systemClock,
  config,
  crashReporter: startCrashReporter(config),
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
  routeMap: createRouteMap(config),
  secureStorage: SecureStore,
  subscriptionService,
});
