import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { DiscardModal } from "../../components/DiscardModal";
import { FormField } from "../../components/FormField";
import { RecordFallbackScreen } from "../../components/RecordFallbackScreen";
import { Screen } from "../../components/Screen";
import { SectionHeader } from "../../components/SectionHeader";
import { SetupFields } from "../../components/setup/SetupFields";
import { useEditorForm } from "../../hooks/useEditorForm";
import { usePreferences } from "../../hooks/usePreferences";
import { useRunPrerequisites } from "../../hooks/useRunPrerequisites";
import { useSaveVehicle, useVehicle } from "../../hooks/useVehicles";
import { VEHICLE_SCHEMA } from "../../services/setups/vehicleSchema";

const VehicleForm = ({ vehicle, onBack }) => {
  const { completePrerequisite } = useRunPrerequisites();
  const { setPreferences } = usePreferences();
  const { control, discardPrompt, isSaving, submitForm } = useEditorForm({
    schema: VEHICLE_SCHEMA,
    record: vehicle && {
      ...vehicle.setup,
      id: vehicle.id,
      name: vehicle.name,
      class: vehicle.class,
      notes: vehicle.notes,
    },
    mutation: useSaveVehicle(),
    onSaved: (savedVehicle) => {
      if (!vehicle) setPreferences({ selectedVehicleId: savedVehicle.id });
      completePrerequisite();
    },
  });

  return (
    <Screen
      title={vehicle ? "Edit vehicle" : "New vehicle"}
      footer={<Button label="Save vehicle" isBusy={isSaving} onPress={submitForm} />}
      onBack={onBack}
    >
      <FormField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormField
        control={control}
        name="class"
        label="Class"
        placeholder="Optional, e.g. Outlaw"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Optional. Notes are not part of the setup."
        multiline
      />
      <SectionHeader title="Setup" />
      <AppText variant="detail" color="secondaryText">
        {vehicle
          ? "A change here starts a new setup. Earlier passes keep the one they ran on."
          : "All optional. Fill in what you tune, now or later."}
      </AppText>
      <SetupFields control={control} />
      <DiscardModal {...discardPrompt} />
    </Screen>
  );
};

const ExistingVehicleForm = ({ vehicleId, onBack }) => {
  const query = useVehicle(vehicleId);
  if (!query.data) return <RecordFallbackScreen title="Vehicle" query={query} onBack={onBack} />;
  return <VehicleForm vehicle={query.data} onBack={onBack} />;
};

export const VehicleEditorScreen = ({ navigation, route }) =>
  route.params?.vehicleId ? (
    <ExistingVehicleForm vehicleId={route.params.vehicleId} onBack={navigation.goBack} />
  ) : (
    <VehicleForm onBack={navigation.goBack} />
  );
