import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../constants/theme";
import { useAppearance } from "../contexts/AppearanceContext";
import { createTint } from "../utils/colors";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";

/** A status badge. The tint lies on the card color, so its contrast is the same everywhere. */
export const Pill = ({ icon, label, color = "blue" }) => {
  const { colors } = useAppearance();
  return (
    <View style={[styles.base, { backgroundColor: colors.card }]}>
      <Row
        gap={SPACING.xs}
        style={[styles.content, { backgroundColor: createTint(colors[color]) }]}
      >
        {icon && <Icon name={icon} color={color} size={16} />}
        <AppText
          variant="detail"
          weight="semibold"
          color={color}
          maxScale={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  base: { borderRadius: RADII.tile, overflow: "hidden", maxWidth: "100%" },
  content: { paddingHorizontal: 10, paddingVertical: SPACING.xs },
  label: { flexShrink: 1 },
});
