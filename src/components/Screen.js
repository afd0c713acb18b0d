import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../constants/theme";
import { useAppearance } from "../contexts/AppearanceContext";
import { useFloatingBarClearance } from "./FloatingBar";
import { ScreenHeader } from "./ScreenHeader";

/**
 * The frame of every screen: safe areas, header, scrolling content, and a `footer` that stays above
 * the keyboard. `hasFloatingBar` keeps content clear of the tab bar or of an action bar in `overlay`.
 * With `isScrollable` false, the children (such as a list) get the whole area without padding.
 * The content scrolls back to its top whenever `contentKey` changes.
 */
export const Screen = ({
  title,
  subtitle,
  action,
  onBack,
  footer,
  overlay,
  hasFloatingBar = false,
  isScrollable = true,
  contentKey,
  children,
}) => {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const barClearance = useFloatingBarClearance();
  const paddingBottom = hasFloatingBar
    ? barClearance
    : Math.max(insets.bottom + SPACING.sm, SPACING.xl);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      {title !== undefined && (
        <ScreenHeader title={title} subtitle={subtitle} action={action} onBack={onBack} />
      )}
      {isScrollable ? (
        <ScrollView
          key={contentKey}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? SPACING.md : paddingBottom },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, { paddingBottom }]}>{footer}</View> : null}
      {overlay}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
