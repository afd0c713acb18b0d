import { yupResolver } from "@hookform/resolvers/yup";
import { Controller, useForm } from "react-hook-form";
import { AppText } from "../../../components/AppText";
import { FormField } from "../../../components/FormField";
import { FormSheetModal } from "../../../components/FormSheetModal";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { SURFACES } from "../../../constants/tracks";
import { useAppearance } from "../../../contexts/AppearanceContext";
import { useSaveTrackDetails } from "../../../hooks/useTracks";
import { createTrackSchema } from "../../../services/tracks/trackSchemas";
import { formatBareTemperature } from "../../../services/tracks/trackTexts";
import { ClockOffsetSummary } from "./ClockOffsetSummary";

const SURFACE_OPTIONS = [
  { value: "", label: "Not set" },
  ...Object.entries(SURFACES).map(([value, { label }]) => ({ value, label })),
];

export const TrackModal = ({ run, clockOffset, onClose }) => {
  const { units } = useAppearance();
  const update = useSaveTrackDetails();
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useForm({
    defaultValues: {
      name: run.track?.name ?? "",
      surface: run.surface ?? "",
      trackTemperatureC:
        run.trackTemperatureC === null ? "" : formatBareTemperature(run.trackTemperatureC, units),
    },
    resolver: yupResolver(createTrackSchema(units)),
  });

  // Only edited fields are saved, because the temperature's text is rounded.
  const handleSave = handleSubmit((values) => {
    const changes = Object.entries(values).filter(([key]) => dirtyFields[key]);
    update.mutate({ ...Object.fromEntries(changes), runId: run.id }, { onSuccess: onClose });
  });

  return (
    <FormSheetModal
      title="Track"
      saveLabel="Save"
      mutation={update}
      isDirty={isDirty}
      onSave={handleSave}
      onClose={onClose}
    >
      {run.track ? (
        <FormField
          control={control}
          name="name"
          label="Track name"
          placeholder="e.g. Mill Road"
          autoCapitalize="words"
          autoCorrect={false}
        />
      ) : (
        <AppText color="secondaryText">This run has no position, so it has no track.</AppText>
      )}
      <Controller
        control={control}
        name="surface"
        render={({ field: { value, onChange } }) => (
          <SegmentedControl
            label="Surface"
            options={SURFACE_OPTIONS}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="trackTemperatureC"
        label={`Track temperature, ${units.temperatureScale.label}`}
        placeholder="Optional"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <AppText variant="detail" color="secondaryText">
        Conditions carry forward to the day’s later passes, until you change them.
      </AppText>
      {run.track && clockOffset && <ClockOffsetSummary clockOffset={clockOffset} />}
    </FormSheetModal>
  );
};
