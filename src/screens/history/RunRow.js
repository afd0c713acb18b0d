import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { Separator } from "../../components/Separator";
import { Touchable } from "../../components/Touchable";
import { RUN_MODES } from "../../constants/runs";
import { RADII, SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { formatShortResult } from "../../services/headToHead/raceResult";
import {
  formatRunResult,
  getRunResult,
  getRunWarning,
  isSpeedRun,
} from "../../services/runs/runResults";
import { formatTimeOfDay, joinDetails } from "../../utils/formatting";

const MAX_TEXT_SCALE = 1.5;
/** In a narrower window, after dividing by the text scale, the vehicle name gets its own line. */
const MIN_INLINE_WIDTH = 330;

const describeMode = ({ mode, session }) =>
  session ? formatShortResult(session) : RUN_MODES[mode].label;

const formatTrapSpeed = (run, units) =>
  !isSpeedRun(run) && run.resultSpeedKmh !== null && units.formatSpeedWithUnit(run.resultSpeedKmh);

const buildAccessibleName = (run, units) =>
  [
    run.vehicleName,
    describeMode(run),
    formatTimeOfDay(run.startedAt),
    formatRunResult(run, units),
    formatTrapSpeed(run, units),
    run.isPersonalBest && "Personal best",
    run.redLight && "Red light",
    getRunWarning(run)?.label,
  ]
    .filter(Boolean)
    .join(", ");

const DetailText = (props) => (
  <AppText variant="detail" color="secondaryText" maxScale={MAX_TEXT_SCALE} {...props} />
);

const VehicleName = ({ run }) => (
  <Row gap={SPACING.xs}>
    <AppText variant="label" maxScale={MAX_TEXT_SCALE} numberOfLines={2} style={styles.name}>
      {run.vehicleName}
    </AppText>
    {run.isPersonalBest && <Icon name="trophy" color="green" size={16} />}
  </Row>
);

const RunTitles = ({ run, isStacked }) => (
  <View style={styles.titles}>
    {isStacked ? (
      <DetailText numberOfLines={2}>{describeMode(run)}</DetailText>
    ) : (
      <VehicleName run={run} />
    )}
    <DetailText>
      {joinDetails(!isStacked && describeMode(run), formatTimeOfDay(run.startedAt))}
      {run.redLight && " · "}
      {run.redLight && (
        <DetailText weight="bold" color="red">
          RED
        </DetailText>
      )}
    </DetailText>
  </View>
);

const RunFigures = ({ run }) => {
  const { units } = useAppearance();
  const warning = getRunWarning(run);
  const speedText = isSpeedRun(run) ? units.speedLabel : formatTrapSpeed(run, units);
  return (
    <View style={styles.figures}>
      <AppText
        variant="section"
        weight="bold"
        color={run.isPersonalBest ? "green" : "text"}
        maxScale={1.2}
        isNumeric
      >
        {getRunResult(run, units).value}
      </AppText>
      <AppText variant="caption" color={warning?.color ?? "secondaryText"} maxScale={1.2} isNumeric>
        {warning?.label ?? speedText}
      </AppText>
    </View>
  );
};

const Checkbox = ({ isChecked }) =>
  isChecked ? (
    <IconTile icon="check-circle" color="blue" />
  ) : (
    <IconTile icon="circle-outline" color="secondaryText" />
  );

/**
 * One row of a day's card. While isSelecting it is a checkbox; otherwise it opens the run, and a
 * long press selects it.
 */
export const RunRow = memo(function RunRow({
  run,
  isFirst,
  isLast,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
}) {
  const { colors, fontScale, units } = useAppearance();
  const isStacked = useWindowDimensions().width / fontScale < MIN_INLINE_WIDTH;
  const { icon, color } = RUN_MODES[run.mode];
  const longPress = Gesture.LongPress()
    .withTestId(`selectRun-${run.id}`)
    .enabled(!isSelecting)
    .runOnJS(true)
    .onStart(() => onToggle(run.id));
  const controlProps = isSelecting
    ? { role: "checkbox", "aria-checked": isSelected, onPress: () => onToggle(run.id) }
    : { onPress: () => onOpen(run.id) };

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View
        style={[
          styles.card,
          isFirst && styles.cardTop,
          isLast && styles.cardBottom,
          { backgroundColor: colors.card },
        ]}
      >
        <View style={isFirst && styles.hidden}>
          <Separator />
        </View>
        <Touchable
          aria-label={buildAccessibleName(run, units)}
          style={styles.row}
          {...controlProps}
        >
          {isStacked && <VehicleName run={run} />}
          <Row gap={0}>
            {isSelecting ? (
              <Checkbox isChecked={isSelected} />
            ) : (
              <IconTile icon={icon} color={color} />
            )}
            <RunTitles run={run} isStacked={isStacked} />
            <RunFigures run={run} />
          </Row>
        </Touchable>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg },
  cardTop: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  cardBottom: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  // The separator keeps its height: FlashList ignores a change of 1 px and would leave a gap.
  hidden: { opacity: 0 },
  row: { gap: SPACING.xs, paddingVertical: 10 },
  titles: { flex: 1, minWidth: 0, marginLeft: SPACING.md, marginRight: SPACING.sm },
  name: { flexShrink: 1 },
  figures: { alignItems: "flex-end" },
});
