import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { formatDriverName } from "../../utils/formatting";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Row } from "../Row";

const LaneCard = ({ lane, racer, isHighlighted, children }) => {
  const { colors } = useAppearance();
  const textProps = { align: lane, maxScale: 1.1, numberOfLines: 3 };
  return (
    <Card
      accessible
      style={[styles.card, { borderColor: isHighlighted ? colors.green : colors.card }]}
    >
      <View>
        <AppText variant="caption" color="secondaryText" {...textProps}>
          {lane.toUpperCase()} LANE
        </AppText>
        <AppText variant="label" weight="bold" {...textProps}>
          {racer ? formatDriverName(racer) : "You"}
        </AppText>
        <AppText variant="detail" color="secondaryText" {...textProps}>
          {racer?.vehicleName}
        </AppText>
      </View>
      <View style={[styles.badges, lane === "right" && styles.rightBadges]}>{children}</View>
    </Card>
  );
};

/** Both racers, side by side. `lanes` holds { lane, racer }; `winner` is one of them. */
export const LaneCards = ({ lanes, winner, renderBadges }) => (
  <Row style={styles.row}>
    {lanes.map((entry) => (
      <LaneCard key={entry.lane} {...entry} isHighlighted={entry === winner}>
        {renderBadges(entry)}
      </LaneCard>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  card: {
    flex: 1,
    minWidth: 0,
    justifyContent: "space-between",
    borderWidth: 1.5,
    padding: SPACING.md - 2,
  },
  badges: { alignItems: "flex-start", gap: SPACING.xs },
  rightBadges: { alignItems: "flex-end" },
});
