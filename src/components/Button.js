import { StyleSheet } from "react-native";
import { RADII, SPACING } from "../constants/theme";
import { useAppearance } from "../contexts/AppearanceContext";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { background: "filledButton", label: "onFilled", icon: "onFilled" },
  secondary: { background: "control", label: "text", icon: "blue" },
  destructive: { background: "destructiveButton", label: "onFilled", icon: "onFilled" },
  disabled: { background: "control", label: "secondaryText", icon: "secondaryText" },
};

export const Button = ({
  label,
  icon,
  variant = "primary",
  isLarge = false,
  isDisabled = false,
  isBusy = false,
  style,
  onPress,
}) => {
  const { colors } = useAppearance();
  const palette = VARIANTS[isDisabled ? "disabled" : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        isLarge && styles.large,
        { backgroundColor: colors[palette.background] },
        style,
      ]}
      onPress={onPress}
    >
      {isBusy ? (
        <Spinner color={palette.label} />
      ) : (
        icon && <Icon name={icon} color={palette.icon} />
      )}
      <AppText
        variant={isLarge ? "section" : "label"}
        weight="bold"
        color={palette.label}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    borderRadius: RADII.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  large: { minHeight: 60 },
  label: { flexShrink: 1 },
});
