import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";
import { useScreenReaderAnnouncement } from "../hooks/useScreenReaderAnnouncement";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { IconTile } from "./IconTile";
import { Row } from "./Row";

/** A card with one message. `children` are its actions. */
export const Notice = ({ icon = "information", color = "blue", title, message, children }) => {
  useScreenReaderAnnouncement(color === "red" && title);
  return (
    <Card style={styles.card}>
      <Row style={styles.row}>
        <IconTile icon={icon} color={color} />
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          {message ? (
            <AppText variant="detail" color="secondaryText">
              {message}
            </AppText>
          ) : null}
        </View>
      </Row>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { alignItems: "flex-start" },
  text: { flex: 1, minWidth: 0, alignSelf: "center" },
});
