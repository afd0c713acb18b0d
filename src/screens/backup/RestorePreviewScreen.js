import { usePreventRemove } from "@react-navigation/native";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { useNow } from "../../hooks/useNow";
import { formatCount, formatDateTime } from "../../utils/formatting";
import { RestoreCountsCard } from "./RestoreCountsCard";

export const RestorePreviewScreen = ({ preview, onConfirm, onClose }) => {
  const nowMs = useNow();
  usePreventRemove(true, onClose);

  const hasChanges = preview.changeCount > 0;
  const footer = hasChanges ? (
    <Button label="Restore backup" icon="backup-restore" onPress={onConfirm} />
  ) : (
    <Button label="Done" onPress={onClose} />
  );

  return (
    <Screen
      title="Restore"
      subtitle={`Backup from ${formatDateTime(preview.createdAt, nowMs)}`}
      footer={footer}
      onBack={onClose}
    >
      {hasChanges ? (
        <Notice
          icon="file-check"
          title="Ready to merge"
          message="Where both have the same item, the newer one is kept. Runs that are only on this phone stay."
        />
      ) : (
        <Notice
          icon="check-all"
          color="green"
          title="Nothing to restore"
          message="This phone already has everything in this backup."
        />
      )}
      {preview.returningRunCount > 0 && (
        <Notice
          icon="delete-restore"
          color="orange"
          title="Deleted runs will return"
          message={`The backup has ${formatCount(preview.returningRunCount, "run")} that this phone doesn't. Any that you deleted here will come back.`}
        />
      )}
      <RestoreCountsCard counts={preview.counts} />
    </Screen>
  );
};
