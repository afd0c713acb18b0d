import { StyleSheet, View } from "react-native";
import { RADII } from "../constants/theme";
import { useAppearance } from "../contexts/AppearanceContext";
import { clampValue } from "../utils/interpolation";

export const ProgressBar = ({ label, fraction, color = "blue", height = 8 }) => {
  const { colors } = useAppearance();
  const percent = clampValue(fraction, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.rounded, { backgroundColor: colors.separator }]}
    >
      <View
        style={[styles.rounded, { height, width: `${percent}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({ rounded: { borderRadius: RADII.pill, overflow: "hidden" } });
