import { Fragment } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { RunMarker } from "../../components/comparison/RunMarker";
import { Row } from "../../components/Row";
import { Separator } from "../../components/Separator";
import { COMPARISON_MARKERS } from "../../constants/comparison";
import { SPACING } from "../../constants/theme";
import {
  describeSetupCoverage,
  listSetupDifferences,
} from "../../services/comparison/setupDifferences";
import { formatList } from "../../utils/formatting";

const describeValue = ({ text, runIndexes }) =>
  `${formatList(runIndexes.map((runIndex) => COMPARISON_MARKERS[runIndex].letter))}: ${text}`;

const DifferenceRow = ({ label, values }) => (
  <Row accessible aria-label={[label, ...values.map(describeValue)].join(". ")} isSpread>
    <AppText variant="detail" color="secondaryText">
      {label}
    </AppText>
    <Row gap={SPACING.lg} style={styles.values}>
      {values.map(({ text, runIndexes }) => (
        <Row key={runIndexes[0]} gap={6} style={styles.value}>
          {runIndexes.map((runIndex) => (
            <RunMarker key={runIndex} runIndex={runIndex} />
          ))}
          <AppText variant="label" maxScale={1.3} style={styles.text}>
            {text}
          </AppText>
        </Row>
      ))}
    </Row>
  </Row>
);

export const SetupDifferencesCard = ({ runs }) => {
  const differences = listSetupDifferences(runs);
  const coverageText = describeSetupCoverage(
    runs,
    COMPARISON_MARKERS.map(({ letter }) => letter),
  );
  return (
    <Card>
      <AppText role="heading" variant="label">
        Setup differences
      </AppText>
      {coverageText && (
        <AppText variant="detail" color="secondaryText">
          {coverageText}
        </AppText>
      )}
      {differences.map((difference, index) => (
        <Fragment key={index}>
          <Separator />
          <DifferenceRow {...difference} />
        </Fragment>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  values: { flexWrap: "wrap", maxWidth: "100%", rowGap: SPACING.xs },
  value: { maxWidth: "100%" },
  text: { flexShrink: 1 },
});
