import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { SwitchRow } from "../../../components/SwitchRow";
import { Touchable } from "../../../components/Touchable";
import { RUN_TAGS } from "../../../constants/runTags";
import { RADII, SPACING } from "../../../constants/theme";
import { useAppearance } from "../../../contexts/AppearanceContext";
import { useSetRunExcluded, useSetRunTag } from "../../../hooks/useCorrections";
import { isCountedRun } from "../../../services/runs/runResults";

const TagToggle = ({ label, isSet, onChange }) => {
  const { colors } = useAppearance();
  const borderColor = isSet ? colors.blue : colors.control;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSet}
      style={[styles.tag, { backgroundColor: colors.control, borderColor }]}
      onPress={() => onChange(!isSet)}
    >
      {isSet && <Icon name="check" color="blue" size={16} />}
      <AppText variant="detail" weight="semibold">
        {label}
      </AppText>
    </Touchable>
  );
};

const describeCounting = (run, canCount) => {
  if (!canCount) return "Only a pass with good data can count";
  return run.isExcluded ? "Out of bests, averages and verdicts" : "In bests, averages and verdicts";
};

export const ObservationsCard = ({ run }) => {
  const tagging = useSetRunTag();
  const exclusion = useSetRunExcluded();
  const canCount = isCountedRun({ ...run, isExcluded: false });

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label">
        What did you see?
      </AppText>
      <Row gap={SPACING.sm} style={styles.tags}>
        {Object.entries(RUN_TAGS).map(([tag, { label }]) => (
          <TagToggle
            key={tag}
            label={label}
            isSet={run.tags.includes(tag)}
            onChange={(isSet) => tagging.mutate({ runId: run.id, tag, isSet })}
          />
        ))}
      </Row>
      <SwitchRow
        label="Count this pass"
        description={describeCounting(run, canCount)}
        value={isCountedRun(run)}
        isDisabled={!canCount}
        onChange={(isCounted) => exclusion.mutate({ runId: run.id, isExcluded: !isCounted })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
  tags: { flexWrap: "wrap", rowGap: SPACING.sm, marginTop: SPACING.sm },
  tag: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: RADII.chip,
    borderWidth: 1.5,
    paddingHorizontal: SPACING.xs,
  },
});
