import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, G, RadialGradient, Rect, Stop, Text } from "react-native-svg";
import { FONT_FAMILIES, LAMP_COLORS, THEME_COLORS } from "../constants/theme";

const WIDTH = 320;
const HEIGHT = 680;
const CENTER_X = WIDTH / 2;
const COLORS = THEME_COLORS.dark;

const STAGE_LAMP = { kind: "stage", radius: 23, offsetX: 90 };
const MAIN_LAMP = { radius: 45, offsetX: 65 };

const LAMP_ROWS = [
  { ...STAGE_LAMP, name: "pre-stage", y: 46, hasLabel: true, isLit: (lamps) => lamps.preStage },
  { ...STAGE_LAMP, name: "stage", y: 108, hasLabel: true, isLit: (lamps) => lamps.stage },
  ...[0, 1, 2].map((index) => ({
    ...MAIN_LAMP,
    kind: "amber",
    name: `amber ${index + 1}`,
    y: 196 + 103 * index,
    isLit: (lamps) => lamps.ambers[index],
  })),
  { ...MAIN_LAMP, kind: "green", name: "green", y: 505, isLit: (lamps) => lamps.green },
  { ...MAIN_LAMP, kind: "red", name: "red", y: 608, isLit: (lamps) => lamps.red },
];

const describeLamps = (lamps) =>
  LAMP_ROWS.filter((row) => row.isLit(lamps))
    .map((row) => row.name)
    .join(", ") || "unlit";

const Lamp = ({ row: { kind, y, radius }, x, isLit, idPrefix }) => (
  <G>
    {isLit && <Circle cx={x} cy={y} r={radius * 1.6} fill={`url(#${idPrefix}${kind}Glow)`} />}
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={isLit ? `url(#${idPrefix}${kind})` : LAMP_COLORS[kind].unlit}
      stroke={COLORS.control}
      strokeWidth={4}
    />
  </G>
);

/** Fills its parent, which must be black. Lamps switch instantly, without animation. */
export const StartingTree = ({ leftLamps, rightLamps }) => {
  const idPrefix = useId();
  const description =
    leftLamps === rightLamps
      ? describeLamps(leftLamps)
      : `left ${describeLamps(leftLamps)}; right ${describeLamps(rightLamps)}`;

  return (
    <View accessible role="img" aria-label={`Starting tree: ${description}`} style={styles.tree}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          {Object.entries(LAMP_COLORS).flatMap(([kind, { lit }]) => [
            <RadialGradient key={kind} id={`${idPrefix}${kind}`} cx="50%" cy="42%" r="50%">
              <Stop offset="0" stopColor={COLORS.text} />
              <Stop offset="0.7" stopColor={lit} />
            </RadialGradient>,
            <RadialGradient key={`${kind}Glow`} id={`${idPrefix}${kind}Glow`}>
              <Stop offset="0.5" stopColor={lit} stopOpacity={0.6} />
              <Stop offset="1" stopColor={lit} stopOpacity={0} />
            </RadialGradient>,
          ])}
        </Defs>
        <Rect x={CENTER_X - 7} y={158} width={14} height={488} rx={7} fill={COLORS.control} />
        {LAMP_ROWS.map((row) => (
          <G key={row.name}>
            {row.hasLabel ? (
              <Text
                x={CENTER_X}
                y={row.y + 6}
                fill={COLORS.text}
                fontFamily={FONT_FAMILIES.bold}
                fontSize={18}
                textAnchor="middle"
              >
                {row.name.toUpperCase()}
              </Text>
            ) : (
              <Rect x={CENTER_X - 24} y={row.y - 5} width={48} height={10} fill={COLORS.control} />
            )}
            <Lamp
              row={row}
              x={CENTER_X - row.offsetX}
              isLit={row.isLit(leftLamps)}
              idPrefix={idPrefix}
            />
            <Lamp
              row={row}
              x={CENTER_X + row.offsetX}
              isLit={row.isLit(rightLamps)}
              idPrefix={idPrefix}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({ tree: { flex: 1 } });
