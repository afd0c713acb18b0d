import { RUN_MODES } from "../../constants/runs";
import { formatSeconds } from "../../utils/formatting";
import { listDialSentences } from "../dialIn/dialResult";
import { listPassSentences } from "../timeslip/spokenPass";
import { describeRunWarning } from "./runWarning";

// An announcement is { text, haptic }: what the racer hears and feels without looking at the phone.

const SPOKEN_SPEED_UNITS = { mph: "miles an hour", "km/h": "kilometers an hour" };

const STAGING_ANNOUNCEMENT = { text: "Hold still to stage." };

const OUTCOME_ANNOUNCEMENTS = {
  discarded: { text: "Run cancelled.", haptic: "warning" },
  cancelled: { text: "Run cancelled.", haptic: "warning" },
  failed: { text: "Not downloaded yet. The run is safe on the logger.", haptic: "warning" },
  saveFailed: { text: "Not saved. Check the phone.", haptic: "error" },
};

const describeReadiness = (run) => ({
  text: `${RUN_MODES[run.mode].hasSplits ? "Armed" : "Recording"}. Launch when ready.`,
  haptic: "success",
});

const describeOutcome = ({ run, outcome, stopCause }) => {
  // Head-to-Head speaks its own abort reason, which a later announcement would interrupt.
  const hasNoRun = outcome === "discarded" || outcome === "cancelled";
  if (hasNoRun && RUN_MODES[run.mode].hasOpponent) return null;
  if (hasNoRun && stopCause)
    return { text: "The logger stopped recording. Start again.", haptic: "error" };
  return OUTCOME_ANNOUNCEMENTS[outcome] ?? null;
};

const describeTransition = (previousStateName, state) => {
  const { stateName, run } = state;
  if (stateName === "idle") return describeOutcome(state);
  if (stateName === "staged") return { text: "Staged.", haptic: "success" };
  if (stateName === "staging") {
    return ["staged", "countdown"].includes(previousStateName)
      ? { text: "Tree stopped.", haptic: "warning" }
      : STAGING_ANNOUNCEMENT;
  }
  return stateName === "armed" && previousStateName === "arming" ? describeReadiness(run) : null;
};

/** Returns the announcement for a change of the recording state, or null. The tree itself is silent. */
export const describeRecordingChange = (previousState, state) => {
  const { stateName, run } = state;
  if (stateName === "countdown") return null;

  const previousWarning = describeRunWarning(previousState);
  const warning = describeRunWarning(state);
  if (warning) {
    // A normal pass leaves Bluetooth range, so that warning has no haptic.
    const haptic = warning.color === "orange" ? "warning" : undefined;
    const isNew = warning.speech !== null && warning.speech !== previousWarning?.speech;
    return isNew ? { text: warning.speech, haptic } : null;
  }
  if (stateName !== previousState.stateName)
    return describeTransition(previousState.stateName, state);
  if (previousWarning && stateName === "armed") return describeReadiness(run);
  return previousWarning && stateName === "staging" ? STAGING_ANNOUNCEMENT : null;
};

export const describeRunResult = (rankedRun, units) => {
  const { run, isPersonalBest } = rankedRun;
  const isComplete = run.quality !== "incomplete";
  const sentences = [
    run.redLight && "Red light",
    !isComplete && "Run incomplete",
    run.finishElapsedMs !== null && `${formatSeconds(run.finishElapsedMs)} seconds`,
    isComplete &&
      `${units.formatSpeed(run.resultSpeedKmh)} ${SPOKEN_SPEED_UNITS[units.speedLabel]}`,
    run.reactionMs !== null && !run.redLight && `Reaction ${formatSeconds(run.reactionMs)}`,
    ...listDialSentences(run),
    run.quality === "degraded" && "The data was degraded",
    isPersonalBest && "Personal best",
    ...listPassSentences(rankedRun, units),
  ];
  return {
    text: `${sentences.filter(Boolean).join(". ")}.`,
    haptic: run.quality === "good" && !run.redLight ? "success" : "warning",
  };
};
