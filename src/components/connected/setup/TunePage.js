import { useState } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../../constants/theme";
import { useSaveTune } from "../../../hooks/useVehicles";
import { AlertText } from "../../AlertText";
import { AppText } from "../../AppText";
import { Button } from "../../Button";
import { DiscardPrompt } from "../../DiscardPrompt";
import { Row } from "../../Row";
import { SheetPage } from "../../SheetModal";
import { TextButton } from "../../TextButton";
import { TuneRows } from "../../tune/TuneRows";

/** The tune sheet's main page. `changes` is the listDraftChanges result of `draft`. */
export const TunePage = ({
  sheet,
  draft,
  changes,
  addedKeys,
  isDiscardOffered,
  onChangeDraft,
  onAddSetting,
  onEditSettings,
  onClose,
  onLeave,
  onRun,
}) => {
  const save = useSaveTune();
  const [wasSaveBlocked, setWasSaveBlocked] = useState(false);

  const { vehicle } = sheet;
  const invalidChange = changes.find(({ error }) => error);
  const isSaving = save.isPending || save.isSuccess;
  const hasOwnSettings = vehicle.setup.settings.length > 0;

  const handleSave = (onSaved) => {
    if (invalidChange) return setWasSaveBlocked(true);
    const onSuccess = () => {
      onLeave();
      onSaved?.();
    };
    save.mutate({ vehicleId: vehicle.id, changes }, { onSuccess });
  };

  const footer = (
    <>
      {wasSaveBlocked && invalidChange && (
        <AlertText align="center">{`Not saved. ${invalidChange.field.label}: ${invalidChange.error}`}</AlertText>
      )}
      {(save.isError || isDiscardOffered) && (
        <DiscardPrompt saveError={save.error} onDiscard={onLeave} />
      )}
      <Row gap={SPACING.sm} style={styles.buttons}>
        <Button
          label="Save"
          variant={onRun ? "secondary" : "primary"}
          isDisabled={isSaving}
          style={styles.saveButton}
          onPress={() => handleSave()}
        />
        {onRun && (
          <Button
            label="Save and run"
            isDisabled={isSaving}
            style={styles.runButton}
            onPress={() => handleSave(onRun)}
          />
        )}
      </Row>
    </>
  );

  return (
    <SheetPage
      title={`${vehicle.name}’s tune`}
      action={{ label: "Add setting", onPress: onAddSetting }}
      footer={footer}
      onClose={onClose}
    >
      {!hasOwnSettings && (
        <AppText variant="detail" color="secondaryText">
          Add what you tune, like launch power or slipper, and every pass records it.
        </AppText>
      )}
      <TuneRows
        setup={vehicle.setup}
        recentChanges={sheet.recentChanges}
        bestSetup={sheet.bestSetup}
        draft={draft}
        addedKeys={addedKeys}
        isErrorForced={wasSaveBlocked}
        onChangeDraft={onChangeDraft}
      />
      {hasOwnSettings && <TextButton label="Rename or hide settings" onPress={onEditSettings} />}
    </SheetPage>
  );
};

const styles = StyleSheet.create({
  buttons: { alignItems: "stretch" },
  saveButton: { flexGrow: 1 },
  runButton: { flexGrow: 2, flexShrink: 1 },
});
