import { usePreventRemove } from "@react-navigation/native";
import { Button } from "../../components/Button";
import { describeFileError } from "../../components/files/fileErrorTexts";
import { MessageState } from "../../components/MessageState";
import { Screen } from "../../components/Screen";
import { RestoreCountsCard } from "./RestoreCountsCard";

export const RestoreDoneScreen = ({ counts, onOpenHistory, onClose }) => (
  <Screen
    title="Restore"
    footer={<Button label="Open History" onPress={onOpenHistory} />}
    onBack={onClose}
  >
    <MessageState icon="check-circle" color="green" title="Backup restored" />
    <RestoreCountsCard counts={counts} />
  </Screen>
);

export const RestoreErrorScreen = ({ error, actionLabel, onAction, onClose }) => {
  usePreventRemove(true, onClose);
  const { title, message } = describeFileError(error, "The backup wasn't restored");
  return (
    <Screen
      title="Restore"
      footer={<Button label={actionLabel} onPress={onAction} />}
      onBack={onClose}
    >
      <MessageState
        icon="file-alert"
        color="red"
        title={title}
        message={`${message} Nothing on this phone was changed.`}
      />
    </Screen>
  );
};
