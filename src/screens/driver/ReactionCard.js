import { greatest, mean } from "d3-array";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { LineChart } from "../../components/charts/LineChart";
import { Row } from "../../components/Row";
import { SegmentedControl } from "../../components/SegmentedControl";
import { SettingsRow } from "../../components/SettingsRow";
import { useNow } from "../../hooks/useNow";
import { formatDateTime, formatDuration } from "../../utils/formatting";
import { buildReactionChart } from "./reactionChart";

const CHART_HEIGHT = 150;
const TREE_OPTIONS = [
  { value: "sportsman", label: "Sportsman" },
  { value: "pro", label: "Pro" },
  { value: "instant", label: "Instant" },
];

const findLatestTreeType = (trends) =>
  greatest(Object.keys(trends), (treeType) => trends[treeType].at(-1)?.startedAt ?? 0);

/** Charts two or more starts. Touching the chart selects one, whose timeslip can then be opened. */
const ReactionTrend = ({ starts, onOpenRun }) => {
  const nowMs = useNow();
  const [selectedRunId, setSelectedRunId] = useState(null);
  const chart = useMemo(() => buildReactionChart(starts, nowMs), [nowMs, starts]);

  const selectedIndex = starts.findIndex(({ id }) => id === selectedRunId);
  const selectedStart = starts[selectedIndex];
  const meanReactionMs = mean(starts, (start) => start.reactionMs);

  return (
    <>
      <LineChart
        {...chart}
        height={CHART_HEIGHT}
        cursor={selectedStart && { x: selectedIndex, values: [selectedStart.reactionMs / 1000] }}
        onCursorChange={(x) => setSelectedRunId(starts[Math.round(x)].id)}
      />
      <AppText variant="caption" color="secondaryText" align="center">
        Last {starts.length} counted green lights · average {formatDuration(meanReactionMs)}
      </AppText>
      {selectedStart && (
        <SettingsRow
          icon="receipt-text-outline"
          color="blue"
          label={formatDuration(selectedStart.reactionMs)}
          value={formatDateTime(selectedStart.startedAt, nowMs)}
          onPress={() => onOpenRun(selectedStart.id)}
        />
      )}
    </>
  );
};

const NoTrend = ({ start }) => (
  <View style={styles.noTrend}>
    <AppText variant="label" align="center">
      {start
        ? `One green light so far: ${formatDuration(start.reactionMs)}`
        : "No green lights on this tree yet"}
    </AppText>
    <AppText variant="detail" color="secondaryText" align="center">
      Two counted starts draw the trend.
    </AppText>
  </View>
);

/** `trends` holds the counted starts of each tree. The card opens on the tree that was used last. */
export const ReactionCard = ({ trends, onOpenRun }) => {
  const [treeType, setTreeType] = useState(() => findLatestTreeType(trends));
  const starts = trends[treeType];

  return (
    <Card>
      <Row isSpread>
        <AppText role="heading" variant="label">
          Reaction, s
        </AppText>
        <View style={styles.treeChoice}>
          <SegmentedControl
            label="Tree"
            options={TREE_OPTIONS}
            value={treeType}
            onChange={setTreeType}
          />
        </View>
      </Row>
      {starts.length > 1 ? (
        <ReactionTrend starts={starts} onOpenRun={onOpenRun} />
      ) : (
        <NoTrend start={starts[0]} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  treeChoice: { flexGrow: 1, maxWidth: "100%" },
  noTrend: { minHeight: CHART_HEIGHT, justifyContent: "center" },
});
