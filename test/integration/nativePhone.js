// Fakes the native modules at their own interfaces. jest-expo supplies the rest, such as
// expo-file-system in memory.
import { randomLcg } from "d3-random";
import { AppState, PermissionsAndroid, Platform } from "react-native";
import { systemClock } from "../../src/adapters/systemClock";
import { createEmitter } from "../../src/utils/emitter";
import { API_URL, createFakeAccountsServer } from "../fakes/fakeAccountsServer";
import { createFakeBleManager } from "../fakes/fakeBleManager";
import { createFakeNearbyConnections } from "../fakes/fakeNearbyConnections";
import { createFakeStoreBilling } from "../fakes/fakeStoreBilling";
import { createFakeSecureStorage, createMemoryStorage } from "../fakes/memoryStorage";
import { createSimulatedRaceBox } from "../fakes/raceBox/simulatedRaceBox";
import { createSimulatedNearbyNetwork } from "../fakes/simulatedNearbyNetwork";
import { openSqlJsConnection } from "../fakes/sqlJsConnection";

process.env.SLIPLINE_API_URL = API_URL;

/** The current phone's fakes, by module. Jest lets a mock factory use only names like this one. */
let mockModules;

/** Returns a module whose exports are those of the current phone's fake. */
const mockModule = (name) =>
  new Proxy({}, { get: (_, key) => key === "__esModule" || mockModules[name][key] });

jest.mock("@react-native-async-storage/async-storage", () => ({
  __esModule: true,
  default: mockModule("asyncStorage"),
}));
jest.mock("@sentry/react-native", () => mockModule("sentry"));
jest.mock("expo-constants", () => ({ expoConfig: require("../../app.config") }));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-document-picker", () => mockModule("documentPicker"));
jest.mock("expo-nearby-connections", () => mockModule("nearbyConnections"));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
  addNetworkStateListener: () => ({ remove: () => {} }),
}));
jest.mock("expo-secure-store", () => mockModule("secureStore"));
jest.mock("expo-sharing", () => mockModule("sharing"));
jest.mock("expo-sqlite", () => mockModule("sqlite"));
jest.mock("react-native-ble-plx", () => ({
  ...jest.requireActual("react-native-ble-plx"),
  BleManager: jest.fn(() => mockModules.bleManager),
}));
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-view-shot", () => ({}));
jest.mock("../../modules/store-billing", () => ({ StoreBilling: mockModule("storeBilling") }));

const createFakeSentry = () => ({
  init: jest.fn(),
  addBreadcrumb: jest.fn(),
  captureException: jest.fn(),
  reactNativeErrorHandlersIntegration: jest.fn(),
  dedupeIntegration: jest.fn(),
  createReactNativeRewriteFrames: jest.fn(),
});

const grantPermissions = async (names) =>
  Object.fromEntries(names.map((name) => [name, PermissionsAndroid.RESULTS.GRANTED]));

/** Makes a new phone the current one. `databaseBytes` is a database file from another phone. */
export const installNativePhone = async ({ databaseBytes } = {}) => {
  jest.useFakeTimers({ now: new Date("2027-01-09T18:00:00Z") });
  const connection = await openSqlJsConnection(databaseBytes);
  const raceBox = createSimulatedRaceBox({ clock: systemClock, rangeM: Infinity });
  const network = createSimulatedNearbyNetwork({ clock: systemClock, getRandom: randomLcg(1) });
  const store = createFakeStoreBilling(Platform.OS);
  const server = createFakeAccountsServer();
  const appStateChanges = createEmitter();

  mockModules = {
    asyncStorage: createMemoryStorage(),
    bleManager: createFakeBleManager(raceBox),
    documentPicker: { getDocumentAsync: jest.fn() },
    nearbyConnections: createFakeNearbyConnections(network.transports[0]),
    secureStore: createFakeSecureStorage(),
    sentry: createFakeSentry(),
    sharing: { shareAsync: jest.fn() },
    sqlite: { openDatabaseAsync: async () => connection },
    storeBilling: store.nativeModule,
  };
  globalThis.fetch = server.fetch;
  jest.spyOn(PermissionsAndroid, "requestMultiple").mockImplementation(grantPermissions);
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((eventName, listener) => ({
    remove: appStateChanges.subscribe((state) => eventName === "change" && listener(state)),
  }));

  return {
    modules: mockModules,
    connection,
    raceBox,
    network,
    store,
    server,
    returnToForeground: () => ["background", "active"].forEach(appStateChanges.emit),
  };
};
