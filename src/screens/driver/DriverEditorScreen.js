import * as yup from "yup";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { DiscardModal } from "../../components/DiscardModal";
import { FormField } from "../../components/FormField";
import { Screen } from "../../components/Screen";
import { useSaveDriver } from "../../hooks/useDrivers";
import { useEditorForm } from "../../hooks/useEditorForm";
import { useRunGates } from "../../hooks/useRunGates";
import { createTextSchema, NAME_SCHEMA } from "../../utils/formFields";

const DRIVER_SCHEMA = yup.object({ name: NAME_SCHEMA, racingNumber: createTextSchema(6) });

export const DriverEditorScreen = ({ navigation }) => {
  const { leaveGate } = useRunGates();
  const { control, discardPrompt, isSaving, submitForm } = useEditorForm({
    schema: DRIVER_SCHEMA,
    defaultValues: { name: "", racingNumber: "" },
    mutation: useSaveDriver(),
    onSaved: leaveGate,
  });

  return (
    <Screen
      title="New driver"
      footer={<Button label="Save driver" isBusy={isSaving} onPress={submitForm} />}
      onBack={navigation.goBack}
    >
      <AppText color="secondaryText">This name goes on your timeslips.</AppText>
      <FormField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormField
        control={control}
        name="racingNumber"
        label="Racing number"
        autoCapitalize="characters"
      />
      <DiscardModal {...discardPrompt} />
    </Screen>
  );
};
