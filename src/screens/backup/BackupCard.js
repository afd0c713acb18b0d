import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { MessageState } from "../../components/MessageState";
import { useNow } from "../../hooks/useNow";
import { usePreferences } from "../../hooks/usePreferences";
import { formatDateTime } from "../../utils/formatting";

/** The share sheet does not report its outcome, so no text claims that the file was saved. */
const describeBackupStatus = ({ hasData, isJustCreated, lastBackupAt, nowMs }) => {
  if (!hasData) {
    return {
      icon: "database-outline",
      title: "Nothing to back up yet",
      message: "Record a pass, or restore a backup below.",
    };
  }
  if (lastBackupAt === null) {
    return {
      icon: "shield-alert",
      color: "orange",
      title: "No backup yet",
      message: "Your runs live only on this phone. Keep a copy somewhere else.",
    };
  }
  return {
    icon: "shield-check",
    color: "green",
    title: isJustCreated ? "Backup created" : `Last backup ${formatDateTime(lastBackupAt, nowMs)}`,
    message: isJustCreated
      ? "It protects your runs once it's off this phone. If you didn't save or send it, create it again."
      : "Back up after each race day, and keep the file off this phone.",
  };
};

export const BackupCard = ({ backup, hasData }) => {
  const { lastBackupAt } = usePreferences();
  const nowMs = useNow();
  const status = describeBackupStatus({
    hasData,
    isJustCreated: backup.isSuccess,
    lastBackupAt,
    nowMs,
  });

  return (
    <Card style={styles.card}>
      <MessageState {...status}>
        {hasData && (
          <Button
            label="Create backup"
            icon="export-variant"
            isBusy={backup.isSharing}
            onPress={() => backup.startTask()}
          />
        )}
      </MessageState>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { padding: 0 } });
