import { useNavigation } from "@react-navigation/native";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { useState } from "react";
import { AlertText } from "../../components/AlertText";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ProgressBar } from "../../components/ProgressBar";
import { SheetModal } from "../../components/SheetModal";
import { NO_ANSWER_MESSAGE } from "../../constants/messages";
import { useLoggerMemory } from "../../hooks/useLogger";
import { useForeignRecordings } from "../../hooks/useRecording";

const RECORD_INTERVAL_MS = 40;

/** Offers to import, erase or keep recordings that this phone did not start. */
export const ForeignRecordingsModal = ({ storedCount, canKeep, onResolved, onClose }) => {
  const navigation = useNavigation();
  const { erasure, keepRecordings } = useForeignRecordings();
  const progress = useLoggerMemory((memory) => memory.progress);
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  const handleImport = () => {
    onClose();
    navigation.navigate("ImportLog", { source: "logger" });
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
        {erasure.isPending && <ProgressBar label="Erasing" fraction={progress} />}
        {erasure.isError && <AlertText>{NO_ANSWER_MESSAGE}</AlertText>}
        <Button
          label="Erase the logger"
          variant="destructive"
          isBusy={erasure.isPending}
          onPress={() => erasure.mutate(undefined, { onSuccess: onResolved })}
        />
        <Button
          label="Back"
          variant="secondary"
          isDisabled={erasure.isPending}
          onPress={() => setIsConfirmingErase(false)}
        />
      </SheetModal>
    );
  }

  return (
    <SheetModal title="This logger holds other recordings" onClose={onClose}>
      <AppText color="secondaryText">
        It has about {formatDistanceStrict(0, storedCount * RECORD_INTERVAL_MS)} of data that this
        phone did not record.{" "}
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
