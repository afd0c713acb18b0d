import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { LineChart } from "../../components/charts/LineChart";
import { Row } from "../../components/Row";
import { SettingsRow } from "../../components/SettingsRow";
import { SPACING } from "../../constants/theme";
import { useNow } from "../../hooks/useNow";
import { formatDateTime, formatDuration, formatPassCount } from "../../utils/formatting";
import { buildTrendChart } from "./trendChart";

/** Charts two or more passes. Touching the chart selects one, whose timeslip can then be opened. */
export const TrendCard = ({ passes, bestRunId, onOpenRun }) => {
  const nowMs = useNow();
  const [selectedRunId, setSelectedRunId] = useState(null);
  const chart = useMemo(() => buildTrendChart(passes, bestRunId), [bestRunId, passes]);

  const selectedIndex = passes.findIndex(({ id }) => id === selectedRunId);
  const selectedPass = passes[selectedIndex];

  return (
    <Card style={styles.card}>
      <Row isSpread>
        <AppText role="heading" variant="label">
          132 ft time, s
        </AppText>
        <AppText variant="detail" color="secondaryText">
          Last {formatPassCount(passes.length)}
        </AppText>
      </Row>
      <LineChart
        {...chart}
        includesZero={false}
        cursor={selectedPass && { x: selectedIndex, values: [selectedPass.finishElapsedMs / 1000] }}
        onCursorChange={(x) => setSelectedRunId(passes[Math.round(x)].id)}
      />
      {selectedPass && (
        <SettingsRow
          icon="receipt-text-outline"
          color="blue"
          label={formatDuration(selectedPass.finishElapsedMs)}
          value={formatDateTime(selectedPass.startedAt, nowMs)}
          onPress={() => onOpenRun(selectedPass.id)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingBottom: SPACING.sm } });
