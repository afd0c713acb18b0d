import { useState } from "react";
import { TaskProgressScreen } from "../../components/files/TaskProgressScreen";
import { IconButton } from "../../components/IconButton";
import { useLogFile } from "../../hooks/useLogImport";
import { ChooseLogScreen } from "./ChooseLogScreen";
import { ImportPreviewScreen } from "./ImportPreviewScreen";
import { ImportResultScreen } from "./ImportResultScreen";
import { IMPORT_TITLE } from "./importTexts";

export const FileImportScreen = ({ navigation }) => {
  const { reading, isPickerOpen, error, pickLogFile } = useLogFile();
  const [importResult, setImportResult] = useState(null);

  const handleImported = (result) => {
    setImportResult(result);
    reading.resetTask();
  };

  if (reading.isRunning)
    return (
      <TaskProgressScreen
        title={IMPORT_TITLE}
        icon="file-search-outline"
        label="Reading the log"
        task={reading}
      />
    );
  if (reading.isSuccess) {
    return (
      <ImportPreviewScreen
        key={reading.result.id}
        log={reading.result.log}
        fileName={reading.result.name}
        action={
          <IconButton
            icon="folder-open-outline"
            label="Choose another file"
            isDisabled={isPickerOpen}
            onPress={pickLogFile}
          />
        }
        onImported={handleImported}
        onBack={navigation.goBack}
      />
    );
  }

  const screenProps = { navigation, isPickerOpen, onPickFile: pickLogFile };
  return importResult && !error ? (
    <ImportResultScreen {...importResult} {...screenProps} />
  ) : (
    <ChooseLogScreen error={error} {...screenProps} />
  );
};
