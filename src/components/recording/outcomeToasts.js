import { describeWriteRemedy } from "../../utils/storageErrors";

const DISCARD_TEXTS_BY_STOP_CAUSE = {
  loggerStopped:
    "The logger stopped recording before a pass: it lost power, or its button was pressed. Start again.",
  memoryFull: "The logger's memory filled up before a pass. Start again.",
};

/** Returns the toast of a recording outcome that has no timeslip, or null. */
export const getOutcomeToast = ({ outcome, stopCause, saveError }) => {
  if (outcome === "discarded") {
    const text =
      DISCARD_TEXTS_BY_STOP_CAUSE[stopCause] ??
      "The run ended without a pass, so nothing was saved.";
    return { tone: "info", text };
  }
  if (outcome === "cancelled") {
    return {
      tone: "info",
      text: "Run cancelled. If the car did make a pass, it is saved when the logger reconnects.",
    };
  }
  if (outcome !== "saveFailed") return null;
  return {
    tone: "error",
    text: `Not saved yet: the pass is still on the logger. ${describeWriteRemedy(saveError)}`,
  };
};
