import { Button } from "../../components/Button";
import { CheckNowButton } from "../../components/connected/CheckNowButton";
import { EntitlementNotice } from "../../components/connected/EntitlementNotice";
import { LegalLinks } from "../../components/connected/LegalLinks";
import { ListCard } from "../../components/ListCard";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { SettingsRow } from "../../components/SettingsRow";
import { ROUTES } from "../../constants/routes";
import { useToast } from "../../contexts/ToastContext";
import {
  useEntitlement,
  useRestorePurchases,
  useSubscriptionLinks,
} from "../../hooks/useSubscription";
import { PendingPurchaseActions } from "./PendingPurchaseActions";
import { StoreErrorNotice } from "./StoreErrorNotice";
import { SubscriptionDetails } from "./SubscriptionDetails";
import { STATUS_TEXTS } from "./subscriptionTexts";

export const SubscriptionScreen = ({ navigation }) => {
  const entitlement = useEntitlement();
  const restore = useRestorePurchases();
  const { openManagement } = useSubscriptionLinks();
  const showToast = useToast();
  const { status, plan } = entitlement;

  const handleRestore = () =>
    restore.mutate(undefined, { onSuccess: () => showToast({ text: "Subscription restored" }) });

  const handleOpenPlans = () => {
    restore.reset();
    navigation.navigate(ROUTES.paywall);
  };

  return (
    <Screen title="Subscription" onBack={navigation.goBack}>
      <Notice {...STATUS_TEXTS[status]}>
        {(status === "none" || status === "expired") && (
          <Button label="See plans" onPress={handleOpenPlans} />
        )}
        {(status === "stale" || status === "clockSetBack") && <CheckNowButton />}
        {status === "pending" && <PendingPurchaseActions />}
      </Notice>
      <EntitlementNotice />
      {plan && <SubscriptionDetails entitlement={entitlement} />}
      {plan && (
        <ListCard>
          <SettingsRow
            icon="credit-card-outline"
            color="blue"
            label="Manage subscription"
            onPress={() => openManagement(plan)}
          />
        </ListCard>
      )}
      <LegalLinks />
      {restore.error && <StoreErrorNotice error={restore.error} />}
      <Button
        label="Restore purchases"
        icon="restore"
        variant="secondary"
        isBusy={restore.isPending}
        onPress={handleRestore}
      />
    </Screen>
  );
};
