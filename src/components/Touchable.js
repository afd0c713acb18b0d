import { Platform, Pressable, StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../constants/theme";
import { useTapGuard } from "../hooks/useTapGuard";

/** iOS has no trait for "tab", so VoiceOver would read one as plain text. */
export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

/** The base of every control: a role, a pressed state, the minimum touch size and the tap guard. */
export const Touchable = ({ role = "button", isDisabled = false, onPress, style, ...props }) => {
  const handlePress = useTapGuard(onPress, props["aria-label"]);
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
