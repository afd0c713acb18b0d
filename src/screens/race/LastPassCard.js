import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { FittedNumber } from "../../components/FittedNumber";
import { Notice } from "../../components/Notice";
import { PersonalBestPill, QualityPill } from "../../components/QualityPill";
import { Row } from "../../components/Row";
import { RUN_MODES } from "../../constants/runs";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useLastPass } from "../../hooks/useLastPass";
import { useNow } from "../../hooks/useNow";
import {
  formatAge,
  formatDuration,
  formatPassCount,
  formatSeconds,
  joinDetails,
} from "../../utils/formatting";

const describeDay = ({ passCount, meanElapsedMs }) =>
  passCount === 0
    ? "No saved passes today"
    : joinDetails(
        `${formatPassCount(passCount)} today`,
        meanElapsedMs && `average ${formatDuration(meanElapsedMs)}`,
      );

export const LastPassCard = ({ vehicle, onOpenRun }) => {
  const { units } = useAppearance();
  const nowMs = useNow();
  const { data: lastPass } = useLastPass(vehicle.id, nowMs);

  if (lastPass === undefined) return null;
  if (lastPass === null) {
    return (
      <Notice
        icon="flag-checkered"
        title="Ready for a first pass"
        message={`Mount the logger on ${vehicle.name} with a clear view of the sky, then pick a mode.`}
      />
    );
  }

  const { run, today, isPersonalBest } = lastPass;
  const speed = run.resultSpeedKmh !== null && {
    value: units.formatSpeed(run.resultSpeedKmh),
    unit: units.speedLabel,
  };
  const elapsedTime = RUN_MODES[run.mode].hasSplits && {
    value: formatSeconds(run.finishElapsedMs),
    unit: "s",
  };

  return (
    <Card style={styles.card} onPress={() => onOpenRun(run.id)}>
      <Row isSpread>
        <AppText variant="detail" color="secondaryText">
          {joinDetails("Last pass", formatAge(run.startedAt, nowMs))}
        </AppText>
        {isPersonalBest ? <PersonalBestPill /> : <QualityPill run={run} />}
      </Row>
      <Row>
        <FittedNumber
          {...(elapsedTime || speed)}
          size={56}
          align="left"
          style={styles.mainFigure}
        />
        {elapsedTime && speed && (
          <FittedNumber {...speed} size={28} align="right" style={styles.sideFigure} />
        )}
      </Row>
      <AppText variant="detail" color="secondaryText">
        {describeDay(today)}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  mainFigure: { flex: 5 },
  sideFigure: { flex: 3, justifyContent: "flex-end", paddingBottom: 6 },
});
