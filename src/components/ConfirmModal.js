import { AppText } from "./AppText";
import { Button } from "./Button";
import { SheetModal } from "./SheetModal";

/** Asks before a destructive action. Confirming also closes the sheet. */
export const ConfirmModal = ({
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onClose,
  ...props
}) => {
  const handleConfirm = () => {
    onClose();
    onConfirm();
  };

  const footer = (
    <>
      <Button label={confirmLabel} variant="destructive" onPress={handleConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <SheetModal footer={footer} onClose={onClose} {...props}>
      <AppText color="secondaryText">{message}</AppText>
    </SheetModal>
  );
};
