import { useState } from "react";
import { Button } from "../../components/Button";
import { SheetModal } from "../../components/SheetModal";
import { TextButton } from "../../components/TextButton";
import { TextField } from "../../components/TextField";
import { MAX_NOTES_LENGTH } from "../../constants/runs";
import { useUpdateRunNotes } from "../../hooks/useRuns";
import { describeSaveError } from "../../utils/storageErrors";

/** Closing the sheet also saves, so that a stray tap loses nothing. */
export const NotesModal = ({ run, onClose }) => {
  const [text, setText] = useState(run.notes ?? "");
  const update = useUpdateRunNotes();
  const isTooLong = text.length > MAX_NOTES_LENGTH;

  const handleSave = () => {
    const notes = text.trim() || null;
    if (notes === run.notes) onClose();
    else if (!isTooLong) update.mutate({ runId: run.id, notes }, { onSuccess: onClose });
  };

  return (
    <SheetModal
      title="Notes"
      footer={<Button label="Save notes" isBusy={update.isPending} onPress={handleSave} />}
      onClose={handleSave}
    >
      <TextField
        label="Weather, how it felt, what to try"
        multiline
        autoFocus
        value={text}
        error={
          (isTooLong && `Use ${MAX_NOTES_LENGTH} characters or fewer.`) ||
          (update.isError && describeSaveError(update.error))
        }
        onChangeText={setText}
      />
      {update.isError && <TextButton label="Discard changes" color="red" onPress={onClose} />}
    </SheetModal>
  );
};
