import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../constants/theme";
import { useAppearance } from "../contexts/AppearanceContext";
import { Touchable } from "./Touchable";

/** With `onPress`, the whole card is a button. */
export const Card = ({ style, ...props }) => {
  const { colors } = useAppearance();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, { backgroundColor: colors.card }, style]} {...props} />;
};

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.lg, gap: SPACING.sm },
});
