import { PermissionsAndroid } from "react-native";

export const ANDROID_12_API_LEVEL = 31;
export const ANDROID_13_API_LEVEL = 33;

/** Prompts for the named PermissionsAndroid.PERMISSIONS and resolves to whether all are granted. */
export const requestAndroidPermissions = async (permissionNames) => {
  const results = await PermissionsAndroid.requestMultiple(
    permissionNames.map((name) => PermissionsAndroid.PERMISSIONS[name]),
  );
  return Object.values(results).every((result) => result === PermissionsAndroid.RESULTS.GRANTED);
};
