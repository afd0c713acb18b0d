import { deriveLoggerStatus } from "../logger/loggerStatus";

/** Fewer consecutive samples without a fix only degrade a run. */
const NO_FIX_SAMPLE_COUNT = 10;

/** Follows what keeps a run's logger from timing a pass: the recording state's `loggerProblem`. */
export const createLoggerProblemMonitor = ({ loggerId, loggerService }) => {
  /** Null from a loss of the link until the next live sample. */
  let unfixedSampleCount = 0;

  const isLinkUp = () => loggerService.getUsableLoggerId() === loggerId;

  const getProblem = () => {
    const loggerState = loggerService.getState();
    if (loggerState.logger !== null && loggerState.logger.id !== loggerId) return "otherLogger";
    if (!isLinkUp()) return deriveLoggerStatus(loggerState);
    if (unfixedSampleCount === null) return "noData";
    return unfixedSampleCount >= NO_FIX_SAMPLE_COUNT ? "noFix" : null;
  };

  return {
    addSample: ({ hasFix }) => {
      unfixedSampleCount = hasFix ? 0 : (unfixedSampleCount ?? 0) + 1;
    },
    handleLinkLoss: () => {
      unfixedSampleCount = null;
    },
    getCondition: () => ({ isLinkUp: isLinkUp(), loggerProblem: getProblem() }),
  };
};
