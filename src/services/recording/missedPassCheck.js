import { MAX_LIVE_GAP_MS } from "../../constants/timing";
import { waitForDelay } from "../../utils/async";
import { reportFailure } from "../crashReports/errorReporting";
import { findMovements } from "../timing/movements";
import { buildPassTrace, hasReachedFinish } from "../timing/trace";
import { selectValidSamples } from "../timing/validSamples";
import { findRecording } from "./recordingLookup";

const RETRY_INTERVAL_MS = 1000;

/** Returns "none", "underWay" or "over". */
const classifyPass = (recordedSamples) => {
  const samples = selectValidSamples(recordedSamples);
  const pass = findMovements(samples).find((movement) => movement.isPass);
  if (!pass) return "none";
  return pass.hasEnded || hasReachedFinish(buildPassTrace(samples, pass)) ? "over" : "underWay";
};

/**
 * Looks for a pass that happened while no live samples arrived. Onboard recording stays on,
 * because the racer may launch at any moment.
 */
export const createMissedPassCheck = ({
  run,
  liveFeed,
  loggerMemoryService,
  crashReporter,
  clock,
  isLinkUp,
  onRunOver,
  onCheckEnd,
}) => {
  let isCancelled = false;

  const readPassState = async () => {
    // A recording that began at power-up is not in the download until samples flow again.
    if (!liveFeed.getLatestSample(MAX_LIVE_GAP_MS)) return "unknown";
    try {
      const recordings = await loggerMemoryService.readRecordings();
      const samples = findRecording(recordings, run.armedAt);
      if (!samples) return "none";
      // Once the logger has begun another recording, no pass can enter this one.
      return samples === recordings.at(-1) ? classifyPass(samples) : "over";
    } catch (error) {
      reportFailure(crashReporter, "download", error);
      return "unknown";
    }
  };

  const startCheck = async () => {
    while (!isCancelled && isLinkUp()) {
      const passState = await readPassState();
      if (passState === "over" && !isCancelled) onRunOver();
      if (passState === "over" || passState === "none") break;
      await waitForDelay(clock, RETRY_INTERVAL_MS);
    }
    if (!isCancelled) onCheckEnd();
  };

  return {
    startCheck,
    cancelCheck: () => {
      isCancelled = true;
    },
  };
};
