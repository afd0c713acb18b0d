import { Button } from "../../components/Button";
import { MessageState } from "../../components/MessageState";
import { Screen } from "../../components/Screen";
import { useOpenTab } from "../../hooks/useOpenTab";
import { describeImportResult, IMPORT_TITLE } from "./importTexts";

export const ImportResultScreen = ({ navigation, mode, runIds, isPicking, onPickFile }) => {
  const openTab = useOpenTab();

  const footer = (
    <>
      {runIds.length === 1 ? (
        <Button
          label="Open the timeslip"
          onPress={() => navigation.navigate("Timeslip", { runId: runIds[0] })}
        />
      ) : (
        <Button label="Open History" onPress={() => openTab("History")} />
      )}
      <Button
        label="Import another log"
        variant="secondary"
        isBusy={isPicking}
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
