import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";

/** A horizontal layout. `isSpread` pushes the children apart and wraps them when they do not fit. */
export const Row = ({ gap = SPACING.md, isSpread = false, style, ...props }) => (
  <View style={[styles.row, { columnGap: gap }, isSpread && styles.spread, style]} {...props} />
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between", flexWrap: "wrap", rowGap: SPACING.xs },
});
