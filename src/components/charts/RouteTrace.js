import { range, tickStep } from "d3-array";
import { line } from "d3-shape";
import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path, Rect, Text } from "react-native-svg";
import { FONT_FAMILIES } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { clampValue } from "../../utils/interpolation";
import { createRouteProjection } from "./routeGeometry";

const GRID_SPACING = 44;
/** The top and bottom leave room for the speed label, the scale bar and floating controls. */
const PADDING = { side: 30, top: 58, bottom: 66 };
const LABEL = { width: 100, height: 28, offsetY: 46 };
const SCALE_BAR_TARGET_WIDTH = 56;

const ScaleBar = ({ metresPerPixel, right, y }) => {
  const { colors, units } = useAppearance();
  const unitsPerPixel = units.convertLength(metresPerPixel);
  const length = tickStep(0, SCALE_BAR_TARGET_WIDTH * unitsPerPixel, 1);
  return (
    <>
      <Line
        x1={right - length / unitsPerPixel}
        x2={right}
        y1={y}
        y2={y}
        stroke={colors.secondaryText}
        strokeWidth={2}
      />
      <Text
        x={right}
        y={y - 7}
        fill={colors.secondaryText}
        fontFamily={FONT_FAMILIES.regular}
        fontSize={12}
        textAnchor="end"
      >{`${length} ${units.lengthLabel}`}</Text>
    </>
  );
};

/** Memoized, so that moving the cursor rebuilds no path. */
const RoutePlot = memo(function RoutePlot({
  route,
  projection: { projectPoint, metresPerPixel },
  fastestLabel,
  width,
  height,
}) {
  const { colors } = useAppearance();
  const [startX, startY] = projectPoint(route.points[0]);
  const [fastestX, fastestY] = projectPoint(route.fastestPoint);
  const labelX = clampValue(fastestX, LABEL.width / 2 + 8, width - LABEL.width / 2 - 8);
  const gridPath = [
    ...range(GRID_SPACING, width, GRID_SPACING).map((x) => `M${x} 0V${height}`),
    ...range(GRID_SPACING, height, GRID_SPACING).map((y) => `M0 ${y}H${width}`),
  ].join("");

  return (
    <Svg width={width} height={height} style={styles.layer}>
      <Path d={gridPath} stroke={colors.control} />
      {route.segments.map(({ color, points }, index) => (
        <Path
          key={index}
          d={line()(points.map(projectPoint))}
          fill="none"
          stroke={color}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      <Circle cx={startX} cy={startY} r={7} fill={colors.text} />
      <Circle
        cx={fastestX}
        cy={fastestY}
        r={7}
        fill={colors.red}
        stroke={colors.onFilled}
        strokeWidth={2.5}
      />
      <Rect
        x={labelX - LABEL.width / 2}
        y={fastestY - LABEL.offsetY}
        width={LABEL.width}
        height={LABEL.height}
        rx={10}
        fill={colors.background}
      />
      <Text
        x={labelX}
        y={fastestY - LABEL.offsetY + 19}
        fill={colors.text}
        fontFamily={FONT_FAMILIES.bold}
        fontSize={14}
        textAnchor="middle"
      >
        {fastestLabel}
      </Text>
      <ScaleBar metresPerPixel={metresPerPixel} right={width - 16} y={height - 18} />
    </Svg>
  );
});

/** The route on a plain background. It needs no map tiles. */
export const RouteTrace = ({ route, cursorPoint, fastestLabel }) => {
  const { colors } = useAppearance();
  const { width, height, handleLayout } = useLayoutSize({ width: 288, height: 260 });
  const projection = useMemo(
    () =>
      createRouteProjection(route.points, {
        left: PADDING.side,
        top: PADDING.top,
        width: width - 2 * PADDING.side,
        height: height - PADDING.top - PADDING.bottom,
      }),
    [height, route, width],
  );
  const cursor = cursorPoint && projection.projectPoint(cursorPoint);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <RoutePlot
        route={route}
        projection={projection}
        fastestLabel={fastestLabel}
        width={width}
        height={height}
      />
      <Svg width={width} height={height} style={styles.layer}>
        {cursor && (
          <Circle
            testID="routeCursor"
            cx={cursor[0]}
            cy={cursor[1]}
            r={11}
            fill="none"
            stroke={colors.text}
            strokeWidth={2.5}
          />
        )}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({ layer: { position: "absolute" } });
