/** Runs that start within this distance of each other share a track. */
export const TRACK_RADIUS_M = 200;

export const SURFACES = {
  prepped: { label: "Prepped" },
  unprepped: { label: "No prep" },
};

/** The columns of a run that are carried forward through a day at one track. */
export const CONDITION_KEYS = ["surface", "trackTemperatureC"];

/** A track's clock offset needs this many passes with a beam ET. */
export const MIN_BEAM_PASS_COUNT = 3;
