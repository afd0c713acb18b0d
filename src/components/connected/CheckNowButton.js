import { useToast } from "../../contexts/ToastContext";
import { useRefreshEntitlement } from "../../hooks/useSubscription";
import { Button } from "../Button";

export const CheckNowButton = ({ variant }) => {
  const refresh = useRefreshEntitlement();
  const showToast = useToast();

  const handlePress = async () => {
    const isRefreshed = await refresh.mutateAsync();
    if (!isRefreshed) showToast({ tone: "error", text: "Still can't reach the store." });
  };

  return (
    <Button label="Check now" variant={variant} isBusy={refresh.isPending} onPress={handlePress} />
  );
};
