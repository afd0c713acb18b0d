import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { SPACING } from "../../constants/theme";
import { describeAccountError } from "./accountErrorTexts";

/** A failed request. It belongs in a screen's footer, which the keyboard never covers. */
export const RequestError = ({ error }) => {
  const text = describeAccountError(error);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <Row gap={SPACING.sm}>
      <Icon name="alert-circle" color="red" />
      <AppText
        role="alert"
        variant="detail"
        weight="medium"
        color="red"
        maxScale={1.3}
        style={styles.text}
      >
        {text}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({ text: { flex: 1 } });
