/**
 * Raise it with any change that moves a time or a grade: stored runs are then re-timed.
 * 1: GNSS speed alone. 2: the launch from both sensors, and grades for the car's motion.
 */
export const TIMING_VERSION = 2;

export const STANDARD_GRAVITY_MPS2 = 9.80665;

export const MARKS = [
  { distanceFt: 6, distanceM: 1.829 },
  { distanceFt: 66, distanceM: 20.117 },
  { distanceFt: 132, distanceM: 40.234 },
];
export const FINISH_MARK = MARKS.at(-1);

export const LAUNCH_SPEED_MPS = 0.5;
/** Consecutive samples on one side of LAUNCH_SPEED_MPS that start or end a movement. */
export const SUSTAINED_SAMPLE_COUNT = 3;

/** A movement is a pass when it exceeds both values. */
export const PASS_SPEED_MPS = 4;
export const PASS_DISTANCE_M = 10;

/** Samples are stored from this long before launch until this long after the finish. */
export const STORED_MARGIN_MS = 2000;

/** Two passes that start further apart than this are not from the same line. */
export const MAX_START_OFFSET_M = 10;

export const MAX_HORIZONTAL_ACCURACY_M = 1.5;

/** Live samples further apart than this were interrupted by a lost link, a download or a lost fix. */
export const MAX_LIVE_GAP_MS = 1200;

/** A lost link is reported seconds late, so only a live sample this recent shows what the car does now. */
export const MAX_SAMPLE_AGE_MS = 500;
