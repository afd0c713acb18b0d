import { AppText } from "../../components/AppText";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { PLANS } from "../../constants/subscription";
import { useNow } from "../../hooks/useNow";
import { formatDate, formatDateTime } from "../../utils/formatting";

const DetailRow = ({ label, value }) => (
  <ListRow
    accessible
    aria-label={`${label}: ${value}`}
    title={label}
    trailing={<AppText color="secondaryText">{value}</AppText>}
  />
);

export const SubscriptionDetails = ({ entitlement }) => {
  const nowMs = useNow();
  const { status, plan, expiresAt, checkedAt, cacheDeadline } = entitlement;
  const isActive = status === "active";

  return (
    <ListCard>
      <DetailRow label="Plan" value={PLANS[plan].label} />
      {isActive && expiresAt !== null && expiresAt > nowMs && (
        <DetailRow label="Current period ends" value={formatDate(expiresAt, nowMs)} />
      )}
      {isActive && (
        <DetailRow label="Works offline until" value={formatDateTime(cacheDeadline, nowMs)} />
      )}
      <DetailRow label="Last checked" value={formatDateTime(checkedAt, nowMs)} />
    </ListCard>
  );
};
