import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ConfirmModal } from "../../components/ConfirmModal";
import { IconButton } from "../../components/IconButton";
import { Pill } from "../../components/Pill";
import { RecordFallbackScreen } from "../../components/RecordFallbackScreen";
import { Screen } from "../../components/Screen";
import { TextButton } from "../../components/TextButton";
import { ROUTES } from "../../constants/routes";
import { SPACING } from "../../constants/theme";
import { useActivateDriver, useDeleteDriver, useDriverProfile } from "../../hooks/useDrivers";
import { DriverBadge } from "./DriverBadge";
import { DriverStats } from "./DriverStats";

export const DriverProfileScreen = ({ navigation, route }) => {
  const { driverId } = route.params;
  const query = useDriverProfile(driverId);
  const activation = useActivateDriver();
  const deletion = useDeleteDriver();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const handleEdit = () => navigation.navigate(ROUTES.driverEditor, { driverId });
  const handleDelete = () => deletion.mutate(driverId, { onSuccess: () => navigation.goBack() });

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
      <Card style={styles.identity}>
        <DriverBadge driver={driver} size={72} />
        <AppText variant="section" weight="bold" align="center" maxScale={1.2} style={styles.name}>
          {driver.name}
        </AppText>
        {driver.isActive && <Pill label="Active" color="green" />}
      </Card>
      <DriverStats profile={driver} />
      <TextButton
        label="Delete driver"
        color="red"
        isDisabled={driver.isActive}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {driver.isActive && (
        <AppText variant="detail" color="secondaryText" align="center" style={styles.reason}>
          New passes go to the active driver. To delete this one, set another as active first.
        </AppText>
      )}
      <ConfirmModal
        isVisible={isConfirmingDeletion}
        title="Delete this driver?"
        message={`${driver.name} is removed for good. Any timeslips stay in History, under this name.`}
        confirmLabel="Delete driver"
        onConfirm={handleDelete}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: "center", paddingVertical: SPACING.xl },
  name: { alignSelf: "stretch" },
  reason: { marginTop: -SPACING.lg },
});
