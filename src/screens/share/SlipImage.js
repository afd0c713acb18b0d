import { format } from "date-fns/format";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { FittedNumber } from "../../components/FittedNumber";
import { DualSlip } from "../../components/timeslip/DualSlip";
import { RunBadges } from "../../components/timeslip/RunBadges";
import { RUN_MODES } from "../../constants/runs";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { formatDriverName, joinDetails } from "../../utils/formatting";
import { FigureRow } from "./FigureRow";
import { ShareFrame } from "./ShareFrame";
import { buildMainFigure, listFigureRows } from "./slipFigures";
import { SpeedChart } from "./SpeedChart";

/** Always includes the year, because an image outlives its season. */
const SlipDate = ({ run }) => (
  <AppText variant="caption" color="secondaryText" align="center">
    {format(run.startedAt, "PP · p")}
  </AppText>
);

const SingleSlip = ({ timeslip }) => {
  const { units } = useAppearance();
  const { run, trace } = timeslip;
  const { color, hasSplits } = RUN_MODES[run.mode];
  const { label, ...number } = buildMainFigure(run, units);

  return (
    <Card>
      <View>
        <AppText variant="section" weight="bold" align="center">
          {run.vehicle.name}
        </AppText>
        <AppText variant="detail" color="secondaryText" align="center">
          {joinDetails(formatDriverName(run.driver), run.vehicle.class)}
        </AppText>
      </View>
      <View accessible>
        <FittedNumber {...number} size={72} />
        <AppText variant="label" align="center">
          {label}
        </AppText>
      </View>
      <RunBadges timeslip={timeslip} style={styles.badges} />
      <SpeedChart lines={[{ trace, color }]} hasTimeAxis={!hasSplits} height={100} />
      {listFigureRows(timeslip, units).map((figures) => (
        <FigureRow key={figures[0].label} figures={figures} />
      ))}
      <SlipDate run={run} />
    </Card>
  );
};

/** Leaves out the route, the track, the setup and the notes, which a racer may not want to publish. */
export const SlipImage = ({ timeslip }) => {
  const { run } = timeslip;
  return (
    <ShareFrame {...RUN_MODES[run.mode]}>
      {run.session?.state === "complete" ? (
        <View style={styles.dualSlip}>
          <DualSlip session={run.session} />
          <SlipDate run={run} />
        </View>
      ) : (
        <SingleSlip timeslip={timeslip} />
      )}
    </ShareFrame>
  );
};

const styles = StyleSheet.create({
  badges: { justifyContent: "center" },
  dualSlip: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
});
