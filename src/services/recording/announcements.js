import { OUT_OF_RANGE_MESSAGE } from "../../constants/messages";
import { RUN_MODES } from "../../constants/runs";
import { formatSeconds } from "../../utils/formatting";

// An announcement is { text, haptic }: what the racer hears and feels without looking at the phone.

const SPOKEN_SPEED_UNITS = { mph: "miles an hour", "km/h": "kilometers an hour" };

const OUTCOME_ANNOUNCEMENTS = {
  discarded: { text: "Run cancelled.", haptic: "warning" },
  failed: { text: "Not downloaded yet. The run is safe on the logger.", haptic: "warning" },
  saveFailed: { text: "Not saved. Check the phone.", haptic: "error" },
};

/** Returns the announcement for a change of the recording state, or null. The tree itself is silent. */
export const describeRecordingChange = (previousState, state) => {
  const { stateName, run, isLinkUp } = state;
  if (stateName === previousState.stateName) {
    const isLinkLost = previousState.isLinkUp && !isLinkUp && stateName !== "countdown";
    if (!isLinkLost) return null;
    return {
      text:
        !RUN_MODES[run.mode].hasSplits && stateName === "recording"
          ? "Out of range. Still recording."
          : OUT_OF_RANGE_MESSAGE,
    };
  }

  // Head-to-Head speaks its own abort reason, which a later announcement would interrupt.
  if (state.outcome === "discarded" && RUN_MODES[run.mode].hasOpponent) return null;
  if (stateName === "idle") return OUTCOME_ANNOUNCEMENTS[state.outcome] ?? null;
  if (stateName === "staged") return { text: "Staged.", haptic: "success" };
  if (stateName === "staging") {
    const wasStopped = ["staged", "countdown"].includes(previousState.stateName);
    return wasStopped
      ? { text: "Tree stopped.", haptic: "warning" }
      : { text: "Hold still to stage." };
  }
  if (stateName === "armed" && previousState.stateName === "arming") {
    return {
      text: `${RUN_MODES[run.mode].hasSplits ? "Armed" : "Recording"}. Launch when ready.`,
      haptic: "success",
    };
  }
  return null;
};

export const describeRunResult = ({ run, isPersonalBest, units }) => {
  const isComplete = run.quality !== "incomplete";
  const sentences = [
    run.redLight && "Red light",
    !isComplete && "Run incomplete",
    run.finishElapsedMs !== null && `${formatSeconds(run.finishElapsedMs)} seconds`,
    isComplete &&
      `${units.formatSpeed(run.resultSpeedKmh)} ${SPOKEN_SPEED_UNITS[units.speedLabel]}`,
    run.reactionMs !== null && !run.redLight && `Reaction ${formatSeconds(run.reactionMs)}`,
    run.quality === "degraded" && "The data was degraded",
    isPersonalBest && "Personal best",
  ];
  return {
    text: `${sentences.filter(Boolean).join(". ")}.`,
    haptic: run.quality === "good" && !run.redLight ? "success" : "warning",
  };
};
