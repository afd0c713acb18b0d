import { execFileSync } from "node:child_process";

const introspectConfig = () => {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = [...manifest["uses-permission"], ...manifest["uses-permission-sdk-23"]]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => ({
      name: $["android:name"].replace("android.permission.", ""),
      maxSdkVersion: $["android:maxSdkVersion"],
      flags: $["android:usesPermissionFlags"],
    }));
  return { infoPlist: ios.infoPlist, permissions };
};

const { infoPlist, permissions } = introspectConfig();

test("iOS asks only for Bluetooth and the local network", () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

  expect(usageKeys.sort()).toEqual([
    "NSBluetoothAlwaysUsageDescription",
    "NSLocalNetworkUsageDescription",
  ]);
});

test("the first Bonjour service, which nearby linking uses, is the app's own", () => {
  expect(infoPlist.NSBonjourServices[0]).toBe("_slipline._tcp");
});

test("current Android versions get only radio, network and vibration permissions", () => {
  const names = permissions.filter(({ maxSdkVersion }) => !maxSdkVersion).map(({ name }) => name);

  expect(names.sort()).toEqual([
    "ACCESS_WIFI_STATE",
    "BLUETOOTH",
    "BLUETOOTH_ADMIN",
    "BLUETOOTH_ADVERTISE",
    "BLUETOOTH_CONNECT",
    "BLUETOOTH_SCAN",
    "CHANGE_WIFI_STATE",
    "INTERNET",
    "NEARBY_WIFI_DEVICES",
    "VIBRATE",
  ]);
});

test("location is declared only up to Android 12L", () => {
  expect(permissions.filter(({ name }) => name.includes("LOCATION"))).toEqual([
    { name: "ACCESS_COARSE_LOCATION", maxSdkVersion: "32" },
    { name: "ACCESS_FINE_LOCATION", maxSdkVersion: "32" },
  ]);
});

test.each(["BLUETOOTH_SCAN", "NEARBY_WIFI_DEVICES"])("%s is never used for location", (name) => {
  expect(permissions).toContainEqual({ name, flags: "neverForLocation" });
});
