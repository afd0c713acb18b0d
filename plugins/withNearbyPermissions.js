// Replaces the config plugin of expo-nearby-connections, which declares location permissions for
// every Android version and removes the neverForLocation flag from BLUETOOTH_SCAN.
const { withAndroidManifest, withInfoPlist } = require("expo/config-plugins");

const UNTIL_ANDROID_12L = { "android:maxSdkVersion": "32" };
const NEVER_FOR_LOCATION = { "android:usesPermissionFlags": "neverForLocation" };

// react-native-ble-plx declares BLUETOOTH_SCAN and BLUETOOTH_CONNECT. It declares the location
// permissions only up to API level 30, in uses-permission-sdk-23 elements, which are extended here.
const PERMISSIONS_BY_ELEMENT = {
  "uses-permission": {
    ACCESS_WIFI_STATE: {},
    CHANGE_WIFI_STATE: {},
    BLUETOOTH_ADVERTISE: {},
    NEARBY_WIFI_DEVICES: NEVER_FOR_LOCATION,
  },
  "uses-permission-sdk-23": {
    ACCESS_COARSE_LOCATION: UNTIL_ANDROID_12L,
    ACCESS_FINE_LOCATION: UNTIL_ANDROID_12L,
  },
};

const mergePermissions = (elements, attributesByPermission) => {
  const elementsByName = new Map(elements.map((element) => [element.$["android:name"], element]));
  for (const [permission, attributes] of Object.entries(attributesByPermission)) {
    const name = `android.permission.${permission}`;
    elementsByName.set(name, { $: { "android:name": name, ...attributes } });
  }
  return [...elementsByName.values()];
};

const addAndroidPermissions = (config) => {
  const { manifest } = config.modResults;
  for (const [elementName, permissions] of Object.entries(PERMISSIONS_BY_ELEMENT))
    manifest[elementName] = mergePermissions(manifest[elementName] ?? [], permissions);
  return config;
};

const addLocalNetworkUsage = (config) => {
  config.modResults.NSLocalNetworkUsageDescription =
    "Slipline links to your opponent's phone for a Head-to-Head race.";
  // The library uses the first entry as its service type. expo-dev-launcher needs its own entry.
  const declaredServices = config.modResults.NSBonjourServices ?? [];
  config.modResults.NSBonjourServices = [
    ...new Set(["_slipline._tcp", "_slipline._udp", ...declaredServices]),
  ];
  return config;
};

module.exports = (config) =>
  withInfoPlist(withAndroidManifest(config, addAndroidPermissions), addLocalNetworkUsage);
