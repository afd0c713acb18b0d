import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card";
import { buildRoute } from "../../components/charts/routeGeometry";
import { RouteTrace } from "../../components/charts/RouteTrace";
import { SegmentedControl } from "../../components/SegmentedControl";
import { FLOATING_SHADOW, RADII, SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useRouteMap } from "../../hooks/useRouteMap";
import { hasPosition } from "../../services/timing/distance";

const VIEW_OPTIONS = [
  { value: "map", label: "Map" },
  { value: "trace", label: "Trace" },
];

/** Absent when the log has no positions. */
export const RouteCard = ({ trace, cursorPoint, fastestLabel }) => {
  const { colors } = useAppearance();
  const { isSupported, RouteMapView, view, selectView, handleTilesFailed } = useRouteMap();
  const route = useMemo(
    () => buildRoute(trace, [colors.blue, colors.green, colors.orange, colors.red]),
    [colors, trace],
  );

  if (!route) return null;

  const routeProps = {
    route,
    fastestLabel,
    cursorPoint: hasPosition(cursorPoint) ? cursorPoint : null,
  };
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={`Route ${view}, from blue where slow to red at the fastest point, ${fastestLabel}.`}
        style={StyleSheet.absoluteFill}
      >
        {view === "map" ? (
          <RouteMapView {...routeProps} onTilesFailed={handleTilesFailed} />
        ) : (
          <RouteTrace {...routeProps} />
        )}
      </View>
      {isSupported && (
        <View style={styles.control}>
          <SegmentedControl
            label="Route view"
            options={VIEW_OPTIONS}
            value={view}
            onChange={selectView}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { height: 270, overflow: "hidden" },
  control: {
    position: "absolute",
    left: SPACING.md,
    bottom: SPACING.md,
    borderRadius: RADII.chip,
    boxShadow: FLOATING_SHADOW,
  },
});
