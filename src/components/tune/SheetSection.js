import { StyleSheet, View } from "react-native";
import { AppText } from "../AppText";
import { ListCard } from "../ListCard";

/** A captioned list of rows inside a sheet. */
export const SheetSection = ({ title, children }) => (
  <View>
    <AppText role="heading" variant="caption" color="secondaryText" style={styles.title}>
      {title}
    </AppText>
    <ListCard style={styles.list}>{children}</ListCard>
  </View>
);

const styles = StyleSheet.create({
  title: { textTransform: "uppercase" },
  list: { paddingHorizontal: 0 },
});
