import { StyleSheet, View } from "react-native";
import { CaptionedFigure } from "../../components/CaptionedFigure";
import { Card } from "../../components/Card";
import { FittedNumber } from "../../components/FittedNumber";
import { Pill } from "../../components/Pill";
import { PersonalBestPill } from "../../components/QualityPill";
import { Row } from "../../components/Row";
import { RUN_MODES } from "../../constants/runs";
import { SPACING } from "../../constants/theme";
import { MARKS } from "../../constants/timing";
import { useAppearance } from "../../contexts/AppearanceContext";
import { formatDial, getDialResult } from "../../services/dialIn/dialResult";
import { getMainEventLabel } from "../../services/events/eventTexts";
import { getRunWarning } from "../../services/runs/runResults";
import { findSplit } from "../../services/runs/splits";
import {
  formatOptional,
  formatSeconds,
  formatSignedSeconds,
  MISSING_VALUE,
} from "../../utils/formatting";

const buildGapFigure = ({ run, isPersonalBest, bestRun }) => {
  const label = isPersonalBest ? "vs last best" : "vs best";
  if (!bestRun || run.finishElapsedMs === null) return { label, value: MISSING_VALUE };
  const value = formatSignedSeconds(run.finishElapsedMs - bestRun.finishElapsedMs);
  return { label, value, color: isPersonalBest ? "green" : "text" };
};

const buildDialFigure = (run, { overMs, isBreakout }) => ({
  label: `vs ${formatDial(run.dialMs)} dial`,
  value: formatSignedSeconds(overMs),
  color: isBreakout ? "red" : "text",
});

const listFigures = (rankedRun, units) => {
  const { run } = rankedRun;
  const { distanceFt } = MARKS[0];
  const launchFigure = {
    label: `${distanceFt} ft, s`,
    value: formatSeconds(findSplit(run, distanceFt)?.elapsedMs),
  };
  const speedFigure = {
    label: units.speedLabel,
    value: formatOptional(run.resultSpeedKmh, units.formatSpeed),
  };
  if (!RUN_MODES[run.mode].hasTree) return [launchFigure, speedFigure, buildGapFigure(rankedRun)];

  const reactionFigure = {
    label: "Reaction, s",
    value: formatSeconds(run.reactionMs),
    color: run.redLight ? "red" : "text",
  };
  const dialResult = getDialResult(run);
  return [
    reactionFigure,
    speedFigure,
    dialResult ? buildDialFigure(run, dialResult) : launchFigure,
  ];
};

/** The newest pass at arm's length. `pass` is a RankedRun with its passNumber. */
export const LatestPassCard = ({ pass }) => {
  const { units } = useAppearance();
  const { run, isPersonalBest, passNumber } = pass;
  const warning = getRunWarning(run);
  const eventLabel = getMainEventLabel(run);
  return (
    <Card style={styles.card}>
      <Row gap={SPACING.xs} style={styles.badges}>
        <Pill label={`Pass ${passNumber}`} color="secondaryText" />
        {isPersonalBest && <PersonalBestPill />}
        {run.redLight && <Pill icon="traffic-light" label="RED" color="red" />}
        {getDialResult(run)?.isBreakout && <Pill label="BREAKOUT" color="red" />}
        {warning && <Pill {...warning} />}
        {eventLabel && <Pill label={eventLabel} color="orange" />}
      </Row>
      <View accessible aria-label={`ET: ${formatSeconds(run.finishElapsedMs)} seconds`}>
        <FittedNumber value={formatSeconds(run.finishElapsedMs)} size={104} />
      </View>
      <Row gap={SPACING.sm}>
        {listFigures(pass, units).map(({ label, value, color }) => (
          <CaptionedFigure
            key={label}
            label={label}
            value={value}
            size={26}
            minLength={6}
            color={color}
          />
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0 },
  badges: { flexWrap: "wrap", justifyContent: "center", rowGap: SPACING.xs },
});
