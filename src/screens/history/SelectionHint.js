import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { MAX_COMPARED_RUN_COUNT } from "../../constants/comparison";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { useScreenReaderAnnouncement } from "../../hooks/useScreenReaderAnnouncement";

const HINTS = {
  withinLimit: { color: "secondaryText", text: "Pick runs, or a date for its whole day." },
  overLimit: { color: "orange", text: "Compare and Share take four runs at most." },
};

export const SelectionHint = ({ runCount }) => {
  const { color, text } = runCount > MAX_COMPARED_RUN_COUNT ? HINTS.overLimit : HINTS.withinLimit;
  useScreenReaderAnnouncement(text);
  return (
    <Row gap={SPACING.sm} style={styles.hint}>
      <Icon name="information-outline" color={color} size={18} />
      <AppText variant="detail" color={color} maxScale={1.4} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  // As tall as the filter chips that it replaces, so that the rows stay under the finger.
  hint: { minHeight: MIN_TOUCH_SIZE + 2 * SPACING.xs, paddingHorizontal: SPACING.lg },
  text: { flex: 1 },
});
