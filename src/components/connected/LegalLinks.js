import { useSubscriptionLinks } from "../../hooks/useSubscription";
import { ListCard } from "../ListCard";
import { SettingsRow } from "../SettingsRow";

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
