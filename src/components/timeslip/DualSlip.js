import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import {
  describeRaceResult,
  getRaceResult,
  hasRedLight,
} from "../../services/headToHead/raceResult";
import { getRunGrade } from "../../services/runs/runResults";
import { estimateLongestWordEm } from "../../utils/textWidth";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { Pill } from "../Pill";
import { LaneCards } from "./LaneCards";
import { LaneTable } from "./LaneTable";

const DISQUALIFICATION_PILLS = {
  noLaunch: { label: "No launch", color: "orange" },
  notStraight: { label: "Not straight", color: "orange" },
};

/** A headline with a wider word than this would break it at the title size on a small phone. */
const MAX_TITLE_WORD_EM = 9.5;

const ResultCard = ({ result }) => {
  const { headline, detail } = describeRaceResult(result);
  const variant = estimateLongestWordEm(headline) > MAX_TITLE_WORD_EM ? "heading" : "title";
  return (
    <Card style={styles.result}>
      <View style={styles.centered}>
        {result.winner ? (
          <Icon name="trophy" color="green" size={40} />
        ) : (
          <Icon name="flag-checkered" color="secondaryText" size={40} />
        )}
      </View>
      <AppText role="heading" variant={variant} weight="bold" align="center" maxScale={1.1}>
        {headline}
      </AppText>
      <AppText variant="detail" color="secondaryText" align="center">
        {detail}
      </AppText>
    </Card>
  );
};

/** The pills have no icons, so that they fit half of a small phone's width. */
const renderBadges = ({ summary }) => {
  if (!summary) return <Pill label="not received" color="orange" />;
  const { label, color } = DISQUALIFICATION_PILLS[summary.disqualification] ?? getRunGrade(summary);
  return (
    <>
      {hasRedLight(summary) && <Pill label="RED" color="red" />}
      <Pill label={label} color={color} />
    </>
  );
};

/** The cards of a dual timeslip. `session` is an h2hSessions record. */
export const DualSlip = ({ session }) => {
  const result = getRaceResult(session);
  return (
    <>
      <ResultCard result={result} />
      <LaneCards lanes={result.lanes} winner={result.winner} renderBadges={renderBadges} />
      <LaneTable lanes={result.lanes} />
      <View style={styles.centered}>
        {session.state === "complete" ? (
          <Pill icon="check-all" label="Saved on both phones" color="green" />
        ) : (
          <Pill icon="check" label="Race aborted · your run is saved" color="orange" />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  result: { gap: SPACING.xs },
  centered: { alignItems: "center" },
});
