import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { SetupChangeList } from "../../components/setup/SetupChangeList";
import { SheetModal } from "../../components/SheetModal";
import { isSameSetup } from "../../services/setups/setupValues";

/** Lists what to change on the vehicle to return to `setup`, and asks before making it current. */
export const ReuseSetupModal = ({ vehicle, setup, onConfirm, onClose }) => {
  if (isSameSetup(vehicle.setup, setup)) {
    return (
      <SheetModal
        title="Already on this setup"
        footer={<Button label="OK" onPress={onClose} />}
        onClose={onClose}
      >
        <AppText color="secondaryText">The current setup is the same as this one.</AppText>
      </SheetModal>
    );
  }

  return (
    <SheetModal
      title="Use this setup again?"
      footer={<Button label="Use this setup" onPress={onConfirm} />}
      onClose={onClose}
    >
      <AppText color="secondaryText">Make these changes on the car before your next pass.</AppText>
      <SetupChangeList previousSetup={vehicle.setup} currentSetup={setup} />
    </SheetModal>
  );
};
