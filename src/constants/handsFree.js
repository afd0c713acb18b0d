export const IDLE_TIMEOUT_MINUTES = 15;

/** Why a hands-free session has not armed its next run. docs/hands-free.md describes each. */
export const WAIT_REASONS = {
  paused: "paused",
  missedLaunch: "missedLaunch",
  downloadFailed: "downloadFailed",
  loggerStatus: "loggerStatus",
  loggerBusy: "loggerBusy",
  preflight: "preflight",
  awayFromStart: "awayFromStart",
  movementRequired: "movementRequired",
  notAtRest: "notAtRest",
  armingFailed: "armingFailed",
  result: "result",
};

export const END_REASONS = {
  finished: "finished",
  notEntitled: "notEntitled",
  idleTimeout: "idleTimeout",
};
