import { getNetworkStateAsync } from "expo-network";
import { memo, useEffect, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";
import { computeRouteBounds } from "../components/charts/routeGeometry";
import { useAppearance } from "../contexts/AppearanceContext";

const TILE_TIMEOUT_MS = 6000;
const REGION_MARGIN_FACTOR = 1.7;
const MIN_REGION_DEGREES = 0.0006;

const convertToCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

const computeRegion = (points) => {
  const { center, latSpan, lonSpan } = computeRouteBounds(points);
  return {
    ...convertToCoordinate(center),
    latitudeDelta: Math.max(latSpan * REGION_MARGIN_FACTOR, MIN_REGION_DEGREES),
    longitudeDelta: Math.max(lonSpan * REGION_MARGIN_FACTOR, MIN_REGION_DEGREES),
  };
};

const RouteLines = memo(function RouteLines({ segments }) {
  return segments.map(({ color, points }, index) => (
    <Polyline
      key={index}
      coordinates={points.map(convertToCoordinate)}
      strokeColor={color}
      strokeWidth={6}
    />
  ));
});

const RouteMapView = ({ route, cursorPoint, fastestLabel, onTilesFailed }) => {
  const { colors, scheme } = useAppearance();
  const [initialRegion] = useState(() => computeRegion(route.points));
  // Only Google Maps reports that its tiles loaded, and neither map reports that they failed.
  const [isAwaitingTiles, setIsAwaitingTiles] = useState(Platform.OS === "android");

  useEffect(() => {
    if (!isAwaitingTiles) return undefined;
    const timeoutId = setTimeout(onTilesFailed, TILE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isAwaitingTiles, onTilesFailed]);

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={scheme}
      // Dragging scrolls the timeslip around the map.
      scrollEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={() => setIsAwaitingTiles(false)}
    >
      <RouteLines segments={route.segments} />
      {cursorPoint && (
        <Marker coordinate={convertToCoordinate(cursorPoint)} pinColor={colors.blue} />
      )}
      <Marker
        coordinate={convertToCoordinate(route.fastestPoint)}
        title={fastestLabel}
        pinColor={colors.red}
        zIndex={1}
      />
    </MapView>
  );
};

export const createRouteMap = ({ hasAndroidMapKey }) => ({
  // Mounting MapView on Android without a key crashes natively.
  isSupported: Platform.OS === "ios" || hasAndroidMapKey,
  checkConnectivity: async () => (await getNetworkStateAsync()).isInternetReachable === true,
  RouteMapView,
});
