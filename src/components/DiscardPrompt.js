import { describeSaveError } from "../utils/storageErrors";
import { AlertText } from "./AlertText";
import { TextButton } from "./TextButton";

/** Offers to discard a sheet's unsaved input, after an attempt to close it or after saveError. */
export const DiscardPrompt = ({ saveError = null, onDiscard }) => (
  <>
    <AlertText color="text" weight="semibold" align="center">
      {saveError ? describeSaveError(saveError) : "Your changes aren't saved yet."}
    </AlertText>
    <TextButton label="Discard changes" color="red" onPress={onDiscard} />
  </>
);
