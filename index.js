import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { buildConfig } from "./src/adapters/buildConfig";
import { createPhoneAdapters } from "./src/adapters/phoneAdapters";
import { createStoreSubscriptionService } from "./src/adapters/storeBilling";
import { systemClock } from "./src/adapters/systemClock";
import { App } from "./src/App";

const adapters = createPhoneAdapters({
  config: buildConfig,
  subscriptionService: createStoreSubscriptionService({ config: buildConfig, clock: systemClock }),
});

const hideSplashScreen = () => SplashScreen.hide();

const ReleaseApp = () => <App adapters={adapters} onStartup={hideSplashScreen} />;

SplashScreen.preventAutoHideAsync();
registerRootComponent(ReleaseApp);
