import { Fragment, memo, useId } from "react";
import { Circle, Defs, G, Line, LinearGradient, Path, Rect, Stop, Text } from "react-native-svg";
import { FONT_FAMILIES } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { AXIS_FONT_SIZE, BAND_OPACITY } from "./chartGeometry";

const ChartSeries = ({
  series: { color, dashPattern, points, hasDots, isLineHidden, linePath, areaPath },
  scaleX,
  scaleY,
}) => {
  const { colors } = useAppearance();
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[color]} stopOpacity={0.35} />
          <Stop offset="1" stopColor={colors[color]} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {areaPath && <Path d={areaPath} fill={`url(#${gradientId})`} />}
      {!isLineHidden && (
        <Path
          d={linePath}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2.5}
          strokeDasharray={dashPattern}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {hasDots &&
        points.map((point) => (
          <Circle
            key={point.x}
            cx={scaleX(point.x)}
            cy={scaleY(point.y)}
            r={point.color ? 5.5 : 3}
            fill={colors[point.color ?? color]}
          />
        ))}
    </G>
  );
};

/** The grid, labels and lines. Memoized, so that moving the cursor renders none of them again. */
export const ChartPlot = memo(function ChartPlot({
  geometry: { bounds, bands, xTicks, yTicks, series, scaleX, scaleY },
}) {
  const { colors } = useAppearance();
  const gridLine = { stroke: colors.separator, strokeDasharray: [3, 4] };
  const axisLabel = {
    fill: colors.secondaryText,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: AXIS_FONT_SIZE,
  };

  return (
    <G>
      {bands.map(({ x, width, color }, index) => (
        <Rect
          key={index}
          x={x}
          y={bounds.top}
          width={width}
          height={bounds.bottom - bounds.top}
          rx={4}
          fill={colors[color]}
          fillOpacity={BAND_OPACITY}
        />
      ))}
      {yTicks.map(({ y, label }) => (
        <Fragment key={label}>
          <Line {...gridLine} x1={bounds.left} x2={bounds.right} y1={y} y2={y} />
          <Text {...axisLabel} x={bounds.left - 8} y={y + 4} textAnchor="end">
            {label}
          </Text>
        </Fragment>
      ))}
      {xTicks.map(({ value, x, labelX, label }) => (
        <Fragment key={value}>
          <Line {...gridLine} x1={x} x2={x} y1={bounds.top} y2={bounds.bottom} />
          <Text {...axisLabel} x={labelX} y={bounds.bottom + 18} textAnchor="middle">
            {label}
          </Text>
        </Fragment>
      ))}
      {series.map((entry) => (
        <ChartSeries key={entry.key} series={entry} scaleX={scaleX} scaleY={scaleY} />
      ))}
    </G>
  );
});
