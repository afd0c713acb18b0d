import { StyleSheet } from "react-native";
import { COMPARISON_MARKERS } from "../../constants/comparison";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { buildResultRows } from "../../services/comparison/comparisonRows";
import { getRunWarning } from "../../services/runs/runResults";
import { joinDetails } from "../../utils/formatting";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { ComparisonGrid } from "./ComparisonGrid";

const describeWarning = (run, runIndex) => {
  const warning = getRunWarning(run);
  return warning && `${COMPARISON_MARKERS[runIndex].letter}:\u00A0${warning.label.toLowerCase()}`;
};

/** The results of two to four getRunDetails results, lettered in order, with the best starred. */
export const ComparisonTable = ({ runs }) => {
  const { units } = useAppearance();
  const warnings = joinDetails(...runs.map(describeWarning));
  return (
    <Card style={!warnings && styles.compact}>
      <ComparisonGrid runs={runs} rows={buildResultRows(runs, units)} hasDates />
      {warnings ? (
        <AppText variant="detail" color="orange">
          Treat with care. {warnings}
        </AppText>
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({ compact: { paddingBottom: SPACING.sm } });
