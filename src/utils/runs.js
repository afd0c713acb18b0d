import { RUN_MODES, RUN_QUALITIES } from "../constants/runs";

const FAILED_WARNING = { label: "Failed", color: "red" };

export const isSpeedRun = (run) => !RUN_MODES[run.mode].hasSplits;

/** Returns { label, color } for a failed, incomplete or degraded run, and null for a good one. */
export const getRunWarning = ({ status, quality }) => {
  if (status === "failed") return FAILED_WARNING;
  return quality === "good" ? null : RUN_QUALITIES[quality];
};
