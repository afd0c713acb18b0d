import { PermissionsAndroid, Platform } from "react-native";
import { createNearbyTransport } from "../../../src/adapters/nearbyTransport";

const METHOD_NAMES = [
  ...["startAdvertise", "stopAdvertise", "startDiscovery", "stopDiscovery", "sendText"],
  ...["requestConnection", "acceptConnection", "rejectConnection", "disconnect"],
];
const LISTENER_NAMES_BY_TYPE = {
  peerFound: "onPeerFound",
  peerLost: "onPeerLost",
  invitation: "onInvitationReceived",
  connected: "onConnected",
  disconnected: "onDisconnected",
  text: "onTextReceived",
};

const createTransport = ({ platform = "android", apiLevel = 36, permission = "granted" } = {}) => {
  jest.replaceProperty(Platform, "OS", platform);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  const requestMultiple = jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockImplementation(async (names) =>
      Object.fromEntries(names.map((name) => [name, permission])),
    );

  const functionNames = [...METHOD_NAMES, ...Object.values(LISTENER_NAMES_BY_TYPE)];
  const library = {
    ...Object.fromEntries(functionNames.map((name) => [name, jest.fn()])),
    isPlayServicesAvailable: jest.fn(async () => true),
    Strategy: { P2P_POINT_TO_POINT: 3 },
  };
  const loadLibrary = jest.fn(() => library);
  return { transport: createNearbyTransport(loadLibrary), library, loadLibrary, requestMultiple };
};

afterEach(() => jest.restoreAllMocks());

test("does not load the library before a search", () => {
  const { transport, loadLibrary } = createTransport();

  transport.onEvent(jest.fn());

  expect(loadLibrary).not.toHaveBeenCalled();
});

test.each([
  [30, "ACCESS_COARSE_LOCATION ACCESS_FINE_LOCATION"],
  [
    32,
    "BLUETOOTH_SCAN BLUETOOTH_CONNECT BLUETOOTH_ADVERTISE ACCESS_COARSE_LOCATION ACCESS_FINE_LOCATION",
  ],
  [33, "BLUETOOTH_SCAN BLUETOOTH_CONNECT BLUETOOTH_ADVERTISE NEARBY_WIFI_DEVICES"],
])("at Android API level %i requests %s", async (apiLevel, expectedNames) => {
  const { transport, requestMultiple } = createTransport({ apiLevel });

  await transport.startDiscovery("Alex");

  expect(requestMultiple).toHaveBeenCalledWith(
    expectedNames.split(" ").map((name) => `android.permission.${name}`),
  );
});

test("rejects with nearbyDenied when a permission is refused", async () => {
  const { transport } = createTransport({ permission: "never_ask_again" });

  await expect(transport.startAdvertising("Alex")).rejects.toMatchObject({ code: "nearbyDenied" });
});

test("rejects with nearbyUnsupported without Google Play services", async () => {
  const { transport, library } = createTransport();
  library.isPlayServicesAvailable.mockResolvedValue(false);

  await expect(transport.startDiscovery("Alex")).rejects.toMatchObject({
    code: "nearbyUnsupported",
  });
});

test("rejects with searchFailed when the library cannot start", async () => {
  const { transport, library } = createTransport();
  library.startDiscovery.mockRejectedValue(new Error("8007: STATUS_RADIO_ERROR"));

  await expect(transport.startDiscovery("Alex")).rejects.toMatchObject({ code: "searchFailed" });
});

test("truncates a name to 63 UTF-8 bytes, between characters", async () => {
  const { transport, library } = createTransport({ platform: "ios" });

  await transport.startAdvertising("🏁".repeat(20));

  expect(library.startAdvertise).toHaveBeenCalledWith("🏁".repeat(15), 3);
});

test.each(Object.entries(LISTENER_NAMES_BY_TYPE))("emits %s for %s", async (type, listenerName) => {
  const { transport, library } = createTransport();
  const listener = jest.fn();
  transport.onEvent(listener);
  await transport.startDiscovery("Alex");

  const [emitEvent] = library[listenerName].mock.lastCall;
  emitEvent({ peerId: "AB12" });

  expect(listener.mock.calls).toEqual([[{ type, peerId: "AB12" }]]);
});
