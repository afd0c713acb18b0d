import { AlertText } from "../../AlertText";
import { describeArmingError } from "../../recording/armingTexts";
import { ExternalRecordingsModal } from "./ExternalRecordingsModal";

/** Explains why armRun was rejected. `onResolved` is called once arming can be tried again. */
export const ArmingProblem = ({ error, onResolved, onDismiss }) => {
  if (error.code === "externalRecordings")
    return (
      <ExternalRecordingsModal {...error.details} onResolved={onResolved} onClose={onDismiss} />
    );
  return <AlertText align="center">{describeArmingError(error)}</AlertText>;
};
