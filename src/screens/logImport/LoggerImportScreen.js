import { Button } from "../../components/Button";
import { MessageState } from "../../components/MessageState";
import { ProgressBar } from "../../components/ProgressBar";
import { Screen } from "../../components/Screen";
import { useToast } from "../../contexts/ToastContext";
import { useLoggerMemory } from "../../hooks/useLogger";
import { useLoggerLog } from "../../hooks/useLogImport";
import { ImportPreviewScreen } from "./ImportPreviewScreen";
import { describeImportResult, IMPORT_TITLE } from "./importTexts";

export const LoggerImportScreen = ({ navigation }) => {
  const download = useLoggerLog();
  const progress = useLoggerMemory((memory) => memory.progress);
  const showToast = useToast();

  const handleImported = (result) => {
    showToast({ text: describeImportResult(result) });
    navigation.goBack();
  };

  if (download.isSuccess)
    return (
      <ImportPreviewScreen
        log={download.result}
        onImported={handleImported}
        onBack={navigation.goBack}
      />
    );

  return (
    <Screen title={IMPORT_TITLE} onBack={navigation.goBack}>
      {download.error ? (
        <MessageState
          icon="bluetooth-off"
          color="red"
          title="The download stopped"
          message="Everything is still on the logger. Move closer and try again."
        >
          <Button label="Try again" onPress={() => download.startTask()} />
        </MessageState>
      ) : (
        <MessageState
          icon="download"
          title="Reading the logger"
          message="Keep the car close and switched on."
        >
          <ProgressBar label="Reading the logger" fraction={progress} />
        </MessageState>
      )}
    </Screen>
  );
};
