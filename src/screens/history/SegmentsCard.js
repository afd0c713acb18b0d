import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { ComparisonGrid } from "../../components/comparison/ComparisonGrid";
import { SPACING } from "../../constants/theme";
import { buildSegmentRows } from "../../services/comparison/comparisonRows";

export const SegmentsCard = ({ runs }) => {
  const rows = buildSegmentRows(runs);
  if (rows.length === 0) return null;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label">
        Segment times, s
      </AppText>
      <ComparisonGrid runs={runs} rows={rows} />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingBottom: SPACING.sm } });
