import { Platform } from "react-native";
import { BleErrorCode, State } from "react-native-ble-plx";
import { CodedError } from "../utils/CodedError";
import { ANDROID_12_API_LEVEL, requestAndroidPermissions } from "./androidPermissions";

const TRANSIENT_STATES = [State.Unknown, State.Resetting];

const ERROR_CODES_BY_STATE = {
  [State.PoweredOff]: "bluetoothOff",
  [State.Unauthorized]: "bluetoothDenied",
  [State.Unsupported]: "bluetoothUnsupported",
};

const ERROR_CODES_BY_BLE_CODE = {
  [BleErrorCode.BluetoothPoweredOff]: "bluetoothOff",
  [BleErrorCode.BluetoothUnauthorized]: "bluetoothDenied",
  [BleErrorCode.BluetoothUnsupported]: "bluetoothUnsupported",
  [BleErrorCode.LocationServicesDisabled]: "locationOff",
};

export const convertBleError = (error, defaultCode) =>
  new CodedError(
    ERROR_CODES_BY_BLE_CODE[error.errorCode] ?? defaultCode,
    `Bluetooth failed with errorCode=${error.errorCode}`,
  );

/** Calls state() separately, because onStateChange(listener, true) leaves a rejection unhandled. */
const waitForStableState = (manager) => {
  let subscription;
  return new Promise((resolve, reject) => {
    const handleState = (state) => {
      if (!TRANSIENT_STATES.includes(state)) resolve(state);
    };
    subscription = manager.onStateChange(handleState);
    manager.state().then(handleState, reject);
  }).finally(() => subscription.remove());
};

/** Resolves when scanning is possible. On Android, state() does not report a denied permission. */
export const requestBleAccess = async (manager) => {
  if (Platform.OS === "android") {
    const permissionNames =
      Platform.Version >= ANDROID_12_API_LEVEL
        ? ["BLUETOOTH_SCAN", "BLUETOOTH_CONNECT"]
        : ["ACCESS_FINE_LOCATION"];
    if (!(await requestAndroidPermissions(permissionNames))) {
      throw new CodedError("bluetoothDenied", `Denied permissions=${permissionNames}`);
    }
  }
  const state = await waitForStableState(manager);
  if (state !== State.PoweredOn)
    throw new CodedError(ERROR_CODES_BY_STATE[state], `Bluetooth state=${state}`);
};
