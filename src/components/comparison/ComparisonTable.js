import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { buildResultRows } from "../../services/comparison/comparisonRows";
import { describeCaveats } from "../../services/comparison/describeComparison";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { ComparisonGrid } from "./ComparisonGrid";

/** The results of two to four listComparedRuns results, with the best starred, below `children`. */
export const ComparisonTable = ({ runs, children }) => {
  const { units } = useAppearance();
  const warnings = describeCaveats(runs);
  return (
    <Card style={!warnings && styles.compact}>
      {children}
      <ComparisonGrid runs={runs} rows={buildResultRows(runs, units)} hasDates />
      {warnings ? (
        <AppText variant="detail" color="orange">
          Treat with care: {warnings}.
        </AppText>
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({ compact: { paddingBottom: SPACING.sm } });
