import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, Line } from "react-native-svg";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { clampValue } from "../../utils/interpolation";
import { buildChartGeometry } from "./chartGeometry";
import { ChartPlot } from "./ChartPlot";

const ChartCursor = ({ geometry: { scaleX, scaleY, bounds, series }, cursor }) => {
  const { colors } = useAppearance();
  const x = scaleX(cursor.x);
  return (
    <>
      <Line x1={x} x2={x} y1={bounds.top} y2={bounds.bottom} stroke={colors.secondaryText} />
      {series.map(({ key, color }, index) =>
        cursor.values[index] == null ? null : (
          <Circle
            key={key}
            cx={x}
            cy={scaleY(cursor.values[index])}
            r={5.5}
            fill={colors[color]}
            stroke={colors.card}
            strokeWidth={2}
          />
        ),
      )}
    </>
  );
};

/**
 * `series`: [{ key, color, points: [{ x, y, color? }], hasFill?, hasDots?, dashPattern?,
 * isLineHidden? }], not empty.
 * `bands`: [{ startX, endX, color }], shaded behind the lines.
 * `xTicks`: [{ value, label }] in ascending order, or else automatic ticks labelled with `xUnit`.
 * `cursor`: { x, values }, with one y value or null for each series.
 * `series`, `bands` and `xTicks` must be memoized. `summary` is what a screen reader says.
 */
export const LineChart = ({
  series,
  bands,
  xTicks,
  xUnit,
  includesZero = true,
  height = 170,
  summary,
  cursor,
  onCursorChange,
}) => {
  const { width, handleLayout } = useLayoutSize({ width: 256 });
  const geometry = useMemo(
    () => buildChartGeometry({ series, bands, xTicks, xUnit, includesZero, width, height }),
    [bands, height, includesZero, series, width, xTicks, xUnit],
  );

  const handleTouch = ({ x }) =>
    onCursorChange(clampValue(geometry.scaleX.invert(x), ...geometry.scaleX.domain()));
  // A vertical drag is left to the surrounding ScrollView.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId("chartCursor")
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onEnd(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} style={{ height }} onLayout={handleLayout}>
        <Svg width={width} height={height} style={styles.layer}>
          <ChartPlot geometry={geometry} />
        </Svg>
        <Svg width={width} height={height} style={styles.layer}>
          {cursor && <ChartCursor geometry={geometry} cursor={cursor} />}
        </Svg>
      </View>
    </GestureDetector>
  );
};

// The cursor has its own Svg, because Android repaints a whole Svg when any child changes.
const styles = StyleSheet.create({ layer: { position: "absolute" } });
