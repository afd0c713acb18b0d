import { fromByteArray, toByteArray } from "base64-js";
import { Platform } from "react-native";
import { BleErrorCode, ConnectionPriority, fullUUID, ScanMode } from "react-native-ble-plx";
import { ignoreError } from "../utils/async";
import { convertBleError, requestBleAccess } from "./bleAccess";

const UART_SERVICE = "6e400001-b5a3-f393-e0a9-e50e24dcca9e";
const COMMAND_CHARACTERISTIC = "6e400002-b5a3-f393-e0a9-e50e24dcca9e";
const NOTIFICATION_CHARACTERISTIC = "6e400003-b5a3-f393-e0a9-e50e24dcca9e";
const DEVICE_INFORMATION_SERVICE = fullUUID("180a");
const MODEL_CHARACTERISTIC = fullUUID("2a24");
const SERIAL_CHARACTERISTIC = fullUUID("2a25");
const FIRMWARE_CHARACTERISTIC = fullUUID("2a26");

const CONNECT_OPTIONS = { timeout: 10_000, requestMTU: 517 };
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

/** The byte transport of LoggerLink. The manager is created on first use, which prompts on iOS. */
export const createBleTransport = (createManager) => {
  let manager = null;
  let subscriptions = [];

  const getManager = () => (manager ??= createManager());

  /** Unfiltered, because the packet that advertises the service may not carry the name. */
  const startScan = (onDevice, onError) => {
    const handleError = (error) => onError(convertBleError(error, "scanFailed"));
    getManager()
      .startDeviceScan(null, SCAN_OPTIONS, (error, device) => {
        if (error) handleError(error);
        else onDevice({ id: device.id, name: device.localName ?? device.name, rssi: device.rssi });
      })
      .catch(handleError);
    return () => getManager().stopDeviceScan().catch(handleError);
  };

  const connect = async (deviceId, { onBytes, onDisconnect }) => {
    try {
      await getManager().connectToDevice(deviceId, CONNECT_OPTIONS);
      await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
      if (Platform.OS === "android")
        await manager.requestConnectionPriorityForDevice(deviceId, ConnectionPriority.High);
    } catch (error) {
      throw convertBleError(error, "connectionRefused");
    }
    subscriptions = [
      manager.onDeviceDisconnected(deviceId, () => onDisconnect()),
      manager.monitorCharacteristicForDevice(
        deviceId,
        UART_SERVICE,
        NOTIFICATION_CHARACTERISTIC,
        (error, characteristic) => {
          if (!error) onBytes(toByteArray(characteristic.value ?? ""));
          else if (error.errorCode !== BleErrorCode.OperationCancelled) onDisconnect();
        },
      ),
    ];
  };

  /** Also aborts a pending connection. */
  const disconnect = async (deviceId) => {
    subscriptions.forEach((subscription) => subscription.remove());
    subscriptions = [];
    // The call rejects when the device is already disconnected, which is the required result.
    await getManager().cancelDeviceConnection(deviceId).catch(ignoreError);
  };

  const readText = async (deviceId, characteristic) => {
    const { value } = await manager
      .readCharacteristicForDevice(deviceId, DEVICE_INFORMATION_SERVICE, characteristic)
      .catch((error) => {
        throw convertBleError(error, "loggerDisconnected");
      });
    return atob(value);
  };

  return {
    requestAccess: () => requestBleAccess(getManager()),
    onAccessChange: (listener) => {
      const subscription = getManager().onStateChange(() => listener());
      return () => subscription.remove();
    },
    startScan,
    connect,
    disconnect,
    readDeviceInformation: async (deviceId) => ({
      model: await readText(deviceId, MODEL_CHARACTERISTIC),
      serialNumber: await readText(deviceId, SERIAL_CHARACTERISTIC),
      firmware: await readText(deviceId, FIRMWARE_CHARACTERISTIC),
    }),
    /** The longest command is 20 bytes, which fits the smallest MTU. */
    writeBytes: (deviceId, bytes) =>
      manager.writeCharacteristicWithResponseForDevice(
        deviceId,
        UART_SERVICE,
        COMMAND_CHARACTERISTIC,
        fromByteArray(bytes),
      ),
  };
};
