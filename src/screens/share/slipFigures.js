import { formatSeconds } from "../../utils/formatting";
import { isSpeedRun } from "../../utils/runs";

const formatSpeedText = (speedKmh, units) => `${units.formatSpeed(speedKmh)} ${units.speedLabel}`;

/** The ET, or the maximum speed of a run without splits. */
export const buildMainFigure = ({ splits, stats }, units) => {
  const finish = splits.at(-1);
  if (!finish)
    return {
      label: "Max speed",
      value: units.formatSpeed(stats.maxSpeedKmh),
      unit: units.speedLabel,
    };
  return {
    label: `${finish.distanceFt} ft at ${formatSpeedText(finish.speedKmh, units)}`,
    value: formatSeconds(finish.elapsedMs),
    unit: "s",
  };
};

export const listSplitFigures = ({ splits }, units) =>
  splits.map(({ distanceFt, elapsedMs, speedKmh }) => ({
    label: `${distanceFt} ft`,
    value: formatSeconds(elapsedMs),
    unit: "s",
    detail: formatSpeedText(speedKmh, units),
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
    { label: "Peak G", value: peakAccelG.toFixed(2) },
    run.splits.length === 0 && buildLengthFigure("Distance", distanceM),
    isSpeedRun(run) &&
      elevationChangeM !== null &&
      buildLengthFigure("Elevation", elevationChangeM),
    run.splits.length > 0 && { label: "GPS rate", value: String(run.sampleRateHz), unit: "Hz" },
  ].filter(Boolean);
};
