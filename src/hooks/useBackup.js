import { useServices } from "../contexts/ServicesContext";
import { createBackup } from "../services/backup/createBackup";
import { previewRestore, restoreBackup } from "../services/backup/restoreBackup";
import { getBackupSummary } from "../services/storage/backupRepository";
import { useDatabaseQuery } from "./useDatabase";
import { useFilePicker, useFileTask, useSharedFileTask } from "./useFileTask";
import { usePreferences } from "./usePreferences";

export const useBackupSummary = () => useDatabaseQuery(["backupSummary"], getBackupSummary);

export const useCreateBackup = () => {
  const { clock } = useServices();
  const { setPreferences } = usePreferences();
  return useSharedFileTask(
    ({ services, reportProgress }) => createBackup(services, reportProgress),
    { onShared: () => setPreferences({ lastBackupAt: clock.getEpochMs() }) },
  );
};

/** The steps of a restore. `validation.result` is the preview that `merge` takes as its input. */
export const useRestore = () => {
  const validation = useFileTask(({ services, input: file, reportProgress }) =>
    previewRestore(services, file, reportProgress),
  );
  const merge = useFileTask(({ services, input: preview, reportProgress }) =>
    restoreBackup(services, preview, reportProgress),
  );

  const picker = useFilePicker(validation.startTask);

  const resetRestore = () => {
    picker.resetPicker();
    validation.resetTask();
    merge.resetTask();
  };
  const chooseFile = () => {
    resetRestore();
    picker.pickFile();
  };

  return {
    isPickerOpen: picker.isPickerOpen,
    validation,
    merge,
    error: picker.error ?? validation.error ?? merge.error,
    chooseFile,
    resetRestore,
  };
};
