import { IconButton } from "../../components/IconButton";
import { ListCard } from "../../components/ListCard";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SettingsRow } from "../../components/SettingsRow";
import { ROUTES } from "../../constants/routes";
import { useAccount } from "../../hooks/useAccount";
import { useDriverSummaries } from "../../hooks/useDrivers";
import { useNow } from "../../hooks/useNow";
import { usePreferences } from "../../hooks/usePreferences";
import { useSubscriptionSummary } from "../../hooks/useSubscription";
import { formatDate } from "../../utils/formatting";
import { DriverList } from "./DriverList";
import { SettingsCard } from "./SettingsCard";

const describeAccount = ({ status, email }) => {
  if (status === "signedOut") return { label: "Sign in" };
  return { label: "Account", value: status === "expired" ? "Sign in again" : email };
};

export const DriverScreen = ({ navigation }) => {
  const query = useDriverSummaries();
  const account = useAccount();
  const subscriptionSummary = useSubscriptionSummary();
  const { lastBackupAt } = usePreferences();
  const nowMs = useNow();

  const handleAdd = () => navigation.navigate(ROUTES.driverEditor);
  const handleOpen = (driverId) => navigation.navigate(ROUTES.driverProfile, { driverId });

  return (
    <Screen
      title="Driver"
      action={<IconButton icon="account-plus-outline" label="Add driver" onPress={handleAdd} />}
      hasFloatingBar
    >
      <QueryState query={query}>
        {(drivers) => <DriverList drivers={drivers} onAdd={handleAdd} onOpen={handleOpen} />}
      </QueryState>
      <ListCard>
        <SettingsRow
          icon="star-circle-outline"
          color="orange"
          label="Subscription"
          value={subscriptionSummary}
          onPress={() => navigation.navigate(ROUTES.subscription)}
        />
        <SettingsRow
          icon="account-circle-outline"
          color="blue"
          {...describeAccount(account)}
          onPress={() => navigation.navigate(ROUTES.account)}
        />
      </ListCard>
      <ListCard>
        <SettingsRow
          icon="file-delimited-outline"
          color="green"
          label="Export runs"
          onPress={() => navigation.navigate(ROUTES.export)}
        />
        <SettingsRow
          icon="backup-restore"
          color="green"
          label="Backup & Restore"
          value={lastBackupAt === null ? "No backup" : formatDate(lastBackupAt, nowMs)}
          onPress={() => navigation.navigate(ROUTES.backup)}
        />
        <SettingsRow
          icon="file-import-outline"
          color="green"
          label="Import a log"
          onPress={() => navigation.navigate(ROUTES.importLog, { source: "file" })}
        />
      </ListCard>
      <SettingsCard />
    </Screen>
  );
};
