import Constants from "expo-constants";

/** The app's version and the settings in app.config.js `extra`. */
export const buildConfig = {
  appVersion: Constants.expoConfig.version,
  ...Constants.expoConfig.extra,
};
