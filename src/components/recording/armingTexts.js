import { NO_ANSWER_MESSAGE } from "../../constants/messages";
import { describeWriteRemedy } from "../../utils/storageErrors";

const MESSAGES_BY_CODE = {
  loggerDisconnected: NO_ANSWER_MESSAGE,
  loggerTimeout: NO_ANSWER_MESSAGE,
  loggerRefused: "The logger would not record. Switch it off and on, then start again.",
  preflightFailed: "A check dropped out just then. Start again when all five pass.",
  notEntitled: "Recording needs an active subscription.",
  runInProgress: "The last run is still being saved.",
};

/** Returns the racer's text for a rejection of armRun. */
export const describeArmingError = (error) =>
  MESSAGES_BY_CODE[error.code] ?? `The run could not start. ${describeWriteRemedy(error)}`;
