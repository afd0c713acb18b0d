import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { MARKS } from "../../constants/timing";
import { formatSeconds } from "../../utils/formatting";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Pill } from "../Pill";
import { Row } from "../Row";

const TimeRow = ({ label, timeMs, color }) => {
  const isReceived = timeMs !== undefined;
  const value = isReceived ? formatSeconds(timeMs) : "On the logger";
  return (
    <Row isSpread accessible aria-label={`${label}, provisional: ${value}`} style={styles.row}>
      <AppText variant="heading" color="secondaryText" maxScale={1.1}>
        {label}
      </AppText>
      <AppText
        variant={isReceived ? "largeTitle" : "body"}
        color={isReceived ? color : "secondaryText"}
        maxScale={1.1}
        isNumeric={isReceived}
      >
        {value}
      </AppText>
    </Row>
  );
};

/** The times that arrived live. The download can still change them. */
export const ProvisionalSplits = ({ reactionMs, splits }) => (
  <Card style={styles.card}>
    <Row>
      <Pill icon="timer-sand" label="Provisional" color="blue" />
    </Row>
    {reactionMs !== null && (
      <TimeRow
        label={reactionMs < 0 ? "Red light" : "Reaction"}
        timeMs={reactionMs}
        color={reactionMs < 0 ? "red" : "text"}
      />
    )}
    {MARKS.map(({ distanceFt }) => (
      <TimeRow
        key={distanceFt}
        label={`${distanceFt} ft`}
        timeMs={splits.find((split) => split.distanceFt === distanceFt)?.elapsedMs}
        color="text"
      />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, marginBottom: SPACING.md },
  row: { minHeight: 44, alignContent: "center" },
});
