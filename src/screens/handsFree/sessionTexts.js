import { describeArmingError } from "../../components/recording/armingTexts";
import { getCheckTexts } from "../../components/recording/preflightTexts";
import { END_REASONS, IDLE_TIMEOUT_MINUTES, WAIT_REASONS } from "../../constants/handsFree";
import { LOGGER_STATUSES } from "../../constants/loggerStatuses";
import { ZERO_DURATION_MS } from "../../constants/preflight";
import { MAX_START_OFFSET_M } from "../../constants/timing";
import { findFailingLoggerCheck } from "../../services/handsFree/waitReason";
import { describeRunWarning } from "../../services/recording/runWarning";

/**
 * @typedef {object} SessionStatus What a hands-free session is waiting for.
 * @property {string} icon A MaterialCommunityIcons glyph.
 * @property {string} color A theme color.
 * @property {number} fraction How full the ring is, from 0 to 1.
 * @property {string} title
 * @property {string} message
 * @property {string | null} speech Null where the recording's own announcements apply.
 */

const buildWaitStatus = ({ title, message, ...fields }) => ({
  color: "orange",
  fraction: 0,
  title,
  message,
  speech: `${title}. ${message}`,
  ...fields,
});

const buildSilentStatus = (fields) => buildWaitStatus({ color: "blue", speech: null, ...fields });

const DO_NOT_LAUNCH = "Don't launch yet.";

const describePreflight = ({ preflight }) => {
  const check = preflight.hasData && findFailingLoggerCheck(preflight);
  if (!check)
    return buildWaitStatus({
      icon: "bluetooth-connect",
      title: "Waiting for the logger",
      message: DO_NOT_LAUNCH,
    });
  const { status, hint } = getCheckTexts(check);
  const icon = check.id === "power" ? "battery-alert" : "satellite-variant";
  return buildWaitStatus({ icon, title: status, message: hint });
};

const describeArmingFailure = ({ armingError }) =>
  armingError?.code === "externalRecordings"
    ? buildWaitStatus({
        icon: "database-alert",
        title: "The logger holds other recordings",
        message: "Choose on the phone what to do with them.",
      })
    : buildWaitStatus({
        icon: "alert-circle",
        color: "red",
        title: "Not armed. Trying again",
        message: describeArmingError(armingError),
      });

const STATUS_BUILDERS = {
  [WAIT_REASONS.paused]: () =>
    buildWaitStatus({ icon: "pause", title: "Paused", message: "It arms again when you're done." }),
  [WAIT_REASONS.missedLaunch]: () =>
    buildWaitStatus({
      icon: "timer-off-outline",
      color: "red",
      title: "That pass was not timed",
      message: `Bring the car back. ${DO_NOT_LAUNCH}`,
    }),
  [WAIT_REASONS.downloadFailed]: () =>
    buildWaitStatus({
      icon: "car-connected",
      title: "Bring the car back",
      message: "The last pass is safe on the logger, and downloads when it reconnects.",
    }),
  [WAIT_REASONS.loggerStatus]: ({ loggerStatus }) => {
    // The logger can connect a moment before the session's next update.
    const status = loggerStatus === "connected" ? "disconnected" : loggerStatus;
    const { icon, title, remedy } = LOGGER_STATUSES[status];
    return buildWaitStatus({ icon, title, message: remedy });
  },
  [WAIT_REASONS.loggerBusy]: ({ memory }) =>
    buildWaitStatus({
      icon: "download",
      color: "blue",
      fraction: memory.progress,
      title: memory.activity === "downloading" ? "Collecting a pass" : "Clearing the logger",
      message: "Keep the car close and switched on.",
    }),
  [WAIT_REASONS.preflight]: describePreflight,
  [WAIT_REASONS.awayFromStart]: ({ startOffsetM, units }) =>
    buildWaitStatus({
      icon: "map-marker-distance",
      title: "Bring the car to the line",
      message: `It is ${units.formatLengthWithUnit(startOffsetM)} from its last start, and arms within ${units.formatLengthWithUnit(MAX_START_OFFSET_M)}.`,
      speech: "Bring the car to the line.",
    }),
  [WAIT_REASONS.movementRequired]: () =>
    buildWaitStatus({
      icon: "traffic-light",
      title: "The tree is waiting",
      message: "Roll the car and stop on the line to stage again.",
    }),
  [WAIT_REASONS.notAtRest]: ({ preflight }) =>
    buildWaitStatus({
      icon: "car-sports",
      fraction: preflight.checks.find(({ id }) => id === "zero").value / ZERO_DURATION_MS,
      title: "Set the car on the line",
      message: `It arms after ${ZERO_DURATION_MS / 1000}\u00A0s standing still.`,
      speech: "Set the car on the line.",
    }),
  [WAIT_REASONS.armingFailed]: describeArmingFailure,
  [WAIT_REASONS.result]: () =>
    buildSilentStatus({ icon: "volume-high", title: "Reading the result", message: DO_NOT_LAUNCH }),
};

const describeRun = (recording) => {
  const warning = describeRunWarning(recording);
  if (warning) {
    const {
      icon,
      color,
      title,
      remedy = "The logger keeps recording while it has power.",
    } = warning;
    return buildSilentStatus({ icon, color, title, message: remedy });
  }
  if (recording.stateName === "downloading")
    return buildSilentStatus({
      icon: "magnify",
      title: "Not armed",
      message: "Checking the logger for a pass.",
    });
  if (recording.stateName === "armed")
    return buildSilentStatus({
      icon: "flag-checkered",
      color: "green",
      fraction: 1,
      title: "Armed",
      message: "Launch when ready. Burnouts don't count.",
    });
  return buildSilentStatus({
    icon: "timer-sand",
    color: "orange",
    fraction: 1,
    title: "Hold still",
    message: "The logger is starting to record.",
  });
};

/** Returns the SessionStatus for the states of the session, the recording and the logger. */
export const describeSessionStatus = ({ session, recording, ...context }) =>
  session.waitReason === null
    ? describeRun(recording)
    : STATUS_BUILDERS[session.waitReason]({ ...session, ...context });

/** Why a session ended without the racer's Finish. */
export const END_TEXTS = {
  [END_REASONS.idleTimeout]: `Hands-free ended after ${IDLE_TIMEOUT_MINUTES} minutes without a pass.`,
  [END_REASONS.notEntitled]: "Hands-free ended: recording needs an active subscription.",
};
