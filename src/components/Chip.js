import { StyleSheet } from "react-native";
import { RADII, SPACING } from "../constants/theme";
import { useAppearance } from "../contexts/AppearanceContext";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** Opens a choice. While `isActive` it is outlined and shows a cross, to clear that choice. */
export const Chip = ({
  icon,
  label,
  isActive = false,
  isOnCard = false,
  trailingIcon = isActive ? "close" : "chevron-down",
  ...props
}) => {
  const { colors } = useAppearance();
  const backgroundColor = isOnCard ? colors.control : colors.card;
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.chip,
        { backgroundColor, borderColor: isActive ? colors.blue : backgroundColor },
      ]}
      {...props}
    >
      {icon && <Icon name={icon} color="blue" size={18} />}
      <AppText variant="detail" weight="semibold" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <Icon name={trailingIcon} color={isActive ? "blue" : "secondaryText"} size={18} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: 6,
    borderRadius: RADII.chip,
    borderWidth: 1.5,
    paddingHorizontal: SPACING.md - 2,
  },
  label: { flexShrink: 1 },
});
