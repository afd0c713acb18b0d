import { fromByteArray, toByteArray } from "base64-js";
import { createEmitter } from "../../src/utils/emitter";

const OPERATION_CANCELLED = 2;
const DEVICE_NOT_CONNECTED = 205;

const INFORMATION_KEYS = { "2a24": "model", "2a25": "serialNumber", "2a26": "firmware" };

/** react-native-ble-plx 3.5.1's BleManager over one simulated RaceBox. */
export const createFakeBleManager = (raceBox, initialState = "PoweredOn") => {
  const stateChanges = createEmitter();
  const disconnections = createEmitter();
  let isConnected = false;

  const dropLink = () => {
    isConnected = false;
    disconnections.emit(null);
  };

  return {
    emitState: stateChanges.emit,
    state: async () => initialState,
    onStateChange: (listener) => ({ remove: stateChanges.subscribe(listener) }),
    startDeviceScan: async (serviceUuids, options, listener) => {
      listener(null, { id: "speaker", name: null, localName: null, rssi: -40 });
      listener(null, { id: raceBox.id, name: null, localName: raceBox.name, rssi: raceBox.rssi });
    },
    stopDeviceScan: async () => {},
    connectToDevice: async () => {
      isConnected = true;
    },
    discoverAllServicesAndCharacteristicsForDevice: async () => {},
    requestConnectionPriorityForDevice: async () => {},
    cancelDeviceConnection: async () => {
      if (!isConnected)
        throw Object.assign(new Error("Device is not connected"), {
          errorCode: DEVICE_NOT_CONNECTED,
        });
      dropLink();
    },
    onDeviceDisconnected: (deviceId, listener) => ({ remove: disconnections.subscribe(listener) }),
    /** Whatever the device sends before this subscription is lost. */
    monitorCharacteristicForDevice: (deviceId, serviceUuid, characteristicUuid, listener) => {
      raceBox.attachLink({
        sendPackets: (packets) =>
          packets.forEach((packet) => listener(null, { value: fromByteArray(packet) })),
        dropLink,
      });
      return { remove: () => listener({ errorCode: OPERATION_CANCELLED }, null) };
    },
    readCharacteristicForDevice: async (deviceId, serviceUuid, characteristicUuid) => ({
      value: btoa(raceBox.deviceInformation[INFORMATION_KEYS[characteristicUuid.slice(4, 8)]]),
    }),
    writeCharacteristicWithResponseForDevice: async (
      deviceId,
      serviceUuid,
      characteristicUuid,
      value,
    ) => {
      raceBox.receiveBytes(toByteArray(value));
    },
  };
};
