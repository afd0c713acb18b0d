import { isSpeedRun } from "../../services/runs/runResults";
import { findFinishSplit } from "../../services/runs/splits";
import { formatAccelG, formatSeconds } from "../../utils/formatting";

/** The ET, or the maximum speed of a run without splits. */
export const buildMainFigure = ({ splits, stats }, units) => {
  const finish = findFinishSplit({ splits });
  if (!finish)
    return {
      label: "Max speed",
      value: units.formatSpeed(stats.maxSpeedKmh),
      unit: units.speedLabel,
    };
  return {
    label: `${finish.distanceFt} ft at ${units.formatSpeedWithUnit(finish.speedKmh)}`,
    value: formatSeconds(finish.elapsedMs),
    unit: "s",
  };
};

export const listSplitFigures = ({ splits }, units) =>
  splits.map(({ distanceFt, elapsedMs, speedKmh }) => ({
    label: `${distanceFt} ft`,
    value: formatSeconds(elapsedMs),
    unit: "s",
    detail: units.formatSpeedWithUnit(speedKmh),
  }));

export const listStatFigures = (run, units) => {
  const { peakAccelG, distanceM, elevationChangeM } = run.stats;
  const buildLengthFigure = (label, lengthM) => ({
    label,
    value: units.formatLength(lengthM),
    unit: units.lengthLabel,
  });
  return [
    run.reactionMs !== null && {
      label: "Reaction",
      value: formatSeconds(run.reactionMs),
      unit: "s",
      color: run.redLight ? "red" : "text",
    },
    { label: "Peak G", value: formatAccelG(peakAccelG) },
    run.splits.length === 0 && buildLengthFigure("Distance", distanceM),
    isSpeedRun(run) &&
      elevationChangeM !== null &&
      buildLengthFigure("Elevation", elevationChangeM),
    run.splits.length > 0 && { label: "GPS rate", value: String(run.sampleRateHz), unit: "Hz" },
  ].filter(Boolean);
};
