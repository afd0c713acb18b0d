import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { Pill } from "../../components/Pill";
import { Row } from "../../components/Row";
import { SetupChangeList } from "../../components/setup/SetupChangeList";
import { SetupSummary } from "../../components/setup/SetupSummary";
import { SnapshotNote } from "../../components/setup/SnapshotNote";
import { TextButton } from "../../components/TextButton";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { isSameSetup } from "../../services/setups/setupValues";
import { formatDay, formatTimeOfDay } from "../../utils/formatting";
import { describeSetupResults, describeVerdict } from "./setupTexts";

const SetupVerdict = ({ explanation, ...pillProps }) => (
  <View style={styles.verdict}>
    <Pill {...pillProps} />
    {explanation && (
      <AppText variant="caption" color="secondaryText">
        {explanation}
      </AppText>
    )}
  </View>
);

export const SetupHistoryCard = ({ entry, nowMs, isCurrent, consistencyMs, onReuse }) => {
  const { units } = useAppearance();
  const { setup, previousSetup } = entry;
  const dateText = `${formatDay(setup.createdAt, nowMs)}, ${formatTimeOfDay(setup.createdAt)}`;
  const hasChanges = previousSetup !== null && !isSameSetup(previousSetup, setup);
  const hasVerdict = entry.comparison !== null && (isCurrent || entry.countedPassCount > 0);

  if (setup.isUnknown)
    return (
      <Notice
        icon="file-import-outline"
        title="Imported, setup unknown"
        message={describeSetupResults(entry, units)}
      />
    );

  return (
    <Card style={styles.card}>
      <View>
        <Row style={styles.header}>
          <AppText variant="label" maxScale={1.3} style={styles.date}>
            {dateText}
          </AppText>
          {isCurrent ? (
            <Pill label="Current" />
          ) : (
            <TextButton
              label="Use again"
              aria-label={`Use again: setup of ${dateText}`}
              variant="detail"
              onPress={onReuse}
            />
          )}
        </Row>
        {hasChanges ? (
          <>
            <SetupChangeList previousSetup={previousSetup} currentSetup={setup} />
            <SnapshotNote setup={setup} />
          </>
        ) : (
          <SetupSummary setup={setup} />
        )}
      </View>
      <AppText variant="detail" color="secondaryText">
        {describeSetupResults(entry, units)}
      </AppText>
      {hasVerdict && <SetupVerdict {...describeVerdict(entry, { isCurrent, consistencyMs })} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm },
  header: { minHeight: MIN_TOUCH_SIZE },
  date: { flex: 1, paddingVertical: SPACING.xs },
  verdict: { alignItems: "flex-start", gap: SPACING.xs },
});
