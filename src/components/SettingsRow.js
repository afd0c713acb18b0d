import { StyleSheet } from "react-native";
import { SPACING } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

export const SettingsRow = ({ icon, color, label, value, onPress }) => (
  <Touchable style={styles.row} aria-label={value ? `${label}, ${value}` : label} onPress={onPress}>
    <Icon name={icon} color={color} />
    <Row isSpread style={styles.text}>
      <AppText weight="medium" style={styles.shrinking}>
        {label}
      </AppText>
      {value ? (
        <AppText variant="detail" color="secondaryText" style={styles.shrinking}>
          {value}
        </AppText>
      ) : null}
    </Row>
    <Icon name="chevron-right" color="secondaryText" />
  </Touchable>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, minWidth: 0 },
  shrinking: { flexShrink: 1 },
});
