import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import plist from "@expo/plist";
import { XML } from "expo/config-plugins";

const RELEASE_SETTINGS = {
  SLIPLINE_RELEASE: "1",
  SLIPLINE_BUILD_NUMBER: "42",
  SLIPLINE_TERMS_URL: "https://slipline.example/terms",
  SLIPLINE_PRIVACY_URL: "https://slipline.example/privacy",
  SLIPLINE_PLAY_LICENSE_KEY: "key",
};

// Resizing the images would take most of the time.
const CONFIG_WITHOUT_IMAGES = `
  const config = require(${JSON.stringify(resolve("app.config.js"))});
  delete config.icon;
  delete config.android.adaptiveIcon;
  config.plugins = config.plugins.filter((plugin) => plugin[0] !== "expo-splash-screen");
  module.exports = config;
`;

const projectDirectory = mkdtempSync(join(tmpdir(), "slipline-prebuild-"));

const runNode = (nodeArguments, settings) =>
  execFileSync(process.execPath, nodeArguments, {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings },
    stdio: "pipe",
  });

const readProjectFile = (path) => readFileSync(join(projectDirectory, path), "utf8");

const readAndroidXml = (path) => XML.parseXMLAsync(readProjectFile(`android/app/src/main/${path}`));

let infoPlist;
let application;
let permissions;

beforeAll(async () => {
  writeFileSync(join(projectDirectory, "app.config.js"), CONFIG_WITHOUT_IMAGES);
  writeFileSync(join(projectDirectory, "package.json"), readFileSync("package.json"));
  symlinkSync(resolve("node_modules"), join(projectDirectory, "node_modules"), "junction");
  runNode(["node_modules/expo/bin/cli", "prebuild", "--no-install"], RELEASE_SETTINGS);

  infoPlist = plist.parse(readProjectFile("ios/Slipline/Info.plist"));
  const { manifest } = await readAndroidXml("AndroidManifest.xml");
  [application] = manifest.application;
  permissions = [...manifest["uses-permission"], ...manifest["uses-permission-sdk-23"]]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => ({
      name: $["android:name"].replace("android.permission.", ""),
      maxSdkVersion: $["android:maxSdkVersion"],
      flags: $["android:usesPermissionFlags"],
    }));
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("iOS", () => {
  test("asks only for Bluetooth, the local network and saving an image", () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(usageKeys.sort()).toEqual([
      "NSBluetoothAlwaysUsageDescription",
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
    ]);
  });

  test("lists the app's Bonjour service first, and keeps the dev launcher's", () => {
    expect(infoPlist.NSBonjourServices).toEqual(["_slipline._tcp", "_slipline._udp", "_expo._tcp"]);
  });

  test("uses the UIScene life cycle", () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ]);
    expect(readProjectFile("ios/Slipline/AppDelegate.swift")).toContain(
      "ExpoReactNativeFactoryProvider",
    );
  });

  test("has the build number", () => {
    expect(infoPlist.CFBundleVersion).toBe("42");
  });
});

describe("Android", () => {
  const DATABASE_ONLY = { include: [{ $: { domain: "file", path: "SQLite" } }] };

  const readRules = (attributeName) =>
    readAndroidXml(`res/${application.$[attributeName].replace("@", "")}.xml`);

  test("current versions get only radio, network and vibration permissions", () => {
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

  test.each(["fontScale", "density", "locale", "layoutDirection", "uiMode"])(
    "a change of %s does not recreate the activity",
    (name) => {
      expect(application.activity[0].$["android:configChanges"].split("|")).toContain(name);
    },
  );

  test("backup is enabled", () => {
    expect(application.$["android:allowBackup"]).toBe("true");
  });

  test("up to Android 11, a backup holds only the database", async () => {
    expect(await readRules("android:fullBackupContent")).toEqual({
      "full-backup-content": DATABASE_ONLY,
    });
  });

  test("from Android 12, a backup and a transfer hold only the database", async () => {
    expect(await readRules("android:dataExtractionRules")).toEqual({
      "data-extraction-rules": {
        "cloud-backup": [DATABASE_ONLY],
        "device-transfer": [DATABASE_ONLY],
      },
    });
  });

  test("has the build number", () => {
    expect(readProjectFile("android/app/build.gradle")).toMatch(/versionCode 42$/m);
  });

  test("the last signing setting of the release build type is the upload key", () => {
    const matches = readProjectFile("android/app/build.gradle").matchAll(
      /release \{[^}]*signingConfig (\S+)/g,
    );

    expect([...matches].at(-1)[1]).toBe("signingConfigs.upload");
  });
});

test.each([
  ["", "SLIPLINE_RELEASE requires SLIPLINE_BUILD_NUMBER"],
  ["1.2", 'SLIPLINE_BUILD_NUMBER="1.2" is not an integer'],
  ["2100000001", 'SLIPLINE_BUILD_NUMBER="2100000001" is not an integer'],
])("a release with the build number '%s' is refused", (buildNumber, expectedMessage) => {
  const settings = { ...RELEASE_SETTINGS, SLIPLINE_BUILD_NUMBER: buildNumber };

  expect(() => runNode(["app.config.js"], settings)).toThrow(expectedMessage);
});
