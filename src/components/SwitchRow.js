import { StyleSheet, Switch, View } from "react-native";
import { useAppearance } from "../contexts/AppearanceContext";
import { ListRow } from "./ListRow";

/** The whole row is the control, because a switch alone is smaller than the minimum touch size. */
export const SwitchRow = ({ label, description, value, isDisabled = false, onChange }) => {
  const { colors } = useAppearance();
  return (
    <ListRow
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      isDisabled={isDisabled}
      title={label}
      subtitle={description}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            disabled={isDisabled}
            trackColor={{ false: colors.inputBorder, true: colors.green }}
            thumbColor={colors.onFilled}
          />
        </View>
      }
      onPress={() => onChange(!value)}
    />
  );
};

const styles = StyleSheet.create({ indicator: { pointerEvents: "none" } });
