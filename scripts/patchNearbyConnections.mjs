// Corrects two faults of the published expo-nearby-connections 1.1.0. Safe to run repeatedly.
import { copyFileSync, existsSync, readFileSync, writeFileSync } from "node:fs";

const PACKAGE_DIRECTORY = "node_modules/expo-nearby-connections";

const createMismatchError = (path, expectedText) =>
  new Error(
    `${path} does not contain "${expectedText}". If this version of expo-nearby-connections no ` +
      "longer needs the patch, remove it from scripts/patchNearbyConnections.mjs.",
  );

const readSource = (path) => (existsSync(path) ? readFileSync(path, "utf8") : "");

/** The Android build applies a script that is not published. Nitro ships the same script. */
const addPrefabScript = () => {
  const path = `${PACKAGE_DIRECTORY}/android/build.gradle`;
  const applyStatement = "apply from: './fix-prefab.gradle'";
  if (!readSource(path).includes(applyStatement)) throw createMismatchError(path, applyStatement);
  copyFileSync(
    "node_modules/react-native-nitro-modules/android/fix-prefab.gradle",
    `${PACKAGE_DIRECTORY}/android/fix-prefab.gradle`,
  );
};

/** Xcode rejects the generated conversion. The replacement is what Nitrogen 0.37.2 generates. */
const replaceSwiftConversion = () => {
  const path = `${PACKAGE_DIRECTORY}/nitrogen/generated/ios/swift/HybridNearbyConnectionsSpec_cxx.swift`;
  const original = "Bool(fromCxx: cachedCxxPart)";
  const replacement = "cachedCxxPart.use_count() > 0";
  const source = readSource(path);
  if (source.includes(replacement)) return;
  if (!source.includes(original)) throw createMismatchError(path, original);
  writeFileSync(path, source.replace(original, replacement));
};

addPrefabScript();
replaceSwiftConversion();
