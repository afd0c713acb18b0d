import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { ListCard } from "../../components/ListCard";
import { RecordFallbackScreen } from "../../components/RecordFallbackScreen";
import { Screen } from "../../components/Screen";
import { ROUTES } from "../../constants/routes";
import { useActivateDriver, useDriverProfile } from "../../hooks/useDrivers";
import { formatCount, formatPassCount } from "../../utils/formatting";
import { DriverRow } from "./DriverRow";
import { DriverStats } from "./DriverStats";
import { OpponentRecords } from "./OpponentRecords";
import { ReactionCard } from "./ReactionCard";

const describeActivity = ({ passCount, raceDayCount }) =>
  passCount === 0
    ? "No passes yet"
    : `${formatPassCount(passCount)} on ${formatCount(raceDayCount, "race day")}`;

export const DriverProfileScreen = ({ navigation, route }) => {
  const { driverId } = route.params;
  const query = useDriverProfile(driverId);
  const activation = useActivateDriver();

  const handleEdit = () => navigation.navigate(ROUTES.driverEditor, { driverId });
  const handleOpenRun = (runId) => navigation.navigate(ROUTES.timeslip, { runId });

  const driver = query.data;
  if (!driver)
    return <RecordFallbackScreen title="Driver" query={query} onBack={navigation.goBack} />;

  return (
    <Screen
      title="Driver"
      action={<IconButton icon="pencil-outline" label="Edit driver" onPress={handleEdit} />}
      footer={
        !driver.isActive && (
          <Button
            label="Set as active driver"
            isBusy={activation.isPending}
            onPress={() => activation.mutate(driverId)}
          />
        )
      }
      onBack={navigation.goBack}
    >
      <ListCard>
        <DriverRow driver={driver} subtitle={describeActivity(driver)} isLarge />
      </ListCard>
      <DriverStats profile={driver} />
      <ReactionCard trends={driver.reactionTrends} onOpenRun={handleOpenRun} />
      <OpponentRecords records={driver.opponentRecords} onOpenRun={handleOpenRun} />
    </Screen>
  );
};
