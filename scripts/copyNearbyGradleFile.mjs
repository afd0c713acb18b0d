// expo-nearby-connections 1.1.0 applies android/fix-prefab.gradle but does not publish it, which
// fails the Android build. react-native-nitro-modules ships the same script.
import { copyFileSync } from "node:fs";

copyFileSync(
  "node_modules/react-native-nitro-modules/android/fix-prefab.gradle",
  "node_modules/expo-nearby-connections/android/fix-prefab.gradle",
);
