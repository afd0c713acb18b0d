import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { FileErrorNotice } from "../../components/files/FileErrorNotice";
import { TaskProgressScreen } from "../../components/files/TaskProgressScreen";
import { MetricTiles } from "../../components/MetricTiles";
import { Notice } from "../../components/Notice";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SectionHeader } from "../../components/SectionHeader";
import { ROUTES } from "../../constants/routes";
import { useBackupSummary, useCreateBackup, useRestore } from "../../hooks/useBackup";
import { useOpenTab } from "../../hooks/useOpenTab";
import { BackupCard } from "./BackupCard";
import { RestorePreviewScreen } from "./RestorePreviewScreen";
import { RestoreDoneScreen, RestoreErrorScreen } from "./RestoreResultScreens";

const listMetrics = ({ runCount, vehicleCount, driverCount }) =>
  Object.entries({ Runs: runCount, Vehicles: vehicleCount, Drivers: driverCount }).map(
    ([label, count]) => ({ label, value: count.toLocaleString("en-US") }),
  );

export const BackupScreen = ({ navigation }) => {
  const summaryQuery = useBackupSummary();
  const backup = useCreateBackup();
  const restore = useRestore();
  const openTab = useOpenTab();
  const { validation, merge } = restore;

  const handleMerge = () => merge.startTask(validation.result);
  const handleOpenHistory = () => openTab(ROUTES.history);

  if (backup.isCreating)
    return (
      <TaskProgressScreen
        title="Backup"
        icon="database-export"
        label="Creating the backup"
        task={backup}
      />
    );
  if (validation.isRunning)
    return (
      <TaskProgressScreen
        title="Restore"
        icon="file-search"
        label="Checking the backup"
        task={validation}
      />
    );
  if (merge.isRunning)
    return (
      <TaskProgressScreen title="Restore" icon="backup-restore" label="Restoring" task={merge} />
    );

  if (restore.error) {
    return (
      <RestoreErrorScreen
        error={restore.error}
        actionLabel={merge.error ? "Try again" : "Choose another file"}
        onAction={merge.error ? handleMerge : restore.chooseFile}
        onClose={restore.resetRestore}
      />
    );
  }
  if (merge.isSuccess)
    return (
      <RestoreDoneScreen
        counts={validation.result.counts}
        onOpenHistory={handleOpenHistory}
        onClose={restore.resetRestore}
      />
    );
  if (validation.isSuccess)
    return (
      <RestorePreviewScreen
        preview={validation.result}
        onConfirm={handleMerge}
        onClose={restore.resetRestore}
      />
    );

  return (
    <Screen title="Backup & Restore" onBack={navigation.goBack}>
      <QueryState query={summaryQuery}>
        {(summary) => (
          <>
            <FileErrorNotice error={backup.error} fallbackTitle="The backup wasn't created" />
            <BackupCard
              backup={backup}
              hasData={Object.values(summary).some((count) => count > 0)}
            />
            <MetricTiles metrics={listMetrics(summary)} />
            <AppText variant="detail" color="secondaryText" align="center">
              A backup holds your drivers, vehicles, setups and runs, with their GPS positions.
            </AppText>
            <SectionHeader title="Restore" />
            <Notice
              icon="backup-restore"
              title="Bring back your history"
              message="A backup merges with what's on this phone. You see what will change first."
            >
              <Button
                label="Choose backup file"
                icon="folder-open-outline"
                variant="secondary"
                isBusy={restore.isPickerOpen}
                onPress={restore.chooseFile}
              />
            </Notice>
          </>
        )}
      </QueryState>
    </Screen>
  );
};
