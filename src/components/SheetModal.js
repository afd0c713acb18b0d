import { useEffect } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EASE_MOTION, RADII, SPACING } from "../constants/theme";
import { useAppearance } from "../contexts/AppearanceContext";
import { useSheetRegistration } from "../hooks/useOpenSheets";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

const ENTRY_OFFSET = 120;

const Sheet = ({ title, footer, onClose, children }) => {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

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
          onPress={() => onClose()}
        />
        <Animated.View
          onAccessibilityEscape={() => onClose()}
          style={[
            styles.sheet,
            { backgroundColor: colors.card, paddingBottom: insets.bottom + SPACING.md },
            entryStyle,
          ]}
        >
          <Row style={styles.header}>
            <AppText role="heading" variant="section" maxScale={1.2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

/** A bottom sheet. iOS presents one modal at a time, so a sheet changes its content instead of opening another. */
export const SheetModal = ({ isVisible = true, ...props }) =>
  isVisible ? <Sheet {...props} /> : null;

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end" },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  header: { paddingLeft: SPACING.xl, paddingRight: SPACING.sm, paddingTop: SPACING.md },
  title: { flex: 1, minWidth: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
});
