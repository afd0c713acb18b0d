import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FLOATING_SHADOW, RADII, SPACING, SPRING_MOTION } from "../constants/theme";
import { useAppearance } from "../contexts/AppearanceContext";
import { useScreenReaderAnnouncement } from "../hooks/useScreenReaderAnnouncement";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";

const TONES = {
  success: { name: "check-circle", color: "green" },
  info: { name: "information", color: "blue" },
  error: { name: "alert-circle", color: "red" },
};
const ENTRY_OFFSET = -100;

export const Toast = ({ text, tone = "success" }) => {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useScreenReaderAnnouncement(text);
  useEffect(() => offset.set(withSpring(0, SPRING_MOTION)), [offset]);

  return (
    <Animated.View style={[styles.container, { top: insets.top + SPACING.sm }, entryStyle]}>
      <Row
        gap={SPACING.sm}
        role="alert"
        style={[styles.pill, { backgroundColor: colors.card, borderColor: colors.separator }]}
      >
        <Icon {...TONES[tone]} />
        <AppText variant="detail" weight="semibold" style={styles.text}>
          {text}
        </AppText>
      </Row>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  pill: {
    maxWidth: "100%",
    borderRadius: RADII.sheet,
    borderWidth: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flexShrink: 1 },
});
