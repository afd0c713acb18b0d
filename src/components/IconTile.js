import { StyleSheet, View } from "react-native";
import { RADII } from "../constants/theme";
import { useAppearance } from "../contexts/AppearanceContext";
import { createTint } from "../utils/colors";
import { Icon } from "./Icon";

/** An icon, or `children`, on a tint of its color. */
export const IconTile = ({ icon, color = "blue", size = 44, style, children }) => {
  const { colors } = useAppearance();
  const borderRadius = size > 56 ? RADII.card : RADII.chip;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: createTint(colors[color]) },
        style,
      ]}
    >
      {children ?? <Icon name={icon} color={color} size={Math.round(size * 0.55)} />}
    </View>
  );
};

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
