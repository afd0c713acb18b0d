import { Button } from "../../components/Button";
import { MessageState } from "../../components/MessageState";
import { Screen } from "../../components/Screen";
import { ROUTES } from "../../constants/routes";
import { useOpenTab } from "../../hooks/useOpenTab";
import { describeImportResult, IMPORT_TITLE } from "./importTexts";

export const ImportResultScreen = ({ navigation, mode, runIds, isPickerOpen, onPickFile }) => {
  const openTab = useOpenTab();

  const footer = (
    <>
      {runIds.length === 1 ? (
        <Button
          label="Open the timeslip"
          onPress={() => navigation.navigate(ROUTES.timeslip, { runId: runIds[0] })}
        />
      ) : (
        <Button label="Open History" onPress={() => openTab(ROUTES.history)} />
      )}
      <Button
        label="Import another log"
        variant="secondary"
        isBusy={isPickerOpen}
        onPress={onPickFile}
      />
    </>
  );

  return (
    <Screen title={IMPORT_TITLE} footer={footer} onBack={navigation.goBack}>
      <MessageState
        icon="check-circle"
        color="green"
        title={describeImportResult({ mode, runIds })}
        message="History lists imported runs under the day they were recorded."
      />
    </Screen>
  );
};
