import { CheckNowButton } from "../../components/connected/CheckNowButton";
import { TextButton } from "../../components/TextButton";
import { useDismissPendingPurchase } from "../../hooks/useSubscription";

/** The App Store does not report a declined purchase, so the racer can say that it was. */
export const PendingPurchaseActions = () => {
  const dismissPendingPurchase = useDismissPendingPurchase();
  return (
    <>
      <CheckNowButton />
      <TextButton label="Declined? Start again" onPress={dismissPendingPurchase} />
    </>
  );
};
