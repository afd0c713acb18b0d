import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { formatDateTime } from "../../utils/formatting";
import { describeCandidateResult, describeCandidateStatus, IMPORT_MODES } from "./importTexts";
import { isSelectable } from "./useCandidateSelection";

const STATUS_ICONS = { saved: "check", untimed: "timer-off-outline" };

/** `timeOffsetMs` is null while the log has no date. */
export const CandidateRow = ({ candidate, number, timeOffsetMs, nowMs, isSelected, onChange }) => {
  const { units } = useAppearance();
  const isDisabled = !isSelectable(candidate);
  const { figure, caption, details } = describeCandidateResult(candidate, units);
  const status = describeCandidateStatus(candidate);
  const title =
    timeOffsetMs === null
      ? `${IMPORT_MODES[candidate.mode].itemLabel} ${number}`
      : formatDateTime(candidate.analysis.launchAt + timeOffsetMs, nowMs);
  const checkboxIcon = isSelected ? "checkbox-marked-circle" : "checkbox-blank-circle-outline";

  return (
    <Card style={styles.card}>
      <ListRow
        role="checkbox"
        aria-label={[title, figure, caption, status?.text].filter(Boolean).join(", ")}
        aria-checked={isSelected}
        isDisabled={isDisabled}
        leading={
          <Icon
            name={STATUS_ICONS[candidate.status] ?? checkboxIcon}
            color={isSelected ? "blue" : "secondaryText"}
            size={26}
          />
        }
        title={title}
        subtitle={details}
        trailing={
          <View style={styles.result}>
            <AppText
              variant="section"
              weight="bold"
              color={isDisabled ? "secondaryText" : "text"}
              isNumeric
            >
              {figure}
            </AppText>
            <AppText variant="caption" color="secondaryText" isNumeric>
              {caption}
            </AppText>
          </View>
        }
        onPress={() => onChange(!isSelected)}
      >
        {status && (
          <AppText variant="detail" weight="medium" color={status.color}>
            {status.text}
          </AppText>
        )}
      </ListRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 0, marginTop: SPACING.sm },
  result: { alignItems: "flex-end", marginLeft: "auto" },
});
