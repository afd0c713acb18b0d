import { useState } from "react";
import { Button } from "../../components/Button";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useRunGates } from "../../hooks/useRunGates";
import { usePlans, usePurchasePlan } from "../../hooks/useSubscription";

export const PaywallScreen = ({ navigation }) => {
  const purchase = usePurchasePlan();
  const { leaveGate } = useRunGates();
  const [planId, setPlanId] = useState("annual");

  const handleSubscribe = () => purchase.mutate(planId, { onSuccess: leaveGate });

  return (
    <Screen
      title="Record every pass"
      footer={<Button label="Subscribe" isBusy={purchase.isPending} onPress={handleSubscribe} />}
      onBack={navigation.goBack}
    >
      <QueryState query={usePlans()}>
        {(plans) => (
          <SegmentedControl
            label="Plan"
            options={plans.map((plan) => ({ value: plan.id, label: plan.localizedPrice }))}
            value={planId}
            onChange={setPlanId}
          />
        )}
      </QueryState>
    </Screen>
  );
};
