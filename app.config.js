const { version } = require("./package.json");

const APPLICATION_ID = "app.slipline.timer";

module.exports = {
  name: "Slipline",
  slug: "slipline",
  scheme: "slipline",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
  plugins: [
    [
      "react-native-ble-plx",
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: "Slipline uses Bluetooth to time passes with your logger.",
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
  ],
  // A setting that is absent from the environment is absent at run time.
  extra: {
    applicationId: APPLICATION_ID,
    backupSchemaVersion: 1,
    apiUrl: process.env.SLIPLINE_API_URL,
    termsUrl: process.env.SLIPLINE_TERMS_URL,
    privacyUrl: process.env.SLIPLINE_PRIVACY_URL,
    sentryDsn: process.env.SENTRY_DSN,
  },
};
