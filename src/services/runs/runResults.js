import { RUN_MODES, RUN_QUALITIES } from "../../constants/runs";
import { formatSeconds, MISSING_VALUE } from "../../utils/formatting";

const FAILED_GRADE = { label: "Failed", icon: "close-circle", color: "red" };

export const isSpeedRun = (run) => !RUN_MODES[run.mode].hasSplits;

/** The JavaScript form of the SQL condition IS_COUNTED_RUN. */
export const isCountedRun = ({ status, quality, isExcluded }) =>
  status === "saved" && quality === "good" && !isExcluded;

/** Returns the { label, icon, color } of a run's or a run summary's data quality. */
export const getRunGrade = ({ status, quality }) =>
  status === "failed" ? FAILED_GRADE : RUN_QUALITIES[quality];

/** Returns the grade of a failed, incomplete or degraded run, and null for a good one. */
export const getRunWarning = (run) => {
  const grade = getRunGrade(run);
  return grade === RUN_QUALITIES.good ? null : grade;
};

const UNMEASURED_STATS = {
  maxSpeedKmh: null,
  peakAccelG: null,
  elevationChangeM: null,
  distanceM: null,
};

/** Returns the run's stats. A run without a moving sample stores zeros, which become null here. */
export const getMeasuredStats = ({ stats }) => (stats?.maxSpeedKmh > 0 ? stats : UNMEASURED_STATS);

/** Returns { value, unit }: a pass's ET, or a Speed Run's top speed. */
export const getRunResult = (run, units) => {
  if (!isSpeedRun(run)) return { value: formatSeconds(run.finishElapsedMs), unit: "s" };
  const value = run.resultSpeedKmh > 0 ? units.formatSpeed(run.resultSpeedKmh) : MISSING_VALUE;
  return { value, unit: units.speedLabel };
};

/** Returns "2.104 s" or "118.4 mph", or null for a run without a result. */
export const formatRunResult = (run, units) => {
  const { value, unit } = getRunResult(run, units);
  return value === MISSING_VALUE ? null : `${value}\u00A0${unit}`;
};
