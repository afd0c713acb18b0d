import { useState } from "react";
import { Button } from "./Button";
import { DiscardPrompt } from "./DiscardPrompt";
import { SheetModal } from "./SheetModal";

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
        <DiscardPrompt saveError={mutation.error} onDiscard={onClose} />
      )}
      <Button label={saveLabel} isBusy={mutation.isPending} onPress={isDirty ? onSave : onClose} />
    </>
  );

  return <SheetModal footer={footer} onClose={handleClose} {...props} />;
};
