import { yupResolver } from "@hookform/resolvers/yup";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { AlertText } from "../../../components/AlertText";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { FormField } from "../../../components/FormField";
import { FormSheetModal } from "../../../components/FormSheetModal";
import { QueryState } from "../../../components/QueryState";
import { useSetBeamTime } from "../../../hooks/useCorrections";
import { isBeamTimePlausible } from "../../../services/tracks/clockOffset";
import { BEAM_TIME_SCHEMA } from "../../../services/tracks/trackSchemas";
import { formatDuration, formatSeconds } from "../../../utils/formatting";
import { ClockOffsetSummary } from "./ClockOffsetSummary";

const describeImplausibleEntry = (offsetMs, { meanMs }) =>
  `That is ${formatDuration(Math.abs(offsetMs))} ${offsetMs < 0 ? "quicker" : "slower"} than Slipline’s ET` +
  `${meanMs === null ? "" : ", unlike this track’s other slips"}. Is it this pass, in your lane, without the reaction?`;

export const TrackSlipModal = ({ run, offsetsQuery, onClose }) => {
  const update = useSetBeamTime();
  const [questionedEntry, setQuestionedEntry] = useState(null);
  const {
    control,
    handleSubmit,
    setFocus,
    formState: { isDirty },
  } = useForm({
    defaultValues: {
      beamElapsedMs: run.beamElapsedMs === null ? "" : formatSeconds(run.beamElapsedMs),
    },
    resolver: yupResolver(BEAM_TIME_SCHEMA),
  });
  const text = useWatch({ control, name: "beamElapsedMs" });
  const isQuestioned = questionedEntry?.text === text;

  const saveBeamTime = (beamElapsedMs) =>
    update.mutate({ runId: run.id, beamElapsedMs }, { onSuccess: onClose });

  // A native input selects its text only on gaining focus, so it must lose focus before a retype.
  const questionEntry = (beamElapsedMs) => {
    Keyboard.dismiss();
    setQuestionedEntry({ text, beamElapsedMs });
  };

  const handleSave = handleSubmit(({ beamElapsedMs }) => {
    const { offsetWithoutRun } = offsetsQuery.data;
    if (beamElapsedMs === null || isBeamTimePlausible({ ...run, beamElapsedMs }, offsetWithoutRun))
      saveBeamTime(beamElapsedMs);
    else questionEntry(beamElapsedMs);
  });

  return (
    <FormSheetModal
      title="Track slip"
      saveLabel={isQuestioned ? "No, retype it" : "Save ET"}
      mutation={update}
      isDirty={isDirty}
      onSave={isQuestioned ? () => setFocus("beamElapsedMs") : handleSave}
      onClose={onClose}
    >
      <QueryState query={offsetsQuery}>
        {({ clockOffset, offsetWithoutRun }) => (
          <>
            <FormField
              control={control}
              name="beamElapsedMs"
              label="ET on the track’s slip, s"
              keyboardType="decimal-pad"
              selectTextOnFocus
              autoFocus={run.beamElapsedMs === null}
            />
            {isQuestioned ? (
              <>
                <AlertText color="orange">
                  {describeImplausibleEntry(
                    questionedEntry.beamElapsedMs - run.finishElapsedMs,
                    offsetWithoutRun,
                  )}
                </AlertText>
                <Button
                  label="Yes, keep it"
                  variant="secondary"
                  onPress={() => saveBeamTime(questionedEntry.beamElapsedMs)}
                />
              </>
            ) : (
              <>
                <AppText variant="detail" color="secondaryText">
                  Slipline timed {formatDuration(run.finishElapsedMs)}. That stays as it is.
                </AppText>
                {run.track && <ClockOffsetSummary clockOffset={clockOffset} />}
              </>
            )}
          </>
        )}
      </QueryState>
    </FormSheetModal>
  );
};
