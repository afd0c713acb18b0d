import { max } from "d3-array";
import { scaleLinear } from "d3-scale";
import { line } from "d3-shape";
import { Fragment } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Path, Rect, Text } from "react-native-svg";
import { FONT_FAMILIES, RADII } from "../../constants/theme";
import { FINISH_MARK } from "../../constants/timing";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { AXIS_FONT_SIZE, layOutXTicks } from "./chartGeometry";

const LANE_HEIGHT = 64;
const HEIGHT = LANE_HEIGHT + 22;
const PADDING = { side: 14, vertical: 11 };
/** Keeps the error of a fix from filling the lane. */
const MIN_HALF_WIDTH_M = 2;

/**
 * A PassLine's points from above. The car drives from left to right, so its right is down. The
 * stretches of `events` are orange. `ticks` holds { value, label }, in metres along the track.
 */
export const LanePlot = ({ points, events, ticks, summary }) => {
  const { colors } = useAppearance();
  const { width, handleLayout } = useLayoutSize({ width: 256 });

  const halfWidthM = max([MIN_HALF_WIDTH_M, ...points.map(({ offsetM }) => Math.abs(offsetM))]);
  const scaleX = scaleLinear([0, FINISH_MARK.distanceM], [PADDING.side, width - PADDING.side]);
  const scaleY = scaleLinear(
    [-halfWidthM, halfWidthM],
    [PADDING.vertical, LANE_HEIGHT - PADDING.vertical],
  );
  const getX = (point) => scaleX(point.distanceM);
  const getY = (point) => scaleY(point.offsetM);
  const pathStyle = {
    fill: "none",
    strokeWidth: 4,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  };
  const isInEvent = ({ elapsedMs }) =>
    events.some(({ startMs, endMs }) => elapsedMs >= startMs && Math.round(elapsedMs) <= endMs);

  return (
    <View accessible role="img" aria-label={summary} onLayout={handleLayout}>
      <Svg width={width} height={HEIGHT}>
        <Rect width={width} height={LANE_HEIGHT} rx={RADII.chip} fill={colors.control} />
        {layOutXTicks(ticks, scaleX, width).map(({ value, x, labelX, label }) => (
          <Fragment key={value}>
            <Line x1={x} x2={x} y1={0} y2={LANE_HEIGHT} stroke={colors.card} />
            <Text
              x={labelX}
              y={HEIGHT - 3}
              fill={colors.secondaryText}
              fontFamily={FONT_FAMILIES.regular}
              fontSize={AXIS_FONT_SIZE}
              textAnchor="middle"
            >
              {label}
            </Text>
          </Fragment>
        ))}
        <Line
          x1={PADDING.side}
          x2={width - PADDING.side}
          y1={scaleY(0)}
          y2={scaleY(0)}
          stroke={colors.secondaryText}
          strokeDasharray={[5, 6]}
        />
        <Path {...pathStyle} d={line(getX, getY)(points)} stroke={colors.blue} />
        {points.some(isInEvent) && (
          <Path
            {...pathStyle}
            d={line(getX, getY).defined(isInEvent)(points)}
            stroke={colors.orange}
          />
        )}
        <Circle
          cx={getX(points.at(-1))}
          cy={getY(points.at(-1))}
          r={6}
          fill={colors.blue}
          stroke={colors.onFilled}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
};
