import { max, min } from "d3-array";
import { MARKS } from "../../constants/timing";
import { formatAccelG, formatOptional, formatSeconds } from "../../utils/formatting";
import { getMeasuredStats, isSpeedRun } from "../runs/runResults";
import { findFinishSplit, findSplit } from "../runs/splits";
import { formatAccelerationTime, listAccelerationTimes } from "../speedRun/accelerationTimes";
import { getSegmentDurationMs, isCompletePass, listSegments } from "./segments";

// A row is { label, cells: [{ text, isBest, isRedLight }] }, with one cell for each run.

/** Values that display alike tie. Nothing is best unless the row shows two different values. */
const buildRow = (runs, { label, getValue, formatValue, selectBest, isRedLight = () => false }) => {
  const cells = runs.map((run) => {
    const value = getValue(run) ?? null;
    const text = formatOptional(value, formatValue);
    return { value, text, isRedLight: isRedLight(run) };
  });
  const measuredCells = cells.filter((cell) => cell.value !== null);
  if (measuredCells.length === 0) return null;

  const hasDifference = new Set(measuredCells.map((cell) => cell.text)).size > 1;
  const eligibleCells = measuredCells.filter((cell) => !cell.isRedLight);
  const bestValue = selectBest?.(eligibleCells, (cell) => cell.value);
  const bestText = hasDifference && bestValue !== undefined ? formatValue(bestValue) : null;
  return {
    label,
    cells: cells.map(({ value, ...cell }) => ({ ...cell, isBest: cell.text === bestText })),
  };
};

/** Omits the rows for which no run has a value. */
const buildRows = (runs, definitions) =>
  definitions.map((definition) => buildRow(runs, definition)).filter(Boolean);

const defineTimeRow = (label, getValue) => ({
  label,
  getValue,
  formatValue: formatSeconds,
  selectBest: min,
});

const defineAccelerationRows = (runs, units) => {
  const timesByRun = new Map(runs.map((run) => [run, listAccelerationTimes(run.trace, units)]));
  return timesByRun.get(runs[0]).map(({ label }, index) => ({
    ...defineTimeRow(label, (run) => timesByRun.get(run)[index].elapsedMs),
    formatValue: formatAccelerationTime,
  }));
};

/** `runs` are listComparedRuns results. Top speed and distance stand in for a run's missing splits. */
export const buildResultRows = (runs, units) => {
  const defineSpeedRow = (name, getValue) => ({
    label: `${name}, ${units.speedLabel}`,
    getValue,
    formatValue: units.formatSpeed,
    selectBest: max,
  });
  const defineLengthRow = (name, getValue) => ({
    label: `${name}, ${units.lengthLabel}`,
    getValue,
    formatValue: units.formatLength,
  });
  const areSplitsMissing = !runs.every(isCompletePass);

  const definitions = [
    { ...defineTimeRow("Reaction", (run) => run.reactionMs), isRedLight: (run) => run.redLight },
    ...MARKS.map(({ distanceFt }) =>
      defineTimeRow(`${distanceFt} ft`, (run) => findSplit(run, distanceFt)?.elapsedMs),
    ),
    defineSpeedRow("Trap", (run) => findFinishSplit(run)?.speedKmh),
    areSplitsMissing && defineSpeedRow("Top", (run) => getMeasuredStats(run).maxSpeedKmh),
    ...(runs.every(isSpeedRun) ? defineAccelerationRows(runs, units) : []),
    {
      label: "Peak G",
      getValue: (run) => getMeasuredStats(run).peakAccelG,
      formatValue: formatAccelG,
      selectBest: max,
    },
    areSplitsMissing && defineLengthRow("Distance", (run) => getMeasuredStats(run).distanceM),
    runs.every(isSpeedRun) &&
      defineLengthRow("Elevation", (run) => getMeasuredStats(run).elevationChangeM),
  ];
  return buildRows(runs, definitions.filter(Boolean));
};

export const buildSegmentRows = (runs) =>
  buildRows(
    runs,
    listSegments(runs).map((segment) =>
      defineTimeRow(`${segment.startFt}–${segment.endFt} ft`, (run) =>
        getSegmentDurationMs(run, segment),
      ),
    ),
  );
