import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { LoadingState } from "../../components/LoadingState";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { TextButton } from "../../components/TextButton";
import { SPACING } from "../../constants/theme";
import {
  usePlans,
  usePurchasePlan,
  useRestorePurchases,
  useSubscriptionLinks,
} from "../../hooks/useSubscription";
import { BenefitList } from "./BenefitList";
import { PaywallHero } from "./PaywallHero";
import { PlanOptions } from "./PlanOptions";
import { StoreErrorNotice } from "./StoreErrorNotice";
import { STATUS_TEXTS } from "./subscriptionTexts";

export const PaywallOffer = ({ isExpired }) => {
  const plans = usePlans();
  const purchase = usePurchasePlan();
  const restore = useRestorePurchases();
  const { openTerms, openPrivacy } = useSubscriptionLinks();
  const [chosenPlanId, setChosenPlanId] = useState(null);

  const planId = chosenPlanId ?? plans.data?.[0].id;
  const isBusy = purchase.isPending || restore.isPending;
  const actionError = purchase.error ?? restore.error;

  const handleSubscribe = () => {
    restore.reset();
    purchase.mutate(planId);
  };

  const handleRestore = () => {
    purchase.reset();
    restore.mutate();
  };

  return (
    <>
      <PaywallHero isCompact={actionError !== null} />
      {isExpired ? <Notice {...STATUS_TEXTS.expired} /> : <BenefitList />}
      {plans.isPending && <LoadingState label="Getting prices…" />}
      {plans.isLoadingError && (
        <StoreErrorNotice error={plans.error}>
          <Button label="Try again" variant="secondary" onPress={plans.refetch} />
        </StoreErrorNotice>
      )}
      {plans.data && (
        <PlanOptions
          plans={plans.data}
          selectedPlanId={planId}
          isDisabled={isBusy}
          onSelect={setChosenPlanId}
        />
      )}
      <View style={styles.actions}>
        {actionError && <StoreErrorNotice error={actionError} />}
        <Button
          label="Subscribe"
          isBusy={purchase.isPending}
          isDisabled={!plans.data || restore.isPending}
          onPress={handleSubscribe}
        />
        <View>
          <AppText variant="caption" color="secondaryText" align="center">
            Renews automatically until you cancel.
          </AppText>
          <Row gap={SPACING.xl} style={styles.links}>
            <TextButton
              label={restore.isPending ? "Restoring…" : "Restore purchases"}
              variant="detail"
              isDisabled={isBusy}
              onPress={handleRestore}
            />
            <Row gap={SPACING.xl}>
              <TextButton role="link" label="Terms" variant="detail" onPress={openTerms} />
              <TextButton role="link" label="Privacy" variant="detail" onPress={openPrivacy} />
            </Row>
          </Row>
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  actions: { marginTop: "auto", gap: SPACING.md },
  links: { flexWrap: "wrap", justifyContent: "center" },
});
