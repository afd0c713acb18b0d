import { FlashList } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AlertText } from "../../components/AlertText";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { DiscardModal } from "../../components/DiscardModal";
import { TaskProgressScreen } from "../../components/files/TaskProgressScreen";
import { Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { SPACING } from "../../constants/theme";
import { useDiscardPrompt } from "../../hooks/useDiscardPrompt";
import { useImportCandidates, useImportRuns } from "../../hooks/useLogImport";
import { useNow } from "../../hooks/useNow";
import { describeWriteRemedy } from "../../utils/storageErrors";
import { CandidateListHeader } from "./CandidateListHeader";
import { CandidateRow } from "./CandidateRow";
import { ImportEntryCard } from "./ImportEntryCard";
import {
  describeLogUnits,
  describeMissingStep,
  describeSetupAssignment,
  IMPORT_MODES,
  IMPORT_TITLE,
} from "./importTexts";
import { LogQuestions } from "./LogQuestions";
import { useCandidateSelection } from "./useCandidateSelection";
import { useImportEntry } from "./useImportEntry";
import { useLogAnswers } from "./useLogAnswers";

const MODE_OPTIONS = Object.entries(IMPORT_MODES).map(([value, { label }]) => ({ value, label }));
const NO_CANDIDATES = [];

/** `fileName` is absent for a logger's recordings. onImported receives { mode, runIds }. */
export const ImportPreviewScreen = ({ log, fileName, action, onImported, onBack }) => {
  const nowMs = useNow();
  const [mode, setMode] = useState("drag");
  const answers = useLogAnswers(log, nowMs);
  const entry = useImportEntry();
  const search = useImportCandidates({ log, speedUnit: answers.speedUnit, mode });
  const candidates = search.result ?? NO_CANDIDATES;
  const selection = useCandidateSelection(candidates);
  const saving = useImportRuns();
  const discardPrompt = useDiscardPrompt(
    answers.hasTypedDate && !saving.isRunning && !saving.isSuccess,
  );

  // An effect, because the progress screen prevents leaving until it is unmounted.
  const handleSaved = useEffectEvent(() => onImported({ mode, runIds: saving.result }));
  useEffect(() => {
    if (saving.isSuccess) handleSaved();
  }, [saving.isSuccess]);

  const { selectedCandidates, setSelected } = selection;
  const driver = entry.driverChoice.record;
  const vehicle = entry.vehicleChoice.record;
  const selectedCount = selectedCandidates.length;
  const missingStep = describeMissingStep({ answers, driver, vehicle, selectedCount });

  const handleImport = () =>
    saving.startTask({
      candidates: selectedCandidates,
      conversion: answers.conversion,
      driverId: driver.id,
      vehicleId: vehicle.id,
    });

  if (saving.isRunning)
    return (
      <TaskProgressScreen
        title={IMPORT_TITLE}
        icon="tray-arrow-down"
        label="Saving your runs"
        task={saving}
      />
    );

  const header = (
    <View style={styles.header}>
      <LogQuestions log={log} answers={answers} nowMs={nowMs} />
      <ImportEntryCard {...entry} />
      <SegmentedControl label="Import as" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      <CandidateListHeader
        search={search}
        mode={mode}
        selection={selection}
        caption={fileName ? describeLogUnits(answers) : null}
      />
    </View>
  );

  const footer = (
    <>
      {saving.error && (
        <AlertText align="center">
          Nothing was imported. {describeWriteRemedy(saving.error)}
        </AlertText>
      )}
      <Button
        label={missingStep ?? `Import ${IMPORT_MODES[mode].formatRunCount(selectedCount)}`}
        isDisabled={missingStep !== null}
        isBusy={saving.isSuccess}
        onPress={handleImport}
      />
    </>
  );

  return (
    <Screen
      title={IMPORT_TITLE}
      subtitle={fileName ?? "From the logger"}
      action={action}
      footer={footer}
      isScrollable={false}
      onBack={onBack}
    >
      <FlashList
        data={candidates}
        keyExtractor={(candidate) => candidate.id}
        renderItem={({ item, index }) => (
          <CandidateRow
            candidate={item}
            number={index + 1}
            timeOffsetMs={answers.timeOffsetMs}
            nowMs={nowMs}
            isSelected={selectedCandidates.includes(item)}
            onChange={(isSelected) => setSelected([item], isSelected)}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          missingStep === null ? (
            <AppText variant="caption" color="secondaryText" style={styles.note}>
              {describeSetupAssignment({ selectedCandidates, answers, vehicle })}
            </AppText>
          ) : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <DiscardModal {...discardPrompt} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  header: { gap: SPACING.md, paddingVertical: SPACING.xs },
  note: { paddingTop: SPACING.md, paddingHorizontal: SPACING.xs },
});
