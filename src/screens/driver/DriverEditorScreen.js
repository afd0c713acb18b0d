import { useEffect } from "react";
import * as yup from "yup";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { DiscardModal } from "../../components/DiscardModal";
import { FormField } from "../../components/FormField";
import { RecordFallbackScreen } from "../../components/RecordFallbackScreen";
import { Screen } from "../../components/Screen";
import { ROUTES } from "../../constants/routes";
import { useDeleteDriver, useDrivers, useSaveDriver } from "../../hooks/useDrivers";
import { useEditorForm } from "../../hooks/useEditorForm";
import { useRunPrerequisites } from "../../hooks/useRunPrerequisites";
import { createTextSchema, NAME_SCHEMA } from "../../utils/formFields";
import { DeleteDriverButton } from "./DeleteDriverButton";

const MAX_RACING_NUMBER_LENGTH = 6;

const DRIVER_SCHEMA = yup.object({
  name: NAME_SCHEMA,
  // formatDriverName adds the "#".
  racingNumber: createTextSchema(MAX_RACING_NUMBER_LENGTH).transform(
    (text) => text?.replace(/^#\s*/, "") || null,
  ),
});

const DriverForm = ({ driver, shouldActivate, onDelete, onBack }) => {
  const { completePrerequisite } = useRunPrerequisites();
  const { control, discardPrompt, isSaving, submitForm } = useEditorForm({
    schema: DRIVER_SCHEMA,
    record: driver,
    mutation: useSaveDriver({ shouldActivate }),
    onSaved: completePrerequisite,
  });

  return (
    <Screen
      title={driver ? "Edit driver" : "New driver"}
      footer={<Button label="Save driver" isBusy={isSaving} onPress={submitForm} />}
      onBack={onBack}
    >
      <AppText color="secondaryText">This name goes on your timeslips.</AppText>
      <FormField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="racingNumber"
        label="Racing number"
        placeholder="Optional"
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {driver && <DeleteDriverButton driver={driver} onDelete={onDelete} />}
      <DiscardModal {...discardPrompt} />
    </Screen>
  );
};

export const DriverEditorScreen = ({ navigation, route }) => {
  const query = useDrivers();
  const deletion = useDeleteDriver();
  const { driverId, shouldActivate = false } = route.params ?? {};
  const driver = query.data?.find(({ id }) => id === driverId);
  const isDeleted = deletion.isSuccess && !driver;

  // Waits until the form has unmounted, because its discard prompt would block the navigation.
  useEffect(() => {
    if (isDeleted) navigation.popTo(ROUTES.tabs);
  }, [isDeleted, navigation]);

  if (driverId && !driver)
    return <RecordFallbackScreen title="Driver" query={query} onBack={navigation.goBack} />;
  return (
    <DriverForm
      driver={driver}
      shouldActivate={shouldActivate}
      onDelete={() => deletion.mutate(driverId)}
      onBack={navigation.goBack}
    />
  );
};
