import { useNavigation } from "@react-navigation/native";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { useState } from "react";
import { NO_ANSWER_MESSAGE } from "../../../constants/messages";
import { ROUTES } from "../../../constants/routes";
import { useLoggerMemory } from "../../../hooks/useLogger";
import { useExternalRecordings } from "../../../hooks/useRecording";
import { AlertText } from "../../AlertText";
import { AppText } from "../../AppText";
import { Button } from "../../Button";
import { ProgressBar } from "../../ProgressBar";
import { SheetModal } from "../../SheetModal";

const RECORD_INTERVAL_MS = 40;

/** Offers to import, erase or keep recordings that this phone did not start. */
export const ExternalRecordingsModal = ({ storedCount, canKeep, onResolved, onClose }) => {
  const navigation = useNavigation();
  const { eraseMutation, keepRecordings } = useExternalRecordings();
  const progress = useLoggerMemory((memory) => memory.progress);
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  const handleImport = () => {
    onClose();
    navigation.navigate(ROUTES.importLog, { source: "logger" });
  };

  const handleKeep = () => {
    keepRecordings();
    onResolved();
  };

  if (isConfirmingErase) {
    return (
      <SheetModal title="Erase the logger?" onClose={onClose}>
        <AppText color="secondaryText">
          Recordings that you have not imported, here or in another app, are lost for good.
        </AppText>
        {eraseMutation.isPending && <ProgressBar label="Erasing" fraction={progress} />}
        {eraseMutation.isError && <AlertText>{NO_ANSWER_MESSAGE}</AlertText>}
        <Button
          label="Erase the logger"
          variant="destructive"
          isBusy={eraseMutation.isPending}
          onPress={() => eraseMutation.mutate(undefined, { onSuccess: onResolved })}
        />
        <Button
          label="Back"
          variant="secondary"
          isDisabled={eraseMutation.isPending}
          onPress={() => setIsConfirmingErase(false)}
        />
      </SheetModal>
    );
  }

  return (
    <SheetModal title="This logger holds other recordings" onClose={onClose}>
      <AppText color="secondaryText">
        It has about {formatDistanceStrict(0, storedCount * RECORD_INTERVAL_MS)} of data that this
        phone did not record, or could not download in full.{" "}
        {canKeep
          ? "While that stays there, each timeslip takes longer to download."
          : "There is no room for another run until it is erased."}
      </AppText>
      <Button label="Import them" onPress={handleImport} />
      <Button label="Erase them" variant="secondary" onPress={() => setIsConfirmingErase(true)} />
      {canKeep && <Button label="Keep them" variant="secondary" onPress={handleKeep} />}
    </SheetModal>
  );
};
