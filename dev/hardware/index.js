// The phone's real adapters with the fake store, for trying a logger without a store account.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { BleManager } from "react-native-ble-plx";
import { createBleTransport } from "../../src/adapters/bleTransport";
import { buildConfig } from "../../src/adapters/buildConfig";
import { createPhoneAdapters } from "../../src/adapters/phoneAdapters";
import { systemClock } from "../../src/adapters/systemClock";
import { DevApp } from "../DevApp";
import { createFakeSubscriptionService } from "../fakeSubscriptionService";
import { STORE_SCENARIOS } from "../scenarios/storeScenarios";

const SCENARIO_SECTIONS = { "App store": STORE_SCENARIOS };

const environment = {
  adapters: createPhoneAdapters({
    config: buildConfig,
    subscriptionService: createFakeSubscriptionService({
      storage: AsyncStorage,
      clock: systemClock,
    }),
  }),
  // BleManager's constructor returns the instance that the app already uses.
  diagnosticTransport: createBleTransport(() => new BleManager()),
};

const HardwareApp = () => <DevApp environment={environment} scenarioSections={SCENARIO_SECTIONS} />;

registerRootComponent(HardwareApp);
