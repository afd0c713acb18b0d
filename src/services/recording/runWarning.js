import { LOGGER_STATUSES } from "../../constants/loggerStatuses";
import { OUT_OF_RANGE_MESSAGE } from "../../constants/messages";
import { RUN_MODES } from "../../constants/runs";

/**
 * @typedef {object} RunWarning Why the screen cannot say "launch when ready" or show live numbers.
 * @property {string} icon A MaterialCommunityIcons glyph.
 * @property {string} color A theme color.
 * @property {string} label One line, for under the tree.
 * @property {string} title
 * @property {string} [remedy]
 * @property {string | null} speech
 */

const DO_NOT_LAUNCH = "Don't launch yet";

const buildWarning = ({ title, remedy, ...fields }) => ({
  color: "orange",
  label: DO_NOT_LAUNCH,
  title,
  remedy,
  speech: `${title}. ${remedy}`,
  ...fields,
});

const OUT_OF_RANGE = {
  icon: "car-connected",
  color: "blue",
  label: "Out of range",
  title: OUT_OF_RANGE_MESSAGE,
  speech: OUT_OF_RANGE_MESSAGE,
};

const CHECKING = buildWarning({
  icon: "magnify",
  title: `Checking the logger. ${DO_NOT_LAUNCH}`,
  remedy: "It was out of touch, so Slipline is looking for a pass that it missed.",
  speech: `Checking the logger. ${DO_NOT_LAUNCH}.`,
});

const WARNINGS_BY_PROBLEM = {
  disconnected: OUT_OF_RANGE,
  noData: buildWarning({
    icon: "bluetooth-connect",
    color: "blue",
    label: "Reconnecting",
    title: "Reconnecting",
    remedy: "Waiting for the logger's live data.",
    speech: null,
  }),
  noFix: buildWarning({
    icon: "satellite-variant",
    title: "No satellite fix",
    remedy: "Don't launch. Give the logger open sky.",
  }),
  otherLogger: buildWarning({
    icon: "bluetooth-off",
    label: "Wrong logger",
    title: "Another logger is connected",
    remedy: "Connect the one that is in the car.",
  }),
};

const WARNINGS_BY_STOP_CAUSE = {
  loggerStopped: buildWarning({
    icon: "stop-circle",
    title: "The logger stopped recording",
    remedy: "Don't launch.",
  }),
  memoryFull: buildWarning({
    icon: "stop-circle",
    title: "The logger's memory is full",
    remedy: "Don't launch.",
  }),
};

const describeLinkProblem = ({ stateName, run, loggerProblem, isCheckingLogger }) => {
  const warning =
    WARNINGS_BY_PROBLEM[loggerProblem] ?? buildWarning(LOGGER_STATUSES[loggerProblem]);
  if (isCheckingLogger) {
    const remedy = `${DO_NOT_LAUNCH}: the logger is not recording.`;
    return { ...warning, color: "orange", remedy, speech: `${warning.speech} ${remedy}` };
  }
  const isSpeedRunUnderWay = stateName === "recording" && !RUN_MODES[run.mode].hasSplits;
  return warning === OUT_OF_RANGE && isSpeedRunUnderWay
    ? { ...warning, speech: "Out of range. Still recording." }
    : warning;
};

/** Returns the RunWarning of a recording state, or null. Screen, tree and voice all use it. */
export const describeRunWarning = (state) => {
  const { stateName, isLinkUp, loggerProblem, isCheckingLogger, stopCause } = state;
  if (stateName === "idle" || stateName === "preparing") return null;
  if (!isLinkUp) return describeLinkProblem(state);
  if (stateName === "downloading") return WARNINGS_BY_STOP_CAUSE[stopCause] ?? null;
  if (isCheckingLogger && loggerProblem !== "noFix") return CHECKING;
  return WARNINGS_BY_PROBLEM[loggerProblem] ?? null;
};
