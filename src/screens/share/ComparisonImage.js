import { format } from "date-fns/format";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { ComparisonTable } from "../../components/comparison/ComparisonTable";
import { RunMarker } from "../../components/comparison/RunMarker";
import { Row } from "../../components/Row";
import { COMPARISON_MARKERS } from "../../constants/comparison";
import { SPACING } from "../../constants/theme";
import { AppearanceProvider, useAppearance } from "../../contexts/AppearanceContext";
import { describeComparison } from "../../services/comparison/describeComparison";
import { isSpeedRun } from "../../services/runs/runResults";
import { formatDriverName, joinDetails } from "../../utils/formatting";
import { ShareFrame } from "./ShareFrame";
import { SpeedChart } from "./SpeedChart";

/** Keeps the labels beside four columns within the width of the paper. */
const TABLE_TEXT_SCALE = 0.9;

const CompactTable = ({ runs }) => {
  const { scheme, textScale } = useAppearance();
  return (
    <AppearanceProvider scheme={scheme} textScale={textScale * TABLE_TEXT_SCALE}>
      <ComparisonTable runs={runs} />
    </AppearanceProvider>
  );
};

const Legend = ({ runs }) => (
  <View>
    {runs.map((run, runIndex) => (
      <Row key={run.id} accessible gap={SPACING.sm}>
        <RunMarker runIndex={runIndex} />
        <AppText variant="caption" color="secondaryText" style={styles.legendText}>
          {joinDetails(run.vehicle.name, formatDriverName(run.driver), format(run.startedAt, "PP"))}
        </AppText>
      </Row>
    ))}
  </View>
);

export const ComparisonImage = ({ runs }) => {
  const { units } = useAppearance();
  const { title, message } = describeComparison(runs, units);
  const lines = runs.map(({ trace }, runIndex) => ({ ...COMPARISON_MARKERS[runIndex], trace }));

  return (
    <ShareFrame label="Comparison" icon="compare-horizontal" color="blue">
      <Card style={styles.header}>
        <AppText variant="section" weight="bold" align="center">
          {title}
        </AppText>
        <AppText variant="detail" color="secondaryText" align="center">
          {message}
        </AppText>
      </Card>
      <CompactTable runs={runs} />
      <Card style={styles.footer}>
        <SpeedChart lines={lines} hasTimeAxis={runs.every(isSpeedRun)} height={120} />
        <Legend runs={runs} />
      </Card>
    </ShareFrame>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingBottom: 0 },
  footer: { paddingTop: 0 },
  legendText: { flex: 1, minWidth: 0, paddingVertical: 2 },
});
