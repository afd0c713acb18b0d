import { waitForDelay } from "../../utils/async";
import { createTimer } from "../../utils/timer";
import { reportFailure } from "../crashReports/errorReporting";
import { replaceAppRecording } from "../storage/appRecordingRepository";
import { START_GAP_MS } from "./recordingLookup";

/** The margin after the data gap puts samples at rest before the launch. */
export const RECORDING_START_DELAY_MS = START_GAP_MS + 200;
/** A logger whose memory fills need not say so. */
const STATUS_INTERVAL_MS = 2000;

/**
 * Starts one run's onboard recording, and calls onStopped(stopCause) if the logger ends it: stopCause
 * is "memoryFull", or "loggerStopped" after a loss of power or a press of its button.
 */
export const createOnboardRecording = ({
  run,
  writer,
  loggerLink,
  liveFeed,
  database,
  crashReporter,
  clock,
  isLinkUp,
  onStopped,
}) => {
  const statusTimer = createTimer(clock);
  /** "starting", "running", "paused" or "released". */
  let phase = "starting";
  let bounds = null;

  const reportStop = (stopCause) => {
    writer.saveRecordingFields({ stoppedAt: liveFeed.getLoggerTime() });
    onStopped(stopCause);
  };

  const checkStatus = async () => {
    if (phase !== "running" || !isLinkUp()) return;
    try {
      const { isRecording, storedCount, capacity } = await loggerLink.readRecordingStatus();
      if (phase === "running" && !isRecording)
        reportStop(storedCount >= capacity ? "memoryFull" : "loggerStopped");
    } catch (error) {
      reportFailure(crashReporter, "connection", error);
    }
    statusTimer.startTimeout(checkStatus, STATUS_INTERVAL_MS);
  };

  /**
   * A recording that stops within its data gap is empty, and the next one could be mistaken for it,
   * so that stop counts even if the logger records again. Later messages can be stored ones from
   * an abandoned download, so the status decides.
   */
  const handleStateChange = ({ isStopped }) => {
    if (phase !== "running") return;
    const isInDataGap = liveFeed.getLoggerTime() < bounds.confirmedAt + START_GAP_MS;
    if (isStopped && isInDataGap) reportStop("loggerStopped");
    else checkStatus();
  };

  /** armedAt is taken again here, because a slow commit or a suspended app can delay the command. */
  const startRecording = async () => {
    bounds = { armedAt: liveFeed.getLoggerTime() };
    writer.saveArmedAt(bounds.armedAt);
    await loggerLink.startRecording();
    bounds.confirmedAt = liveFeed.getLoggerTime();
    writer.saveRecordingFields({ confirmedAt: bounds.confirmedAt });
    if (phase === "released") return;
    phase = "running";
    statusTimer.startTimeout(checkStatus, STATUS_INTERVAL_MS);
  };

  const pauseRecording = () => {
    phase = "paused";
    return loggerLink.stopRecording();
  };

  /** Discards what was recorded so far, and resolves once a new recording stores samples. */
  const restartRecording = async () => {
    await database.write(
      (transaction) =>
        replaceAppRecording(transaction, { ...run, armedAt: liveFeed.getLoggerTime() }),
      { isSilent: true },
    );
    if (phase === "released") return;
    await startRecording();
    writer.saveRecordingFields({ state: "armed" });
    await waitForDelay(clock, RECORDING_START_DELAY_MS);
  };

  return {
    startRecording,
    pauseRecording,
    restartRecording,
    checkStatus,
    handleStateChange,
    isPaused: () => phase === "paused",
    /** Returns the { armedAt, confirmedAt } of the current recording. */
    getBounds: () => bounds,
    /** Leaves the recording to the download, which stops it. */
    releaseRecording: () => {
      phase = "released";
    },
  };
};
