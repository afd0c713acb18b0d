import { useState } from "react";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { ConfirmModal } from "../../components/ConfirmModal";
import { TextButton } from "../../components/TextButton";

export const DeleteDriverButton = ({ driver, onDelete }) => {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View>
      <TextButton
        label="Delete driver"
        color="red"
        isDisabled={driver.isActive}
        onPress={() => setIsConfirming(true)}
      />
      {driver.isActive && (
        <AppText variant="detail" color="secondaryText" align="center">
          New passes go to the active driver. To delete this one, set another as active first.
        </AppText>
      )}
      <ConfirmModal
        isVisible={isConfirming}
        title="Delete this driver?"
        message={`${driver.name} is removed for good. Any timeslips stay in History, under this name.`}
        confirmLabel="Delete driver"
        onConfirm={onDelete}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
};
