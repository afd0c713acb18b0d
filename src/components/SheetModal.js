import { useEffect } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EASE_MOTION, RADII, SPACING } from "../constants/theme";
import { useAppearance } from "../contexts/AppearanceContext";
import { useSheetRegistration } from "../hooks/useOpenSheets";
import { useTapGuard } from "../hooks/useTapGuard";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { TextButton } from "./TextButton";

const ENTRY_OFFSET = 120;

/** The modal of a sheet. It stays mounted while one SheetPage replaces another. */
export const SheetFrame = ({ onClose, children }) => {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const handleScrimPress = useTapGuard(onClose);

  useSheetRegistration();
  useEffect(() => offset.set(withTiming(0, EASE_MOTION)), [offset]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { backgroundColor: colors.scrim, paddingTop: insets.top + SPACING.xxl },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={handleScrimPress}
        />
        <Animated.View
          onAccessibilityEscape={() => onClose()}
          style={[
            styles.sheet,
            { backgroundColor: colors.card, paddingBottom: insets.bottom + SPACING.md },
            entryStyle,
          ]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

/** `action` is { label, onPress }. A page that isNested closes back to another page. */
export const SheetPage = ({ title, action, footer, isNested = false, onClose, children }) => (
  <>
    <Row gap={SPACING.xs} style={[styles.header, isNested && styles.nestedHeader]}>
      {isNested && <IconButton icon="chevron-left" label="Back" size={28} onPress={onClose} />}
      <AppText
        role="heading"
        variant="section"
        maxScale={1.2}
        numberOfLines={action ? 2 : undefined}
        style={styles.title}
      >
        {title}
      </AppText>
      {action && <TextButton {...action} variant="detail" maxScale={1.1} />}
      {!isNested && (
        <IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
      )}
    </Row>
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
    {footer ? <View style={styles.footer}>{footer}</View> : null}
  </>
);

/** A bottom sheet. iOS presents one modal at a time, so a sheet changes its content instead of opening another. */
export const SheetModal = ({ isVisible = true, ...props }) =>
  isVisible ? (
    <SheetFrame onClose={props.onClose}>
      <SheetPage {...props} />
    </SheetFrame>
  ) : null;

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end" },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  header: { paddingLeft: SPACING.xl, paddingRight: SPACING.sm, paddingTop: SPACING.md },
  nestedHeader: { paddingLeft: SPACING.xs },
  title: { flex: 1, minWidth: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
});
