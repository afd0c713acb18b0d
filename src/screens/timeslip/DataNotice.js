import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { LOGGER_STATUSES } from "../../constants/loggerStatuses";
import { QUALITY_REASONS, RUN_MODES } from "../../constants/runs";
import { useToast } from "../../contexts/ToastContext";
import { useDownloadPendingRuns, useLoggerState, useLoggerStatus } from "../../hooks/useLogger";

const QUALITY_TITLES = {
  degraded: "Treat these numbers with care",
  incomplete: "This run is incomplete",
};

const FAILURE_TEXTS = {
  recordingMissing: {
    title: "No longer on the logger",
    message: "Its recording was gone when the logger reconnected. Only what arrived live is kept.",
  },
  downloadDamaged: {
    title: "The download was damaged",
    message:
      "Only what arrived live is kept. The logger was not erased, so you can try importing from it before your next run.",
  },
  analysisFailed: {
    title: "Slipline couldn't time this run",
    message:
      "That is a fault in the app, not in your logger. All of its data is kept, and Share exports it.",
  },
};

const describePendingRun = (run, loggerStatus) => {
  const { title, remedy } = LOGGER_STATUSES[loggerStatus];
  const isBlocked = !["connected", "needsSetup", "disconnected"].includes(loggerStatus);
  const outlook =
    run.launchAt === null
      ? "No launch was seen. When the logger next connects, this slip completes if it holds a pass, and is removed if it doesn't."
      : "This is only what arrived live. The run is still on the logger, and this slip completes by itself when the logger next connects.";
  return isBlocked ? `${outlook} ${title}. ${remedy}` : outlook;
};

const PendingDownloadNotice = ({ run }) => {
  const loggerStatus = useLoggerStatus();
  const isLoggerConnected = useLoggerState(
    ({ logger, isLocked }) => logger?.id === run.loggerId && !isLocked,
  );
  const download = useDownloadPendingRuns();
  const showToast = useToast();

  const handleDownload = () =>
    download.mutate(undefined, {
      onError: () =>
        showToast({ tone: "error", text: "The download stopped. Move closer and try again." }),
    });

  return (
    <Notice
      icon="download-off"
      color="red"
      title="The download didn't finish"
      message={describePendingRun(run, loggerStatus)}
    >
      {isLoggerConnected && (
        <Button
          label="Download now"
          variant="secondary"
          isBusy={download.isPending}
          onPress={handleDownload}
        />
      )}
    </Notice>
  );
};

const MissingReactionNotice = ({ run }) =>
  RUN_MODES[run.mode].hasTree && run.greenAt === null && run.launchAt !== null ? (
    <Notice
      icon="traffic-light"
      title="No reaction time"
      message="The car left before the tree had started, so there was no green to time it from."
    />
  ) : null;

const QualityNotice = ({ run }) => {
  if (run.quality === "good") return null;

  const reasons = run.qualityReasons.map((reason) => QUALITY_REASONS[reason]).join(" ");
  return (
    <Notice
      icon="alert"
      color="orange"
      title={QUALITY_TITLES[run.quality]}
      message={`${reasons} It does not count towards personal bests.`}
    />
  );
};

/** Explains a failed, incomplete or degraded run, and a missing reaction. */
export const DataNotice = ({ run }) => {
  if (run.failureReason === "downloadFailed") return <PendingDownloadNotice run={run} />;
  if (run.failureReason)
    return <Notice icon="close-circle" color="red" {...FAILURE_TEXTS[run.failureReason]} />;
  return (
    <>
      <QualityNotice run={run} />
      <MissingReactionNotice run={run} />
    </>
  );
};
