import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";
import { useScreenReaderAnnouncement } from "../hooks/useScreenReaderAnnouncement";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";

/** Fills a screen's empty, error or permission state. `children` are the next steps. */
export const MessageState = ({ icon, color = "blue", title, message, children }) => {
  useScreenReaderAnnouncement(title);
  return (
    <View style={styles.container}>
      <IconTile icon={icon} color={color} size={72} />
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  actions: { alignSelf: "stretch", gap: SPACING.sm, marginTop: SPACING.md },
});
