import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { SectionHeader } from "../../components/SectionHeader";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { formatDay, formatDuration, formatPassCount, joinDetails } from "../../utils/formatting";

const describeBest = ({ bestElapsedMs, bestSpeedKmh }, units) => {
  if (bestElapsedMs !== null) return `best ${formatDuration(bestElapsedMs)}`;
  if (bestSpeedKmh === null) return null;
  return `best ${units.formatSpeedWithUnit(bestSpeedKmh)}`;
};

export const DayHeader = ({ day, nowMs }) => {
  const { units } = useAppearance();
  return (
    <View style={styles.header}>
      <SectionHeader title={formatDay(day.dayStartAt, nowMs)}>
        <AppText variant="detail" color="secondaryText">
          {joinDetails(formatPassCount(day.runCount), describeBest(day, units))}
        </AppText>
      </SectionHeader>
    </View>
  );
};

const styles = StyleSheet.create({ header: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm } });
