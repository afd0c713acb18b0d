import { range } from "d3-array";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line, Path, Rect, Text } from "react-native-svg";
import { FONT_FAMILIES } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";

// Coordinates are in the units of the viewBox.
const WIDTH = 326;
const HEIGHT = 132;
const GROUND_Y = 104;
const FINISH_X = 294;
const FLAG_CELL_SIZE = 7;
const FLAG_COLUMN_COUNT = 4;
const FLAG_ROW_COUNT = 3;
const MARKS = [
  { label: "6 ft", x: 56 },
  { label: "66 ft", x: 172 },
  { label: "132 ft", x: FINISH_X },
];

const Tree = ({ colors }) => (
  <G>
    <Rect x={14} y={78} width={4} height={GROUND_Y - 78} fill={colors.inputBorder} />
    <Rect x={4} y={4} width={24} height={76} rx={8} fill={colors.control} />
    {[16, 33, 50].map((y) => (
      <Circle key={y} cx={16} cy={y} r={6} fill={colors.orange} opacity={0.4} />
    ))}
    <Circle cx={16} cy={67} r={11} fill={colors.green} opacity={0.25} />
    <Circle cx={16} cy={67} r={6.5} fill={colors.green} />
  </G>
);

const Wheel = ({ x, radius, colors }) => (
  <G>
    <Circle cx={x} cy={-radius} r={radius + 2.5} fill={colors.card} />
    <Circle cx={x} cy={-radius} r={radius} fill={colors.inputBorder} />
    <Circle cx={x} cy={-radius} r={radius * 0.55} fill={colors.card} />
    <Circle cx={x} cy={-radius} r={radius * 0.25} fill={colors.text} />
  </G>
);

/** The origin is on the ground below the rear bumper. The car pitches up around its rear wheel. */
const Car = ({ colors }) => (
  <G transform={`translate(112 ${GROUND_Y - 1}) rotate(-4 32 0)`}>
    <Path
      d="M-58 -44H-22M-72 -32H-14M-50 -21H-12"
      stroke={colors.blue}
      strokeWidth={3}
      strokeLinecap="round"
      opacity={0.35}
    />
    <Path d="M6 -14L-22 -7" stroke={colors.inputBorder} strokeWidth={2} />
    <Circle cx={-23} cy={-7} r={3} fill={colors.inputBorder} />
    <Path
      d="M3 -11L0 -35L-10 -42L26 -39L46 -53Q62 -56 78 -53L95 -37H102L104 -43H119L118 -35L146 -29Q152 -26 152 -18L155 -9H20Z"
      fill={colors.blue}
    />
    <Path d="M38 -39L50 -49Q63 -51 76 -49L87 -38Z" fill={colors.card} />
    <Path d="M54 -24L146 -22" stroke={colors.card} strokeWidth={2} />
    <Rect x={56} y={-61} width={13} height={7} rx={2} fill={colors.green} />
    <Path
      d="M55 -67Q62.5 -73 70 -67M50 -73Q62.5 -83 75 -73"
      fill="none"
      stroke={colors.green}
      strokeWidth={2}
      strokeLinecap="round"
    />
    <Wheel x={32} radius={16} colors={colors} />
    <Wheel x={124} radius={11} colors={colors} />
  </G>
);

const FinishFlag = ({ colors }) => (
  <G transform={`translate(${FINISH_X} 24)`}>
    {range(FLAG_COLUMN_COUNT * FLAG_ROW_COUNT).map((index) => {
      const columnIndex = index % FLAG_COLUMN_COUNT;
      const rowIndex = Math.floor(index / FLAG_COLUMN_COUNT);
      return (
        <Rect
          key={index}
          x={columnIndex * FLAG_CELL_SIZE}
          y={rowIndex * FLAG_CELL_SIZE}
          width={FLAG_CELL_SIZE}
          height={FLAG_CELL_SIZE}
          fill={(columnIndex + rowIndex) % 2 === 0 ? colors.text : colors.control}
        />
      );
    })}
    <Line y1={0} y2={GROUND_Y - 24} stroke={colors.inputBorder} strokeWidth={2} />
  </G>
);

export const DragStripScene = () => {
  const { colors } = useAppearance();
  return (
    <View
      accessible
      role="img"
      aria-label="An RC car with a logger on its roof races from the tree past marks at 6, 66 and 132 feet."
      style={styles.scene}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Tree colors={colors} />
        <FinishFlag colors={colors} />
        <Car colors={colors} />
        <Rect y={GROUND_Y} width={WIDTH} height={4} rx={2} fill={colors.separator} />
        {MARKS.map(({ label, x }) => (
          <G key={label}>
            <Rect x={x - 1} y={GROUND_Y} width={2} height={10} fill={colors.blue} />
            <Text
              x={x}
              y={HEIGHT - 3}
              fill={colors.secondaryText}
              fontFamily={FONT_FAMILIES.bold}
              fontSize={13}
              textAnchor="middle"
            >
              {label}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({ scene: { width: "100%", aspectRatio: WIDTH / HEIGHT } });
