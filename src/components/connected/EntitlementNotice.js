import { useNow } from "../../hooks/useNow";
import { useEntitlement } from "../../hooks/useSubscription";
import { formatDateTime } from "../../utils/formatting";
import { Notice } from "../Notice";
import { CheckNowButton } from "./CheckNowButton";

/** Renders only in the cache's last day, while the store is unreachable. */
export const EntitlementNotice = () => {
  const { cacheDeadline, hasCheckFailed, isNearDeadline } = useEntitlement();
  const nowMs = useNow();

  if (!isNearDeadline || !hasCheckFailed) return null;
  return (
    <Notice
      icon="wifi-off"
      color="orange"
      title="Go online to keep recording"
      message={`Recording works offline until ${formatDateTime(cacheDeadline, nowMs)}. A moment of signal confirms your subscription.`}
    >
      <CheckNowButton variant="secondary" />
    </Notice>
  );
};
