import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Pill } from "../../components/Pill";
import { Row } from "../../components/Row";
import { PLANS } from "../../constants/subscription";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import {
  calculateSavingPercent,
  formatMonthlyEquivalent,
} from "../../services/subscription/planPricing";

const PlanOption = ({ plan, monthlyPlan, isSelected, ...props }) => {
  const { colors } = useAppearance();
  const { label, period, shortPeriod } = PLANS[plan.id];
  const isAnnual = plan.id === "annual";
  const savingPercent = isAnnual ? calculateSavingPercent(plan, monthlyPlan) : 0;
  const saving = savingPercent > 0 ? `Save ${savingPercent}%` : null;
  const detail = isAnnual ? `${formatMonthlyEquivalent(plan)} a month` : "Same recording access";

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={[label, `${plan.localizedPrice} a ${period}`, detail, saving]
        .filter(Boolean)
        .join(", ")}
      style={[styles.option, { borderColor: isSelected ? colors.blue : colors.card }]}
      {...props}
    >
      <Icon
        name={isSelected ? "radiobox-marked" : "radiobox-blank"}
        color={isSelected ? "blue" : "secondaryText"}
        size={24}
      />
      <Row isSpread gap={SPACING.sm} style={styles.body}>
        <View style={styles.text}>
          <Row gap={SPACING.sm} style={styles.title}>
            <AppText variant="label">{label}</AppText>
            {saving && <Pill label={saving} color="green" />}
          </Row>
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
        </View>
        <AppText variant="label" weight="bold" style={styles.text}>
          {`${plan.localizedPrice} / ${shortPeriod}`}
        </AppText>
      </Row>
    </Card>
  );
};

export const PlanOptions = ({ plans, selectedPlanId, isDisabled, onSelect }) => (
  <View role="radiogroup" aria-label="Plan" style={styles.group}>
    {plans.map((plan) => (
      <PlanOption
        key={plan.id}
        plan={plan}
        monthlyPlan={plans.find(({ id }) => id === "monthly")}
        isSelected={plan.id === selectedPlanId}
        isDisabled={isDisabled}
        onPress={() => onSelect(plan.id)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  option: {
    minHeight: 72,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    borderWidth: 2,
    padding: SPACING.md,
  },
  body: { flex: 1, minWidth: 0 },
  text: { flexShrink: 1 },
  title: { flexWrap: "wrap" },
});
