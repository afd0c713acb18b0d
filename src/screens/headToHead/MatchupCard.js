import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Row } from "../../components/Row";
import { SPACING } from "../../constants/theme";
import { LANES } from "../../services/headToHead/raceResult";
import { formatDriverName } from "../../utils/formatting";
import { DRAG_STRIP_ASPECT_RATIO, DragStrip } from "./DragStrip";

const TEXT_PROPS = { align: "center", numberOfLines: 1, maxScale: 1.2 };

const RacerCaption = ({ racer }) => (
  <View accessible style={styles.caption}>
    <AppText variant="label" weight="bold" color={racer ? "text" : "secondaryText"} {...TEXT_PROPS}>
      {racer ? formatDriverName(racer) : "Open lane"}
    </AppText>
    <AppText variant="detail" color="secondaryText" {...TEXT_PROPS}>
      {racer ? racer.vehicleName : "Who's next?"}
    </AppText>
  </View>
);

/** The two lanes of the lobby. `opponent` is a racer like `localRacer`, or null for an open lane. */
export const MatchupCard = ({ localRacer, localLane = "left", opponent = null }) => {
  const getCarColor = (lane) => (lane === localLane ? "blue" : opponent && "red");
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.strip}>
        <DragStrip carColors={{ left: getCarColor("left"), right: getCarColor("right") }} />
      </View>
      <Row gap={SPACING.sm} style={styles.captions}>
        {LANES.map((lane) => (
          <RacerCaption key={lane} racer={lane === localLane ? localRacer : opponent} />
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  strip: { width: "100%", aspectRatio: DRAG_STRIP_ASPECT_RATIO },
  captions: { padding: SPACING.md },
  caption: { flex: 1, minWidth: 0 },
});
