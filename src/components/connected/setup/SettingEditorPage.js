import { yupResolver } from "@hookform/resolvers/yup";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useCreateSettings, useUpdateSetting } from "../../../hooks/useVehicles";
import { createSettingSchema } from "../../../services/setups/settingSchema";
import { listSetupFields } from "../../../services/setups/setupValues";
import { buildDefaultValues } from "../../../utils/formFields";
import { AlertText } from "../../AlertText";
import { Button } from "../../Button";
import { DiscardPrompt } from "../../DiscardPrompt";
import { SheetPage } from "../../SheetModal";
import { TextButton } from "../../TextButton";
import { SettingFields } from "../../tune/SettingFields";
import { describeSettingSaveError } from "../../tune/tuneTexts";

const NEW_SETTING = { type: "number", groupKey: "other", step: 1 };

/** Edits the definition of `setting`, or creates one when it is null. */
export const SettingEditorPage = ({
  sheet: { vehicle },
  setting,
  isDiscardOffered,
  onDirtyChange,
  onAdded,
  onLeave,
  onClose,
}) => {
  const creation = useCreateSettings();
  const update = useUpdateSetting();
  const schema = createSettingSchema(
    listSetupFields(vehicle.setup).filter(({ key }) => key !== setting?.key),
  );
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    defaultValues: buildDefaultValues(schema, setting ?? NEW_SETTING),
    resolver: yupResolver(schema),
  });

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const saveSetting = (definition) =>
    setting
      ? update.mutate({ ...definition, id: setting.id }, { onSuccess: () => onLeave() })
      : creation.mutate(
          { vehicleId: vehicle.id, definitions: [definition] },
          { onSuccess: onAdded },
        );
  const handleToggleHidden = handleSubmit((definition) =>
    saveSetting({ ...definition, isHidden: !setting.isHidden }),
  );

  const mutation = setting ? update : creation;
  const footer = (
    <>
      {mutation.isError && (
        <AlertText align="center">{describeSettingSaveError(mutation.error)}</AlertText>
      )}
      {isDiscardOffered && <DiscardPrompt onDiscard={onLeave} />}
      <Button
        label="Save setting"
        isBusy={mutation.isPending}
        onPress={handleSubmit(saveSetting)}
      />
    </>
  );

  return (
    <SheetPage
      title={setting ? "Edit setting" : "New setting"}
      footer={footer}
      isNested
      onClose={onClose}
    >
      <SettingFields control={control} isNew={!setting} />
      {setting && (
        <TextButton
          label={setting.isHidden ? "Show on the tune sheet" : "Hide from the tune sheet"}
          onPress={handleToggleHidden}
        />
      )}
    </SheetPage>
  );
};
