import { max } from "d3-array";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING, TEXT_VARIANTS } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { formatDriverName } from "../../utils/formatting";
import { estimateLongestWordEm } from "../../utils/textWidth";
import { AppText } from "../AppText";
import { Card } from "../Card";

const MAX_TEXT_SCALE = 1.1;
const CARD_PADDING = 10;
const BORDER_WIDTH = 1.5;

const NON_BREAKING_HYPHEN = "\u2011";

/** Keeps a racing number such as MW-888 on one line. */
const formatLaneName = ({ name, racingNumber }) =>
  formatDriverName({ name, racingNumber: racingNumber?.replaceAll("-", NON_BREAKING_HYPHEN) });

const LaneCard = ({ lane, racer, isHighlighted, isStacked, children }) => {
  const { colors } = useAppearance();
  const textProps = { align: lane, maxScale: MAX_TEXT_SCALE };
  const borderColor = isHighlighted ? colors.green : colors.card;
  return (
    <Card accessible style={[styles.card, !isStacked && styles.halfCard, { borderColor }]}>
      <View>
        <AppText variant="caption" color="secondaryText" {...textProps}>
          {lane.toUpperCase()} LANE
        </AppText>
        <AppText variant="label" weight="bold" {...textProps}>
          {racer ? formatLaneName(racer) : "You"}
        </AppText>
        <AppText variant="detail" color="secondaryText" {...textProps}>
          {racer?.vehicleName}
        </AppText>
      </View>
      <View style={[styles.badges, lane === "right" && styles.rightBadges]}>{children}</View>
    </Card>
  );
};

/** Returns the width, in points at the default text size, that a racer's longest word needs. */
const estimateWordWidth = (racer) =>
  Math.max(
    estimateLongestWordEm(formatLaneName(racer)) * TEXT_VARIANTS.label.size,
    estimateLongestWordEm(racer.vehicleName) * TEXT_VARIANTS.detail.size,
  );

/**
 * Both racers side by side, or stacked when half of the width would break a word.
 * `lanes` holds { lane, racer }; `winner` is one of them.
 */
export const LaneCards = ({ lanes, winner, renderBadges }) => {
  const { fontScale } = useAppearance();
  const screenContentWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const { width, handleLayout } = useLayoutSize({ width: screenContentWidth });

  const halfCardTextWidth = (width - SPACING.md) / 2 - 2 * (CARD_PADDING + BORDER_WIDTH);
  const wordWidth = max(lanes, ({ racer }) => (racer ? estimateWordWidth(racer) : 0));
  const isStacked = wordWidth * Math.min(fontScale, MAX_TEXT_SCALE) > halfCardTextWidth;

  return (
    <View style={isStacked ? styles.stack : styles.row} onLayout={handleLayout}>
      {lanes.map((entry) => (
        <LaneCard
          key={entry.lane}
          {...entry}
          isHighlighted={entry === winner}
          isStacked={isStacked}
        >
          {renderBadges(entry)}
        </LaneCard>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  stack: { gap: SPACING.sm },
  card: { justifyContent: "space-between", borderWidth: BORDER_WIDTH, padding: CARD_PADDING },
  halfCard: { flex: 1, minWidth: 0 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  rightBadges: { justifyContent: "flex-end" },
});
