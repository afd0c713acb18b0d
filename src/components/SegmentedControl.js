import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../constants/theme";
import { useAppearance } from "../contexts/AppearanceContext";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

/** `options` holds { value, label }. */
export const SegmentedControl = ({ label, options, value, onChange }) => {
  const { colors } = useAppearance();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.control }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.filledButton }]}>
              <AppText
                variant="detail"
                weight="semibold"
                color={isSelected ? "onFilled" : "secondaryText"}
                maxScale={1.15}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADII.chip },
  segment: { flexGrow: 1, flexShrink: 1, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: "center",
    borderRadius: RADII.chip - 3,
    paddingHorizontal: SPACING.sm,
  },
});
