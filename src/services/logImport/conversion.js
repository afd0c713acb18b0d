import { METRES_PER_ALTITUDE_UNIT } from "./logUnits";

// A conversion is { timeOffsetMs, altitudeUnit }: the answers that do not affect timing, and so are
// applied after it. Without an altitudeUnit, altitudes become null.

const convertAltitude = (altitude, altitudeUnit) =>
  altitude === null || altitudeUnit === null
    ? null
    : altitude * METRES_PER_ALTITUDE_UNIT[altitudeUnit];

/** Returns the converted analysis without its samples. */
export const convertResult = ({ samples, ...result }, { timeOffsetMs = 0, altitudeUnit }) => ({
  ...result,
  launchAt: result.launchAt + timeOffsetMs,
  timingStartAt: result.timingStartAt + timeOffsetMs,
  stats: {
    ...result.stats,
    elevationChangeM: convertAltitude(result.stats.elevationChangeM, altitudeUnit),
  },
});

export const convertSamples = (samples, { timeOffsetMs = 0, altitudeUnit }) =>
  samples.map((sample) => ({
    ...sample,
    tMs: sample.tMs + timeOffsetMs,
    altM: convertAltitude(sample.altM, altitudeUnit),
  }));
