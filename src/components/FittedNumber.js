import { StyleSheet, Text, View } from "react-native";
import { FONT_FAMILIES } from "../constants/theme";
import { useAppearance } from "../contexts/AppearanceContext";
import { useLayoutSize } from "../hooks/useLayoutSize";
import { estimateFigureWidthEm } from "../utils/textWidth";

const JUSTIFICATIONS = { left: "flex-start", center: "center", right: "flex-end" };

/**
 * A figure on one line, at `size` times the text scale, or smaller where its container is narrow.
 * `minLength` reserves digits, so that a live value keeps one size.
 */
export const FittedNumber = ({
  value,
  unit,
  size,
  minLength = 0,
  color = "text",
  align = "center",
  style,
}) => {
  const { colors, fontScale } = useAppearance();
  const { width, handleLayout } = useLayoutSize({ width: Infinity });

  const unitRatio = size > 40 ? 0.34 : 0.55;
  const widthEm =
    estimateFigureWidthEm(value.padStart(minLength, "0")) +
    (unit ? (unit.length * 0.75 + 0.3) * unitRatio : 0);
  const fontSize = Math.floor(Math.min(size * fontScale, width / widthEm));
  const valueStyle = {
    color: colors[color],
    fontSize,
    lineHeight: Math.round(fontSize * 1.2),
    letterSpacing: fontSize * -0.02,
  };
  const unitStyle = {
    color: colors.secondaryText,
    fontSize: fontSize * unitRatio,
    marginLeft: fontSize * unitRatio * 0.2,
  };

  return (
    <View style={[styles.container, style]} onLayout={handleLayout}>
      <View style={[styles.line, { justifyContent: JUSTIFICATIONS[align] }]}>
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.number, valueStyle]}>
          {value}
        </Text>
        {unit && (
          <Text allowFontScaling={false} numberOfLines={1} style={[styles.number, unitStyle]}>
            {unit}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignSelf: "stretch", justifyContent: "center", minWidth: 0 },
  line: { flexDirection: "row", alignItems: "baseline" },
  number: { fontFamily: FONT_FAMILIES.bold, fontVariant: ["tabular-nums"] },
});
