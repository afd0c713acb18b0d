import { extent, sort } from "d3-array";
import { scaleLinear } from "d3-scale";
import { View } from "react-native";
import Svg, { Circle, Line, Rect, Text } from "react-native-svg";
import { FONT_FAMILIES } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { formatDial } from "../../services/dialIn/dialResult";
import { createTint } from "../../utils/colors";

const HEIGHT = 104;
const AXIS_Y = 76;
const ZONE_TOP_Y = 14;
const DOT_RADIUS = 6.5;
const SIDE_MARGIN = 16;
const FONT_SIZE = 12;
const MIN_LABELLED_ZONE_WIDTH = 64;
const MIN_MARGIN_MS = 20;
const TICK_COUNT = 3;

/** Stacks each dot on the lowest row in which it touches no other. */
const layOutDots = (timesMs, scaleX) => {
  const lastXByRow = [];
  return sort(timesMs).map((elapsedMs) => {
    const x = scaleX(elapsedMs);
    const freeRow = lastXByRow.findIndex((lastX) => x - lastX >= 2 * DOT_RADIUS);
    const row = freeRow === -1 ? lastXByRow.length : freeRow;
    lastXByRow[row] = x;
    return { elapsedMs, x, y: AXIS_Y - (row + 0.8) * 2.05 * DOT_RADIUS };
  });
};

/** Each recent ET as a dot, against the dial. The text below it gives the same facts. */
export const DialStrip = ({ timesMs, dialMs }) => {
  const { colors } = useAppearance();
  const { width, handleLayout } = useLayoutSize();

  const [firstMs, lastMs] = extent([dialMs, ...timesMs]);
  const marginMs = Math.max((lastMs - firstMs) / 2, MIN_MARGIN_MS);
  const scaleX = scaleLinear(
    [firstMs - marginMs, lastMs + marginMs / 2],
    [SIDE_MARGIN, width - SIDE_MARGIN],
  );
  const dialX = scaleX(dialMs);
  const textProps = { fontFamily: FONT_FAMILIES.medium, fontSize: FONT_SIZE, textAnchor: "middle" };

  return (
    <View aria-hidden style={{ height: HEIGHT }} onLayout={handleLayout}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Rect
            y={ZONE_TOP_Y}
            width={dialX}
            height={AXIS_Y - ZONE_TOP_Y}
            fill={createTint(colors.red)}
          />
          {dialX >= MIN_LABELLED_ZONE_WIDTH && (
            <Text
              {...textProps}
              x={MIN_LABELLED_ZONE_WIDTH / 2 + 2}
              y={ZONE_TOP_Y + 18}
              fill={colors.red}
            >
              Breakout
            </Text>
          )}
          <Line x2={width} y1={AXIS_Y} y2={AXIS_Y} stroke={colors.separator} />
          <Line x1={dialX} x2={dialX} y1={6} y2={AXIS_Y + 6} stroke={colors.text} strokeWidth={2} />
          {layOutDots(timesMs, scaleX).map(({ elapsedMs, x, y }) => (
            <Circle
              key={`${x},${y}`}
              cx={x}
              cy={y}
              r={DOT_RADIUS}
              fill={elapsedMs < dialMs ? colors.red : colors.blue}
            />
          ))}
          {scaleX.ticks(TICK_COUNT).map((tickMs) => (
            <Text
              key={tickMs}
              {...textProps}
              x={scaleX(tickMs)}
              y={HEIGHT - 6}
              fill={colors.secondaryText}
            >
              {formatDial(tickMs)}
            </Text>
          ))}
        </Svg>
      )}
    </View>
  );
};
