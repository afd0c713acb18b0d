import { useState } from "react";
import { OUT_OF_RANGE_MESSAGE } from "../../../constants/messages";
import { useLoggerMemory } from "../../../hooks/useLogger";
import { useSecondsUntil } from "../../../hooks/useNow";
import { DOWNLOAD_RETRY_DURATION_MS } from "../../../services/recording/runDownload";
import { RunStatus } from "../../recording/RunStatus";
import { LiveReadouts } from "./LiveReadouts";

const OUT_OF_RANGE = { icon: "car-connected", title: OUT_OF_RANGE_MESSAGE };

const RetryStatus = ({ retryDeadlineMs }) => {
  const secondsLeft = useSecondsUntil(retryDeadlineMs);
  return (
    <RunStatus
      {...OUT_OF_RANGE}
      fraction={(secondsLeft * 1000) / DOWNLOAD_RETRY_DURATION_MS}
      message={`The run is safe on the logger. Waiting ${secondsLeft}\u00A0s more.`}
    />
  );
};

const DownloadStatus = () => {
  const [progress, setProgress] = useState(0);
  const liveProgress = useLoggerMemory((memory) =>
    memory.activity === "downloading" ? memory.progress : null,
  );
  // The last value stays on screen while the run is being saved.
  if (liveProgress !== null && liveProgress !== progress) setProgress(liveProgress);

  return (
    <RunStatus
      figure={{ value: String(Math.round(progress * 100)), unit: "%" }}
      fraction={progress}
      isInstant
      title="Downloading"
      message="Keep the car close and switched on."
    />
  );
};

/** The centre of the recording screen, for every state that does not show the tree. */
export const RunProgress = ({ state: { stateName, run, isLinkUp, retryDeadlineMs } }) => {
  if (stateName === "idle") return null;
  if (!isLinkUp && retryDeadlineMs !== null)
    return <RetryStatus retryDeadlineMs={retryDeadlineMs} />;
  if (!isLinkUp) {
    const nextStep =
      stateName === "recording" ? "Tap Stop when the run is over." : "The run stays armed.";
    return <RunStatus {...OUT_OF_RANGE} message={`The logger keeps recording. ${nextStep}`} />;
  }
  if (stateName === "downloading") return <DownloadStatus />;
  if (stateName === "recording") return <LiveReadouts mode={run.mode} />;
  if (stateName === "armed") {
    return (
      <RunStatus
        icon="flag-checkered"
        color="green"
        title="Armed — launch when ready"
        message="The clock starts when the car does. Burnouts and carrying it to the line don't count."
      />
    );
  }
  return (
    <RunStatus
      icon="timer-sand"
      color="orange"
      fraction={0.3}
      title="Hold still"
      message="The logger is starting to record."
    />
  );
};
