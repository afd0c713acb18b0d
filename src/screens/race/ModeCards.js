import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { RUN_MODES } from "../../constants/runs";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useLayoutSize } from "../../hooks/useLayoutSize";

/** Below this width at the default text size, "Head-to-Head" would wrap in a half-width card. */
const MIN_GRID_WIDTH = 330;

const ModeCard = ({ mode, isWide, onPress }) => {
  const { label, description, icon, color } = RUN_MODES[mode];
  return (
    <Card
      aria-label={label}
      accessibilityHint={description}
      style={isWide ? styles.wideCard : styles.halfCard}
      onPress={onPress}
    >
      <IconTile icon={icon} color={color} />
      <View style={isWide && styles.wideText}>
        <AppText variant="heading">{label}</AppText>
        <AppText variant="detail" color="secondaryText">
          {description}
        </AppText>
      </View>
      {isWide && <Icon name="chevron-right" color="secondaryText" />}
    </Card>
  );
};

export const ModeCards = ({ onSelect }) => {
  const { fontScale } = useAppearance();
  const { width, handleLayout } = useLayoutSize({ width: MIN_GRID_WIDTH });
  const isGrid = width >= MIN_GRID_WIDTH * fontScale;

  return (
    <View style={styles.grid} onLayout={handleLayout}>
      {Object.keys(RUN_MODES).map((mode) => (
        <ModeCard
          key={mode}
          mode={mode}
          isWide={!isGrid || !RUN_MODES[mode].hasSplits}
          onPress={() => onSelect(mode)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  halfCard: { flexGrow: 1, width: "40%", padding: 14 },
  wideCard: {
    width: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: 14,
  },
  wideText: { flex: 1 },
});
