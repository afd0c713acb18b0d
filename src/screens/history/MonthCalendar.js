import { range } from "d3-array";
import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { getDay } from "date-fns/getDay";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Row";
import { Touchable } from "../../components/Touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";

const WEEKDAY_LABELS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
/** Every month gets six rows, so that the arrows stay under the finger. */
const WEEK_COUNT = 6;
const MAX_TEXT_SCALE = 1.2;

const DayNumber = ({ dayStartAt, ...props }) => (
  <AppText align="center" maxScale={MAX_TEXT_SCALE} isNumeric {...props}>
    {format(dayStartAt, "d")}
  </AppText>
);

const RaceDay = ({ dayStartAt, isSelected, onPress }) => {
  const { colors } = useAppearance();
  return (
    <Touchable
      aria-label={format(dayStartAt, "EEEE, MMMM d, yyyy")}
      aria-selected={isSelected}
      style={styles.cell}
      onPress={onPress}
    >
      <View
        style={[
          styles.raceDay,
          { backgroundColor: isSelected ? colors.filledButton : colors.control },
        ]}
      >
        <DayNumber dayStartAt={dayStartAt} weight="bold" color={isSelected ? "onFilled" : "text"} />
        <View
          style={[styles.dot, { backgroundColor: isSelected ? colors.onFilled : colors.blue }]}
        />
      </View>
    </Touchable>
  );
};

/** `month` comes from getHistoryMonth. Only its race days can be pressed. */
export const MonthCalendar = ({ month, selectedDayAt, onChangeMonth, onSelectDay }) => {
  const { dayStartTimes, raceDayStartTimes, hasEarlierRuns, hasLaterRuns } = month;
  const [monthStartAt] = dayStartTimes;

  const renderArrow = (icon, label, monthCount) => {
    const isEnabled = monthCount < 0 ? hasEarlierRuns : hasLaterRuns;
    return (
      <IconButton
        icon={icon}
        label={label}
        color={isEnabled ? "blue" : "separator"}
        isDisabled={!isEnabled}
        onPress={() => onChangeMonth(addMonths(monthStartAt, monthCount).getTime())}
      />
    );
  };

  const renderCell = (cellIndex) => {
    const dayStartAt = dayStartTimes[cellIndex - getDay(monthStartAt)];
    return raceDayStartTimes.includes(dayStartAt) ? (
      <RaceDay
        key={cellIndex}
        dayStartAt={dayStartAt}
        isSelected={dayStartAt === selectedDayAt}
        onPress={() => onSelectDay(dayStartAt)}
      />
    ) : (
      <View key={cellIndex} aria-hidden style={styles.cell}>
        {dayStartAt !== undefined && <DayNumber dayStartAt={dayStartAt} color="secondaryText" />}
      </View>
    );
  };

  return (
    <View style={styles.calendar}>
      <Row gap={0}>
        {renderArrow("chevron-double-left", "Previous year", -12)}
        {renderArrow("chevron-left", "Previous month", -1)}
        <AppText variant="heading" align="center" maxScale={MAX_TEXT_SCALE} style={styles.fill}>
          {format(monthStartAt, "MMM yyyy")}
        </AppText>
        {renderArrow("chevron-right", "Next month", 1)}
        {renderArrow("chevron-double-right", "Next year", 12)}
      </Row>
      <Row gap={0} aria-hidden style={styles.weekdays}>
        {WEEKDAY_LABELS.map((label) => (
          <AppText
            key={label}
            variant="caption"
            color="secondaryText"
            align="center"
            maxScale={MAX_TEXT_SCALE}
            style={styles.fill}
          >
            {label}
          </AppText>
        ))}
      </Row>
      {range(WEEK_COUNT).map((weekIndex) => (
        <Row key={weekIndex} gap={0}>
          {range(weekIndex * 7, (weekIndex + 1) * 7).map(renderCell)}
        </Row>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // Takes back some of the sheet's padding, so that seven 44 pt cells fit in 320 pt.
  calendar: { marginHorizontal: -SPACING.lg },
  fill: { flex: 1 },
  weekdays: { paddingVertical: SPACING.sm },
  cell: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  raceDay: { width: 40, height: 40, justifyContent: "center", borderRadius: RADII.chip },
  dot: { position: "absolute", bottom: 4, left: 18, width: 4, height: 4, borderRadius: 2 },
});
