import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { AppText } from "../AppText";
import { Row } from "../Row";

/** One field of a setup. `spokenValue` replaces `value` for screen readers. */
export const SetupLine = ({ label, value, spokenValue = value, gearRatio }) => {
  const ratioText = gearRatio ? `ratio ${gearRatio}` : null;
  return (
    <Row
      accessible
      aria-label={[`${label}: ${spokenValue}`, ratioText].filter(Boolean).join(", ")}
      gap={SPACING.sm}
      style={styles.line}
    >
      <AppText variant="detail" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="label" style={styles.value}>
        {value}
      </AppText>
      {ratioText && (
        <AppText variant="detail" color="secondaryText">
          {ratioText}
        </AppText>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  line: { flexWrap: "wrap", alignItems: "baseline", maxWidth: "100%" },
  value: { flexShrink: 1, maxWidth: "100%" },
});
