import { StyleSheet, Switch, View } from "react-native";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { SheetModal } from "../../components/SheetModal";
import { useAppearance } from "../../contexts/AppearanceContext";
import { usePreferences } from "../../hooks/usePreferences";

const SWITCHES = [
  {
    key: "isVoiceEnabled",
    label: "Voice",
    description: "Calls out each status and result, so you can watch the car.",
  },
  {
    key: "isHapticsEnabled",
    label: "Vibration",
    description: "Buzzes when a run is armed and when its result is in.",
  },
];

export const SoundModal = (props) => {
  const { colors } = useAppearance();
  const { setPreferences, ...preferences } = usePreferences();
  return (
    <SheetModal title="Sound and voice" {...props}>
      <ListCard style={styles.list}>
        {SWITCHES.map(({ key, label, description }) => (
          <ListRow
            key={key}
            role="switch"
            aria-label={label}
            accessibilityHint={description}
            aria-checked={preferences[key]}
            title={label}
            subtitle={description}
            trailing={
              <View aria-hidden style={styles.indicator}>
                <Switch
                  value={preferences[key]}
                  trackColor={{ false: colors.inputBorder, true: colors.green }}
                  thumbColor={colors.onFilled}
                />
              </View>
            }
            onPress={() => setPreferences({ [key]: !preferences[key] })}
          />
        ))}
      </ListCard>
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: 0 },
  // The row is the control, because a switch alone is smaller than the minimum touch size.
  indicator: { pointerEvents: "none" },
});
