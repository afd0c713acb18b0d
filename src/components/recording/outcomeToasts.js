/** The toast for each recording outcome that has no timeslip. */
export const OUTCOME_TOASTS = {
  discarded: { tone: "info", text: "The run ended without a pass, so nothing was saved." },
  saveFailed: {
    tone: "error",
    text: "Not saved yet. Free some storage: the pass is still on the logger.",
  },
};
