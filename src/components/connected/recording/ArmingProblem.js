import { NO_ANSWER_MESSAGE } from "../../../constants/messages";
import { describeWriteRemedy } from "../../../utils/storageErrors";
import { AlertText } from "../../AlertText";
import { ExternalRecordingsModal } from "./ExternalRecordingsModal";

const MESSAGES_BY_CODE = {
  loggerDisconnected: NO_ANSWER_MESSAGE,
  loggerTimeout: NO_ANSWER_MESSAGE,
  loggerRefused: "The logger would not record. Switch it off and on, then start again.",
  preflightFailed: "A check dropped out just then. Start again when all five pass.",
  notEntitled: "Recording needs an active subscription.",
  runInProgress: "The last run is still being saved.",
};

/** Explains why armRun was rejected. `onResolved` is called once arming can be tried again. */
export const ArmingProblem = ({ error, onResolved, onDismiss }) => {
  if (error.code === "externalRecordings")
    return (
      <ExternalRecordingsModal {...error.details} onResolved={onResolved} onClose={onDismiss} />
    );
  return (
    <AlertText align="center">
      {MESSAGES_BY_CODE[error.code] ?? `The run could not start. ${describeWriteRemedy(error)}`}
    </AlertText>
  );
};
