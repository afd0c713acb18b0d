import { ListCard } from "../../components/ListCard";
import { SettingsRow } from "../../components/SettingsRow";
import { useSubscriptionLinks } from "../../hooks/useSubscription";

export const LegalLinks = () => {
  const { openTerms, openPrivacy } = useSubscriptionLinks();
  return (
    <ListCard>
      <SettingsRow
        icon="file-document-outline"
        color="secondaryText"
        label="Terms of use"
        onPress={openTerms}
      />
      <SettingsRow
        icon="shield-lock-outline"
        color="secondaryText"
        label="Privacy policy"
        onPress={openPrivacy}
      />
    </ListCard>
  );
};
