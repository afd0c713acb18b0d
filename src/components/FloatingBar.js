import { BlurView } from "expo-blur";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FLOATING_BAR, FLOATING_SHADOW, RADII, SPACING } from "../constants/theme";
import { useAppearance } from "../contexts/AppearanceContext";
import { applyOpacity } from "../utils/colors";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const BACKGROUND_OPACITY = Platform.OS === "android" ? 0.97 : 0.9;

const useBottomOffset = () => Math.max(useSafeAreaInsets().bottom + SPACING.xs, FLOATING_BAR.inset);

/** The bottom padding with which scrolling content clears the bar. */
export const useFloatingBarClearance = () => useBottomOffset() + FLOATING_BAR.height + SPACING.lg;

const MainAction = ({ label, onPress }) => {
  const { colors } = useAppearance();
  return (
    <Touchable
      aria-label={label}
      style={[styles.mainAction, { backgroundColor: colors.filledButton }]}
      onPress={onPress}
    >
      <AppText variant="label" weight="bold" color="onFilled" maxScale={1} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
};

/**
 * The tab bar and the action bars. `items` holds { icon, label, color } and Touchable's props.
 * `mainAction`, { label, onPress }, is a filled button after them.
 */
export const FloatingBar = ({ items, mainAction, role = "toolbar" }) => {
  const { colors, scheme } = useAppearance();
  const bottom = useBottomOffset();

  return (
    <View style={[styles.bar, mainAction && styles.wideBar, { bottom }]}>
      <BlurView intensity={40} tint={scheme} style={[StyleSheet.absoluteFill, styles.blur]} />
      <View
        role={role}
        style={[
          styles.items,
          {
            backgroundColor: applyOpacity(colors.card, BACKGROUND_OPACITY),
            borderColor: colors.separator,
          },
        ]}
      >
        {items.map(({ icon, label, color = "blue", ...props }) => (
          <Touchable
            key={label}
            aria-label={label}
            style={[styles.item, role === "tablist" && styles.tab]}
            {...props}
          >
            <Icon name={icon} color={props.isDisabled ? "secondaryText" : color} size={24} />
            <AppText
              variant="caption"
              color={props.isDisabled ? "secondaryText" : color}
              maxScale={1.05}
              numberOfLines={1}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
        {mainAction && <MainAction {...mainAction} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: FLOATING_BAR.inset,
    right: FLOATING_BAR.inset,
    height: FLOATING_BAR.height,
    borderRadius: FLOATING_BAR.radius,
    boxShadow: FLOATING_SHADOW,
  },
  wideBar: { left: SPACING.sm, right: SPACING.sm },
  blur: { borderRadius: FLOATING_BAR.radius, overflow: "hidden" },
  items: {
    flex: 1,
    flexDirection: "row",
    borderRadius: FLOATING_BAR.radius,
    borderWidth: StyleSheet.hairlineWidth,
    paddingHorizontal: SPACING.xs,
  },
  item: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 2 },
  tab: { flexBasis: 0 },
  mainAction: {
    flexGrow: 3,
    alignItems: "center",
    justifyContent: "center",
    marginVertical: 6,
    marginLeft: SPACING.xs,
    marginRight: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button,
  },
});
