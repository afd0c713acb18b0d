import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";
import { useAppearance } from "../contexts/AppearanceContext";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

/** With less room for the text than this, `trailing` moves below it. */
const MIN_TEXT_WIDTH = 105;

/** `leading` and `trailing` are elements; `children` follow the subtitle. */
export const ListRow = ({
  leading,
  title,
  subtitle,
  trailing,
  hasChevron = false,
  children,
  ...props
}) => {
  const { fontScale } = useAppearance();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {leading}
      <Row isSpread style={styles.body}>
        <View style={[styles.text, { width: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="label">{title}</AppText>
          {subtitle ? (
            <AppText variant="detail" color="secondaryText">
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {trailing}
      </Row>
      {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.md },
  body: { flex: 1, minWidth: 0 },
  text: { flexGrow: 1, maxWidth: "100%" },
});
