import { execFileSync } from "node:child_process";
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join, resolve } from "node:path";

const SWIFT_PATH =
  "expo-nearby-connections/nitrogen/generated/ios/swift/HybridNearbyConnectionsSpec_cxx.swift";
const GRADLE_PATH = "expo-nearby-connections/android/build.gradle";

let projectDirectory;

const readPackageFile = (path) =>
  readFileSync(join(projectDirectory, "node_modules", path), "utf8");

const writePackageFile = (path, text) => {
  const filePath = join(projectDirectory, "node_modules", path);
  mkdirSync(dirname(filePath), { recursive: true });
  writeFileSync(filePath, text);
};

const runPatch = () =>
  execFileSync(process.execPath, [resolve("scripts/patchNearbyConnections.mjs")], {
    cwd: projectDirectory,
    stdio: "pipe",
  });

beforeEach(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), "slipline-patch-"));
  writePackageFile(SWIFT_PATH, "if Bool(fromCxx: cachedCxxPart) {");
  writePackageFile(GRADLE_PATH, "apply from: './fix-prefab.gradle'");
  writePackageFile("react-native-nitro-modules/android/fix-prefab.gradle", "// Nitro's script");
});

afterEach(() => rmSync(projectDirectory, { recursive: true }));

test("both patches are in place after a repeated run", () => {
  runPatch();
  runPatch();

  expect(readPackageFile(SWIFT_PATH)).toBe("if cachedCxxPart.use_count() > 0 {");
  expect(readPackageFile("expo-nearby-connections/android/fix-prefab.gradle")).toBe(
    "// Nitro's script",
  );
});

test.each([SWIFT_PATH, GRADLE_PATH])("the install fails when %s has changed", (path) => {
  writePackageFile(path, "// Another version");

  expect(runPatch).toThrow(`${path} does not contain`);
});
