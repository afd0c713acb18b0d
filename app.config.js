const { version } = require("./package.json");

const APPLICATION_ID = "app.slipline.timer";
const REQUIRED_RELEASE_SETTINGS = [
  "SLIPLINE_BUILD_NUMBER",
  "SLIPLINE_TERMS_URL",
  "SLIPLINE_PRIVACY_URL",
  "SLIPLINE_PLAY_LICENSE_KEY",
];
/** Google Play's limit for versionCode. */
const MAX_BUILD_NUMBER = 2_100_000_000;

const { env } = process;

// Both stores reject a repeated build number and a paywall without the links, and Android verifies
// purchases with the key.
const missingSettings = REQUIRED_RELEASE_SETTINGS.filter((name) => !env[name]);
if (env.SLIPLINE_RELEASE && missingSettings.length > 0) {
  throw new Error(`SLIPLINE_RELEASE requires ${missingSettings.join(" and ")}`);
}

const parseBuildNumber = (text) => {
  if (!/^[1-9]\d*$/.test(text) || Number(text) > MAX_BUILD_NUMBER) {
    throw new Error(
      `SLIPLINE_BUILD_NUMBER="${text}" is not an integer from 1 to ${MAX_BUILD_NUMBER}`,
    );
  }
  return Number(text);
};

const buildNumber = parseBuildNumber(env.SLIPLINE_BUILD_NUMBER || "1");

module.exports = {
  name: "Slipline",
  slug: "slipline",
  scheme: "slipline",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: require.resolve("./src/assets/icon.png"),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(buildNumber),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's Save Image action requires this.
      NSPhotoLibraryAddUsageDescription: "Slipline saves the timeslips you choose to your photos.",
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: buildNumber,
    adaptiveIcon: {
      backgroundImage: require.resolve("./src/assets/adaptive-background.png"),
      foregroundImage: require.resolve("./src/assets/adaptive-foreground.png"),
      monochromeImage: require.resolve("./src/assets/adaptive-foreground.png"),
    },
    // Files go through the system's picker and share sheet, which need no storage permission.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    require.resolve("./plugins/withBackupRules"),
    require.resolve("./plugins/withConfigChanges"),
    require.resolve("./plugins/withNearbyPermissions"),
    require.resolve("./plugins/withReleaseSigning"),
    // Without the UIScene life cycle, an app built with Xcode 27 crashes at launch on iOS 27.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "react-native-ble-plx",
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: "Slipline uses Bluetooth to time passes with your logger.",
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: env.GOOGLE_MAPS_API_KEY }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        image: require.resolve("./src/assets/splash-icon.png"),
        imageWidth: 120,
        backgroundColor: "#F2F2F7",
        dark: { backgroundColor: "#000000" },
      },
    ],
  ],
  extra: {
    applicationId: APPLICATION_ID,
    apiUrl: env.SLIPLINE_API_URL,
    termsUrl: env.SLIPLINE_TERMS_URL,
    privacyUrl: env.SLIPLINE_PRIVACY_URL,
    playLicenseKey: env.SLIPLINE_PLAY_LICENSE_KEY,
    sentryDsn: env.SENTRY_DSN,
    // Expo removes the key itself from the configuration that the app can read.
    hasAndroidMapKey: Boolean(env.GOOGLE_MAPS_API_KEY),
  },
};
