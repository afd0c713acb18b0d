import * as yup from "yup";
import { Button } from "../../components/Button";
import { DiscardModal } from "../../components/DiscardModal";
import { FormField } from "../../components/FormField";
import { Screen } from "../../components/Screen";
import { useEditorForm } from "../../hooks/useEditorForm";
import { useRunGates } from "../../hooks/useRunGates";
import { useSaveVehicle } from "../../hooks/useVehicles";
import { NAME_SCHEMA } from "../../utils/formFields";

const VEHICLE_SCHEMA = yup.object({ name: NAME_SCHEMA });

export const VehicleEditorScreen = ({ navigation }) => {
  const { leaveGate } = useRunGates();
  const { control, discardPrompt, isSaving, submitForm } = useEditorForm({
    schema: VEHICLE_SCHEMA,
    defaultValues: { name: "" },
    mutation: useSaveVehicle(),
    onSaved: leaveGate,
  });

  return (
    <Screen
      title="New vehicle"
      footer={<Button label="Save vehicle" isBusy={isSaving} onPress={submitForm} />}
      onBack={navigation.goBack}
    >
      <FormField control={control} name="name" label="Name" autoCapitalize="words" />
      <DiscardModal {...discardPrompt} />
    </Screen>
  );
};
