import { Platform } from "react-native";
import { CodedError } from "../utils/CodedError";
import { createEmitter } from "../utils/emitter";
import {
  ANDROID_12_API_LEVEL,
  ANDROID_13_API_LEVEL,
  requestAndroidPermissions,
} from "./androidPermissions";

/** MCPeerID raises an exception for a longer UTF-8 name. */
const MAX_NAME_BYTE_COUNT = 63;

const LOCATION_PERMISSIONS = ["ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION"];
const BLUETOOTH_PERMISSIONS = ["BLUETOOTH_SCAN", "BLUETOOTH_CONNECT", "BLUETOOTH_ADVERTISE"];

const listAndroidPermissions = (apiLevel) => {
  if (apiLevel >= ANDROID_13_API_LEVEL) return [...BLUETOOTH_PERMISSIONS, "NEARBY_WIFI_DEVICES"];
  if (apiLevel >= ANDROID_12_API_LEVEL) return [...BLUETOOTH_PERMISSIONS, ...LOCATION_PERMISSIONS];
  return LOCATION_PERMISSIONS;
};

const requestAndroidAccess = async (library) => {
  if (!(await library.isPlayServicesAvailable()))
    throw new CodedError("nearbyUnsupported", "Google Play services is unavailable");
  const permissionNames = listAndroidPermissions(Platform.Version);
  if (!(await requestAndroidPermissions(permissionNames)))
    throw new CodedError("nearbyDenied", `Denied permissions=${permissionNames}`);
};

const truncateName = (name) =>
  name.slice(0, new TextEncoder().encodeInto(name, new Uint8Array(MAX_NAME_BYTE_COUNT)).read);

/**
 * The transport of PeerLink. `loadLibrary` returns expo-nearby-connections; it is called on first
 * use, because importing the library creates its native object.
 */
export const createNearbyTransport = (loadLibrary) => {
  const events = createEmitter();
  let library = null;

  const getLibrary = () => {
    if (library) return library;
    library = loadLibrary();
    Object.entries({
      peerFound: library.onPeerFound,
      peerLost: library.onPeerLost,
      invitation: library.onInvitationReceived,
      connected: library.onConnected,
      disconnected: library.onDisconnected,
      text: library.onTextReceived,
    }).forEach(([type, subscribe]) => subscribe((event) => events.emit({ ...event, type })));
    return library;
  };

  const startSearch = async (methodName, name) => {
    try {
      if (Platform.OS === "android") await requestAndroidAccess(getLibrary());
      await getLibrary()[methodName](truncateName(name), getLibrary().Strategy.P2P_POINT_TO_POINT);
    } catch (error) {
      if (error instanceof CodedError) throw error;
      throw new CodedError("searchFailed", `${methodName} failed: ${error.message}`);
    }
  };

  return {
    /** Events are { type, peerId }, with `name` or `text` where the library reports one. */
    onEvent: events.subscribe,
    startAdvertising: (name) => startSearch("startAdvertise", name),
    startDiscovery: (name) => startSearch("startDiscovery", name),
    stopSearch: async () => {
      await getLibrary().stopAdvertise();
      await getLibrary().stopDiscovery();
    },
    requestConnection: (peerId) => getLibrary().requestConnection(peerId),
    acceptConnection: (peerId) => getLibrary().acceptConnection(peerId),
    rejectConnection: (peerId) => getLibrary().rejectConnection(peerId),
    /** Without a peerId, the library also cancels pending invitations. */
    disconnect: () => getLibrary().disconnect(),
    sendText: (peerId, text) => getLibrary().sendText(peerId, text),
  };
};
