import { PermissionsAndroid, Platform } from "react-native";
import { createBleTransport } from "../../../src/adapters/bleTransport";
import { createLoggerLink } from "../../../src/services/logger/loggerLink";
import { createFakeBleManager } from "../../fakes/fakeBleManager";
import { createSimulatedRaceBox } from "../../fakes/raceBox/simulatedRaceBox";
import { createVirtualClock } from "../../fakes/virtualClock";
import { buildPassSamples } from "../../fixtures/samples";

const createLink = (bluetoothState) => {
  const clock = createVirtualClock();
  const raceBox = createSimulatedRaceBox({ clock });
  const manager = createFakeBleManager(raceBox, bluetoothState);
  return {
    clock,
    raceBox,
    manager,
    link: createLoggerLink({ transport: createBleTransport(() => manager), clock }),
  };
};

const simulateAndroid = (apiLevel, result) => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  return jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockResolvedValue({ permission: result });
};

afterEach(() => jest.restoreAllMocks());

test("a scan reports only loggers, by their local name", () => {
  const handleLogger = jest.fn();

  createLink().link.startScan(handleLogger, jest.fn());

  expect(handleLogger.mock.calls).toMatchObject([
    [{ name: "RaceBox Micro 3242704821", rssi: -52 }],
  ]);
});

test("notifications are subscribed before a download, so its first records arrive", async () => {
  const { link, raceBox, clock } = createLink();
  raceBox.memory.storeRecording(buildPassSamples().slice(0, 50));
  await link.connect(raceBox.id);

  const { recordings } = await clock.waitForResult(link.downloadRecordings(() => {}));

  expect(recordings[0]).toHaveLength(50);
});

test("a disconnection with a null error is reported once", async () => {
  const { link, raceBox } = createLink();
  const handleDisconnect = jest.fn();
  link.onDisconnect(handleDisconnect);
  await link.connect(raceBox.id);

  raceBox.dropLink();

  expect(handleDisconnect).toHaveBeenCalledTimes(1);
});

test.each([
  ["Unauthorized", "bluetoothDenied"],
  ["PoweredOff", "bluetoothOff"],
])("iOS waits through Unknown, then reports %s as %s", async (state, code) => {
  jest.replaceProperty(Platform, "OS", "ios");
  const { link, manager } = createLink("Unknown");

  const access = link.requestAccess();
  manager.emitState(state);

  await expect(access).rejects.toMatchObject({ code });
});

test.each([
  [30, ["android.permission.ACCESS_FINE_LOCATION"]],
  [31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
])("Android API level %i requests %j", async (apiLevel, expectedPermissions) => {
  const requestMultiple = simulateAndroid(apiLevel, "granted");

  await createLink().link.requestAccess();

  expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

test("a denied Android permission is reported although Bluetooth is on", async () => {
  simulateAndroid(34, "never_ask_again");

  await expect(createLink().link.requestAccess()).rejects.toMatchObject({
    code: "bluetoothDenied",
  });
});
