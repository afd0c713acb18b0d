import { useState } from "react";
import { ConfirmModal } from "../../components/ConfirmModal";
import { IconButton } from "../../components/IconButton";
import { RecordFallbackScreen } from "../../components/RecordFallbackScreen";
import { Screen } from "../../components/Screen";
import { TextButton } from "../../components/TextButton";
import { ROUTES } from "../../constants/routes";
import { SETUP_FIELDS } from "../../constants/setupFields";
import { useDeleteVehicle, useVehiclePage } from "../../hooks/useVehicles";
import { formatSetupValue } from "../../services/setups/setupValues";
import { joinDetails } from "../../utils/formatting";
import { BestRunLinks } from "./BestRunLinks";
import { CurrentTune } from "./CurrentTune";
import { SetupHistory } from "./SetupHistory";
import { VehicleResults } from "./VehicleResults";

const WEIGHT_FIELD = SETUP_FIELDS.find(({ key }) => key === "weightGrams");

export const VehicleScreen = ({ navigation, route }) => {
  const { vehicleId } = route.params;
  const { query, loadEarlierSetups, selectTrack } = useVehiclePage(vehicleId);
  const deletion = useDeleteVehicle();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const handleEdit = () => navigation.navigate(ROUTES.vehicleEditor, { vehicleId });
  const handleDelete = () => deletion.mutate(vehicleId, { onSuccess: () => navigation.goBack() });

  if (!query.data)
    return <RecordFallbackScreen title="Vehicle" query={query} onBack={navigation.goBack} />;

  const { vehicle } = query.data;
  const weight = formatSetupValue(vehicle.setup, WEIGHT_FIELD, null);
  return (
    <Screen
      title={vehicle.name}
      subtitle={joinDetails(vehicle.class, weight)}
      action={<IconButton icon="pencil-outline" label="Edit vehicle" onPress={handleEdit} />}
      hasFloatingBar
      onBack={navigation.goBack}
    >
      <VehicleResults page={query.data} onSelectTrack={selectTrack} />
      <CurrentTune vehicle={vehicle} />
      <BestRunLinks page={query.data} />
      <SetupHistory page={query.data} onLoadEarlier={loadEarlierSetups} />
      <TextButton
        label="Delete vehicle"
        color="red"
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <ConfirmModal
        isVisible={isConfirmingDeletion}
        title="Delete this vehicle?"
        message={`${vehicle.name} leaves your garage for good. Any timeslips stay in History, with their setups.`}
        confirmLabel="Delete vehicle"
        onConfirm={handleDelete}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
};
