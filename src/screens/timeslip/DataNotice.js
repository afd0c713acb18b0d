import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { QUALITY_REASONS } from "../../constants/runs";
import { useToast } from "../../contexts/ToastContext";
import { useDownloadPendingRuns, useLoggerState } from "../../hooks/useLogger";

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

const PendingDownloadNotice = ({ run }) => {
  const isLoggerConnected = useLoggerState(({ logger }) => logger?.id === run.loggerId);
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
      message="This is only what arrived live. The run is still on the logger, and this slip completes by itself when the logger next connects."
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

/** Explains a failed, incomplete or degraded run. A good run needs no explanation. */
export const DataNotice = ({ run }) => {
  if (run.failureReason === "downloadFailed") return <PendingDownloadNotice run={run} />;
  if (run.failureReason)
    return <Notice icon="close-circle" color="red" {...FAILURE_TEXTS[run.failureReason]} />;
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
