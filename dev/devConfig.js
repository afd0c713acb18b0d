import Constants from "expo-constants";
import { buildConfig } from "../src/adapters/buildConfig";

// For the browser, Metro caches the inlined app config, so its apiUrl can be stale. An EXPO_PUBLIC_
// variable is read at every start. A browser test sets the global to the server that it started.
const apiUrl = globalThis.sliplineApiUrl ?? process.env.EXPO_PUBLIC_API_URL;

/** On a phone, the development computer is the host that serves the bundle. */
const developmentHost = Constants.expoConfig.hostUri?.split(":")[0] ?? "localhost";

export const devConfig = { ...buildConfig, apiUrl: apiUrl?.replace("localhost", developmentHost) };
