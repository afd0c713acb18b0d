import { describeWriteRemedy } from "../../utils/storageErrors";

/** Returns the toast of a recording outcome that has no timeslip, or null. */
export const getOutcomeToast = ({ outcome, saveError }) => {
  if (outcome === "discarded")
    return { tone: "info", text: "The run ended without a pass, so nothing was saved." };
  if (outcome !== "saveFailed") return null;
  return {
    tone: "error",
    text: `Not saved yet: the pass is still on the logger. ${describeWriteRemedy(saveError)}`,
  };
};
