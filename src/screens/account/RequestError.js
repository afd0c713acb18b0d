import { StyleSheet } from "react-native";
import { AlertText } from "../../components/AlertText";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { SPACING } from "../../constants/theme";
import { describeAccountError } from "./accountErrorTexts";

/** A failed request. It belongs in a screen's footer, which the keyboard never covers. */
export const RequestError = ({ error }) => {
  const text = describeAccountError(error);

  return (
    <Row gap={SPACING.sm}>
      <Icon name="alert-circle" color="red" />
      <AlertText weight="medium" maxScale={1.3} style={styles.text}>
        {text}
      </AlertText>
    </Row>
  );
};

const styles = StyleSheet.create({ text: { flex: 1 } });
