import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { FittedNumber } from "./FittedNumber";

/** One of a row's equal columns: a FittedNumber above its label. */
export const CaptionedFigure = ({ label, value, size, minLength, color }) => (
  <View style={styles.figure}>
    <FittedNumber value={value} size={size} minLength={minLength} color={color} />
    <AppText variant="caption" color="secondaryText" align="center" maxScale={1.05}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({ figure: { flex: 1, minWidth: 0 } });
