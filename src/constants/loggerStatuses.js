/**
 * @typedef {object} LoggerStatus What the racer reads about one result of deriveLoggerStatus.
 * @property {string} icon A MaterialCommunityIcons glyph.
 * @property {string} color A theme color.
 * @property {string} label For a pill.
 * @property {string} [title] The cause. Absent when nothing is wrong.
 * @property {string} [remedy]
 */

/** @type {Record<string, LoggerStatus>} */
export const LOGGER_STATUSES = {
  connected: { icon: "bluetooth-connect", color: "blue", label: "Connected" },
  notPaired: {
    icon: "bluetooth-off",
    color: "secondaryText",
    label: "Disconnected",
    title: "No logger",
    remedy: "Connect one in Logger Setup.",
  },
  disconnected: {
    icon: "bluetooth-off",
    color: "secondaryText",
    label: "Disconnected",
    title: "Logger not connected",
    remedy: "It reconnects by itself once it has power and is close.",
  },
  bluetoothOff: {
    icon: "bluetooth-off",
    color: "orange",
    label: "Bluetooth off",
    title: "Bluetooth is off",
    remedy: "Switch it on to reach the logger.",
  },
  bluetoothDenied: {
    icon: "shield-lock",
    color: "orange",
    label: "No Bluetooth",
    title: "Slipline needs Bluetooth",
    remedy: "Allow it in Settings.",
  },
  bluetoothUnsupported: {
    icon: "bluetooth-off",
    color: "orange",
    label: "No Bluetooth",
    title: "No Bluetooth LE on this phone",
    remedy: "Recording needs it. History, compare and backup still work.",
  },
  phoneError: {
    icon: "cellphone-remove",
    color: "orange",
    label: "Can't connect",
    title: "The phone couldn't connect",
    remedy: "Check its free storage, or restart Slipline.",
  },
  locked: {
    icon: "lock",
    color: "orange",
    label: "Logger locked",
    title: "The logger's memory is locked",
    remedy: "Enter its security code.",
  },
  needsSetup: {
    icon: "cog",
    color: "orange",
    label: "Needs setup",
    title: "The logger isn't set up for RC",
    remedy: "Finish the checklist in Logger Setup.",
  },
};
