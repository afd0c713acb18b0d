import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { randomUUID } from "expo-crypto";
import { deleteDatabaseAsync } from "expo-sqlite";
import { Linking } from "react-native";
import { appLifecycle } from "../src/adapters/appLifecycle";
import { feedback } from "../src/adapters/feedback";
import { DATABASE_NAME, openDatabaseConnection } from "../src/adapters/sqlite";
import { createFakeCrashReporter } from "../test/fakes/fakeCrashReporter";
import { createFakeLoggerLink } from "../test/fakes/fakeLoggerLink";
import { createFakeRouteMap } from "../test/fakes/fakeRouteMap";
import { createFakeSecureStorage } from "../test/fakes/memoryStorage";
import { createSimulatedRaceBox } from "../test/fakes/raceBox/simulatedRaceBox";
import { createSimulatedRadio } from "../test/fakes/raceBox/simulatedRadio";
import { devConfig } from "./devConfig";
import { createDevFiles } from "./devFiles";
import { createFakeSubscriptionService } from "./fakeSubscriptionService";
import { createLoggerPersistence } from "./loggerPersistence";
import { createSimulatedDriver } from "./simulatedDriver";
import { createSimulatedOpponent } from "./simulatedOpponent";
import { createSimulationClock } from "./simulationClock";

/** The adapters of the dev entry, and the simulated hardware that scenarios control. */
export const createDevEnvironment = () => {
  const clock = createSimulationClock();
  const raceBox = createSimulatedRaceBox({ clock });
  const unsupportedRaceBox = createSimulatedRaceBox({
    clock,
    model: "RaceBox Mini",
    serialNumber: "1221400377",
    rssi: -84,
  });
  const loggerLink = createFakeLoggerLink({
    raceBoxes: [raceBox, unsupportedRaceBox],
    clock,
    getRandom: Math.random,
  });
  const opponent = createSimulatedOpponent({ clock });
  const loggerPersistence = createLoggerPersistence({ raceBox, storage: AsyncStorage });
  let connection = null;

  const adapters = {
    appLifecycle,
    clock,
    config: devConfig,
    crashReporter: createFakeCrashReporter(),
    createId: randomUUID,
    feedback,
    fetch: (url, options) => fetch(url, options),
    files: createDevFiles(),
    getRandom: Math.random,
    keyValueStorage: AsyncStorage,
    // Opening Settings stands for the racer granting the permission there.
    linking: {
      openURL: (url) => Linking.openURL(url),
      openSettings: async () =>
        [loggerLink, opponent.network].forEach((radio) => radio.setAccessError(null)),
    },
    loggerLink,
    openDatabaseConnection: async () => {
      await loggerPersistence.restoreLogger();
      connection = await openDatabaseConnection();
      // In a browser, SQLite needs this to use a write-ahead log as it does on a phone.
      await connection.execAsync("PRAGMA locking_mode = EXCLUSIVE");
      return connection;
    },
    peerLink: opponent.peerLink,
    routeMap: createFakeRouteMap(),
    secureStorage: createFakeSecureStorage(AsyncStorage),
    subscriptionService: createFakeSubscriptionService({ storage: AsyncStorage, clock }),
  };

  const resetInstallation = async () => {
    clock.setSpeed(0);
    loggerPersistence.stopSaving();
    await connection.closeAsync();
    await deleteDatabaseAsync(DATABASE_NAME);
    await AsyncStorage.clear();
    await reloadAppAsync();
  };

  const driver = createSimulatedDriver({ car: raceBox.car, clock });

  return {
    adapters,
    diagnosticTransport: createSimulatedRadio({
      raceBoxes: [raceBox],
      clock,
      getRandom: Math.random,
    }),
    onServicesStart: ({ recordingService }) => driver.followRecording(recordingService),
    clock,
    raceBox,
    unsupportedRaceBox,
    driver,
    opponent,
    resetInstallation,
  };
};
