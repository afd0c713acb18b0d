import { waitForDelay } from "../../../src/utils/async";
import { concatenateBytes } from "../../../src/utils/bytes";
import { CodedError } from "../../../src/utils/CodedError";
import { createEmitter } from "../../../src/utils/emitter";

const MAX_NOTIFICATION_LENGTH = 244;
const CONNECT_DURATION_MS = 300;
const ADVERTISING_INTERVAL_MS = 500;

/** The byte transport of LoggerLink over simulated devices, with latency and fragmentation. */
export const createSimulatedRadio = ({
  raceBoxes,
  clock,
  getRandom,
  minLatencyMs = 15,
  maxLatencyMs = 45,
}) => {
  const accessChanges = createEmitter();
  let accessErrorCode = null;
  let activeLink = null;

  const findRaceBox = (deviceId) => raceBoxes.find((raceBox) => raceBox.id === deviceId);

  const requestAccess = async () => {
    if (accessErrorCode)
      throw new CodedError(accessErrorCode, `Simulated access error code=${accessErrorCode}`);
  };

  const createLink = ({ onBytes, onDisconnect }) => {
    /** Each timeout delivers the oldest entry, so the order holds whatever the latencies. */
    const pendingBytes = [];

    const deliverNotifications = (bytes) => {
      for (let index = 0; index < bytes.length && activeLink === link;) {
        const length = 1 + Math.floor(getRandom() * MAX_NOTIFICATION_LENGTH);
        onBytes(bytes.slice(index, index + length));
        index += length;
      }
    };

    const link = {
      sendPackets: (packets) => {
        pendingBytes.push(concatenateBytes(packets));
        const latencyMs = minLatencyMs + getRandom() * (maxLatencyMs - minLatencyMs);
        link.lastDeliveryMs = Math.max(
          link.lastDeliveryMs ?? -Infinity,
          clock.getMonotonicMs() + latencyMs,
        );
        clock.scheduleTimeout(
          () => deliverNotifications(pendingBytes.shift()),
          link.lastDeliveryMs - clock.getMonotonicMs(),
        );
      },
      dropLink: () => {
        // The link ends in the middle of a packet.
        deliverNotifications(pendingBytes[0]?.slice(0, 7) ?? []);
        activeLink = null;
        clock.scheduleTimeout(onDisconnect, maxLatencyMs);
      },
    };
    return link;
  };

  const startScan = (onDevice) => {
    let cancelTimeout;
    const advertiseDevices = () => {
      raceBoxes
        .filter((raceBox) => raceBox.isReachable())
        .forEach(({ id, name, rssi }) => onDevice({ id, name, rssi }));
      cancelTimeout = clock.scheduleTimeout(advertiseDevices, ADVERTISING_INTERVAL_MS);
    };
    cancelTimeout = clock.scheduleTimeout(advertiseDevices, ADVERTISING_INTERVAL_MS);
    return () => cancelTimeout();
  };

  const connect = async (deviceId, listeners) => {
    await requestAccess();
    await waitForDelay(clock, CONNECT_DURATION_MS);
    const raceBox = findRaceBox(deviceId);
    if (!raceBox?.isReachable() || raceBox.faults.isRefusingConnections) {
      throw new CodedError(
        "connectionRefused",
        `deviceId=${deviceId} did not accept the connection`,
      );
    }
    activeLink = createLink(listeners);
    raceBox.attachLink(activeLink);
  };

  return {
    requestAccess,
    onAccessChange: accessChanges.subscribe,
    startScan,
    connect,
    disconnect: async (deviceId) => {
      activeLink = null;
      findRaceBox(deviceId)?.detachLink();
    },
    readDeviceInformation: async (deviceId) => findRaceBox(deviceId).deviceInformation,
    writeBytes: async (deviceId, bytes) => {
      await waitForDelay(clock, minLatencyMs);
      findRaceBox(deviceId).receiveBytes(bytes);
    },
    /** `code` is "bluetoothOff", "bluetoothDenied", or null to restore access. */
    setAccessError: (code) => {
      accessErrorCode = code;
      if (code) raceBoxes.forEach((raceBox) => raceBox.dropLink());
      accessChanges.emit();
    },
  };
};
