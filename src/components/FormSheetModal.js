import { useState } from "react";
import { AlertText } from "./AlertText";
import { Button } from "./Button";
import { DiscardPrompt } from "./DiscardPrompt";
import { SheetModal } from "./SheetModal";

/**
 * A sheet that saves through `mutation` and guards unsaved input. Its footer holds the discard prompt
 * and the save error, because a sheet covers modals and toasts. `problem` names invalid input
 * that may be scrolled out of view.
 */
export const FormSheetModal = ({
  saveLabel,
  mutation,
  problem,
  isDirty,
  onSave,
  onClose,
  ...props
}) => {
  const [wasCloseBlocked, setWasCloseBlocked] = useState(false);

  const handleClose = () => (isDirty ? setWasCloseBlocked(true) : onClose());

  const footer = (
    <>
      {problem ? <AlertText align="center">{problem}</AlertText> : null}
      {(mutation.isError || (wasCloseBlocked && isDirty)) && (
        <DiscardPrompt saveError={mutation.error} onDiscard={onClose} />
      )}
      <Button label={saveLabel} isBusy={mutation.isPending} onPress={isDirty ? onSave : onClose} />
    </>
  );

  return <SheetModal footer={footer} onClose={handleClose} {...props} />;
};
