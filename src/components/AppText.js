import { Text } from "react-native";
import { FONT_FAMILIES, TEXT_VARIANTS } from "../constants/theme";
import { useAppearance } from "../contexts/AppearanceContext";

/** `variant` is a key of TEXT_VARIANTS and `color` the name of a theme color. */
export const AppText = ({
  variant = "body",
  color = "text",
  weight,
  maxScale,
  align,
  isNumeric = false,
  style,
  ...props
}) => {
  const { colors, fontScale } = useAppearance();
  const definition = TEXT_VARIANTS[variant];
  const fontSize = definition.size * Math.min(fontScale, maxScale ?? definition.maxScale);

  const textStyle = {
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight ?? definition.weight],
    fontSize,
    lineHeight: Math.round(fontSize * 1.28),
    fontVariant: isNumeric ? ["tabular-nums"] : undefined,
    textAlign: align,
  };

  // fontScale already includes the system's font scale.
  return <Text allowFontScaling={false} style={[textStyle, style]} {...props} />;
};
