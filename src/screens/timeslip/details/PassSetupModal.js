import { SetupSummary } from "../../../components/setup/SetupSummary";
import { SheetModal } from "../../../components/SheetModal";

export const PassSetupModal = ({ run, onClose }) => (
  <SheetModal title="Setup used" onClose={onClose}>
    <SetupSummary setup={run.setup} />
  </SheetModal>
);
