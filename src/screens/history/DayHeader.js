import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { Touchable } from "../../components/Touchable";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { formatTrackName } from "../../services/tracks/trackTexts";
import {
  formatCount,
  formatDay,
  formatDuration,
  formatPassCount,
  joinDetails,
} from "../../utils/formatting";
import { EtSparkline } from "./EtSparkline";
import { ColumnHeadings } from "./RunColumns";

const MIN_TREND_PASS_COUNT = 3;

const describeTracks = (tracks) =>
  tracks.length > 1 ? formatCount(tracks.length, "track") : tracks[0] && formatTrackName(tracks[0]);

const describeBest = ({ bestElapsedMs, bestSpeedKmh }, units) => {
  if (bestElapsedMs !== null) return `best\u00A0${formatDuration(bestElapsedMs)}`;
  if (bestSpeedKmh === null) return null;
  return `best\u00A0${units.formatSpeedWithUnit(bestSpeedKmh)}`;
};

/** Heads a DaySummary's card. With onToggle, a press calls onToggle(day.runIds). */
export const DayHeader = ({ day, nowMs, selectedRunIds, onToggle }) => {
  const { units } = useAppearance();
  const title = formatDay(day.dayStartAt, nowMs);
  const summary = joinDetails(
    describeTracks(day.tracks),
    formatPassCount(day.runCount),
    describeBest(day, units),
  );
  const isSelected = day.runIds.every((id) => selectedRunIds?.includes(id));

  const content = (
    <>
      <Row gap={SPACING.sm}>
        {onToggle && selectedRunIds && (
          <Icon
            name={isSelected ? "check-circle" : "circle-outline"}
            color={isSelected ? "blue" : "secondaryText"}
          />
        )}
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        {day.trendElapsedMs.length >= MIN_TREND_PASS_COUNT && (
          <EtSparkline elapsedTimesMs={day.trendElapsedMs} />
        )}
      </Row>
      <AppText variant="detail" color="secondaryText" maxScale={1.5}>
        {summary}
      </AppText>
    </>
  );

  return (
    <View>
      {onToggle ? (
        <Touchable
          aria-label={`${title}: ${isSelected ? "deselect" : "select"} the whole day`}
          accessibilityHint={summary}
          style={styles.header}
          onPress={() => onToggle(day.runIds)}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.header}>{content}</View>
      )}
      <ColumnHeadings hasPasses={day.hasPasses} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm },
  title: { flex: 1, minWidth: 0 },
});
