import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";
import { AppText } from "./AppText";
import { Spinner } from "./Spinner";

export const LoadingState = ({ label = "Loading…" }) => (
  <View style={styles.container}>
    <Spinner size="large" />
    <AppText color="secondaryText" align="center">
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
});
