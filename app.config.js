const { version } = require("./package.json");

const APPLICATION_ID = "app.slipline.timer";
const REQUIRED_RELEASE_SETTINGS = [
  "SLIPLINE_TERMS_URL",
  "SLIPLINE_PRIVACY_URL",
  "SLIPLINE_PLAY_LICENSE_KEY",
];

const { env } = process;

// Both stores reject a paywall without the links, and Android verifies purchases with the key.
const missingSettings = REQUIRED_RELEASE_SETTINGS.filter((name) => !env[name]);
if (env.SLIPLINE_RELEASE && missingSettings.length > 0) {
  throw new Error(`SLIPLINE_RELEASE requires ${missingSettings.join(" and ")}`);
}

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
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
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
    require.resolve("./plugins/withNearbyPermissions"),
    [
      "react-native-ble-plx",
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: "Slipline uses Bluetooth to time passes with your logger.",
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: env.GOOGLE_MAPS_API_KEY }],
    ["expo-secure-store", { faceIDPermission: false }],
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
