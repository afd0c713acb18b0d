import { memo } from "react";
import { StyleSheet, View } from "react-native";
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
import { describeRunRow, formatTrapSpeed, listRunMarks } from "../../services/history/runTexts";
import { summarizeSetupChanges } from "../../services/setups/setupValues";
import { formatTimeOfDay, joinDetails } from "../../utils/formatting";
import { RunFigures } from "./RunColumns";
import { MAX_COLUMN_SCALE, MODE_TILE_GAP, MODE_TILE_SIZE, useColumnWidths } from "./runSheetLayout";

const CHECKED_TILE = { icon: "check-circle", color: "blue" };
const UNCHECKED_TILE = { icon: "circle-outline", color: "secondaryText" };

const RunIcons = ({ run }) => (
  <>
    {run.isPersonalBest && <Icon name="trophy" color="green" size={15} />}
    {run.notes ? <Icon name="note-text-outline" color="secondaryText" size={15} /> : null}
  </>
);

const RunTitle = ({ run, hasIcons }) => (
  <Row gap={SPACING.xs} style={styles.fill}>
    <AppText variant="label" maxScale={MAX_COLUMN_SCALE} numberOfLines={1} style={styles.shrink}>
      {joinDetails(String(run.passNumber), run.driverName)}
    </AppText>
    {hasIcons && <RunIcons run={run} />}
  </Row>
);

const RunMark = ({ text, color }) => (
  <>
    {" · "}
    {color ? (
      <AppText variant="caption" weight="bold" color={color}>
        {text}
      </AppText>
    ) : (
      text
    )}
  </>
);

const RunDetails = ({ run, leadingText }) => (
  <AppText variant="caption" color="secondaryText" style={styles.shrink}>
    {leadingText}
    {listRunMarks(run).map(({ text, color }) => (
      <RunMark key={text} text={text} color={color} />
    ))}
  </AppText>
);

/** Without a speed column, the vehicle gets its own line, and the speed and icons go below it. */
const RunSummary = ({ run, isVehicleShown }) => {
  const { units } = useAppearance();
  const isNarrow = useColumnWidths().speedWidth === null;
  const timeText = formatTimeOfDay(run.startedAt);
  return (
    <View style={styles.fill}>
      <Row gap={0}>
        <RunTitle run={run} hasIcons={!isNarrow} />
        <RunFigures run={run} />
      </Row>
      {isNarrow && isVehicleShown && (
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {run.vehicleName}
        </AppText>
      )}
      {isNarrow ? (
        <Row gap={SPACING.xs}>
          <RunDetails run={run} leadingText={joinDetails(timeText, formatTrapSpeed(run, units))} />
          <RunIcons run={run} />
        </Row>
      ) : (
        <RunDetails
          run={run}
          leadingText={joinDetails(isVehicleShown && run.vehicleName, timeText)}
        />
      )}
    </View>
  );
};

const SetupChangeLine = ({ run, isVehicleShown }) => {
  const summary = summarizeSetupChanges(run.setupChanges);
  const text = isVehicleShown ? `${run.vehicleName}: ${summary}` : summary;
  return (
    <>
      <Separator />
      <Row gap={SPACING.sm} style={styles.setupChange}>
        <Icon name="wrench" color="orange" size={15} />
        <AppText
          variant="caption"
          weight="semibold"
          color="orange"
          aria-label={`Changed before pass ${run.passNumber}. ${text}`}
          style={styles.fill}
        >
          {text}
        </AppText>
      </Row>
    </>
  );
};

/**
 * One row of a day's card, above the setup changes that preceded its run. While isSelecting it is a
 * checkbox; otherwise it opens the run, and a long press selects it.
 */
export const RunRow = memo(function RunRow({
  run,
  isLast,
  isVehicleShown,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
}) {
  const { colors, units } = useAppearance();
  const checkboxTile = isSelected ? CHECKED_TILE : UNCHECKED_TILE;
  const { icon, color } = isSelecting ? checkboxTile : RUN_MODES[run.mode];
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
      <View style={[styles.card, isLast && styles.cardBottom, { backgroundColor: colors.card }]}>
        <Separator />
        <Touchable aria-label={describeRunRow(run, units)} style={styles.row} {...controlProps}>
          <IconTile icon={icon} color={color} size={MODE_TILE_SIZE} />
          <RunSummary run={run} isVehicleShown={isVehicleShown} />
        </Touchable>
        {run.setupChanges.length > 0 && (
          <SetupChangeLine run={run} isVehicleShown={isVehicleShown} />
        )}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg },
  cardBottom: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  row: { flexDirection: "row", alignItems: "center", gap: MODE_TILE_GAP, paddingVertical: 9 },
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  setupChange: { paddingVertical: SPACING.sm },
});
