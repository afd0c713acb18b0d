import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { RunMarker } from "../../components/comparison/RunMarker";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { Row } from "../../components/Row";
import { COMPARISON_MARKERS } from "../../constants/comparison";
import { RUN_MODES } from "../../constants/runs";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useCompareRuns } from "../../hooks/useComparison";
import { useNow } from "../../hooks/useNow";
import { formatRunResult, getRunWarning } from "../../services/runs/runResults";
import { formatDateTime, joinDetails } from "../../utils/formatting";

const MarkerTile = ({ runIndex }) =>
  COMPARISON_MARKERS[runIndex] ? (
    <IconTile color={COMPARISON_MARKERS[runIndex].color}>
      <RunMarker runIndex={runIndex} />
    </IconTile>
  ) : (
    <IconTile icon="plus" color="secondaryText" />
  );

/** Each row opens its timeslip, or removes its run from the comparison. */
export const ComparedRunList = ({ runs }) => {
  const navigation = useNavigation();
  const compareRuns = useCompareRuns();
  const { units } = useAppearance();
  const nowMs = useNow();

  const handleRemove = (runId) =>
    compareRuns(runs.map((run) => run.id).filter((id) => id !== runId));

  return (
    <ListCard>
      {runs.map((run, runIndex) => {
        const title = joinDetails(
          formatRunResult(run, units),
          getRunWarning(run)?.label,
          RUN_MODES[run.mode].label,
        );
        return (
          <Row key={run.id} gap={0} style={styles.row}>
            <View style={styles.details}>
              <ListRow
                leading={<MarkerTile runIndex={runIndex} />}
                title={title}
                subtitle={formatDateTime(run.startedAt, nowMs)}
                onPress={() => navigation.push("Timeslip", { runId: run.id })}
              >
                <AppText variant="detail" color="secondaryText" numberOfLines={1}>
                  {joinDetails(run.vehicle.name, run.driver.name)}
                </AppText>
              </ListRow>
            </View>
            <IconButton
              icon="close"
              label={`Remove ${title} from the comparison`}
              color="secondaryText"
              onPress={() => handleRemove(run.id)}
            />
          </Row>
        );
      })}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.md },
  details: { flex: 1, minWidth: 0 },
});
