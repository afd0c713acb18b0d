import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../components/IconButton";
import { ListCard } from "../../components/ListCard";
import { Row } from "../../components/Row";
import { ROUTES } from "../../constants/routes";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useCompareRuns } from "../../hooks/useComparison";
import { ComparedRunRow, formatRunTitle } from "./ComparedRunRow";

/** Each row opens its timeslip, or removes its run from the comparison. */
export const ComparedRunList = ({ runs }) => {
  const navigation = useNavigation();
  const compareRuns = useCompareRuns();
  const { units } = useAppearance();

  const handleRemove = (runId) =>
    compareRuns(runs.map((run) => run.id).filter((id) => id !== runId));

  return (
    <ListCard>
      {runs.map((run, runIndex) => (
        <Row key={run.id} gap={0} style={styles.row}>
          <View style={styles.details}>
            <ComparedRunRow
              run={run}
              runIndex={runIndex}
              onPress={() => navigation.push(ROUTES.timeslip, { runId: run.id })}
            />
          </View>
          <IconButton
            icon="close"
            label={`Remove ${formatRunTitle(run, units)} from the comparison`}
            color="secondaryText"
            onPress={() => handleRemove(run.id)}
          />
        </Row>
      ))}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.md },
  details: { flex: 1, minWidth: 0 },
});
