import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { IMAGE_WIDTH } from "./ShareFrame";

/** Scales and rounds a ShareFrame for the screen. */
export const ImagePreview = ({ children }) => {
  const { colors } = useAppearance();
  const { width: windowWidth } = useWindowDimensions();
  const { height, handleLayout } = useLayoutSize();

  const scale = Math.min((windowWidth - 2 * SPACING.lg) / IMAGE_WIDTH, 1);
  const scaledStyle = {
    borderColor: colors.separator,
    // A transform does not affect layout, so the margins give back the height that it removes.
    marginVertical: (height * (scale - 1)) / 2,
    transform: [{ scale }],
  };

  return (
    <View style={[styles.preview, scaledStyle]} testID="sharedImage" onLayout={handleLayout}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  preview: { alignSelf: "center", overflow: "hidden", borderRadius: RADII.card, borderWidth: 1 },
});
