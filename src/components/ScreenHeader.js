import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../constants/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

/** With `onBack`, a centred title beside a back button; without it, a tab's large title. */
export const ScreenHeader = ({ title, subtitle, action, onBack }) => {
  if (!onBack) {
    return (
      <Row isSpread style={styles.tabHeader}>
        <AppText role="heading" variant="largeTitle">
          {title}
        </AppText>
        {action}
      </Row>
    );
  }

  return (
    <Row gap={0} style={styles.stackHeader}>
      <IconButton icon="chevron-left" label="Back" size={30} onPress={onBack} />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" align="center" maxScale={1.2} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="secondaryText"
            align="center"
            maxScale={1.2}
            numberOfLines={2}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.action}>{action}</View>
    </Row>
  );
};

const styles = StyleSheet.create({
  tabHeader: { minHeight: 60, alignContent: "center", paddingHorizontal: SPACING.lg },
  stackHeader: { minHeight: 60, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  titles: { flex: 1, minWidth: 0 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
