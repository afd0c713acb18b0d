import {
  MIN_BATTERY_PERCENT,
  MIN_INPUT_VOLTS,
  MIN_SAMPLE_RATE_HZ,
  MIN_SATELLITE_COUNT,
  ZERO_DURATION_MS,
} from "../../constants/preflight";
import { MAX_HORIZONTAL_ACCURACY_M } from "../../constants/timing";

const BATTERY_TEXTS = {
  title: "Logger battery",
  requirement: `${MIN_BATTERY_PERCENT}% or more`,
  hint: "Charge the logger.",
  status: "Logger battery is low",
  formatValue: ({ percent }) => `${percent}%`,
};

const VOLTAGE_TEXTS = {
  ...BATTERY_TEXTS,
  requirement: `${MIN_INPUT_VOLTS} V or more`,
  hint: "Charge or swap the pack that powers it.",
  formatValue: ({ volts }) => `${volts.toFixed(1)} V`,
};

const CHECK_TEXTS = {
  satellites: {
    title: "Satellites",
    requirement: `${MIN_SATELLITE_COUNT} or more`,
    hint: "Move away from buildings and keep carbon off the antenna.",
    status: "Waiting for satellites",
    formatValue: String,
  },
  accuracy: {
    title: "Accuracy",
    requirement: `${MAX_HORIZONTAL_ACCURACY_M} m or better`,
    hint: "Give the logger a minute under open sky.",
    status: "Waiting for a sharper fix",
    // Rounded up, so that a failing value never reads as the limit.
    formatValue: (accuracyM) => `${(Math.ceil(accuracyM * 10) / 10).toFixed(1)} m`,
  },
  sampleRate: {
    title: "Sample rate",
    requirement: `${MIN_SAMPLE_RATE_HZ} Hz or faster`,
    hint: "If it stays low, tap Enable onboard recording in Logger Setup.",
    status: "Checking the sample rate",
    formatValue: (rateHz) => `${rateHz} Hz`,
  },
  // Until a reading arrives, the logger may be of either kind.
  power: {
    ...BATTERY_TEXTS,
    requirement: `${MIN_BATTERY_PERCENT}%, or ${MIN_INPUT_VOLTS} V on a Micro`,
  },
  zero: {
    title: "Zero set",
    requirement: `Car still for ${ZERO_DURATION_MS / 1000} seconds`,
    hint: "Set it down and let go.",
    status: "Hold the car still",
    // Rounded down, for the same reason.
    formatValue: (durationMs) => `${(Math.floor(durationMs / 100) / 10).toFixed(1)} s`,
  },
};

export const getCheckTexts = ({ id, value }) => {
  if (id !== "power" || value === null) return CHECK_TEXTS[id];
  return value.volts === undefined ? BATTERY_TEXTS : VOLTAGE_TEXTS;
};
