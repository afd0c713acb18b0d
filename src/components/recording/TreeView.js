import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { AppearanceProvider } from "../../contexts/AppearanceContext";
import { AlertText } from "../AlertText";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { Row } from "../Row";
import { Screen } from "../Screen";
import { StartingTree } from "../StartingTree";

/** The full-screen tree, always on black. `message` floats over it, so that the lamps never move. */
export const TreeView = ({
  leftLamps,
  rightLamps,
  leftLabel,
  rightLabel,
  status,
  message,
  onCancel,
}) => (
  <AppearanceProvider scheme="dark">
    <StatusBar style="light" />
    <Screen
      isScrollable={false}
      footer={<Button label="Cancel" variant="secondary" isLarge onPress={onCancel} />}
    >
      {leftLabel && (
        <Row style={styles.lanes}>
          {[leftLabel, rightLabel].map((label, index) => (
            <AppText
              key={index}
              variant="heading"
              maxScale={1.2}
              align="center"
              numberOfLines={1}
              style={styles.fill}
            >
              {label}
            </AppText>
          ))}
        </Row>
      )}
      <View style={styles.fill}>
        <StartingTree leftLamps={leftLamps} rightLamps={rightLamps} />
        {message ? (
          <Card style={styles.message}>
            <AlertText variant="body" color="text" align="center" maxScale={1.3}>
              {message}
            </AlertText>
          </Card>
        ) : null}
      </View>
      <AppText
        role="heading"
        variant="title"
        maxScale={1.15}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.status}
      >
        {status}
      </AppText>
    </Screen>
  </AppearanceProvider>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lanes: { paddingHorizontal: SPACING.xxl, paddingTop: SPACING.sm },
  status: { paddingVertical: SPACING.xs },
  message: { position: "absolute", left: SPACING.lg, right: SPACING.lg, bottom: SPACING.lg },
});
