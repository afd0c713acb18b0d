import { openStore } from "../store/openStore";
import { createAccountService } from "./account/accountService";
import { reportFailure } from "./crashReports/errorReporting";
import { createHandsFreeService } from "./handsFree/handsFreeService";
import { createHeadToHeadService } from "./headToHead/headToHeadService";
import { createLoggerService } from "./logger/loggerService";
import { createPreflightService } from "./logger/preflightService";
import { createLoggerMemoryService } from "./recording/loggerMemoryService";
import { createRecordingService } from "./recording/recordingService";
import { failInterruptedRuns } from "./recording/runLifecycle";
import { retimeStoredRuns } from "./runs/retimingService";
import { openDatabase } from "./storage/database";
import { createEntitlementService } from "./subscription/entitlementService";

/**
 * @typedef {object} Adapters What an entry point passes to App: all of the app's I/O.
 * @property {{ isActive: Function, onActiveChange: Function }} appLifecycle Foreground state.
 * @property {{ getEpochMs: Function, getMonotonicMs: Function, scheduleTimeout: Function, scheduleFrame: Function }} clock
 *   The phone's clocks, in ms. Both schedule functions return the function that cancels.
 * @property {object} config The app's version and the settings in app.config.js `extra`.
 * @property {{ recordFailure: Function, captureError: Function }} crashReporter
 * @property {() => string} createId Returns a UUID.
 * @property {{ speakText: Function, isSpeaking: Function, playHaptic: Function, keepScreenAwake: Function }} feedback
 * @property {typeof fetch} fetch
 * @property {{ pickFile: Function, createOutputFile: Function, shareViewImage: Function }} files
 * @property {() => number} getRandom Uniform, from 0 to 1.
 * @property {object} keyValueStorage AsyncStorage's interface.
 * @property {{ openSettings: Function, openURL: Function }} linking
 * @property {import("./logger/loggerLink").LoggerLink} loggerLink
 * @property {() => Promise<object>} openDatabaseConnection Resolves to an expo-sqlite connection.
 * @property {import("./headToHead/peerLink").PeerLink} peerLink
 * @property {{ isSupported: boolean, checkConnectivity: Function, RouteMapView: Function }} routeMap
 * @property {object} secureStorage expo-secure-store's interface.
 * @property {object} subscriptionService The store's billing: see subscriptionService.js.
 */

/**
 * Opens storage and builds the services in dependency order. Resolves to the adapters and services.
 *
 * @param {Adapters} adapters
 */
export const startServices = async (adapters) => {
  const { appLifecycle, clock, config, crashReporter, createId, fetch, getRandom } = adapters;
  const { feedback, loggerLink, peerLink, secureStorage, subscriptionService } = adapters;

  const [store, connection] = await Promise.all([
    openStore(adapters.keyValueStorage),
    adapters.openDatabaseConnection(),
  ]);
  const database = await openDatabase({ connection, clock, createId });
  // A full disk must not keep the racer from opening the app to back up or delete runs.
  await database
    .write((transaction) => failInterruptedRuns(transaction, crashReporter))
    .catch((error) => reportFailure(crashReporter, "save", error));

  const entitlementService = createEntitlementService({
    subscriptionService,
    store,
    clock,
    appLifecycle,
    crashReporter,
  });
  const loggerService = createLoggerService({
    loggerLink,
    database,
    store,
    secureStorage,
    crashReporter,
    clock,
  });
  const preflightService = createPreflightService({ loggerService, clock });
  const loggerMemoryService = createLoggerMemoryService({
    loggerLink,
    loggerService,
    database,
    crashReporter,
  });
  const recordingService = createRecordingService({
    loggerLink,
    loggerService,
    loggerMemoryService,
    preflightService,
    entitlementService,
    database,
    store,
    appLifecycle,
    crashReporter,
    clock,
    getRandom,
  });
  const handsFreeService = createHandsFreeService({
    recordingService,
    loggerService,
    loggerMemoryService,
    preflightService,
    entitlementService,
    database,
    feedback,
    crashReporter,
    clock,
  });
  const headToHeadService = createHeadToHeadService({
    peerLink,
    recordingService,
    loggerService,
    loggerMemoryService,
    database,
    store,
    crashReporter,
    clock,
    createId,
    getRandom,
  });
  const accountService = createAccountService({
    fetch,
    config,
    secureStorage,
    store,
    clock,
    appLifecycle,
    crashReporter,
  });

  loggerService.reconnectLogger();
  retimeStoredRuns({ database, clock, crashReporter });
  return Object.assign(
    {
      store,
      database,
      entitlementService,
      loggerService,
      preflightService,
      loggerMemoryService,
      recordingService,
      handsFreeService,
      headToHeadService,
      accountService,
    },
    adapters,
  );
};
