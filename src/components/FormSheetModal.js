import { useState } from "react";
import { describeSaveError } from "../utils/storageErrors";
import { AlertText } from "./AlertText";
import { Button } from "./Button";
import { SheetModal } from "./SheetModal";
import { TextButton } from "./TextButton";

/**
 * A sheet that saves through `mutation` and guards unsaved input. Its footer holds the discard prompt
 * and the save error, because a sheet covers modals and toasts.
 */
export const FormSheetModal = ({ saveLabel, mutation, isDirty, onSave, onClose, ...props }) => {
  const [wasCloseBlocked, setWasCloseBlocked] = useState(false);

  const handleClose = () => (isDirty ? setWasCloseBlocked(true) : onClose());

  const footer = (
    <>
      {(mutation.isError || (wasCloseBlocked && isDirty)) && (
        <>
          <AlertText color="text" weight="semibold" align="center">
            {mutation.isError
              ? describeSaveError(mutation.error)
              : "Your changes aren't saved yet."}
          </AlertText>
          <TextButton label="Discard changes" color="red" onPress={onClose} />
        </>
      )}
      <Button label={saveLabel} isBusy={mutation.isPending} onPress={isDirty ? onSave : onClose} />
    </>
  );

  return <SheetModal footer={footer} onClose={handleClose} {...props} />;
};
