import { useLinking } from "../../../hooks/useLinking";
import { useSecondsUntil } from "../../../hooks/useNow";
import { useLiveReadings } from "../../../hooks/useRecording";
import { DOWNLOAD_RETRY_DURATION_MS } from "../../../services/recording/runDownload";
import { joinSentences } from "../../../utils/formatting";
import { Button } from "../../Button";
import { ProvisionalSplits } from "../../recording/ProvisionalSplits";
import { RunStatus, RunStatusText } from "../../recording/RunStatus";
import { UnlockCard } from "./UnlockCard";

const RetryStatus = ({ warning, isOutOfRange, retryDeadlineMs }) => {
  const secondsLeft = useSecondsUntil(retryDeadlineMs);
  const { reactionMs, splits, hasLaunched } = useLiveReadings();
  const message = joinSentences(
    warning.remedy,
    hasLaunched
      ? "The run is safe on the logger."
      : "No launch was seen, but the logger may hold one.",
    `Waiting ${secondsLeft}\u00A0s more.`,
  );

  if (reactionMs === null && splits.length === 0) {
    const fraction = (secondsLeft * 1000) / DOWNLOAD_RETRY_DURATION_MS;
    return <RunStatus {...warning} fraction={fraction} message={message} />;
  }
  return (
    <>
      <ProvisionalSplits reactionMs={reactionMs} splits={splits} />
      <RunStatusText
        title={isOutOfRange ? "Bring the car back" : warning.title}
        message={joinSentences(isOutOfRange && "It is out of range.", message)}
      />
    </>
  );
};

const describeNextStep = ({ stateName, isCheckingLogger }) => {
  if (isCheckingLogger) return null;
  const nextStep =
    stateName === "recording" ? "Tap Stop when the run is over." : "The run stays armed.";
  return `The logger keeps recording. ${nextStep}`;
};

/** A run without a link: the cause, its remedy, and the times that arrived before it dropped. */
export const LinkLossStatus = ({ state, warning }) => {
  const { openSettings } = useLinking();
  const { loggerProblem, retryDeadlineMs } = state;

  if (loggerProblem === "locked") return <UnlockCard />;
  return (
    <>
      {retryDeadlineMs === null ? (
        <RunStatus {...warning} message={joinSentences(warning.remedy, describeNextStep(state))} />
      ) : (
        <RetryStatus
          warning={warning}
          isOutOfRange={loggerProblem === "disconnected"}
          retryDeadlineMs={retryDeadlineMs}
        />
      )}
      {loggerProblem === "bluetoothDenied" && (
        <Button label="Open Settings" onPress={openSettings} />
      )}
    </>
  );
};
