import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { RunMarker } from "../../components/comparison/RunMarker";
import { Row } from "../../components/Row";
import { Separator } from "../../components/Separator";
import { SPACING } from "../../constants/theme";
import { listRunLabels } from "../../services/comparison/runLabels";

/** Says what sets each run apart. Absent when only their times of day do. */
export const RunLabels = ({ runs }) => {
  const labels = listRunLabels(runs);
  if (!labels.some(Boolean)) return null;
  return (
    <>
      <View style={styles.list}>
        {labels.map((label, runIndex) =>
          label ? (
            <Row key={runs[runIndex].id} accessible gap={SPACING.sm} style={styles.row}>
              <RunMarker runIndex={runIndex} />
              <AppText variant="detail" weight="semibold" maxScale={1.3} style={styles.label}>
                {label}
              </AppText>
            </Row>
          ) : null,
        )}
      </View>
      <Separator />
    </>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  row: { alignItems: "flex-start" },
  label: { flex: 1, minWidth: 0 },
});
