/**
 * @typedef {object} RunMode
 * @property {string} label
 * @property {string} description
 * @property {string} icon A MaterialCommunityIcons glyph.
 * @property {string} color A theme color.
 * @property {boolean} hasTree Starts from a tree, and so has a reaction.
 * @property {boolean} hasSplits Is timed to 132 ft. Without splits, a run lasts until Stop.
 * @property {boolean} hasDial Can be run against a dial-in.
 * @property {boolean} hasOpponent Belongs to a session, which schedules its green.
 * @property {boolean} isTuning Its slip shows what the setup change gained.
 */

/** @type {Record<string, RunMode>} */
export const RUN_MODES = {
  drag: {
    label: "Drag",
    description: "6, 66 and 132 ft",
    icon: "speedometer",
    color: "blue",
    hasTree: false,
    hasSplits: true,
    hasOpponent: false,
    isTuning: false,
    hasDial: false,
  },
  testTune: {
    label: "Test & Tune",
    description: "Try a setup change",
    icon: "tune-variant",
    color: "orange",
    hasTree: false,
    hasSplits: true,
    hasOpponent: false,
    isTuning: true,
    hasDial: false,
  },
  race: {
    label: "Race",
    description: "Tree and reaction",
    icon: "traffic-light",
    color: "green",
    hasTree: true,
    hasSplits: true,
    hasOpponent: false,
    isTuning: false,
    hasDial: true,
  },
  h2h: {
    label: "Head-to-Head",
    description: "Two phones, one tree",
    icon: "sword-cross",
    color: "red",
    hasTree: true,
    hasSplits: true,
    hasOpponent: true,
    isTuning: false,
    hasDial: false,
  },
  speedRun: {
    label: "Speed Run",
    description: "Top speed, G and route",
    icon: "rocket-launch",
    color: "purple",
    hasTree: false,
    hasSplits: false,
    hasOpponent: false,
    isTuning: false,
    hasDial: false,
  },
};

export const RUN_QUALITIES = {
  good: { label: "Good data", icon: "check-decagram", color: "blue" },
  degraded: { label: "Degraded", icon: "alert", color: "orange" },
  incomplete: { label: "Incomplete", icon: "alert-circle", color: "orange" },
};

export const QUALITY_REASONS = {
  noLaunch: "The car never launched.",
  launchNotRecorded: "The logger has no data for the launch.",
  finishNotReached: "The pass ended before 132 ft.",
  noPass: "The car was only carried or rolled.",
  notStraight: "The car did not run straight to 132 ft.",
  slowedDown:
    "The car slowed right down, and the log has no positions to show that it ran straight.",
  rollingStart: "The car was already rolling when it launched.",
  implausibleSpeed: "The speed jumped suddenly, from a satellite error or a crash.",
  tooFewSamples: "The logger recorded too little data.",
  lowSampleRate: "The speed was measured under 10 times a second, too seldom to time a launch.",
  sampleGap: "The logger lost the satellites for a moment during the run.",
  poorAccuracy: "Satellite accuracy was worse than 1.5 m.",
  distanceMismatch: "Speed and position disagree about the distance by more than 10%.",
};

/**
 * `downloadFailed` completes on the next connection to the logger, and `analysisFailed` is timed
 * again at each start of the app. The others are final.
 */
export const FAILURE_REASONS = [
  "downloadFailed",
  "recordingMissing",
  "downloadDamaged",
  "analysisFailed",
];

/** `amberLeadsMs` holds, for each amber, how long before green it lights. */
export const TREE_TYPES = {
  sportsman: {
    label: "Sportsman",
    description: "Three ambers, 0.5 s apart",
    amberLeadsMs: [1500, 1000, 500],
  },
  pro: {
    label: "Pro",
    description: "All ambers, green after 0.4 s",
    amberLeadsMs: [400, 400, 400],
  },
  instant: { label: "Instant Green", description: "No ambers", amberLeadsMs: [] },
};

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTES_LENGTH = 2000;
