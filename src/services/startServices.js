import { openStore } from "../store/openStore";
import { createAccountService } from "./account/accountService";
import { createHeadToHeadService } from "./headToHead/headToHeadService";
import { createLoggerService } from "./logger/loggerService";
import { createPreflightService } from "./logger/preflightService";
import { createLoggerMemoryService } from "./recording/loggerMemoryService";
import { createRecordingService } from "./recording/recordingService";
import { failInterruptedRuns } from "./recording/runLifecycle";
import { openDatabase } from "./storage/database";
import { createEntitlementService } from "./subscription/entitlementService";

/** Opens storage and builds the services in dependency order. Resolves to adapters and services. */
export const startServices = async (adapters) => {
  const [store, connection] = await Promise.all([
    openStore(adapters.keyValueStorage),
    adapters.openDatabaseConnection(),
  ]);
  const database = await openDatabase({ ...adapters, connection });
  // A full disk must not keep the racer from opening the app to back up or delete runs.
  await database
    .write(failInterruptedRuns)
    .catch((error) => adapters.crashReporter.recordFailure("save", error));

  const services = { ...adapters, store, database };
  services.entitlementService = createEntitlementService(services);
  services.loggerService = createLoggerService(services);
  services.preflightService = createPreflightService(services);
  services.loggerMemoryService = createLoggerMemoryService(services);
  services.recordingService = createRecordingService(services);
  services.headToHeadService = createHeadToHeadService(services);
  services.accountService = createAccountService(services);

  services.loggerService.reconnectLogger();
  return services;
};
