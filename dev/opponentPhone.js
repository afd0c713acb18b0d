import { randomUUID } from "expo-crypto";
import { openDatabaseAsync } from "expo-sqlite";
import { CHECKLIST_ITEMS } from "../src/services/logger/setupChecklist";
import { startServices } from "../src/services/startServices";
import { createDriver } from "../src/services/storage/driverRepository";
import { createVehicle } from "../src/services/storage/vehicleRepository";
import { createFakeAppLifecycle } from "../test/fakes/fakeAppLifecycle";
import { createFakeCrashReporter } from "../test/fakes/fakeCrashReporter";
import { createFakeLoggerLink } from "../test/fakes/fakeLoggerLink";
import { createFakeSecureStorage, createMemoryStorage } from "../test/fakes/memoryStorage";
import { createSimulatedRaceBox } from "../test/fakes/raceBox/simulatedRaceBox";
import { createFakeSubscriptionService } from "./fakeSubscriptionService";
import { createSimulatedDriver } from "./simulatedDriver";

/** Starts a second set of the real services, in memory, with a subscription and a logger. */
export const startOpponentPhone = async ({ clock, peerLink }) => {
  const raceBox = createSimulatedRaceBox({ clock, serialNumber: "3242709007" });
  const services = await startServices({
    appLifecycle: createFakeAppLifecycle(),
    clock,
    config: {},
    crashReporter: createFakeCrashReporter(),
    createId: randomUUID,
    getRandom: Math.random,
    keyValueStorage: createMemoryStorage(),
    loggerLink: createFakeLoggerLink({ raceBoxes: [raceBox], clock, getRandom: Math.random }),
    openDatabaseConnection: () => openDatabaseAsync(":memory:"),
    peerLink,
    secureStorage: createFakeSecureStorage(),
    subscriptionService: createFakeSubscriptionService({ storage: createMemoryStorage(), clock }),
  });

  const entry = await services.database.write(async (transaction) => ({
    driver: await createDriver(transaction, { name: "Sam", racingNumber: "7" }),
    vehicle: await createVehicle(transaction, { name: "Night Shift" }),
  }));
  await services.entitlementService.purchasePlan("annual");
  await services.loggerService.connectLogger(raceBox.id);
  await services.loggerService.confirmChecklistItems(Object.keys(CHECKLIST_ITEMS));

  const simulatedDriver = createSimulatedDriver({ car: raceBox.car, clock });
  simulatedDriver.followRecording(services.recordingService);
  return { headToHeadService: services.headToHeadService, entry, simulatedDriver };
};
