import { ConfirmModal } from "./ConfirmModal";

export const DiscardModal = (props) => (
  <ConfirmModal
    title="Discard your changes?"
    message="What you typed has not been saved."
    confirmLabel="Discard changes"
    cancelLabel="Keep editing"
    {...props}
  />
);
