import { yupResolver } from "@hookform/resolvers/yup";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useSaveVehicle } from "../../../hooks/useVehicles";
import { SETUP_SCHEMA } from "../../../services/setups/vehicleSchema";
import { buildDefaultValues } from "../../../utils/formFields";
import { describeSaveError } from "../../../utils/storageErrors";
import { AlertText } from "../../AlertText";
import { Button } from "../../Button";
import { SetupFields } from "../../setup/SetupFields";
import { SheetModal } from "../../SheetModal";
import { TextButton } from "../../TextButton";

/** The footer holds the discard prompt and the save error, because the sheet covers modals and toasts. */
export const QuickSetupModal = ({ vehicle, onClose }) => {
  const update = useSaveVehicle();
  const [wasCloseBlocked, setWasCloseBlocked] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    defaultValues: buildDefaultValues(SETUP_SCHEMA, vehicle.setup),
    resolver: yupResolver(SETUP_SCHEMA),
  });

  const handleSave = handleSubmit((values) =>
    update.mutate({ ...values, id: vehicle.id }, { onSuccess: () => onClose() }),
  );
  const handleClose = () => (isDirty ? setWasCloseBlocked(true) : onClose());

  const footer = (
    <>
      {(update.isError || (wasCloseBlocked && isDirty)) && (
        <>
          <AlertText color="text" weight="semibold" align="center">
            {update.isError ? describeSaveError(update.error) : "Your changes aren't saved yet."}
          </AlertText>
          <TextButton label="Discard changes" color="red" onPress={onClose} />
        </>
      )}
      <Button label="Save setup" isBusy={update.isPending} onPress={handleSave} />
    </>
  );

  return (
    <SheetModal title="Change setup" footer={footer} onClose={handleClose}>
      <SetupFields control={control} />
    </SheetModal>
  );
};
