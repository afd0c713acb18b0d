import { getMeasuredStats, isSpeedRun } from "../../services/runs/runResults";
import { findFinishSplit } from "../../services/runs/splits";
import {
  formatAccelerationTime,
  listAccelerationTimes,
} from "../../services/speedRun/accelerationTimes";
import { listStretchMetrics } from "../../services/speedRun/stretchMetrics";
import { formatAccelG, formatOptional, formatSeconds } from "../../utils/formatting";

/** The ET, or the maximum speed of a run without splits. */
export const buildMainFigure = (run, units) => {
  const finish = findFinishSplit(run);
  if (!finish)
    return {
      label: "Max speed",
      value: formatOptional(getMeasuredStats(run).maxSpeedKmh, units.formatSpeed),
      unit: units.speedLabel,
    };
  return {
    label: `${finish.distanceFt} ft at ${units.formatSpeedWithUnit(finish.speedKmh)}`,
    value: formatSeconds(finish.elapsedMs),
    unit: "s",
  };
};

const listSplitFigures = ({ splits }, units) =>
  splits.map(({ distanceFt, elapsedMs, speedKmh }) => ({
    label: `${distanceFt} ft`,
    value: formatSeconds(elapsedMs),
    unit: "s",
    detail: units.formatSpeedWithUnit(speedKmh),
  }));

const listStatFigures = (run, units) => {
  const { peakAccelG, distanceM, elevationChangeM } = getMeasuredStats(run);
  const buildLengthFigure = (label, lengthM) => ({
    label,
    value: formatOptional(lengthM, units.formatLength),
    unit: units.lengthLabel,
  });
  return [
    run.reactionMs !== null && {
      label: "Reaction",
      value: formatSeconds(run.reactionMs),
      unit: "s",
      color: run.redLight ? "red" : "text",
    },
    { label: "Peak G", value: formatOptional(peakAccelG, formatAccelG) },
    run.splits.length === 0 && buildLengthFigure("Distance", distanceM),
    isSpeedRun(run) &&
      elevationChangeM !== null &&
      buildLengthFigure("Elevation", elevationChangeM),
    run.splits.length > 0 && { label: "GPS rate", value: String(run.sampleRateHz), unit: "Hz" },
  ].filter(Boolean);
};

const listAccelerationFigures = (trace, units) =>
  listAccelerationTimes(trace, units)
    .filter(({ elapsedMs }) => elapsedMs !== null)
    .map(({ label, elapsedMs }) => ({
      label,
      value: formatAccelerationTime(elapsedMs),
      unit: "s",
    }));

/** Returns the image's rows of figures. None of them holds a position or an altitude. */
export const listFigureRows = ({ run, trace, fastestStretch }, units) =>
  [
    isSpeedRun(run) ? listAccelerationFigures(trace, units) : listSplitFigures(run, units),
    listStatFigures(run, units),
    fastestStretch ? listStretchMetrics(fastestStretch, units) : [],
  ].filter((figures) => figures.length > 0);
