import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { DataTable } from "../../components/DataTable";
import { FittedNumber } from "../../components/FittedNumber";
import { Row } from "../../components/Row";
import { SegmentedControl } from "../../components/SegmentedControl";
import { RunBadges } from "../../components/timeslip/RunBadges";
import { RUN_MODES } from "../../constants/runs";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { getMainEventLabel } from "../../services/events/eventTexts";
import { getMeasuredStats, getRunWarning } from "../../services/runs/runResults";
import { findSplit } from "../../services/runs/splits";
import {
  formatDuration,
  formatOptional,
  formatSeconds,
  formatSignedSeconds,
  joinDetails,
  MISSING_VALUE,
} from "../../utils/formatting";

const BADGE_WIDTH = 138;
const BADGE_MAX_SCALE = 1.3;
const COLORS_BY_SIGN = { [-1]: "green", 0: "secondaryText", 1: "orange" };

const buildDifferenceCell = (split, referenceSplit) => {
  if (!referenceSplit) return { value: MISSING_VALUE };
  const lossMs = split.elapsedMs - referenceSplit.elapsedMs;
  return { value: formatSignedSeconds(lossMs), color: COLORS_BY_SIGN[Math.sign(lossMs)] };
};

/** A gain on a pass that went wrong is no progress, so the table says what happened to that pass. */
const describeReferenceProblem = ({ title, run }) => {
  const problems = joinDetails(
    getMainEventLabel(run),
    getRunWarning(run)?.label,
    run.isExcluded && "Not counted",
  );
  return problems && joinDetails(`${title}, ${formatDuration(run.finishElapsedMs)}`, problems);
};

const SplitTable = ({ run, reference }) => {
  const { units } = useAppearance();
  const problemText = reference && describeReferenceProblem(reference);
  const rows = run.splits.map((split) => ({
    label: `${split.distanceFt} ft`,
    cells: [
      { value: formatSeconds(split.elapsedMs) },
      { value: units.formatSpeed(split.speedKmh) },
      reference && buildDifferenceCell(split, findSplit(reference.run, split.distanceFt)),
    ].filter(Boolean),
  }));
  return (
    <>
      <DataTable
        headers={["Time, s", `Speed, ${units.speedLabel}`, reference?.label].filter(Boolean)}
        rows={rows}
      />
      {problemText ? (
        <AppText variant="caption" color="orange" align="center">
          {problemText}
        </AppText>
      ) : null}
    </>
  );
};

const Reaction = ({ run: { reactionMs, redLight } }) => (
  <AppText
    aria-label={`Reaction, s: ${formatSeconds(reactionMs)}`}
    variant="label"
    color="secondaryText"
    align="center"
    isNumeric
  >
    Reaction{" "}
    <AppText variant="label" weight="bold" color={redLight ? "red" : "text"} isNumeric>
      {formatOptional(reactionMs, formatDuration)}
    </AppText>
  </AppText>
);

const UntimedResult = ({ run }) => {
  const { units } = useAppearance();
  const { maxSpeedKmh, distanceM } = getMeasuredStats(run);
  return (
    <View accessible style={styles.untimed}>
      <FittedNumber value="No ET" size={44} color="secondaryText" />
      {maxSpeedKmh !== null && (
        <AppText variant="detail" color="secondaryText" align="center">
          {joinDetails(
            `Top speed ${units.formatSpeedWithUnit(maxSpeedKmh)}`,
            `ran ${units.formatLengthWithUnit(distanceM)}`,
          )}
        </AppText>
      )}
    </View>
  );
};

/** The ET and its splits, against the selected one of `references`. */
export const SplitsCard = ({ timeslip, references, reference, onSelectReference }) => {
  const { fontScale } = useAppearance();
  const { run } = timeslip;
  const isTimed = run.finishElapsedMs !== null;
  return (
    <Card style={styles.card}>
      <Row isSpread gap={SPACING.xs}>
        <View
          style={[styles.badges, { flexBasis: BADGE_WIDTH * Math.min(fontScale, BADGE_MAX_SCALE) }]}
        >
          <RunBadges timeslip={timeslip} />
        </View>
        {isTimed && references.length > 1 && (
          <View style={styles.referenceSwitch}>
            <SegmentedControl
              label="Compare with"
              options={references.map(({ key, label }) => ({ value: key, label }))}
              value={reference.key}
              onChange={onSelectReference}
            />
          </View>
        )}
      </Row>
      {isTimed ? (
        <FittedNumber value={formatSeconds(run.finishElapsedMs)} unit="s" size={72} />
      ) : (
        <UntimedResult run={run} />
      )}
      {RUN_MODES[run.mode].hasTree && <Reaction run={run} />}
      {isTimed && <SplitTable run={run} reference={reference} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.md },
  // The badges take the spare width, unless the switch has wrapped to a line of its own.
  badges: { flexGrow: 100 },
  referenceSwitch: { flexGrow: 1 },
  untimed: { paddingVertical: SPACING.sm },
});
