import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createRouteMap } from "../../../src/adapters/routeMap";
import { buildRoute } from "../../../src/components/charts/routeGeometry";
import { AppearanceProvider } from "../../../src/contexts/AppearanceContext";
import { buildSpeedRunSamples } from "../../fixtures/samples";

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Polyline: "Polyline",
}));

const route = buildRoute(buildSpeedRunSamples(), ["#0000ff", "#ff0000"]);

/** Returns the mock that receives onTilesFailed. */
const renderMap = (platform) => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, "OS", platform);
  const { RouteMapView } = createRouteMap({ hasAndroidMapKey: true });
  const handleTilesFailed = jest.fn();
  render(
    <RouteMapView route={route} fastestLabel="113.8 mph" onTilesFailed={handleTilesFailed} />,
    { wrapper: AppearanceProvider },
  );
  return handleTilesFailed;
};

afterEach(() => jest.restoreAllMocks());

test("Android has no map without a key", () => {
  jest.replaceProperty(Platform, "OS", "android");

  expect(createRouteMap({ hasAndroidMapKey: false }).isSupported).toBe(false);
});

test.each([
  ["android", 1],
  ["ios", 0],
])("on %s, a missing onMapLoaded reports %i tile failures", (platform, expectedCount) => {
  const handleTilesFailed = renderMap(platform);

  jest.advanceTimersByTime(10_000);

  expect(handleTilesFailed).toHaveBeenCalledTimes(expectedCount);
});

test("tiles that load on Android report no failure", () => {
  const handleTilesFailed = renderMap("android");

  fireEvent(screen.root, "mapLoaded");
  jest.advanceTimersByTime(10_000);

  expect(handleTilesFailed).not.toHaveBeenCalled();
});
