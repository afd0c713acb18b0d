import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { ListCard } from "../../components/ListCard";
import { Row } from "../../components/Row";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { getDialResult } from "../../services/dialIn/dialResult";
import { getMainEventLabel } from "../../services/events/eventTexts";
import { getRunWarning } from "../../services/runs/runResults";
import { formatSeconds } from "../../utils/formatting";

/** What went wrong with the pass, or else its trap speed. */
const describePass = (run, units) => {
  if (run.redLight) return "Red light";
  if (getDialResult(run)?.isBreakout) return "Breakout";
  return (
    getRunWarning(run)?.label ??
    getMainEventLabel(run) ??
    units.formatSpeedWithUnit(run.resultSpeedKmh)
  );
};

const PassRow = ({ run }) => {
  const { units } = useAppearance();
  const elapsedText = formatSeconds(run.finishElapsedMs);
  const detail = describePass(run, units);
  return (
    <Row
      accessible
      aria-label={`Pass ${run.passNumber}: ${elapsedText}, ${detail}`}
      style={styles.row}
    >
      <AppText color="secondaryText" maxScale={1.15} isNumeric style={styles.passNumber}>
        {run.passNumber}
      </AppText>
      <AppText variant="largeTitle" maxScale={1.1} isNumeric>
        {elapsedText}
      </AppText>
      <AppText
        variant="heading"
        color="secondaryText"
        align="right"
        maxScale={1}
        isNumeric
        style={styles.detail}
      >
        {detail}
      </AppText>
    </Row>
  );
};

export const EarlierPasses = ({ runs }) => (
  <ListCard>
    {runs.map((run) => (
      <PassRow key={run.id} run={run} />
    ))}
  </ListCard>
);

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm + 2 },
  passNumber: { minWidth: 24 },
  detail: { flex: 1 },
});
