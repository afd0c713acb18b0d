import { useState } from "react";
import { useLoggerMemory } from "../../../hooks/useLogger";
import { describeRunWarning } from "../../../services/recording/runWarning";
import { RunStatus } from "../../recording/RunStatus";
import { LinkLossStatus } from "./LinkLossStatus";
import { LiveReadouts } from "./LiveReadouts";

const DownloadStatus = ({ warning }) => {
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
      color={warning?.color}
      title={warning?.title ?? "Downloading"}
      message={
        warning
          ? `${warning.remedy} Slipline is downloading what it recorded.`
          : "Keep the car close and switched on."
      }
    />
  );
};

/** The centre of the recording screen, for every state that does not show the tree. */
export const RunProgress = ({ state }) => {
  const { stateName, run, isLinkUp } = state;
  const warning = describeRunWarning(state);

  if (stateName === "idle") return null;
  if (!isLinkUp) return <LinkLossStatus state={state} warning={warning} />;
  if (stateName === "downloading") return <DownloadStatus warning={warning} />;
  if (warning) return <RunStatus {...warning} message={warning.remedy} />;
  if (stateName === "recording") return <LiveReadouts mode={run.mode} />;
  if (stateName === "armed") {
    return (
      <RunStatus
        icon="flag-checkered"
        color="green"
        title="Armed — launch when ready"
        message="The clock starts when the car does. Burnouts and getting to the line don't count."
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
